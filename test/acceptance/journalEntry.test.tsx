import { screen } from '@testing-library/react-native';

import { createJournalEntry } from '../createJournalEntry';
import { createProductRecord } from '../createProduct';
import { openJournal, queryButton, saveRating } from '../journalActions';
import { advanceTime, openTab, pressControl, relaunchApp, typeText } from '../renderApp';

const TODAY = '2027-01-11';

const products = [
  createProductRecord({ name: 'Morning serum', usage: 'am' }),
  createProductRecord({ name: 'Night cream', usage: 'pm' }),
  createProductRecord({ name: 'Sunday mask', weekdays: [0] }),
];

function getCheckbox(name: string | RegExp) {
  return screen.getByRole('checkbox', { name });
}

describe('a new entry', () => {
  it('takes a rating and Save', async () => {
    await openJournal({ products });
    await pressControl('Log today');

    await saveRating('Good');

    expect(queryButton('Today, Good, 2 products')).toBeOnTheScreen();
  });

  it('keeps its concerns, note and products after a relaunch', async () => {
    const services = await openJournal({ products });
    await pressControl('Log today');
    await pressControl('Dryness', 'checkbox');
    await typeText('Note (optional)', 'Tight cheeks');
    await pressControl('Night cream', 'checkbox');
    await saveRating('Poor');

    await relaunchApp(services);
    await openTab('Journal');

    expect(queryButton('Today, Poor, Dryness, 1 product, Tight cheeks')).toBeOnTheScreen();
  });

  it("pre-fills the products of the day's routines", async () => {
    await openJournal({ products });

    await pressControl('Log today');

    expect(getCheckbox('Morning serum')).toBeChecked();
    expect(getCheckbox('Night cream')).toBeChecked();
    expect(getCheckbox('Sunday mask')).not.toBeChecked();
  });

  it('lists the rest of many unscheduled products on request', async () => {
    const pausedProducts = [1, 2, 3, 4, 5, 6, 7].map((number) =>
      createProductRecord({ name: `Paused ${number}`, isPaused: true }),
    );
    await openJournal({ products: pausedProducts });
    await pressControl('Log today');

    await pressControl('Show 2 more products');

    expect(screen.getAllByRole('checkbox', { name: /^Paused/ })).toHaveLength(7);
  });

  it('asks for a rating', async () => {
    await openJournal();
    await pressControl('Log today');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Pick a face/);
  });

  it("counts the note's characters", async () => {
    await openJournal();
    await pressControl('Log today');

    await typeText('Note (optional)', 'Calm');

    expect(screen.getByText('4 / 500')).toBeOnTheScreen();
  });

  it('keeps a note over the limit and refuses the save', async () => {
    await openJournal();
    await pressControl('Log today');
    await typeText('Note (optional)', 'a'.repeat(501));

    await saveRating('Good');

    expect(screen.getByText('Keep the note to 500 characters.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('a'.repeat(501))).toBeOnTheScreen();
  });

  it('asks before Back discards it', async () => {
    await openJournal();
    await pressControl('Log today');
    await typeText('Note (optional)', 'Calm');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays on screen when the save fails', async () => {
    const services = await openJournal();
    await pressControl('Log today');
    await typeText('Note (optional)', 'Calm');
    services.storage.shouldFailWrites = true;

    await saveRating('Good');

    expect(screen.getByText("Couldn't save. Try again")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Calm')).toBeOnTheScreen();
  });

  it('is saved by a retry after a failed save', async () => {
    const services = await openJournal();
    await pressControl('Log today');
    services.storage.shouldFailWrites = true;
    await saveRating('Good');
    services.storage.shouldFailWrites = false;

    await pressControl('Save');

    expect(queryButton('Today, Good')).toBeOnTheScreen();
  });

  it('survives a refund, and Save then offers Pro', async () => {
    const services = await openJournal();
    await pressControl('Log today');
    await typeText('Note (optional)', 'Calm');
    services.billing.refundPurchase();
    await advanceTime(0);

    await saveRating('Good');

    expect(screen.getByRole('heading', { name: 'Dewlayer Pro' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Calm')).toBeOnTheScreen();
  });
});

describe('a saved entry', () => {
  const journalEntries = [createJournalEntry(TODAY, { rating: 2, note: 'Stung' })];

  it('check 9: saving another entry for today asks to overwrite', async () => {
    await openJournal({ journalEntries });
    await pressControl('Edit today');

    await saveRating('Great');

    expect(screen.getByRole('heading', { name: 'Overwrite this day’s entry?' })).toBeOnTheScreen();
  });

  it('is replaced after the confirmation', async () => {
    await openJournal({ journalEntries });
    await pressControl('Edit today');
    await saveRating('Great');

    await pressControl('Overwrite');

    expect(screen.getByRole('button', { name: /^Today, / })).toHaveAccessibleName(/Great/);
  });

  it('is unchanged after a cancelled overwrite', async () => {
    const services = await openJournal({ journalEntries });
    await pressControl('Edit today');
    await saveRating('Great');

    await pressControl('Cancel');
    await relaunchApp(services);
    await openTab('Journal');

    expect(queryButton('Today, Poor, Stung')).toBeOnTheScreen();
  });

  it('pre-fills the form', async () => {
    await openJournal({ journalEntries });

    await pressControl(/^Today, /);

    expect(screen.getByRole('radio', { name: 'Poor' })).toBeChecked();
    expect(screen.getByDisplayValue('Stung')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await openJournal({ journalEntries });
    await pressControl('Edit today');

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(screen.getByText('Start your skin journal')).toBeOnTheScreen();
  });

  it('stays on screen when the delete fails', async () => {
    const services = await openJournal({ journalEntries });
    await pressControl('Edit today');
    services.storage.shouldFailWrites = true;

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(screen.getByText('Couldn’t delete. Try again')).toBeOnTheScreen();
  });

  it('names a deleted product', async () => {
    await openJournal({
      deletedProducts: [{ id: 'old', name: 'Old toner', category: 'toner' }],
      journalEntries: [createJournalEntry(TODAY, { productIds: ['old'] })],
    });

    await pressControl('Edit today');

    expect(getCheckbox(/Old toner \(deleted\)/)).toBeChecked();
  });
});
