import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import type { StackNavigation } from '@/app/routes';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Screen } from '@/components/base/Screen';
import { ScreenTheme } from '@/components/base/ScreenTheme';
import { MessageState } from '@/components/state/MessageState';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { buildRoutineSteps, type RoutineStep } from '@/domain/routine/buildRoutineSteps';
import { getRoutineMoment } from '@/domain/routine/getRoutineMoment';
import { formatCount } from '@/domain/text/formatCount';
import { useProductStore, useRoutineSelectionStore, useSettingsStore } from '@/store/appContext';
import { useCurrentTime } from '@/store/useCurrentTime';

import { UnreadableRecordsNotice } from '../recovery/UnreadableRecordsNotice';
import { useAddProduct } from '../useAddProduct';
import { describeRoutine } from './describeRoutine';
import { EmptyShelf } from './EmptyShelf';
import { RoutineHeader } from './RoutineHeader';
import { RoutineHero } from './RoutineHero';
import { formatRoutineTime } from './routineNames';
import { SkyBackground } from './SkyBackground';
import { StartRoutineButton } from './StartRoutineButton';
import { StepList } from './StepList';
import { useRoutineReview } from './useRoutineReview';
import { WeekRow } from './WeekRow';

const TODAY_TITLES = { am: 'This morning', pm: 'Tonight' };
/** The assumed time to apply one product, for the duration estimate. */
const APPLICATION_SEC = 15;

export function RoutineScreen(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { date: today, slot: currentSlot } = getRoutineMoment(useCurrentTime());
  const { date, slot, selectRoutine } = useRoutineSelectionStore((state) => state);
  const hasProducts = useProductStore((state) => state.products.length > 0);
  const waitSecByTexture = useSettingsStore((state) => state.settings.waitSecByTexture);
  const addProduct = useAddProduct();
  const review = useRoutineReview({ date, slot });
  const steps = buildRoutineSteps(review.routineProducts, waitSecByTexture);
  const hasSteps = steps.length > 0;

  useEffect(() => {
    selectRoutine({ date: today, slot: currentSlot });
  }, [currentSlot, selectRoutine, today]);

  return (
    <ScreenTheme isDark={slot === 'pm'}>
      <Screen
        isTab
        background={<SkyBackground slot={slot} />}
        header={
          <RoutineHeader
            title={date === today ? TODAY_TITLES[slot] : WEEKDAY_NAMES[review.weekday]}
            subtitle={hasProducts ? summarizeSteps(steps) : 'Your shelf is empty'}
            slot={slot}
            onSlotChange={(newSlot) => selectRoutine({ slot: newSlot })}
          />
        }
        footer={
          hasProducts ? (
            <StartRoutineButton date={date} slot={slot} hasSteps={hasSteps} />
          ) : (
            <Button label="Add a product" icon="add" onPress={addProduct} />
          )
        }
      >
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
            {hasSteps ? (
              <StepList
                steps={steps}
                review={review}
                onOpenProduct={(productId) => navigation.navigate('ProductEdit', { productId })}
              />
            ) : (
              <MessageState
                icon="leaf-outline"
                title={`Nothing planned ${formatRoutineTime(review, today)}`}
                message="Let your skin rest, or add a product for this time."
              >
                <Button label="Add a product" icon="add" variant="secondary" onPress={addProduct} />
              </MessageState>
            )}
          </>
        ) : (
          <EmptyShelf />
        )}
      </Screen>
    </ScreenTheme>
  );
}

function summarizeSteps(steps: RoutineStep[]): string {
  if (steps.length === 0) return 'No steps';
  const durationSec = steps.reduce((sum, { waitSec }) => sum + waitSec + APPLICATION_SEC, 0);
  return `${formatCount(steps.length, 'step')} · about ${Math.ceil(durationSec / 60)} min`;
}
