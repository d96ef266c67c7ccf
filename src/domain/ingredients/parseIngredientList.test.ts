import * as fc from 'fast-check';

import { parseIngredientList } from './parseIngredientList';

describe('separators', () => {
  test.each([
    'Aqua • Retinol. Glycerin',
    'Aqua; Retinol; Glycerin',
    'Aqua · Retinol · Glycerin',
    'Aqua - Retinol - Glycerin',
    'Aqua，Retinol，Glycerin',
    'Aqua,Retinol,Glycerin.',
    'Aqua\nRetinol\nGlycerin',
    'Aqua\r\nRetinol\r\nGlycerin\r\n',
    '- Aqua\n- Retinol\n- Glycerin',
    '1. Aqua\n2. Retinol\n3. Glycerin',
    'Aqua (and) Retinol (and) Glycerin',
    'Aqua, Retinol, and Glycerin',
    'Aqua + Retinol & Glycerin',
    '\ufeffAqua,\u00a0Reti\u00adnol,\u200b Glycerin',
  ])('splits %j into three entries', (text) => {
    expect(parseIngredientList(text)).toEqual(['Aqua', 'Retinol', 'Glycerin']);
  });

  test.each([
    '1,2-Hexanediol',
    'Aqua (Water, Eau)',
    'Niacinamide (20,000 ppm)',
    'Alcohol Denat.',
    'Caprylic/Capric Triglyceride',
    'Retinol 0,3%',
    'Retinol: 0.3%',
    '2% BHA',
    'Aqua / Water / Eau',
    'vit. c',
    "St. John's Wort Extract",
    'Crème de Rosé',
  ])('keeps %j as one entry', (text) => {
    expect(parseIngredientList(text)).toEqual([text]);
  });

  test('splits after "Denat." in a list separated by periods', () => {
    expect(parseIngredientList('Aqua. Alcohol Denat. Retinol')).toEqual([
      'Aqua',
      'Alcohol Denat.',
      'Retinol',
    ]);
  });

  test('splits at slashes when a list has no other separator', () => {
    expect(parseIngredientList('Aqua / Urea / Mica / Talc')).toEqual([
      'Aqua',
      'Urea',
      'Mica',
      'Talc',
    ]);
  });

  test('an unclosed bracket does not swallow the rest of the list', () => {
    expect(parseIngredientList('Aqua (Water, Retinol, Mica')).toEqual([
      'Aqua Water',
      'Retinol',
      'Mica',
    ]);
  });

  test.each(['', ' \n ', ',,;. -', '12345'])('finds no entry in %j', (text) => {
    expect(parseIngredientList(text)).toEqual([]);
  });
});

describe('line breaks inside a comma-separated list', () => {
  test.each([
    ['Glycolic\nAcid', 'Glycolic Acid'],
    ['Reti-\nnol', 'Retinol'],
    ['Reti- nol', 'Retinol'],
    ['PEG-\n100 Stearate', 'PEG-100 Stearate'],
    ['L-\nAscorbic Acid', 'L-Ascorbic Acid'],
    ['Ethyl\nAscorbic Acid', 'Ethyl Ascorbic Acid'],
    ['Sodium\nHyaluronate', 'Sodium Hyaluronate'],
  ])('joins %j', (wrappedName, expectedName) => {
    expect(parseIngredientList(`Aqua, ${wrappedName}, Mica`)).toEqual([
      'Aqua',
      expectedName,
      'Mica',
    ]);
  });

  test('a line that ends in a percentage ends its entry', () => {
    expect(parseIngredientList('Dapsone 5%\nAqua, Mica, Talc')).toEqual([
      'Dapsone 5%',
      'Aqua',
      'Mica',
      'Talc',
    ]);
  });
});

