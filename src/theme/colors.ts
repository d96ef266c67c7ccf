const LIGHT_COLORS = {
  background: '#F7F4FF',
  backgroundTransparent: '#F7F4FF00',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE6FF',
  /** A control that lies on a sky or a gradient. */
  surfaceTranslucent: '#FFFFFF80',
  divider: '#E9E4FA',
  inputBorder: '#8C83B3',
  switchTrack: '#B8B0D6',
  textPrimary: '#2B2547',
  textSecondary: '#655D85',
  textOnSky: '#554D75',
  accent: '#5F4BD1',
  selectedFill: '#6F5AE0',
  selectedFillAlternate: '#C43F8E',
  destructiveFill: '#B42B3A',
  /** Text and icons on a selected, destructive or primary fill. */
  onFill: '#FFFFFF',
  /** A white control that is the same in both appearances, and the text on it. */
  thumb: '#FFFFFF',
  onThumb: '#5F4BD1',
  toastFill: '#2B2547',
  toastAction: '#CFC5FF',
  scrim: '#15122A99',
  avoid: '#B42B3A',
  avoidFill: '#FFE7E8',
  caution: '#8A5200',
  cautionFill: '#FFF1D6',
  synergy: '#17704F',
  synergyFill: '#DEF5EA',
  safe: '#1F6394',
  safeFill: '#E2F0FB',
  morning: '#A82D74',
  morningFill: '#FFE8F3',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorRole, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#15122A',
  backgroundTransparent: '#15122A00',
  surface: '#211C3A',
  surfaceMuted: '#322A5C',
  surfaceTranslucent: '#FFFFFF1F',
  divider: '#342D58',
  inputBorder: '#7A71A8',
  switchTrack: '#4B4379',
  textPrimary: '#F3F0FF',
  textSecondary: '#B3ABD6',
  textOnSky: '#D5CEF5',
  accent: '#B9ACFF',
  toastFill: '#453C7C',
  scrim: '#05030FB8',
  avoid: '#FFA3A8',
  avoidFill: '#47202F',
  caution: '#FFCF7D',
  cautionFill: '#41311B',
  synergy: '#7FE0B8',
  synergyFill: '#173A35',
  safe: '#94CDF7',
  safeFill: '#1A3150',
  morning: '#FFB0D8',
  morningFill: '#47234A',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

type Gradient = readonly [string, string];

export type Gradients = Record<'primary' | 'chart' | 'tile' | 'morningSky' | 'nightSky', Gradient>;

const LIGHT_GRADIENTS: Gradients = {
  primary: ['#6F5AE0', '#C43F8E'],
  /** For rings and charts, never under text. */
  chart: ['#9B8CF5', '#FF8FC7'],
  tile: ['#EDE7FF', '#FCE6F3'],
  morningSky: ['#FFD9C7', '#F3D5F5'],
  nightSky: ['#171331', '#3D3478'],
};

export const GRADIENTS: Record<keyof typeof COLORS, Gradients> = {
  light: LIGHT_GRADIENTS,
  dark: { ...LIGHT_GRADIENTS, tile: ['#322A5C', '#432A55'], morningSky: ['#4A2740', '#5B3768'] },
};

/** A tone is a text colour with the fill that it is readable on. */
export const TONES = {
  accent: { text: 'accent', fill: 'surfaceMuted' },
  neutral: { text: 'textSecondary', fill: 'surfaceMuted' },
  avoid: { text: 'avoid', fill: 'avoidFill' },
  caution: { text: 'caution', fill: 'cautionFill' },
  synergy: { text: 'synergy', fill: 'synergyFill' },
  safe: { text: 'safe', fill: 'safeFill' },
  morning: { text: 'morning', fill: 'morningFill' },
} as const satisfies Record<string, { text: ColorRole; fill: ColorRole }>;

export type Tone = keyof typeof TONES;
