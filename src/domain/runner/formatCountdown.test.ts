import { formatCountdown } from './formatCountdown';

it.each([
  [0, '0 s'],
  [60, '60 s'],
  [61, '1:01'],
  [299, '4:59'],
  [1800, '30:00'],
])('formats %i seconds as "%s"', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});
