import { ACTIVE_KEYS, type ActiveKey } from './activeKey';
import { detectActives } from './detectActives';
import { ALIASES } from './matching/aliases';
import type { DetectionInput } from './matching/classifyAliases';
import { parseIngredientList } from './parseIngredientList';

const TEN_BASE_ENTRIES =
  'Aqua, Glycerin, Dimethicone, Squalane, Betaine, Panthenol, Carbomer, Allantoin, Mica, Caffeine';

function detectText(text: string, fields: Partial<DetectionInput> = {}) {
  return detectActives({ name: 'Daily Serum', ingredients: parseIngredientList(text), ...fields });
}

describe('names', () => {
  test('every active key has an alias', () => {
    expect(new Set(ALIASES.flatMap((alias) => alias.keys))).toEqual(new Set(ACTIVE_KEYS));
  });

  test('every alias is detected when typed alone', () => {
    const missedAliases = ALIASES.filter(({ words, keys, condition }) => {
      const name = { sunProtection: 'SPF 30', scrubProduct: 'Scrub' }[condition as string] ?? '';
      return detectText(words.join(' '), { name }).actives.join() !== keys.join();
    });
    expect(missedAliases).toEqual([]);
  });

  test.each([
    'RETINOL*',
    'Retinol 0.3%.',
    'Vitamin A (Retinol)',
    'Ingredients: Retinol',
    'Rétinol',
    'Ｒｅｔｉｎｏｌ',
    'Encapsulated Retinol™',
  ])('reads %j as a retinoid', (text) => {
    expect(detectText(text).actives).toEqual(['retinoid']);
  });

  test.each<[string, ActiveKey[]]>([
    ['retinol', ['retinoid']],
    ['AHA, BHA', ['aha', 'bha']],
    ['AHA/BHA', ['aha', 'bha']],
    ['vitamin c', ['vitamin_c']],
    ['vit c', ['vitamin_c']],
    ['lactic acid', ['aha']],
    ['Differin', ['retinoid', 'adapalene']],
    ['Epiduo Forte', ['retinoid', 'adapalene', 'benzoyl_peroxide']],
    ['Tri-Luma', ['retinoid', 'hydroquinone']],
    ['retinol and glycolic acid', ['retinoid', 'aha']],
    ['retinol niacinamide', ['retinoid', 'niacinamide']],
    ['2% BHA', ['bha']],
    ['2.5% BP', ['benzoyl_peroxide']],
    ['SA 2%', ['bha']],
    ['vitamins A, C and E', ['retinoid', 'vitamin_c', 'vitamin_e']],
    ['alpha and beta hydroxy acids', ['aha', 'bha']],
    ['α-hydroxy acid', ['aha']],
    ['AHAs (glycolic, lactic, citric)', ['aha']],
    ['Vitamin C (15%) with rosehip oil', ['vitamin_c']],
    ['switched to retinol', ['retinoid']],
    ['acids like glycolic acid', ['aha']],
    ['retinol free from fragrance', ['retinoid']],
    ['no fragrance, retinol, morning or night', ['retinoid']],
    ['retinol - avoid eyes\nglycolic acid - use at night', ['retinoid', 'aha']],
    ['Night cream. This is the one with retinol for my skin', ['retinoid']],
    ['water, glycerin, aloe, oat, honey, rice, snail, bha', ['bha']],
    ['Caprylyl Glycolic Acid Acrylates Copolymer', ['aha']],
    ['benzoyl peroxyde', ['benzoyl_peroxide']],
    ['niacinamide 10% + zinc', ['niacinamide']],
    ['glycolic\u00a0acid', ['aha']],
    ['ácido salicílico', ['bha']],
    ['Bis(Tripeptide-1) Copper Acetate', ['copper_peptide']],
    ['Prunus Armeniaca (Apricot Kernel) Seed Powder', ['scrub']],
  ])('counts every active in the typed list %j', (text, expectedActives) => {
    expect(detectText(text)).toEqual({ actives: expectedActives, traceActives: [] });
  });
});

describe('look-alikes', () => {
  test.each([
    'Retinol-free',
    '0% retinol',
    'Aqua. Warning: avoid AHA, retinol',
    'no retinol',
    'No retinol, AHA or BHA',
    'ohne Retinol',
    'works like retinol',
    'Free from:\nretinol\nAHA',
    'Do not use with\nretinol, glycolic acid',
    'Calamine BP',
    'Bio-Retinol',
    'retinol alternative',
    'Ethylhexyl Salicylate',
    'Cetyl Alcohol',
    'Alcohol-free',
    'Aqua, BHT, BHA',
    'BHA (Butylated Hydroxyanisole)',
    `${TEN_BASE_ENTRIES}, BHA`,
    'Citric Acid',
    'Sodium Lactate',
    'Polylactic Acid',
    'Lactic Acid/Glycolic Acid Copolymer',
    't-Butyl Hydroquinone',
    'Phenylethyl Resorcinol',
    'Nicotinamide Adenine Dinucleotide',
    'Copper Gluconate',
    'Beta-Carotene (Vitamin A)',
    'Willow Bark Extract (BHA)',
    'Differin cleanser',
    'Zinc Oxide, Titanium Dioxide',
    'Perlite',
  ])('finds no active in %j', (text) => {
    expect(detectText(text)).toEqual({ actives: [], traceActives: [] });
  });

  test.each(['Ethyl Ascorbic Acid', '3-O-Ethyl Ascorbic Acid', 'Vitamin C (Ascorbyl Glucoside)'])(
    'reads %j as a derivative and not as pure vitamin C',
    (text) => {
      expect(detectText(text).actives).toEqual(['vitamin_c_derivative']);
    },
  );

  test.each<Partial<DetectionInput>>([{ category: 'sunscreen' }, { name: 'Day Cream SPF30' }])(
    'counts zinc oxide as a sunscreen in %j',
    (fields) => {
      expect(detectText('Aqua, Zinc Oxide', fields).actives).toEqual(['sunscreen']);
    },
  );
});

