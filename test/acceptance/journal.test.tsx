import { screen } from '@testing-library/react-native';

import { createDailyEntries, createJournalEntry, repeatDay } from '../createJournalEntry';
import { openJournal, queryButton } from '../journalActions';
import { openTab, pressControl, renderApp } from '../renderApp';

describe('without Pro', () => {
  beforeEach(() =>
    openJournal({ isPro: false, journalEntries: [createJournalEntry('2027-01-11')] }),
  );

  it('opens the Upgrade sheet', () => {
    expect(screen.getByRole('heading', { name: 'Dewlayer Pro' })).toBeOnTheScreen();
  });

  it('explains the journal when the sheet is closed', async () => {
    await pressControl('Close');

    expect(screen.getByText('Is your routine working?')).toBeOnTheScreen();
    expect(queryButton(/^Today, /)).toBeNull();
  });

  it('shows the kept entries after a purchase', async () => {
    await pressControl(/^Buy/);
    await pressControl('Continue');

    expect(queryButton('Today, Okay')).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  it('invites the first entry', async () => {
    await openJournal();

    expect(screen.getByRole('heading', { name: 'Start your skin journal' })).toBeOnTheScreen();
  });

  it('summarizes the trend for screen readers', async () => {
    const days = [...repeatDay(15, { rating: 2 }), ...repeatDay(15, { rating: 4 })];

    await openJournal({ journalEntries: createDailyEntries('2026-12-13', days) });

    expect(screen.getByRole('img', { name: /^Skin trend/ })).toHaveAccessibleName(
      'Skin trend, 30 of the last 30 days logged. The 7-day average is 4.0 out of 5. 2.0 better than 23 days ago.',
    );
  });

  it('shows no average after a week without entries', async () => {
    await openJournal({ journalEntries: [createJournalEntry('2027-01-02')] });

    expect(screen.getByText('No entries in the last 7 days')).toBeOnTheScreen();
  });

  it('counts the days of each concern', async () => {
    const days = [...repeatDay(3, { concerns: ['redness'] }), {}];

    await openJournal({ journalEntries: createDailyEntries('2027-01-01', days) });

    expect(screen.getByText('3 days')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: /redness/ })).toHaveAccessibilityValue({
      now: 75,
    });
  });

  it('groups entries by month, newest first', async () => {
    await openJournal({ journalEntries: createDailyEntries('2026-12-31', repeatDay(2, {})) });

    const [firstHeading, secondHeading] = screen.getAllByRole('heading', { name: /20\d\d$/ });

    expect(firstHeading).toHaveTextContent('January 2027');
    expect(secondHeading).toHaveTextContent('December 2026');
  });

  it('renders only the first rows of 3,650 entries', async () => {
    await openJournal({ journalEntries: createDailyEntries('2017-01-14', repeatDay(3650, {})) });

    expect(queryButton('Today, Okay')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, Okay$/ }).length).toBeLessThan(40);
  });

  it('offers a retry when the journal cannot be read', async () => {
    const journalEntries = [createJournalEntry('2027-01-11')];
    const { storage } = await renderApp({ isPro: true, journalEntries });
    storage.shouldFailReads = true;
    await openTab('Journal');
    storage.shouldFailReads = false;

    await pressControl('Try again');

    expect(queryButton('Today, Okay')).toBeOnTheScreen();
  });

  it('shows a loading state until the journal is read', async () => {
    const { storage } = await renderApp({ isPro: true });
    jest.spyOn(storage, 'getAllKeys').mockReturnValue(new Promise(() => undefined));

    await openTab('Journal');

    expect(screen.getByText('Opening your journal')).toBeOnTheScreen();
  });
});
