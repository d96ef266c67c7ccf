import { createProduct } from '../../../test/createProduct';
import type { ActiveKey } from '../ingredients/activeKey';
import type { Product } from '../products/product';
import { findTraceInteractions } from './findTraceInteractions';

function findRuleIds(actives: ActiveKey[], traceActives: ActiveKey[]): string[] {
  const retinol = createProduct({ name: 'Serum', ingredientsText: 'Retinol' });
  const cream: Product = { ...createProduct({ name: 'Cream' }), actives, traceActives };
  return findTraceInteractions([retinol, cream]).map(({ rule }) => rule.id);
}

test('returns the warning that a trace active would raise', () => {
  expect(findRuleIds([], ['aha'])).toEqual(['retinoid+aha']);
});

test('omits a warning that the routine already has', () => {
  expect(findRuleIds(['aha'], ['bha'])).toEqual(['retinoid+bha']);
});

test('omits safe and synergy rules', () => {
  expect(findRuleIds([], ['pha', 'ceramide'])).toEqual([]);
});
