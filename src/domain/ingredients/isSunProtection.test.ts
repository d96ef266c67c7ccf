import { isSunProtection } from './isSunProtection';

test.each(['Day Cream SPF 30', 'Fluid spf50+', 'Tint 30SPF'])('accepts the name %j', (name) => {
  expect(isSunProtection({ name, category: 'moisturizer' })).toBe(true);
});

test('accepts the sunscreen category', () => {
  expect(isSunProtection({ name: 'Fluid', category: 'sunscreen' })).toBe(true);
});

test('ignores "spf" inside a word', () => {
  expect(isSunProtection({ name: 'Crispfresh Toner', category: 'toner' })).toBe(false);
});
