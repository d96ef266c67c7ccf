import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import type { Weekday } from '@/domain/calendar/weekday';
import { findWeekWarnings } from '@/domain/interactions/findWeekWarnings';
import type { Product, Slot } from '@/domain/products/product';
import { toRoutineSet } from '@/domain/routine/routineSet';

import { formatRoutines } from './formatSchedule';
import { summarizeWeek } from './summarizeWeek';
import { WeekDays } from './WeekDays';

const CARDS: { slot: Slot; title: string }[] = [
  { slot: 'pm', title: 'Your evenings' },
  { slot: 'am', title: 'Your mornings' },
];

interface WeekCardsProps {
  products: Product[];
  firstWeekday: Weekday;
}

/** The week that `products` give, with one card for each slot that has a product to show. */
export function WeekCards({ products, firstWeekday }: WeekCardsProps): ReactElement {
  const cautions = findWeekWarnings(products).filter(({ level }) => level === 'caution');
  return (
    <>
      {CARDS.map(({ slot, title }) => {
        const days = summarizeWeek(products, slot, firstWeekday);
        if (days.every(({ entries }) => entries.length === 0)) return null;
        const cautionWeekdays = cautions
          .filter((caution) => caution.slot === slot)
          .map(({ weekday }) => weekday);
        const cautionRoutines = formatRoutines(toRoutineSet(slot, cautionWeekdays), firstWeekday);
        return (
          <Card key={slot}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <WeekDays days={days} />
            {cautionWeekdays.length > 0 && (
              <Banner
                tone="caution"
                icon={LEVEL_STYLES.caution.icon}
                message={`Caution remains ${cautionRoutines}. Your conflict report has the details.`}
              />
            )}
          </Card>
        );
      })}
    </>
  );
}
