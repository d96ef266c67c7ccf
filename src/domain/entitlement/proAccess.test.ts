import { FREE_ENTITLEMENT } from './entitlement';
import { canAddProduct, isFeatureUnlocked, PRO_FEATURES } from './proAccess';

describe('isFeatureUnlocked', () => {
  it.each(PRO_FEATURES)('unlocks %s only with Pro', (feature) => {
    expect(isFeatureUnlocked(FREE_ENTITLEMENT, feature)).toBe(false);
    expect(isFeatureUnlocked({ isPro: true }, feature)).toBe(true);
  });
});

describe('canAddProduct', () => {
  it.each([
    [2, true],
    [3, false],
    [5, false],
  ])('for a free user with %i products returns %s', (productCount, expected) => {
    expect(canAddProduct(FREE_ENTITLEMENT, productCount)).toBe(expected);
  });

  it('has no limit with Pro', () => {
    expect(canAddProduct({ isPro: true }, 500)).toBe(true);
  });
});
