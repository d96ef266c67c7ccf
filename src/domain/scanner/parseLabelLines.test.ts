import * as fc from 'fast-check';

import { LabelTooLongError, parseLabelLines } from './parseLabelLines';

function parseNames(...lines: string[]): string[] {
  return parseLabelLines(lines).ingredients.map(({ name }) => name);
}

const NAMES = ['Aqua', 'Niacinamide', 'Glycerin'];
const LIST = NAMES.join(', ');

describe('finding the list', () => {
  test.each([
    'Ingredients:',
    'INCI:',
    'lngredlents:',
    'INGREDIENTS;',
    'Ingrédients :',
    'Składniki:',
    'Inhaltsstofte:',
  ])('reads the list under the heading %j', (heading) => {
    expect(parseNames('Calming Retinol Serum', `${heading} ${LIST}`)).toEqual(NAMES);
  });

  test('reads a list with no heading between directions and an address', () => {
    expect(
      parseNames(
        'Apply to the face, then rinse with',
        'water.',
        LIST,
        'Sample Labs Ltd, 3 Mill Lane',
      ),
    ).toEqual(NAMES);
  });

  test.each([
    'Directions: use at night',
    'Warnlng: do nol use with retinol or AHA',
    'Distributed by Sample, Lyon',
    'Sample Labs GmbH, Berlin',
  ])('ends the list at %j', (line) => {
    expect(parseNames(`Ingredients: ${LIST}`, line)).toEqual(NAMES);
  });

  test('ignores actives on the wrapped lines of a warning', () => {
    const warning = ['Do not use together with', 'retinol, glycolic acid,', 'benzoyl peroxide.'];
    expect(parseNames(...warning, LIST, ...warning)).toEqual(NAMES);
  });

  test('reads both sections of a drug label', () => {
    expect(
      parseNames(
        'Drug Facts',
        'Actlve ingredient',
        'Adapalene 0.1% ...... Acne treatment',
        'Warnings',
        'For external use only',
        'lnactive ingredlents carbomer,',
        'water',
      ),
    ).toEqual(['Adapalene 0.1%', 'carbomer', 'water']);
  });

  test('reads a list with one name per line', () => {
    expect(parseNames('INGREDIENTS', ...NAMES)).toEqual(NAMES);
  });

  test.each([
    [[]],
    [['', ' ']],
    [['Apply to clean skin.', 'Avoid retinol, AHA']],
    [['Dew Drops', '30 ml']],
  ])('finds nothing in %j', (lines) => {
    expect(parseLabelLines(lines)).toEqual({ ingredients: [], droppedCount: 0 });
  });
});

describe('line repair', () => {
  test.each([
    ['Reti-', 'nol', 'Retinol'],
    ['Reti', 'nol', 'Retinol'],
    ['Reti=', '‘nol', 'Retinol'],
    ['PEG-', '100 Stearate', 'PEG-100 Stearate'],
    ['Ethyl,', 'Ascorbic Acid', 'Ethyl Ascorbic Acid'],
    ['Sodium.', 'Citrate', 'Sodium Citrate'],
  ])('joins %j and %j', (lineEnd, lineStart, expectedName) => {
    expect(parseNames(`Ingredients: Aqua, ${lineEnd}`, `${lineStart}, Mica`)).toEqual([
      'Aqua',
      expectedName,
      'Mica',
    ]);
  });

  test('splits at misread bullets', () => {
    expect(parseNames('Ingredients: Aqua « Niacinamide +', 'Glycerin')).toEqual(NAMES);
  });
});

describe('correction', () => {
  test('keeps the recognized text beside a corrected name', () => {
    expect(parseLabelLines(['Ingredients: Aqua, Retlnol']).ingredients).toEqual([
      { name: 'Aqua', rawText: 'Aqua', isCorrected: false },
      { name: 'Retinol', rawText: 'Retlnol', isCorrected: true },
    ]);
  });

  test.each([
    ['RETIN0L', 'RETINOL'],
    ['Retino!', 'Retinol'],
    ['Niacinarnide', 'Niacinamide'],
    ['SALICYUC ACIO', 'SALICYLIC ACID'],
    ['GLYCOLICACID', 'GLYCOLIC ACID'],
    ['CAPRYLICICAPRIC TRIGLYCERIDE', 'CAPRYLIC/CAPRIC TRIGLYCERIDE'],
    ['Jojoba Seed 0il', 'Jojoba Seed Oil'],
    ['Cl 77891', 'CI 77891'],
    ['Codium Fragile Extrac!', 'Codium Fragile Extract'],
    ['Phytospingosine', 'Phytosphingosine'],
  ])('corrects %j', (rawText, expectedName) => {
    expect(parseNames(`Ingredients: ${rawText}`)).toEqual([expectedName]);
  });

  test.each([
    'Retinal',
    'Retinol-free',
    'Sorbic Acid',
    'Maleic Acid',
    'Benzyl Benzoate',
    'Ethylparaben',
    'Sodium Sulfite',
    'Hexylresorcinol',
    'Thioglycolic Acid',
    'Capsicum Annuum Extract',
    'Panthenyl Ethyl Ether',
    'Oleth-10',
    'Clover Extract',
    'Chelidonium Majus Extract',
    'Codium Fragile Extract',
    'Cola Acuminata Seed Extract',
    'Aster Extract',
    'Hexadecane',
    'Saccharin',
    'Sodium Prolinate',
    'Potassium Alum',
    'Trimethoxycaprylylsilane',
  ])('leaves the real name %j unchanged', (name) => {
    expect(parseNames(`Ingredients: ${name}`)).toEqual([name]);
  });
});

describe('limits', () => {
  test('drops and counts items under 2 and over 60 characters', () => {
    const label = parseLabelLines([`Ingredients: Aqua, x, ${'z'.repeat(60)}, ${'z'.repeat(61)}`]);
    expect(label.ingredients.map(({ name }) => name)).toEqual(['Aqua', 'z'.repeat(60)]);
    expect(label.droppedCount).toBe(2);
  });

  test('keeps the actives inside an item over 60 characters', () => {
    expect(
      parseNames(
        'Ingredients: Aqua, Dimethicone Retinol 0.3% Xanthan Gum Copper Tripeptide-1 Squalane Mica',
      ),
    ).toEqual(['Aqua', 'Retinol 0.3%', 'Copper Tripeptide-1']);
  });

  test('refuses text over 20,000 characters', () => {
    expect(() => parseLabelLines(['a'.repeat(20_001)])).toThrow(LabelTooLongError);
  });

  test('any lines give names of 2 to 60 characters', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ maxLength: 80, size: 'max' })), (lines) => {
        for (const name of parseNames('Ingredients:', ...lines)) expect(name).toMatch(/^.{2,60}$/);
      }),
    );
  });
});
