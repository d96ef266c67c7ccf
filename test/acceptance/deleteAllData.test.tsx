import { screen } from '@testing-library/react-native';

import { createJournalEntry } from '../createJournalEntry';
import { createProductRecord } from '../createProduct';
import {
  type FakeServices,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../renderApp';

const FIELD_LABEL = 'Type DELETE to confirm';

let services: FakeServices;

async function expectEmptyTabs(): Promise<void> {
  await openTab('Products');
  expect(screen.queryByText('Rose Toner')).not.toBeOnTheScreen();
  await openTab('Journal');
  expect(screen.getByRole('heading', { name: 'Start your skin journal' })).toBeOnTheScreen();
  await openTab('Routine');
  expect(screen.getByText('Add a product to build your routine')).toBeOnTheScreen();
}

beforeEach(async () => {
  services = await renderApp({
    isPro: true,
    products: [createProductRecord({ name: 'Rose Toner' })],
    journalEntries: [createJournalEntry('2027-01-11')],
  });
  await openTab('Journal');
  expect(screen.getByRole('button', { name: /^Today, / })).toBeOnTheScreen();
  await openTab('Settings');
  await pressControl('Delete all data');
});

test('check 11: typing DELETE empties the products, the journal and the routine', async () => {
  await typeText(FIELD_LABEL, 'DELETE');
  await pressControl('Delete everything');

  await expectEmptyTabs();
});

test('the data is still gone after a relaunch', async () => {
  await typeText(FIELD_LABEL, 'DELETE');
  await pressControl('Delete everything');

  await relaunchApp(services);

  await expectEmptyTabs();
});

test.each(['', 'DELET', 'delete'])('the button is disabled for "%s"', async (text) => {
  await typeText(FIELD_LABEL, text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('the word must be typed again after Cancel', async () => {
  await typeText(FIELD_LABEL, 'DELETE');
  await pressControl('Cancel');

  await pressControl('Delete all data');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('a failed write is reported in the dialog', async () => {
  services.storage.shouldFailWrites = true;

  await typeText(FIELD_LABEL, 'DELETE');
  await pressControl('Delete everything');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete/);
});
