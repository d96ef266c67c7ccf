import { screen } from '@testing-library/react-native';

import { advanceTime, type FakeServices, pressControl, typeText } from '../renderApp';
import { captureText, getListedNames, openProductForm } from '../scannerActions';

async function openReview(labelText: string): Promise<FakeServices> {
  const services = await openProductForm();
  await pressControl('Scan label');
  await captureText(services, labelText);
  return services;
}

describe('scan review', () => {
  it('check 8: a scanned label lists three items that can be added to the product', async () => {
    await openReview('Ingredients: Aqua, Niacinamide, Glycerin');
    expect(getListedNames()).toEqual(['Aqua', 'Niacinamide', 'Glycerin']);

    await pressControl('Add to product');

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Aqua, Niacinamide, Glycerin');
  });

  it('tags only the actives', async () => {
    await openReview('Ingredients: Aqua, Retinol, Carbomer');

    expect(screen.getAllByText('Active')).toHaveLength(1);
  });

  it('leaves out an item that is switched off', async () => {
    await openReview('Ingredients: Aqua, Niacinamide, Glycerin');

    await pressControl('Keep Niacinamide', 'switch');
    await pressControl('Add to product');

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Aqua, Glycerin');
  });

  it('disables "Add to product" when every item is switched off', async () => {
    await openReview('Ingredients: Aqua, Glycerin');

    await pressControl('Keep Aqua', 'switch');
    await pressControl('Keep Glycerin', 'switch');

    expect(screen.getByRole('button', { name: 'Add to product' })).toBeDisabled();
  });

  it('shows a correction with the text that was read', async () => {
    await openReview('Ingredients: Aqua, Retlnol, Glycerin');

    expect(getListedNames()).toEqual(['Aqua', 'Retinol', 'Glycerin']);
    expect(screen.getByText(/Read as “Retlnol”/)).toBeOnTheScreen();
  });

  it('undoes a correction', async () => {
    await openReview('Ingredients: Aqua, Retlnol, Glycerin');

    await pressControl(/Undo/);

    expect(getListedNames()).toEqual(['Aqua', 'Retlnol', 'Glycerin']);
  });

  it.each(['Done', 'Close'])('keeps an edited name after "%s"', async (buttonName) => {
    await openReview('Ingredients: Aqua, Glycerin');

    await pressControl('Edit Glycerin');
    await typeText('Name on the label', ' Squalane ');
    await pressControl(buttonName);

    expect(getListedNames()).toEqual(['Aqua', 'Squalane']);
  });

  it('ignores an edit to a blank name', async () => {
    await openReview('Ingredients: Aqua, Glycerin');

    await pressControl('Edit Glycerin');
    await typeText('Name on the label', ' ');
    await pressControl('Done');

    expect(getListedNames()).toEqual(['Aqua', 'Glycerin']);
  });

  it('says how many items were dropped', async () => {
    await openReview(`Ingredients: Aqua, ${'Qxvw '.repeat(15)}, Glycerin`);

    expect(screen.getByText(/^1 item was left out/)).toBeOnTheScreen();
  });

  it('merges into the form without duplicates and keeps its other fields', async () => {
    const services = await openProductForm();
    await typeText('Name', 'Night serum');
    await typeText('Ingredients', 'Aqua, Glycerin');
    await pressControl('Scan label');
    await captureText(services, 'Ingredients: Aqua, Glycerin, Retinol');

    await pressControl('Add to product');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night serum');
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('Aqua, Glycerin, Retinol');
  });

  it('asks before it discards the list', async () => {
    await openReview('Ingredients: Aqua, Glycerin');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('further captures', () => {
  it('merges a second capture by its overlap', async () => {
    const services = await openReview('Ingredients: Aqua, Glycerin, Squalane');

    await pressControl('Scan the rest of the label');
    await captureText(services, 'Glycerin, Squalane, Retinol, Tocopherol');

    expect(getListedNames()).toEqual(['Aqua', 'Glycerin', 'Squalane', 'Retinol', 'Tocopherol']);
  });

  it('says that the order is unknown when the captures do not overlap', async () => {
    const services = await openReview('Ingredients: Aqua, Glycerin, Squalane');

    await pressControl('Scan the rest of the label');
    await captureText(services, 'Panthenol, Lactic Acid, Tocopherol');

    expect(screen.getByText(/the label’s order is unknown/)).toBeOnTheScreen();
  });

  it('replaces the list on a retake', async () => {
    const services = await openReview('Ingredients: Aqua, Glycerin');

    await pressControl('Retake');
    await captureText(services, 'Ingredients: Squalane, Retinol');

    expect(getListedNames()).toEqual(['Squalane', 'Retinol']);
  });

  it('keeps the list when a second capture fails', async () => {
    const services = await openReview('Ingredients: Aqua, Glycerin');
    await pressControl('Scan the rest of the label');
    await captureText(services, '');

    await pressControl('Back to the list');

    expect(getListedNames()).toEqual(['Aqua', 'Glycerin']);
  });

  it('ignores the result of a retake that the user left', async () => {
    const services = await openReview('Ingredients: Aqua, Glycerin');
    services.textRecognizer.delayMs = 1_000;
    await pressControl('Retake');
    await captureText(services, 'Ingredients: Squalane, Retinol');

    await pressControl('Back');
    await advanceTime(services.textRecognizer.delayMs);

    expect(getListedNames()).toEqual(['Aqua', 'Glycerin']);
  });
});
