import { MAX_NAME_LENGTH, type ProductRecord } from '@/domain/products/product';
import { createBlankRecord } from '@/domain/products/productDraft';

type SampleFields = Pick<
  ProductRecord,
  'id' | 'name' | 'brand' | 'category' | 'texture' | 'usage' | 'ingredientsText'
> &
  Partial<ProductRecord>;

export function createSampleProduct(fields: SampleFields): ProductRecord {
  return { ...createBlankRecord(fields.id, new Date('2027-01-01T09:00:00Z')), ...fields };
}

/** Invented products. The evenings hold one avoid finding, one caution and several synergies. */
export const SAMPLE_PRODUCTS: ProductRecord[] = [
  createSampleProduct({
    id: 'sample-wash-3',
    name: 'Clear Gel Wash',
    brand: 'Fieldnote',
    category: 'cleanser',
    texture: 'gel',
    usage: 'both',
    ingredientsText:
      'Aqua, Cocamidopropyl Betaine, Glycerin, Coco-Glucoside, Sodium Chloride, Panthenol, Allantoin, Citric Acid, Sodium Benzoate',
  }),
  createSampleProduct({
    id: 'sample-cica-3',
    name: 'Cica Toner',
    brand: 'Fieldnote',
    category: 'toner',
    texture: 'water',
    usage: 'am',
    ingredientsText:
      'Aqua, Centella Asiatica Extract, Butylene Glycol, Niacinamide, Betaine, 1,2-Hexanediol, Madecassoside, Disodium EDTA',
  }),
  createSampleProduct({
    id: 'sample-glycolic-2',
    name: 'Glycolic 7% Toner',
    brand: 'Plainly',
    category: 'toner',
    texture: 'water',
    usage: 'pm',
    ingredientsText:
      'Aqua, Glycolic Acid, Rosa Damascena Flower Water, Propanediol, Glycerin, Aloe Barbadensis Leaf Juice, Sodium Hydroxide, Potassium Sorbate',
  }),
  createSampleProduct({
    id: 'sample-vitamin-c-5',
    name: 'Vitamin C 15%',
    brand: 'Solène',
    category: 'serum',
    texture: 'serum',
    usage: 'am',
    ingredientsText:
      'Aqua, Ascorbic Acid, Ethoxydiglycol, Glycerin, Tocopherol, Ferulic Acid, Sodium Hyaluronate, Phenoxyethanol',
  }),
  createSampleProduct({
    id: 'sample-retinol-5',
    name: 'Retinol 0.3%',
    brand: 'Plainly',
    category: 'treatment',
    texture: 'serum',
    usage: 'both',
    ingredientsText:
      'Squalane, Caprylic/Capric Triglyceride, Simmondsia Chinensis Seed Oil, Retinol, Bisabolol, Rosmarinus Officinalis Leaf Extract, BHT',
  }),
  createSampleProduct({
    id: 'sample-cream-3',
    name: 'Barrier Cream',
    brand: 'Fieldnote',
    category: 'moisturizer',
    texture: 'cream',
    usage: 'both',
    ingredientsText:
      'Aqua, Glycerin, Cetearyl Alcohol, Butyrospermum Parkii Butter, Ceramide NP, Cholesterol, Dimethicone, Sodium Hyaluronate, Carbomer, Xanthan Gum, Caprylyl Glycol, Phenoxyethanol, Lactic Acid',
  }),
  createSampleProduct({
    id: 'sample-spf-6',
    name: 'Daily Fluid SPF 50',
    brand: 'Solène',
    category: 'sunscreen',
    texture: 'lotion',
    usage: 'am',
    ingredientsText:
      'Aqua, Zinc Oxide, C12-15 Alkyl Benzoate, Ethylhexyl Triazone, Glycerin, Silica, Polyhydroxystearic Acid, Xanthan Gum, Phenoxyethanol',
  }),
  createSampleProduct({
    id: 'sample-clay-4',
    name: 'Sulfur Clay Mask',
    brand: 'Plainly',
    category: 'mask',
    texture: 'cream',
    usage: 'pm',
    weekdays: [0],
    ingredientsText:
      'Aqua, Kaolin, Sulfur, Bentonite, Glycerin, Zinc PCA, Xanthan Gum, Phenoxyethanol',
  }),
];

const LONG_SUFFIX =
  ' Intensive Overnight Barrier Recovery Concentrate for Sensitive and Dehydrated Skin';

/** The sample products with names and brands at the length limit. */
export const LONG_NAME_PRODUCTS: ProductRecord[] = SAMPLE_PRODUCTS.map((product) => ({
  ...product,
  name: `${product.name}${LONG_SUFFIX}`.slice(0, MAX_NAME_LENGTH),
  brand: 'Laboratoires Dermatologiques de la Vallée des Sources Thermales',
}));
