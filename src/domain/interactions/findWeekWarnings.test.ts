import * as fc from 'fast-check';

import { createProductListArbitrary } from '../../../test/productArbitraries';
import { WEEKDAYS } from '../calendar/weekday';
import { SLOTS } from '../products/product';
import { selectRoutineProducts } from '../routine/selectRoutineProducts';
import { findInteractions } from './findInteractions';
import { findWeekWarnings } from './findWeekWarnings';

test('returns the worst warning level of each of the 14 routines', () => {
  const productsArbitrary = createProductListArbitrary({
    actives: ['retinoid', 'aha', 'bha', 'niacinamide', 'ceramide'],
    maxLength: 5,
  });
  fc.assert(
    fc.property(productsArbitrary, (products) => {
      const expectedWarnings = WEEKDAYS.flatMap((weekday) =>
        SLOTS.map((slot) => {
          const [worst] = findInteractions(selectRoutineProducts(products, { slot, weekday }));
          return { weekday, slot, level: worst?.rule.level };
        }),
      ).filter(({ level }) => level === 'avoid' || level === 'caution');

      expect(findWeekWarnings(products)).toEqual(expectedWarnings);
    }),
  );
});
