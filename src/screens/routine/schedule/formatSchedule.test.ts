import type { ProductRecord } from '@/domain/products/product';

import { createProduct } from '../../../../test/createProduct';
import { formatScheduleChange } from './formatSchedule';

type Schedule = Partial<Pick<ProductRecord, 'usage' | 'weekdays'>>;

test.each<[string, Schedule, Schedule]>([
  ['Every night > 4 nights a week', {}, { weekdays: [0, 1, 3, 5] }],
  ['Every night > 1 night a week', {}, { weekdays: [0] }],
  ['Every night > no days', {}, { weekdays: [] }],
  ['Twice a day > every morning', { usage: 'both' }, { usage: 'am' }],
  ['Mon, Sun nights > Tue, Sat nights', { weekdays: [0, 1] }, { weekdays: [2, 6] }],
  [
    'Mon mornings and Mon nights > Mon mornings',
    { usage: 'both', weekdays: [1] },
    { usage: 'am', weekdays: [1] },
  ],
])('formats %s', (expectedText, before, after) => {
  const { beforeText, afterText } = formatScheduleChange(
    createProduct({ name: 'Serum', usage: 'pm', ...before }),
    createProduct({ name: 'Serum', usage: 'pm', ...after }),
    1,
  );

  expect(`${beforeText} > ${afterText}`).toBe(expectedText);
});
