/** @jest-environment <rootDir>/test/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { createDailyEntries, createJournalEntry, repeatDay } from '../createJournalEntry';
import { createProductRecord } from '../createProduct';
import { openJournal, queryButton, saveRating } from '../journalActions';
import { advanceTime, openTab, pressControl, relaunchApp, renderApp } from '../renderApp';
import { pressAfterDelay } from '../runnerActions';
import { switchTimeZone, TIME_ZONES } from '../timeZones';

const MINUTE_MS = 60_000;

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => switchTimeZone(timeZone));

  it('an entry for 2027-01-10 stays on the 10th', async () => {
    const journalEntries = [createJournalEntry('2027-01-10')];

    await openJournal({ journalEntries, time: new Date('2027-01-15T12:00') });

    expect(queryButton('Sun 10 Jan, Okay')).toBeOnTheScreen();
  });

  it('the days around 2027-03-28 each appear once', async () => {
    const journalEntries = createDailyEntries('2027-03-27', repeatDay(3, {}));

    await openJournal({ journalEntries, time: new Date('2027-04-05T12:00') });

    const rowTitles = screen.getAllByText(/^\w{3} \d+ Mar$/).map((title) => title.props.children);
    expect(rowTitles).toEqual(['Mon 29 Mar', 'Sun 28 Mar', 'Sat 27 Mar']);
  });

  it("Monday's routine finished at 00:20 logs to Monday", async () => {
    const products = [createProductRecord({ name: 'Monday serum', weekdays: [1] })];
    await renderApp({ isPro: true, products, time: new Date('2027-01-11T23:50') });
    await pressControl('Start routine');
    await advanceTime(30 * MINUTE_MS);
    await pressAfterDelay('Finish');

    await pressAfterDelay('Log today in journal');
    await saveRating('Good');
    await openTab('Journal');

    expect(queryButton('Yesterday, Good, 1 product')).toBeOnTheScreen();
  });

  it('the app left open past midnight moves on to the new day', async () => {
    const journalEntries = [createJournalEntry('2027-01-10')];
    await openJournal({ journalEntries, time: new Date('2027-01-10T23:55') });

    await advanceTime(10 * MINUTE_MS);

    expect(queryButton('Yesterday, Okay')).toBeOnTheScreen();
    expect(queryButton('Log today')).toBeOnTheScreen();
  });

  it('an entry begun before midnight keeps its date', async () => {
    await openJournal({ time: new Date('2027-01-10T23:55') });
    await pressControl('Log today');

    await advanceTime(10 * MINUTE_MS);
    await saveRating('Good');

    expect(queryButton('Yesterday, Good')).toBeOnTheScreen();
  });
});

describe.each([
  ['Pacific/Auckland', 'Europe/Berlin'],
  ['Pacific/Auckland', 'America/Los_Angeles'],
  ['Europe/Berlin', 'America/Los_Angeles'],
] as const)('after a flight west from %s to %s', (departureZone, arrivalZone) => {
  beforeEach(async () => {
    switchTimeZone(departureZone);
    const services = await openJournal({ time: new Date('2027-01-11T06:00') });
    await pressControl('Log today');
    await saveRating('Good');
    switchTimeZone(arrivalZone);
    await relaunchApp(services);
    await openTab('Journal');
  });

  it('an entry that lies in the future stays visible', () => {
    expect(queryButton('Tomorrow, Good')).toBeOnTheScreen();
  });

  it('that entry can still be edited', async () => {
    await pressControl('Tomorrow, Good');
    await saveRating('Great');
    await pressControl('Overwrite');

    expect(queryButton('Tomorrow, Great')).toBeOnTheScreen();
  });
});

describe('after midnight on Tuesday', () => {
  it.each([
    ['an empty journal', []],
    ['a journal without Monday', [createJournalEntry('2027-01-05')]],
  ])('%s offers Monday', async (_description, journalEntries) => {
    await openJournal({ journalEntries, time: new Date('2027-01-12T00:20') });

    await pressControl('Log Monday');

    expect(screen.getByText('Monday 11 January 2027')).toBeOnTheScreen();
  });

  it('the journal offers today from 04:00', async () => {
    await openJournal({ time: new Date('2027-01-12T03:55') });

    await advanceTime(10 * MINUTE_MS);

    expect(queryButton('Log today')).toBeOnTheScreen();
  });
});
