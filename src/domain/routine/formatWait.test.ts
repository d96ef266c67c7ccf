import { formatWait } from './formatWait';

test.each([
  [0, '0 s'],
  [60, '60 s'],
  [90, '90 s'],
  [300, '5 min'],
])('%i seconds read "%s"', (waitSec, expectedText) => {
  expect(formatWait(waitSec)).toBe(expectedText);
});
