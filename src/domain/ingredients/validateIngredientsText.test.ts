import { validateIngredientsText } from './validateIngredientsText';

test('accepts 20,000 characters', () => {
  expect(validateIngredientsText('a'.repeat(20_000))).toBeNull();
});

test('refuses 20,001 characters', () => {
  expect(validateIngredientsText('a'.repeat(20_001))).toContain('20,000 characters');
});

test('accepts 300 entries', () => {
  expect(validateIngredientsText('Mica, '.repeat(300))).toBeNull();
});

test('refuses 301 entries', () => {
  expect(validateIngredientsText('Mica, '.repeat(301))).toContain('300 ingredients');
});
