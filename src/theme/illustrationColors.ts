export interface ProductTint {
  body: string;
  cap: string;
  collar: string;
  /** The thumbnail's background in the light appearance. */
  tile: string;
}

export const PRODUCT_TINTS = [
  { body: '#A9D4F9', cap: '#3B86C4', collar: '#6FAADB', tile: '#E2F0FB' },
  { body: '#9FE2C8', cap: '#2E9B77', collar: '#62BD9E', tile: '#DEF5EA' },
  { body: '#B9ACFF', cap: '#6F5AE0', collar: '#5F4BD1', tile: '#ECE6FF' },
  { body: '#FFC5A3', cap: '#E07B48', collar: '#E89A72', tile: '#FFEDE0' },
  { body: '#FFB3D7', cap: '#D9549C', collar: '#E584B8', tile: '#FFE8F3' },
  { body: '#FFDB85', cap: '#C78F17', collar: '#DFB566', tile: '#FFF4D6' },
] as const satisfies readonly ProductTint[];

/** For the outlines of products on an empty shelf. */
export const PLACEHOLDER_TINT: ProductTint = {
  body: '#B9ACD2',
  cap: '#8C83B3',
  collar: '#A197C4',
  tile: '#ECE6FF',
};

export const ILLUSTRATION_COLORS = {
  label: '#FFFFFFE0',
  highlight: '#FFFFFF80',
  sun: '#FFDD8A',
  sunHalo: '#FFF0BE',
  cloud: '#FFFFFF',
  moon: '#FFF1C9',
  star: '#FFFFFF',
  shelf: { light: '#FFFFFF', dark: '#7468B8' },
};
