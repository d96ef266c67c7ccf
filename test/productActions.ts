import { openTab, pressControl, typeText } from './renderApp';

interface ProductFields {
  name: string;
  ingredients?: string;
  category?: string;
  texture?: string;
  usage?: 'AM' | 'PM' | 'Both';
}

/** Opens a new product's form from the Products tab and fills it in, without saving. */
export async function fillProductForm({
  name,
  ingredients,
  category,
  texture,
  usage,
}: ProductFields) {
  await openTab('Products');
  await pressControl('Add');
  await typeText('Name', name);
  if (ingredients) await typeText('Ingredients', ingredients);
  if (category) await chooseOption('Category', category);
  if (texture) await chooseOption('Texture', texture);
  if (usage) await pressControl(usage, 'radio');
}

export async function addProduct(fields: ProductFields) {
  await fillProductForm(fields);
  await pressControl('Save');
}

async function chooseOption(fieldLabel: string, optionLabel: string) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await pressControl(optionLabel, 'radio');
}
