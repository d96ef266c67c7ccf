import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/calendar/localDate';
import type { AppliedRoutine } from '@/domain/journal/entryDraft';
import type { Slot } from '@/domain/products/product';

export type TabParams = {
  Routine: undefined;
  Products: undefined;
  Journal: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ConflictReport: { date: LocalDate; slot: Slot };
  SchedulePreview: undefined;
  RoutineRunner: undefined;
  /** Without `productId` the form creates a product. The scanner returns `scannedLabel`. */
  ProductEdit: {
    productId?: string;
    scannedLabel?: { ingredientNames: string[]; isOrderUnknown: boolean };
  };
  LabelScanner: undefined;
  /** Without `date` the entry is for today. The runner passes `appliedRoutine`. */
  JournalEntry: { date?: LocalDate; appliedRoutine?: AppliedRoutine };
  Insights: undefined;
  WaitTimes: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
