import { screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { addProduct } from '../productActions';
import {
  createFakeServices,
  MONDAY_EVENING,
  getButton,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
} from '../renderApp';

const retinol = createProductRecord({ name: 'Night Drops', ingredientsText: 'Squalane, Retinol' });
const acid = createProductRecord({
  name: 'Glow Tonic',
  usage: 'pm',
  ingredientsText: 'Aqua, Glycolic Acid',
});
const plainSerum = createProductRecord({ name: 'Plain Serum' });

const listSteps = () =>
  screen
    .queryAllByRole('button', { name: /^Step \d/ })
    .map((step) => (step.props['aria-label'] ?? step.props.accessibilityLabel).split(',')[0]);

test('check 2: a water-based toner is listed before an oil', async () => {
  await renderApp();
  await addProduct({ name: 'Amber', category: 'Face oil', texture: 'Oil', usage: 'AM' });
  await addProduct({ name: 'Zephyr', category: 'Toner', texture: 'Water', usage: 'AM' });

  await openTab('Routine');

  expect(listSteps()).toEqual(['Step 1: Zephyr', 'Step 2: Amber']);
});

test('an empty routine leads to the product form', async () => {
  await renderApp();
  expect(screen.getByText('Add a product to build your routine')).toBeOnTheScreen();

  await pressControl('Add a product');

  expect(screen.getByRole('heading', { name: 'New product' })).toBeOnTheScreen();
});

test('a routine is still there after a relaunch', async () => {
  const services = await renderApp();
  await addProduct({ name: 'Rose Toner', ingredients: 'Aqua, Glycerin' });

  await relaunchApp(services);

  expect(listSteps()).toEqual(['Step 1: Rose Toner']);
});

test('a retinoid saved for the morning appears in the evening with its note', async () => {
  await renderApp({ products: [{ ...retinol, usage: 'am' }] });

  await pressControl('PM', 'radio');

  expect(getButton(/^Step 1: Night Drops.*Evenings only/)).toBeOnTheScreen();
});

test('the banner does not count the evenings-only note', async () => {
  await renderApp({ time: MONDAY_EVENING, products: [retinol] });

  expect(getButton(/No conflicts tonight/)).toBeOnTheScreen();
});

test('a step names the step that it clashes with', async () => {
  await renderApp({ time: MONDAY_EVENING, products: [retinol, acid] });

  expect(getButton(/^Step 1: Glow Tonic.*Avoid with step 2/)).toBeOnTheScreen();
});

test('a product without ingredients keeps the banner from saying "No conflicts"', async () => {
  await renderApp({ products: [{ ...plainSerum, ingredientsText: '' }] });

  expect(getButton(/1 product not checked/)).toBeOnTheScreen();
  expect(screen.queryByText(/No conflicts/)).toBeNull();
});

test('a warning banner also says that a product was not checked', async () => {
  await renderApp({
    time: MONDAY_EVENING,
    products: [retinol, acid, { ...plainSerum, ingredientsText: '' }],
  });

  expect(getButton(/1 Avoid · 1 not checked/)).toBeOnTheScreen();
});

test('a clear routine does not clear a week with an unchecked product', async () => {
  await renderApp({ products: [plainSerum, { ...acid, ingredientsText: '' }] });

  expect(screen.getByText('1 other product isn’t checked')).toBeOnTheScreen();
});

test('the tab moves to the evening when the app returns after 15:00', async () => {
  await renderApp({ products: [plainSerum] });
  await setAppState('background');
  jest.setSystemTime(MONDAY_EVENING);

  await setAppState('active');

  expect(screen.getByRole('heading', { name: 'Tonight' })).toBeOnTheScreen();
});

describe('the week row', () => {
  const tuesdayAcid = { ...acid, weekdays: [2] };

  test("starts on the locale's first weekday", async () => {
    const services = createFakeServices();
    services.device.firstWeekday = 0;
    await renderApp({ services, products: [plainSerum] });

    expect(screen.getAllByRole('radio', { name: /day \d/ })[0]).toHaveAccessibleName('Sunday 10');
  });

  test('marks only the days with a finding', async () => {
    await renderApp({ time: MONDAY_EVENING, products: [retinol, tuesdayAcid] });

    expect(screen.getByRole('radio', { name: /Avoid/ })).toHaveAccessibleName('Tuesday 12, Avoid');
  });

  test('changes the steps', async () => {
    await renderApp({ time: MONDAY_EVENING, products: [retinol, tuesdayAcid] });

    await pressControl(/^Tuesday/, 'radio');

    expect(listSteps()).toEqual(['Step 1: Glow Tonic', 'Step 2: Night Drops']);
  });

  test('changes the day of the report', async () => {
    await renderApp({ time: MONDAY_EVENING, products: [retinol, tuesdayAcid] });

    await pressControl(/^Tuesday/, 'radio');
    await pressControl(/1 Avoid/);

    expect(screen.getByText('Tuesday PM')).toBeOnTheScreen();
  });

  test('a clear day names the other day with a conflict', async () => {
    await renderApp({ time: MONDAY_EVENING, products: [retinol, tuesdayAcid] });

    expect(screen.getByText('There’s a pair to avoid on Tuesday evening')).toBeOnTheScreen();
  });

  test('a day without products has its own state and nothing to start', async () => {
    await renderApp({ time: MONDAY_EVENING, products: [tuesdayAcid] });

    expect(screen.getByText('Nothing planned tonight')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start routine' })).toBeNull();
  });
});
