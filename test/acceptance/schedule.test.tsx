import { fireEvent, screen } from '@testing-library/react-native';

import { createNightlyRecord } from '../createNightlyRecord';
import {
  advanceTime,
  createFakeServices,
  MONDAY_EVENING,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../renderApp';

const retinol = createNightlyRecord('Retinol');
const acid = createNightlyRecord('Glycolic Acid');
const tretinoin = createNightlyRecord('Tretinoin', { isScheduleLocked: true });
const peroxide = createNightlyRecord('Benzoyl Peroxide', { usage: 'both' });

async function openPreview(products = [retinol, acid], services = createFakeServices()) {
  await renderApp({ products, services, time: MONDAY_EVENING });
  await pressControl(/\d Avoid/);
  await pressFirst(/^Fix my week/);
  return services;
}

async function pressFirst(name: RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime(0);
}

async function toggleDay(weekdayName: string, productName: string) {
  await pressControl(`${weekdayName}, ${productName}`, 'checkbox');
}

/** Returns which of the retinol and the acid are steps of the routine on screen. */
function listVisibleSteps(): string[] {
  return [retinol.name, acid.name].filter(
    (name) => screen.queryAllByRole('button', { name: new RegExp(name) }).length > 0,
  );
}

describe('the proposed plan', () => {
  test('shows each change as before and after', async () => {
    await openPreview();

    expect(screen.getByText('Nothing left to avoid')).toBeOnTheScreen();
    expect(screen.getByText('Every night → 4 nights a week')).toBeOnTheScreen();
    expect(screen.getByText('Every night → 2 nights a week')).toBeOnTheScreen();
  });

  test('shows the resulting evenings with their rest night', async () => {
    await openPreview();

    expect(screen.getByLabelText('Monday: Retinol')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday: Glycolic Acid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday: Rest')).toBeOnTheScreen();
  });

  test('shows the mornings when a product moves there', async () => {
    await openPreview([tretinoin, peroxide]);

    expect(screen.getByText('Twice a day → every morning')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Your mornings' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Every day: Benzoyl Peroxide')).toBeOnTheScreen();
  });

  test("starts on the locale's first weekday", async () => {
    const services = createFakeServices();
    services.device.firstWeekday = 6;
    await openPreview([retinol, acid], services);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Saturday/);
  });

  test('names the routines that keep a caution', async () => {
    await openPreview([tretinoin, peroxide, createNightlyRecord('Ascorbic Acid', { usage: 'am' })]);

    expect(screen.getByText(/Caution remains every morning/)).toBeOnTheScreen();
  });

  test('gives no all-clear while a product is not checked', async () => {
    await openPreview([retinol, acid, createNightlyRecord('', { name: 'Cream' })]);

    expect(screen.queryByText('Nothing left to avoid')).toBeNull();
    expect(screen.getByText(/couldn’t check the ingredients of 1 product/)).toBeOnTheScreen();
  });
});

describe('editing the days', () => {
  test('reports a clash as soon as two days overlap', async () => {
    await openPreview();

    await toggleDay('Monday', 'Glycolic Acid');

    expect(screen.getByText('1 pair left to avoid')).toBeOnTheScreen();
    expect(screen.getByText('Clashes with Retinol: Mon nights.')).toBeOnTheScreen();
  });

  test('clears the clash when the other product gives up the day', async () => {
    await openPreview();
    await toggleDay('Monday', 'Glycolic Acid');

    await toggleDay('Monday', 'Retinol');

    expect(screen.getByText('Nothing left to avoid')).toBeOnTheScreen();
  });

  test('blocks a plan that leaves a product without a day', async () => {
    await openPreview();

    await toggleDay('Tuesday', 'Glycolic Acid');
    await toggleDay('Saturday', 'Glycolic Acid');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this plan' })).toBeDisabled();
  });

  test('asks before Back discards the edits', async () => {
    await openPreview();
    await toggleDay('Monday', 'Retinol');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('applies the edited days', async () => {
    await openPreview();
    await toggleDay('Monday', 'Retinol');
    await toggleDay('Monday', 'Glycolic Acid');

    await pressControl('Use this plan');

    expect(listVisibleSteps()).toEqual(['Glycolic Acid']);
  });
});

describe('applying the plan', () => {
  test('changes the routine, also after a relaunch', async () => {
    const services = await openPreview();

    await pressControl('Use this plan');
    await relaunchApp(services);

    expect(listVisibleSteps()).toEqual(['Retinol']);
  });

  test('"Keep my routine" writes nothing', async () => {
    const services = await openPreview();
    const valuesBefore = new Map(services.storage.values);

    await pressControl('Keep my routine');

    expect(services.storage.values).toEqual(valuesBefore);
    expect(listVisibleSteps()).toEqual(['Retinol', 'Glycolic Acid']);
  });

  test('a failed write keeps the edited plan open', async () => {
    const services = await openPreview();
    await toggleDay('Monday', 'Retinol');
    services.storage.shouldFailWrites = true;

    await pressControl('Use this plan');

    expect(screen.getByText("Couldn't save. Try again")).toBeOnTheScreen();
    expect(screen.getByText('Every night → 3 nights a week')).toBeOnTheScreen();
  });

  test('Undo restores every schedule', async () => {
    const services = await openPreview();
    await pressControl('Use this plan');

    await pressControl('Undo');
    await relaunchApp(services, 24 * 60 * 60 * 1000);

    expect(listVisibleSteps()).toEqual(['Retinol', 'Glycolic Acid']);
  });

  test('a failed Undo can be retried', async () => {
    const services = await openPreview();
    await pressControl('Use this plan');
    services.storage.shouldFailWrites = true;
    await pressControl('Undo');
    services.storage.shouldFailWrites = false;

    await pressControl('Try again');

    expect(listVisibleSteps()).toEqual(['Retinol', 'Glycolic Acid']);
  });
});

describe('a finding that cannot be removed', () => {
  test.each([
    [/no free morning or night/, [tretinoin, acid]],
    [/both stay put/, [tretinoin, { ...acid, isScheduleLocked: true }]],
    [/two antibiotics/, [createNightlyRecord('Clindamycin'), createNightlyRecord('Erythromycin')]],
  ])('is explained with %s, and there is no plan to apply', async (expectedText, products) => {
    await openPreview(products);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this plan' })).toBeNull();
  });

  test('is explained by the antibiotic conflict that holds one of its products', async () => {
    const combinationGel = createNightlyRecord('Clindamycin, Benzoyl Peroxide');

    await openPreview([combinationGel, createNightlyRecord('Erythromycin'), tretinoin]);

    expect(screen.getByText(/also clashes with another antibiotic/)).toBeOnTheScreen();
  });

  test('is shown beside the changes that fix the other findings', async () => {
    await openPreview([tretinoin, acid, peroxide]);

    expect(screen.getByRole('heading', { name: 'Retinoid + AHA' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
  });

  test('leads to the product, and there is nothing to fix once its clash is gone', async () => {
    await openPreview([tretinoin, createNightlyRecord('Glycolic Acid', { name: 'Toner' })]);

    await pressControl('Edit Toner');
    await typeText('Ingredients', 'Aqua, Glycerin');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Nothing to fix' })).toBeOnTheScreen();
  });
});
