import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Screen } from '@/components/base/Screen';
import { ScreenTheme } from '@/components/base/ScreenTheme';
import { getWeekday } from '@/domain/calendar/localDate';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { SLOTS } from '@/domain/products/product';
import { buildRoutineSteps, type RoutineStep } from '@/domain/routine/buildRoutineSteps';
import { getRoutineMoment } from '@/domain/routine/getRoutineMoment';
import { selectRoutineProducts } from '@/domain/routine/selectRoutineProducts';
import { formatCount } from '@/domain/text/formatCount';
import { useProductStore, useRoutineSelectionStore, useSettingsStore } from '@/store/appContext';
import { useCurrentTime } from '@/store/useCurrentTime';
import { THEMES, useTheme } from '@/theme/theme';

import { useAddProduct } from '../useAddProduct';
import { RoutineContent } from './RoutineContent';
import { RoutineHeader } from './RoutineHeader';
import { SkyBackground } from './SkyBackground';
import { SlotPane } from './SlotPane';
import { StartRoutineButton } from './StartRoutineButton';

const TODAY_TITLES = { am: 'This morning', pm: 'Tonight' };
/** The assumed time to apply one product, for the duration estimate. */
const APPLICATION_SEC = 15;

export function RoutineScreen(): ReactElement {
  const systemTheme = useTheme();
  const { date: today, slot: currentSlot } = getRoutineMoment(useCurrentTime());
  const { date, slot, selectRoutine } = useRoutineSelectionStore((state) => state);
  const deferredDate = useDeferredValue(date);
  const products = useProductStore((state) => state.products);
  const waitSecByTexture = useSettingsStore((state) => state.settings.waitSecByTexture);
  const addProduct = useAddProduct();
  const weekday = getWeekday(date);
  const steps = buildRoutineSteps(
    selectRoutineProducts(products, { slot, weekday }),
    waitSecByTexture,
  );
  const hasProducts = products.length > 0;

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
            title={date === today ? TODAY_TITLES[slot] : WEEKDAY_NAMES[weekday]}
            subtitle={hasProducts ? summarizeSteps(steps) : 'Your shelf is empty'}
            slot={slot}
            onSlotChange={(newSlot) => selectRoutine({ slot: newSlot })}
          />
        }
        footer={
          hasProducts ? (
            <StartRoutineButton date={date} slot={slot} hasSteps={steps.length > 0} />
          ) : (
            <Button label="Add a product" icon="add" onPress={addProduct} />
          )
        }
      >
        <View style={styles.panes}>
          {SLOTS.map((paneSlot) => (
            <SlotPane
              key={paneSlot}
              isActive={paneSlot === slot}
              theme={paneSlot === 'pm' ? THEMES.dark : systemTheme}
            >
              <RoutineContent
                date={paneSlot === slot ? date : deferredDate}
                slot={paneSlot}
                today={today}
              />
            </SlotPane>
          ))}
        </View>
      </Screen>
    </ScreenTheme>
  );
}

function summarizeSteps(steps: RoutineStep[]): string {
  if (steps.length === 0) return 'No steps';
  const durationSec = steps.reduce((sum, { waitSec }) => sum + waitSec + APPLICATION_SEC, 0);
  return `${formatCount(steps.length, 'step')} · about ${Math.ceil(durationSec / 60)} min`;
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1 },
});
