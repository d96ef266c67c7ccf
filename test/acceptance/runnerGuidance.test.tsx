import { screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { MONDAY_EVENING, pressControl } from '../renderApp';
import { CREAM, SERUM, startRoutine, startWait } from '../runnerActions';

const CLEANSER = createProductRecord({ name: 'Gel Wash', category: 'cleanser', texture: 'gel' });
const RETINOL = createProductRecord({ name: 'Night Drops', ingredientsText: 'Squalane, Retinol' });
const ACID_TONER = createProductRecord({
  name: 'Acid Toner',
  category: 'toner',
  ingredientsText: 'Aqua, Glycolic Acid',
});

describe('the instruction', () => {
  it('says to rinse a cleanser off', async () => {
    await startRoutine({ products: [CLEANSER, CREAM] });

    expect(screen.getByText('Use it, rinse it off, then tap Next to wait 45 s.')).toBeOnTheScreen();
  });

  it.each([
    [/^Let your skin dry/, CLEANSER],
    [/^Let it sink in/, SERUM],
  ])('matches %s during the wait', async (expectedText, product) => {
    await startWait({ products: [product, CREAM] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the warning tag', () => {
  it('names the product to avoid', async () => {
    await startRoutine({ products: [ACID_TONER, RETINOL], time: MONDAY_EVENING });

    expect(screen.getByText('Avoid with Night Drops')).toBeOnTheScreen();
  });

  it('counts several products that need caution', async () => {
    const serums = ['A', 'B'].map((name) =>
      createProductRecord({ name, ingredientsText: 'Aqua, Ascorbic Acid' }),
    );

    await startRoutine({ products: [ACID_TONER, ...serums], time: MONDAY_EVENING });

    expect(screen.getByText('Caution with 2 products')).toBeOnTheScreen();
  });

  it('is absent from a step outside the finding', async () => {
    await startRoutine({ products: [CLEANSER, ACID_TONER, RETINOL], time: MONDAY_EVENING });

    expect(screen.queryByText(/^Avoid with/)).toBeNull();
  });

  it('is absent after the other product was skipped', async () => {
    await startRoutine({ products: [ACID_TONER, RETINOL], time: MONDAY_EVENING });

    await pressControl('Skip');

    expect(screen.queryByText(/^Avoid with/)).toBeNull();
  });
});
