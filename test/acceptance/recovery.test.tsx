import { screen } from '@testing-library/react-native';

import { createJournalEntry } from '../createJournalEntry';
import { createProductRecord } from '../createProduct';
import { type FakeServices, openTab, pressControl, relaunchApp, renderApp } from '../renderApp';

const NOTICE_NAME = /1 saved item couldn’t be read/;

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp({
    isPro: true,
    products: ['Night Serum', 'Rose Toner'].map((name) => createProductRecord({ name })),
    journalEntries: [createJournalEntry('2027-01-10')],
  });
});

describe('storage that cannot be read', () => {
  beforeEach(async () => {
    services.storage.shouldFailReads = true;
    await relaunchApp(services);
  });

  test('is an error, not an empty app', () => {
    expect(screen.getByRole('heading', { name: 'Couldn’t open your data' })).toBeOnTheScreen();
  });

  test('gives further advice when the retry fails', async () => {
    await pressControl('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/restart your phone/);
  });

  test('opens with its data when the retry succeeds', async () => {
    services.storage.shouldFailReads = false;

    await pressControl('Try again');

    expect(screen.getByText('Rose Toner')).toBeOnTheScreen();
  });
});

test('data from a newer version asks for an update and is not changed', async () => {
  services.storage.values.set('root', '{"formatVersion":2}');
  const initialValues = new Map(services.storage.values);

  await relaunchApp(services);
  await pressControl('Check again');

  expect(screen.getByRole('heading', { name: /^Update Dewlayer/ })).toBeOnTheScreen();
  expect(services.storage.values).toEqual(initialValues);
});

test('data without its root key can be recovered', async () => {
  services.storage.values.delete('root');
  await relaunchApp(services);

  await pressControl('Recover my data');

  expect(screen.getByText('Rose Toner')).toBeOnTheScreen();
});

describe('an unreadable product', () => {
  beforeEach(async () => {
    services.storage.values.set('g2:product:1', 'damaged');
    await relaunchApp(services);
  });

  test('is announced beside the other products', () => {
    expect(screen.getByRole('button', { name: NOTICE_NAME })).toBeOnTheScreen();
    expect(screen.getByText('Rose Toner')).toBeOnTheScreen();
  });

  test('is not announced again after the notice is hidden', async () => {
    await pressControl(NOTICE_NAME);
    await pressControl('Hide this notice');

    await relaunchApp(services);

    expect(screen.queryByRole('button', { name: NOTICE_NAME })).not.toBeOnTheScreen();
  });
});

test('an unreadable journal month is announced on the Journal tab', async () => {
  services.storage.values.set('g2:journal:2027-01', 'damaged');

  await openTab('Journal');

  expect(screen.getByRole('button', { name: NOTICE_NAME })).toBeOnTheScreen();
});

describe('after the notice about a journal month is hidden', () => {
  beforeEach(async () => {
    services.storage.values.set('g2:journal:2027-01', 'damaged');
    await openTab('Journal');
    await pressControl(NOTICE_NAME);
    await pressControl('Hide this notice');
  });

  test.each(['g2:product:1', 'g2:settings'])('an unreadable %s is announced', async (key) => {
    services.storage.values.set(key, 'damaged');

    await relaunchApp(services);

    expect(screen.getByRole('button', { name: NOTICE_NAME })).toBeOnTheScreen();
  });

  test('hiding a later notice before the journal loads keeps both hidden', async () => {
    services.storage.values.set('g2:product:1', 'damaged');
    await relaunchApp(services);
    await pressControl(NOTICE_NAME);
    await pressControl('Hide this notice');

    await openTab('Journal');

    expect(screen.queryByRole('button', { name: /saved item/ })).not.toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    services.device.getAppVersion = () => {
      throw new Error('Render error for the test.');
    };
    await openTab('Settings');
  });

  afterEach(() => consoleError.mockRestore());

  test('returns to the routine on a retry', async () => {
    await pressControl('Try again');

    expect(screen.getByText('Rose Toner')).toBeOnTheScreen();
  });

  test('still allows a backup', async () => {
    await pressControl('Save a backup');

    expect(services.backupFiles.sharedFiles[0].text).toContain('Rose Toner');
  });
});
