import { createProduct } from '../../../test/createProduct';
import { searchProducts } from './searchProducts';

const products = [
  createProduct({ name: 'Crème Riche', brand: 'Mara’s', ingredientsText: 'Aqua, Squalane' }),
  createProduct({ name: 'Glow Tonic', brand: '이슬', ingredientsText: 'Aqua, Glycolic Acid' }),
];

test.each([
  ['a name in another case', 'GLOW', ['Glow Tonic']],
  ['a name without its accent', 'creme', ['Crème Riche']],
  ['a brand with a straight apostrophe', "mara's", ['Crème Riche']],
  ['a brand in Hangul', '이슬', ['Glow Tonic']],
  ['an ingredient', 'squal', ['Crème Riche']],
  ['the group of an active', 'aha', ['Glow Tonic']],
  ['words from different fields', ' glycolic  tonic ', ['Glow Tonic']],
  ['only spaces', '  ', ['Crème Riche', 'Glow Tonic']],
  ['pattern characters as text', '.*', []],
])('searches for %s', (_description, query, expectedNames) => {
  expect(searchProducts(products, query).map(({ name }) => name)).toEqual(expectedNames);
});
