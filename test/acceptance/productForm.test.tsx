import { fireEvent, screen } from '@testing-library/react-native';

import { createProductRecord } from '../createProduct';
import { addProduct, fillProductForm } from '../productForm';
import { advanceTime, openTab, press, renderApp, typeText } from '../renderApp';

const retinol = createProductRecord({ name: 'Night Drops', ingredientsText: 'Squalane, Retinol' });

const getButton = (name) => screen.getByRole('button', { name });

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

    await press('AHA', 'switch');

    expect(screen.getByRole('switch', { name: 'AHA (off)' })).not.toBeChecked();
    expect(screen.queryByText(/Avoid with/)).toBeNull();
  });

  test('fixes a misspelled active in one tap', async () => {
    await renderApp();
    await fillProductForm({ name: 'Night Drops', ingredients: 'Squalane, Retlnol' });
    expect(screen.getByText('Did you mean Retinol?')).toBeOnTheScreen();

    await press('Yes, use Retinol');

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Squalane, Retinol');
  });

  test('stops asking about a spelling that the user keeps', async () => {
    await renderApp();
    await fillProductForm({ name: 'Night Drops', ingredients: 'Squalane, Retlnol' });

    await press('No, keep Retlnol');
    await press('Save');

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

    await press(/^Night Drops/);

    expect(screen.getByLabelText('Ingredients').props.value).toBe(ingredients);
  });
});

describe('leaving', () => {
  test('asks before it discards changes', async () => {
    await renderApp();
    await fillProductForm({ name: 'Rose Mist' });

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rose Mist');
  });

  test('saves nothing after "Discard"', async () => {
    await renderApp({ products: [retinol] });
    await openTab('Products');
    await press(/^Night Drops/);
    await typeText('Name', 'Renamed');

    await press('Back');
    await press('Discard');

    expect(getButton(/^Night Drops/)).toBeOnTheScreen();
  });

  test('deletes a product after a confirmation', async () => {
    await renderApp({ products: [retinol] });
    await openTab('Products');
    await press(/^Night Drops/);

    await press('Delete product');
    await press('Delete');

    expect(screen.getByText('No products yet')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  async function openSchedule() {
    await renderApp();
    await fillProductForm({ name: 'Rose Mist', ingredients: 'Aqua' });
    await press(/Schedule/);
  }

  test('shows the chosen days in the product list', async () => {
    await openSchedule();
    await press('Some days', 'radio');
    await press(/^Saturday/, 'checkbox');
    await press(/^Tuesday/, 'checkbox');

    await press('Save');

    expect(screen.getByText('Tue, Sat')).toBeOnTheScreen();
  });

  test('needs at least one day', async () => {
    await openSchedule();
    await press('Some days', 'radio');

    await press('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('leaves a paused product out of the routine', async () => {
    await openSchedule();
    await press('Pause', 'switch');
    await press('Save');

    await openTab('Routine');

    expect(screen.getByText('Nothing planned this morning')).toBeOnTheScreen();
  });

  test("overrides the texture's wait for one product", async () => {
    await openSchedule();
    await press('Longer wait for this product');
    await press('Save');
    await addProduct({ name: 'Rich Cream' });

    await openTab('Routine');

    expect(getButton(/^Step 1: Rose Mist.*then wait 45 s/)).toBeOnTheScreen();
  });
});
