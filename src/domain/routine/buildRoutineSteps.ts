import type { Product, Texture } from '../products/product';

export interface RoutineStep {
  product: Product;
  /** The wait after this step. */
  waitSec: number;
}

/** Adds a wait to each of `routineProducts`, except to the last and between two cleansers. */
export function buildRoutineSteps(
  routineProducts: readonly Product[],
  waitSecByTexture: Record<Texture, number>,
): RoutineStep[] {
  return routineProducts.map((product, index) => {
    const nextProduct = routineProducts[index + 1];
    const isDoubleCleanse = product.category === 'cleanser' && nextProduct?.category === 'cleanser';
    if (!nextProduct || isDoubleCleanse) return { product, waitSec: 0 };
    return { product, waitSec: product.waitSecOverride ?? waitSecByTexture[product.texture] };
  });
}
