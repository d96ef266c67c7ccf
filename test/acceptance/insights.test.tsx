import { screen } from '@testing-library/react-native';

import type { JournalEntry } from '@/domain/journal/journalEntry';

import { createDailyEntries, repeatDay } from '../createJournalEntry';
import { createProductRecord } from '../createProduct';
import { openJournal, queryButton } from '../journalActions';
import { pressControl } from '../renderApp';

type Day = Partial<JournalEntry>;

const CREAM = createProductRecord({ name: 'Cream' });
const HELPFUL_CREAM_DAYS = [
  ...repeatDay(6, { rating: 5, productIds: ['Cream'] }),
  ...repeatDay(5, { rating: 2 }),
];
const NOISY_CREAM_DAYS = ([1, 5, 2, 5, 3] as const).flatMap((rating, index): Day[] => [
  { rating, productIds: ['Cream'] },
  { rating: index % 2 === 0 ? 1 : 5 },
]);

function openJournalWith(days: Day[], options: Parameters<typeof openJournal>[0] = {}) {
  const journalEntries = createDailyEntries('2026-12-20', days);
  return openJournal({ products: [CREAM], journalEntries, ...options });
}

async function openInsights(...parameters: Parameters<typeof openJournalWith>) {
  await openJournalWith(...parameters);
  await pressControl(/^Insights, /);
}

describe('the Insights link', () => {
  it('counts the products that go with better days', async () => {
    await openJournalWith(HELPFUL_CREAM_DAYS);

    expect(queryButton('Insights, 1 product goes with better days')).toBeOnTheScreen();
  });

  it('does not count a difference that could be chance', async () => {
    await openJournalWith(NOISY_CREAM_DAYS);

    expect(queryButton('Insights, No clear pattern yet')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  it('shows the difference with both means and day counts', async () => {
    await openInsights(HELPFUL_CREAM_DAYS);

    expect(screen.getByText('+3.0')).toBeOnTheScreen();
    expect(screen.getByText('With: 5.0 over 6 days Without: 2.0 over 5 days')).toBeOnTheScreen();
  });

  it('tags a difference within noise', async () => {
    await openInsights(NOISY_CREAM_DAYS);

    expect(screen.getByText('Could be chance')).toBeOnTheScreen();
  });

  it('moves a next-morning irritant to worse days in the Next day view', async () => {
    const twoDayCycle: Day[] = [{ rating: 4, productIds: ['Cream'] }, { rating: 2 }];
    await openInsights(Array.from({ length: 7 }, () => twoDayCycle).flat());

    await pressControl('Next day', 'radio');

    expect(screen.getByRole('heading', { name: 'Worse days' })).toBeOnTheScreen();
    expect(screen.getByText('−2.0')).toBeOnTheScreen();
  });

  it('shows how many more days a product needs', async () => {
    await openInsights([...repeatDay(3, { productIds: ['Cream'] }), ...repeatDay(9, {})]);

    expect(screen.getByText('Needs 2 more days with it')).toBeOnTheScreen();
  });

  it.each([
    ['sun protection', createProductRecord({ name: 'Cream SPF 30' })],
    ['a locked product', createProductRecord({ name: 'Cream', isScheduleLocked: true })],
  ])('does not ask for days without %s', async (_description, product) => {
    await openInsights(repeatDay(9, { productIds: [product.id] }), { products: [product] });

    expect(screen.getByText('Keep using as directed')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar', { name: /^Days logged to compare/ })).toBeNull();
  });

  it('explains that products used every day cannot be compared', async () => {
    await openInsights(repeatDay(14, { productIds: ['Cream'] }));

    expect(screen.getByText(/^You used the same products every day/)).toBeOnTheScreen();
  });

  it('says when a compared product makes no difference', async () => {
    await openInsights([...repeatDay(5, { productIds: ['Cream'] }), ...repeatDay(5, {})]);

    expect(screen.getByText('No difference so far')).toBeOnTheScreen();
  });

  it('names a deleted product', async () => {
    await openInsights(HELPFUL_CREAM_DAYS, {
      products: [],
      deletedProducts: [{ id: 'Cream', name: 'Old cream', category: 'moisturizer' }],
    });

    expect(screen.getByText('Old cream (deleted)')).toBeOnTheScreen();
  });
});
