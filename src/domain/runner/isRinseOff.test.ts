import { isRinseOff } from './isRinseOff';

it.each([
  ['Gel Wash', 'cleanser', true],
  ['Clay Mask', 'mask', true],
  ['Water Sleeping Mask', 'mask', false],
  ['Dew Serum', 'serum', false],
] as const)('isRinseOff of %s (%s) is %s', (name, category, expected) => {
  expect(isRinseOff({ id: name, name, category })).toBe(expected);
});
