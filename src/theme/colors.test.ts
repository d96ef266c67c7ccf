import { COLORS, GRADIENTS, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(colorA, colorB) {
  const luminances = [computeLuminance(colorA), computeLuminance(colorB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineRoles = (textRoles, fillRoles) =>
  textRoles.flatMap((textRole) => fillRoles.map((fillRole) => [textRole, fillRole]));

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
  ...combineRoles(
    ['textPrimary', 'textSecondary', 'textOnSky', 'accent'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...combineRoles(['avoid', 'caution', 'synergy', 'safe'], ['background', 'surface']),
  ...combineRoles(
    ['onFill'],
    ['selectedFill', 'selectedFillAlternate', 'destructiveFill', 'toastFill'],
  ),
  ['accent', 'cautionFill'],
  ['onThumb', 'thumb'],
  ['toastAction', 'toastFill'],
];

describe.each(['light', 'dark'])('in the %s appearance', (scheme) => {
  const colors = COLORS[scheme];

  test.each(TEXT_PAIRS)('%s is readable on %s', (textRole, fillRole) => {
    expect(computeContrastRatio(colors[textRole], colors[fillRole])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

test.each([
  ['light', 'onFill', 'primary'],
  ['light', 'textOnSky', 'morningSky'],
  ['dark', 'textOnSky', 'morningSky'],
  ['dark', 'textOnSky', 'nightSky'],
])(
  'in the %s appearance %s is readable across the %s gradient',
  (scheme, textRole, gradientName) => {
    const ratios = GRADIENTS[scheme][gradientName].map((stopColor) =>
      computeContrastRatio(COLORS[scheme][textRole], stopColor),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