describe('sections', () => {
  test.each([
    'Ingredients: Aqua, Retinol',
    'INGREDIENTS\nAqua, Retinol',
    'Ingrédients : Aqua, Retinol',
    'Ingredients/Ingrédients (INCI): Aqua, Retinol',
    'Inhaltsstoffe: Aqua, Retinol',
    'Night Serum\nIngredients: Aqua, Retinol',
    'A serum for use with niacinamide. Ingredients: Aqua, Retinol',
    'Aqua, Retinol. Warning: avoid AHA, niacinamide',
    'Aqua, Retinol. Free from parabens, sulfur',
    'Aqua, Retinol. Made in Portugal by Sample, Lda',
    'Aqua, Retinol. *From organic farming',
    'Aqua, Retinol. Not to be used with AHA, BHA or sulfur.',
    'Directions: apply at night, after AHA.\nAqua, Retinol',
    'A serum for your skin that pairs with vitamin C.\nAqua, Retinol',
    'Formulated without parabens: Aqua, Retinol',
    'Aqua, Retinol. No parabens, hydroquinone or phthalates',
    'Ingredients Ingredients, Aqua, Retinol',
  ])('reads only the list in %j', (text) => {
    expect(parseIngredientList(text)).toEqual(['Aqua', 'Retinol']);
  });

  test('reads both sections of a drug label', () => {
    const text = 'Active ingredient: Adapalene 0.1% … Inactive ingredients: Carbomer, Water';
    expect(parseIngredientList(text)).toEqual(['Adapalene 0.1%', 'Carbomer', 'Water']);
  });

  test('skips the purposes and warnings between the sections of a drug label', () => {
    const text = `Active ingredients Purpose Octocrylene 8% Zinc Oxide 9%.....Sunscreen
      Warnings Do not use with retinol
      Inactive ingredients Mica, Water`;
    expect(parseIngredientList(text)).toEqual(['Octocrylene 8%', 'Zinc Oxide 9%', 'Mica', 'Water']);
  });

  test.each(['Free from parabens. ', 'Made in Korea\n', 'Directions: apply at night. '])(
    'reads a list without water or a heading after %j',
    (text) => {
      expect(parseIngredientList(`${text}Squalane, Retinol`)).toEqual(['Squalane', 'Retinol']);
    },
  );

  test.each([
    ['With 2% salicylic acid to clear the skin. Ingredients:', '2% salicylic acid'],
    ['Tretinoin cream USP\nIngredients:', 'Tretinoin'],
    ['Drug Facts\nSulfur 3%\nWarnings Avoid the eyes\nInactive ingredients', 'Sulfur 3%'],
    ['Wirkstoff: Adapalen. Sonstige Bestandteile:', 'Adapalen'],
  ])('keeps the active that %j declares above a list', (text, expectedEntry) => {
    expect(parseIngredientList(`${text} Aqua`)).toEqual(expect.arrayContaining([expectedEntry]));
  });

  test('keeps a typed active above a pasted list', () => {
    expect(parseIngredientList('retinol\nIngredients: Aqua')).toEqual(['retinol', 'Aqua']);
  });

  test('a remark in brackets does not end the list', () => {
    expect(parseIngredientList('retinol (avoid eyes), zinc')).toEqual([
      'retinol (avoid eyes)',
      'zinc',
    ]);
  });
});

describe('highlight lines above a list', () => {
  const LIST = 'Aqua, Glycerin, Squalane, Bakuchiol';

  test('drops a line whose subject is in the list, with its description', () => {
    const text = `-Bakuchiol: Works like retinol, gently.\n\n${LIST}`;
    expect(parseIngredientList(text)).toEqual(LIST.split(', '));
  });

  test('reads highlights that lost their line breaks', () => {
    const text = `-Vitamin A: Comes from fruit oils. -Squalane: Softens the skin. ${LIST}`;
    expect(parseIngredientList(text)).toEqual(LIST.split(', '));
  });

  test('keeps a highlighted acid ahead of the list that also holds it', () => {
    const text = `-Lactic Acid: Smooths the skin.\n${LIST}, Lactic Acid`;
    expect(parseIngredientList(text)[0]).toBe('Lactic Acid');
  });

  test.each(['Bakuchiol 1%', 'Salicylic Acid'])('keeps the subject %j', (subject) => {
    const text = `-${subject}: Clears the skin.\n\n${LIST}`;
    expect(parseIngredientList(text)).toEqual([subject, ...LIST.split(', ')]);
  });
});

describe('properties', () => {
  const FRAGMENTS = [
    ...['Aqua', 'Retinol', 'Glycolic', 'Acid', 'Ethyl', 'Alcohol Denat.', '1,2-Hexanediol', '2%'],
    ...['Ingredients:', 'Warning:', 'and', '100', 'PEG-', ', ', ',', ';', '. ', ' - ', ' ', ' '],
    ...['Ingredients', 'Active ', 'Drug Facts', 'no ', ' or ', 'vitamin c', 'e', 'for the '],
    ...['\n', '\r\n', '-\n', '(', ')', '[', ']', '*', '•', '，', '\u200b', '/', ':', 'é', '물'],
  ];
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.string({ maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 40, size: 'max' }),
  );

  test('any text parses into trimmed, non-empty entries', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const entry of parseIngredientList(text)) expect(entry).toMatch(/^\S(?:.*\S)?$/);
      }),
      { numRuns: 1000 },
    );
  });

  test('parsing, joining and parsing again changes nothing', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const entries = parseIngredientList(text);
        expect(parseIngredientList(entries.join(', '))).toEqual(entries);
      }),
      { numRuns: 1000 },
    );
  });

  // At this length a quadratic pattern takes minutes, so it fails through the test's timeout.
  test('a repeated fragment parses at 25 times the length limit', () => {
    const fragmentArbitrary = fc.string({
      unit: fc.constantFrom(...FRAGMENTS),
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(fragmentArbitrary, (fragment) => {
        const text = fragment.repeat(500_000 / fragment.length);
        expect(parseIngredientList(text).join('').length).toBeLessThanOrEqual(2 * text.length);
      }),
      { numRuns: 25 },
    );
  });
});
