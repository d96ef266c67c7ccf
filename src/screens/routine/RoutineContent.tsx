import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { StackNavigation } from '@/app/routes';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { MessageState } from '@/components/state/MessageState';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { RoutineMoment } from '@/domain/routine/getRoutineMoment';
import { useProductStore, useRoutineSelectionStore } from '@/store/appContext';

import { UnreadableRecordsNotice } from '../recovery/UnreadableRecordsNotice';
import { useAddProduct } from '../useAddProduct';
import { describeRoutine } from './describeRoutine';
import { EmptyShelf } from './EmptyShelf';
import { RoutineHero } from './RoutineHero';
import { formatRoutineTime } from './routineNames';
import { StepList } from './StepList';
import { useRoutineReview } from './useRoutineReview';
import { WeekRow } from './WeekRow';

interface RoutineContentProps extends RoutineMoment {
  today: LocalDate;
}

/** The shelf, banner, week row and steps of one routine. */
export const RoutineContent = memo(function RoutineContent({
  date,
  slot,
  today,
}: RoutineContentProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const selectRoutine = useRoutineSelectionStore((state) => state.selectRoutine);
  const hasProducts = useProductStore((state) => state.products.length > 0);
  const addProduct = useAddProduct();
  const review = useRoutineReview({ date, slot });
  return (
    <>
      <RoutineHero slot={slot} products={review.routineProducts} />
      <UnreadableRecordsNotice />
      {hasProducts ? (
        <>
          <Banner
            {...describeRoutine(review, today)}
            onPress={() => navigation.navigate('ConflictReport', { date, slot })}
          />
          <WeekRow
            today={today}
            selectedDate={date}
            warnings={review.weekWarnings.filter((warning) => warning.slot === slot)}
            onSelect={(newDate) => selectRoutine({ date: newDate })}
          />
          {review.routineProducts.length > 0 ? (
            <StepList
              review={review}
              onOpenProduct={(productId) => navigation.navigate('ProductEdit', { productId })}
            />
          ) : (
            <MessageState
              icon="leaf-outline"
              title={`Nothing planned ${formatRoutineTime(review, today)}`}
              message="Let your skin rest, or add a product."
            >
              <Button label="Add a product" icon="add" variant="secondary" onPress={addProduct} />
            </MessageState>
          )}
        </>
      ) : (
        <EmptyShelf />
      )}
    </>
  );
});
