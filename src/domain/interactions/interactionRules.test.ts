import { INTERACTION_RULES } from './interactionRules';

test.each([
  ['avoid', 7],
  ['caution', 29],
  ['safe', 17],
  ['synergy', 12],
])('the %s level has %d rules', (level, expectedCount) => {
  expect(INTERACTION_RULES.filter((rule) => rule.level === level)).toHaveLength(expectedCount);
});

test('no pair of actives has two rules, in either order', () => {
  const pairKeys = INTERACTION_RULES.map(({ a, b }) => [a, b].sort().join());

  expect(new Set(pairKeys).size).toBe(INTERACTION_RULES.length);
});
