import { screen } from '@testing-library/react-native';

import { createJournalEntry } from '../createJournalEntry';
import { createProductRecord } from '../createProduct';
import { openJournal, queryButton, saveRating } from '../journalActions';
import { pressControl, typeText } from '../renderApp';

const products = [
  createProductRecord({ name: 'Sunday mask', weekdays: [0] }),
  createProductRecord({ name: 'New serum', createdAt: new Date('2027-01-11T07:00').toISOString() }),
];

async function chooseDate(name: RegExp) {
  await pressControl(/change date$/);
  await pressControl(name, 'radio');
}

describe('the calendar', () => {
  beforeEach(async () => {
    await openJournal({ products, journalEntries: [createJournalEntry('2027-01-05')] });
    await pressControl('Log today');
  });

  it('marks logged days', async () => {
    await pressControl(/change date$/);

    expect(screen.getByRole('radio', { name: /logged as/ })).toHaveAccessibleName(
      'Tuesday 5 January 2027, logged as Okay',
    );
  });

  it('disables future days', async () => {
    await pressControl(/change date$/);

    expect(screen.getByRole('radio', { name: 'Tuesday 12 January 2027' })).toBeDisabled();
  });

  it('disables future months', async () => {
    await pressControl(/change date$/);

    expect(queryButton('Next month')).toBeDisabled();
  });

  it("pre-fills the chosen date's routines", async () => {
    await chooseDate(/^Sunday 10 January/);

    expect(screen.getByRole('checkbox', { name: 'Sunday mask' })).toBeChecked();
  });

  it('does not tick a product created after the chosen date', async () => {
    await chooseDate(/^Sunday 10 January/);

    expect(screen.getByRole('checkbox', { name: 'New serum' })).not.toBeChecked();
  });

  it('keeps a typed note when the date changes', async () => {
    await typeText('Note (optional)', 'Calm');

    await chooseDate(/^Sunday 10 January/);
    await saveRating('Good');

    expect(queryButton('Yesterday, Good, 1 product, Calm')).toBeOnTheScreen();
  });

  it('asks to overwrite when the chosen date has an entry', async () => {
    await chooseDate(/^Tuesday 5 January/);

    await pressControl('Save');

    expect(screen.getByText(/already logged Tuesday 5 January 2027/)).toBeOnTheScreen();
  });
});
