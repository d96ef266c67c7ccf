import type { ProductRecord } from '@/domain/products/product';

import { createSampleProduct, SAMPLE_PRODUCTS } from '../sampleProducts';
import { seedUserData } from '../seedUserData';
import type { DevControl, DevControlGroup } from './DevControl';

const PEROXIDE_WASH = createSampleProduct({
  id: 'sample-peroxide-1',
  name: 'Acne Foaming Wash',
  brand: 'Plainly',
  category: 'cleanser',
  texture: 'gel',
  usage: 'both',
  ingredientsText: 'Benzoyl Peroxide 4%, Aqua, Glycerin, Decyl Glucoside',
});

const NIGHTLY_TRETINOIN = createSampleProduct({
  id: 'sample-tretinoin-1',
  name: 'Tretinoin 0.025%',
  category: 'treatment',
  texture: 'cream',
  usage: 'pm',
  ingredientsText: 'Tretinoin 0.025%',
  isScheduleLocked: true,
});

const PRODUCTS_WITHOUT_RETINOL = SAMPLE_PRODUCTS.filter(({ name }) => !name.startsWith('Retinol'));

function createLoadControl(label: string, addedProducts: ProductRecord[]): DevControl {
  return {
    label,
    run: async ({ services, restartApp }) => {
      const products = [...PRODUCTS_WITHOUT_RETINOL, ...addedProducts];
      await seedUserData(services.storage, { products });
      restartApp();
    },
  };
}

export const scheduleControls: DevControlGroup = {
  title: 'Weekly schedule',
  controls: [
    createLoadControl('Load a week with a prescription', [
      { ...NIGHTLY_TRETINOIN, weekdays: [1, 3, 5] },
      PEROXIDE_WASH,
    ]),
    createLoadControl('Load a partly fixable week', [NIGHTLY_TRETINOIN, PEROXIDE_WASH]),
    createLoadControl('Load an unfixable week', [NIGHTLY_TRETINOIN]),
  ],
};
