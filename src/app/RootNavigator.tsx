import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { InsightsScreen } from '@/screens/journal/InsightsScreen';
import { JournalEntryScreen } from '@/screens/journal/JournalEntryScreen';
import { ProductEditScreen } from '@/screens/products/edit/ProductEditScreen';
import { LabelScannerScreen } from '@/screens/products/scanner/LabelScannerScreen';
import { ConflictReportScreen } from '@/screens/routine/report/ConflictReportScreen';
import { RoutineRunnerScreen } from '@/screens/routine/runner/RoutineRunnerScreen';
import { useRunnerLifecycle } from '@/screens/routine/runner/useRunnerLifecycle';
import { SchedulePreviewScreen } from '@/screens/routine/schedule/SchedulePreviewScreen';
import { useReminderSync } from '@/screens/settings/useReminderSync';
import { WaitTimesScreen } from '@/screens/settings/WaitTimesScreen';
import { UpgradeSheet } from '@/screens/upgrade/UpgradeSheet';
import { useEntitlementSync } from '@/screens/upgrade/useEntitlementSync';
import { useTheme } from '@/theme/theme';

import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { ToastHost } from './ToastHost';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ConflictReport" component={ConflictReportScreen} />
        <Stack.Screen name="SchedulePreview" component={SchedulePreviewScreen} />
        <Stack.Screen name="RoutineRunner" component={RoutineRunnerScreen} />
        <Stack.Screen name="ProductEdit" component={ProductEditScreen} />
        <Stack.Screen name="LabelScanner" component={LabelScannerScreen} />
        <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="WaitTimes" component={WaitTimesScreen} />
      </Stack.Navigator>
      <ToastHost />
      <UpgradeSheet />
      {isNavigationReady && <AppSubscriptions navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}

interface AppSubscriptionsProps {
  navigationRef: NavigationContainerRefWithCurrent<StackParams>;
}

/** Work that starts after the first screen and lasts as long as the app runs. */
function AppSubscriptions({ navigationRef }: AppSubscriptionsProps): null {
  useEntitlementSync();
  useReminderSync();
  useRunnerLifecycle(navigationRef);
  return null;
}
