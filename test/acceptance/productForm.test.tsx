import { fireEvent, screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { addProduct, fillProductForm } from '../productActions';
import { advanceTime, getButton, openTab, pressControl, renderApp, typeText } from '../renderApp';

const retinol = createProductRecord({ name: 'Night Drops', ingredientsText: 'Squalane, Retinol' });

describe('the preview', () => {
  test('names a clash with the shelf before saving', async () => {
    await renderApp({ products: [retinol] });

    await fillProductForm({ name: 'Glow Tonic', ingredients: 'Aqua, Glycolic Acid' });

    expect(screen.getByText('Avoid with your Night Drops')).toBeOnTheScreen();
  });

  test('says when the schedule keeps a clash apart', async () => {
    await renderApp({ products: [retinol] });

    await fillProductForm({ name: 'Glow Tonic', ingredients: 'Aqua, Glycolic Acid', usage: 'AM' });

    expect(screen.getByText(/This schedule keeps them apart/)).toBeOnTheScreen();
  });

  test('drops the clash of an active that is switched off', async () => {
    await renderApp({ products: [retinol] });
    await fillProductForm({ name: 'Glow Tonic', ingredients: 'Aqua, Glycolic Acid' });

    await pressControl('AHA', 'switch');

    expect(screen.getByRole('switch', { name: 'AHA (off)' })).not.toBeChecked();
    expect(screen.queryByText(/Avoid with/)).toBeNull();
  });

  test('fixes a misspelled active in one tap', async () => {
    await renderApp();
    await fillProductForm({ name: 'Night Drops', ingredients: 'Squalane, Retlnol' });
    expect(screen.getByText('Did you mean Retinol?')).toBeOnTheScreen();

    await pressControl('Yes, use Retinol');

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Squalane, Retinol');
  });

  test('stops asking about a spelling that the user keeps', async () => {
    await renderApp();
    await fillProductForm({ name: 'Night Drops', ingredients: 'Squalane, Retlnol' });

    await pressControl('No, keep Retlnol');
    await pressControl('Save');

    expect(getButton(/^Night Drops/)).not.toHaveTextContent(/Not checked/);
  });
});

describe('saving', () => {
  test('asks for a name', async () => {
    await renderApp();

    await addProduct({ name: '   ' });

    expect(screen.getByText('Give this product a name.')).toBeOnTheScreen();
  });

  test('refuses ingredients past the limit and keeps the text', async () => {
    const ingredients = 'Aqua, '.repeat(4000);
    await renderApp();

    await addProduct({ name: 'Rose Mist', ingredients });

    expect(screen.getByText(/20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(ingredients);
  });

  test('keeps the form open when the write fails', async () => {
    const { storage } = await renderApp();
    storage.shouldFailWrites = true;

    await addProduct({ name: 'Rose Mist' });

    expect(screen.getByText("Couldn't save. Try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rose Mist');
  });

  test('creates one product on a double tap', async () => {
    await renderApp();
    await fillProductForm({ name: 'Rose Mist' });

    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await advanceTime(0);

    expect(screen.getByText('1 on your shelf')).toBeOnTheScreen();
  });

  test('keeps the ingredients exactly as they were entered', async () => {
    const ingredients = 'INGREDIENTS:\r\n Aqua • Reti-\nnol*. Warning: avoid the eyes ';
    await renderApp();
    await addProduct({ name: 'Night Drops', ingredients });

    await pressControl(/^Night Drops/);

    expect(screen.getByLabelText('Ingredients').props.value).toBe(ingredients);
  });
});

describe('leaving', () => {
  test('asks before it discards changes', async () => {
    await renderApp();
    await fillProductForm({ name: 'Rose Mist' });

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rose Mist');
  });

  test('saves nothing after "Discard"', async () => {
    await renderApp({ products: [retinol] });
    await openTab('Products');
    await pressControl(/^Night Drops/);
    await typeText('Name', 'Renamed');

    await pressControl('Back');
    await pressControl('Discard');

    expect(getButton(/^Night Drops/)).toBeOnTheScreen();
  });

  test('deletes a product after a confirmation', async () => {
    await renderApp({ products: [retinol] });
    await openTab('Products');
    await pressControl(/^Night Drops/);

    await pressControl('Delete product');
    await pressControl('Delete');

    expect(screen.getByText('No products yet')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  async function openSchedule() {
    await renderApp();
    await fillProductForm({ name: 'Rose Mist', ingredients: 'Aqua' });
    await pressControl(/Schedule/);
  }

  test('shows the chosen days in the product list', async () => {
    await openSchedule();
    await pressControl('Some days', 'radio');
    await pressControl(/^Saturday/, 'checkbox');
    await pressControl(/^Tuesday/, 'checkbox');

    await pressControl('Save');

    expect(screen.getByText('Tue, Sat')).toBeOnTheScreen();
  });

  test('needs at least one day', async () => {
    await openSchedule();
    await pressControl('Some days', 'radio');

    await pressControl('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('leaves a paused product out of the routine', async () => {
    await openSchedule();
    await pressControl('Pause', 'switch');
    await pressControl('Save');

    await openTab('Routine');

    expect(screen.getByText('Nothing planned this morning')).toBeOnTheScreen();
  });

  test("overrides the texture's wait for one product", async () => {
    await openSchedule();
    await pressControl('Longer wait for this product');
    await pressControl('Save');
    await addProduct({ name: 'Rich Cream' });

    await openTab('Routine');

    expect(getButton(/^Step 1: Rose Mist.*then wait 45 s/)).toBeOnTheScreen();
  });
});
