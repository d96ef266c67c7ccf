import { FREE_ENTITLEMENT } from './entitlement';
import { canAddProduct } from './proAccess';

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