describe('trace amounts', () => {
  test.each<[string, ActiveKey]>([
    ['Lactic Acid', 'aha'],
    ['Salicylic Acid', 'bha'],
    ['Ascorbic Acid', 'vitamin_c'],
    ['Retinyl Palmitate (Vitamin A)', 'retinoid'],
  ])('%s is a trace after ten entries', (entry, key) => {
    expect(detectText(`${TEN_BASE_ENTRIES}, ${entry}`)).toEqual({
      actives: [],
      traceActives: [key],
    });
  });

  test('an acid counts as the tenth entry', () => {
    expect(detectText(TEN_BASE_ENTRIES.replace('Caffeine', 'Glycolic Acid')).actives).toEqual([
      'aha',
    ]);
  });

  test('lactic acid is a trace after seven entries', () => {
    const text = TEN_BASE_ENTRIES.replace('Allantoin', 'Lactic Acid');
    expect(detectText(text).traceActives).toEqual(['aha']);
  });

  test.each<[string, ActiveKey[]]>([
    ['Weekly Peel', ['bha']],
    ['Exfoliating Toner', ['bha']],
    ['Peel-Off Mask', []],
  ])('an acid as the eleventh entry of %j gives the actives %j', (name, expectedActives) => {
    const text = `${TEN_BASE_ENTRIES}, Salicylic Acid`;
    expect(detectText(text, { name }).actives).toEqual(expectedActives);
  });

  test('drying alcohol is a trace after five entries', () => {
    const text = TEN_BASE_ENTRIES.replace('Panthenol', 'Alcohol Denat.');
    expect(detectText(text).traceActives).toEqual(['drying_alcohol']);
  });

  test('retinol counts at any position', () => {
    expect(detectText(`${TEN_BASE_ENTRIES}, Retinol`).actives).toEqual(['retinoid']);
  });

  test('a stated percentage counts at any position', () => {
    expect(detectText(`${TEN_BASE_ENTRIES}, Salicylic Acid (2%)`).actives).toEqual(['bha']);
  });

  test('an acid in the product name counts at any position', () => {
    const text = `${TEN_BASE_ENTRIES}, Glycolic Acid`;
    expect(detectText(text, { name: 'Glycolic Toner' }).actives).toEqual(['aha']);
  });

  test('"Vitamin C" in the name refers to a derivative that is listed first', () => {
    const text = `${TEN_BASE_ENTRIES}, Ascorbyl Glucoside, Ascorbic Acid`;
    expect(detectText(text, { name: 'Vitamin C Cream' }).traceActives).toEqual(['vitamin_c']);
  });

  test('only a percentage counts in an alphabetical drug list', () => {
    const text =
      'Active ingredient: Sulfur 3%. Inactive ingredients: Ascorbic Acid, Kaolin, Mica, Water';
    expect(detectText(text)).toEqual({ actives: ['sulfur'], traceActives: ['vitamin_c'] });
  });

  test('an acid in the alphabetical end of a list is a trace', () => {
    const text = 'Water, Glycerin, Algin, Biotin, Lactic Acid, Mica, Panthenol, Silica, Talc, Urea';
    expect(detectText(text).traceActives).toEqual(['aha']);
  });

  test('nothing is a trace when the order is unknown', () => {
    const text = `${TEN_BASE_ENTRIES}, Lactic Acid`;
    expect(detectText(text, { isIngredientOrderUnknown: true }).actives).toEqual(['aha']);
  });

  test('a key that counts is not also a trace', () => {
    const text = `${TEN_BASE_ENTRIES}, Retinyl Palmitate, Retinol`;
    expect(detectText(text)).toEqual({ actives: ['retinoid'], traceActives: [] });
  });
});

describe('product names', () => {
  test.each<[string, string, ActiveKey[]]>([
    ['Retinol 0.3%', '', ['retinoid']],
    ['Retinol 0.3%', 'Squalane, Jojoba Oil', ['retinoid']],
    ['Differin', '', ['retinoid', 'adapalene']],
    ['Tretinoin Cream', TEN_BASE_ENTRIES, ['retinoid']],
    ['Retinol Night Cream', TEN_BASE_ENTRIES, ['retinoid']],
    ['Plant Retinol Cream', `${TEN_BASE_ENTRIES}, Bakuchiol`, ['bakuchiol']],
    ['Glycolic 7% Toner', TEN_BASE_ENTRIES, ['aha']],
    ['SA Cleanser', `${TEN_BASE_ENTRIES}, Salicylic Acid`, ['bha']],
    ['Sugar Scrub', TEN_BASE_ENTRIES, ['scrub']],
    ['Differin Spot Gel 0.1%', '', ['retinoid', 'adapalene']],
    ['Retinol Alternative', 'Bakuchiol', ['bakuchiol']],
    ['Differin Gentle Cleanser', '', []],
    ['Vitamin C Serum', 'Ascorbyl Glucoside', ['vitamin_c_derivative']],
  ])('%j with the list %j has %j', (name, text, expectedActives) => {
    expect(detectText(text, { name }).actives).toEqual(expectedActives);
  });

  test('a named acid that a full list lacks is a trace', () => {
    const { traceActives } = detectText(TEN_BASE_ENTRIES, { name: 'Glycolic Night Cream' });
    expect(traceActives).toEqual(['aha']);
  });
});
