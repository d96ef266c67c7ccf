import { addLocalDays, toLocalDate } from '@/domain/calendar/localDate';
import { buildProduct } from '@/domain/products/buildProduct';
import type { ProductRecord } from '@/domain/products/product';

import { createSampleJournal } from '../sampleJournal';
import { LONG_NAME_PRODUCTS, SAMPLE_PRODUCTS } from '../sampleProducts';
import { seedUserData } from '../seedUserData';
import type { DevContext, DevControlGroup } from './DevControl';

const SAMPLE_DAY_COUNT = 60;

async function loadSample(
  { services, restartApp }: DevContext,
  products: ProductRecord[],
): Promise<void> {
  const journalEntries = createSampleJournal({
    products: products.map(buildProduct),
    lastDate: addLocalDays(toLocalDate(new Date()), -1),
    dayCount: SAMPLE_DAY_COUNT,
  });
  await seedUserData(services.storage, { products, journalEntries });
  restartApp();
}

export const dataControls: DevControlGroup = {
  title: 'Data',
  controls: [
    { label: 'Load sample data', run: (context) => loadSample(context, SAMPLE_PRODUCTS) },
    { label: 'Load the longest names', run: (context) => loadSample(context, LONG_NAME_PRODUCTS) },
    { label: 'Restart the app', run: ({ restartApp }) => restartApp() },
    {
      label: 'Reset to a free install',
      run: async ({ services, restartApp }) => {
        services.billing.refundPurchase();
        await services.storage.removeAppKeys();
        restartApp();
      },
    },
  ],
};
