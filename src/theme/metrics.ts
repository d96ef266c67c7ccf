export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

/** The distance from content to the sides of the screen. */
export const GUTTER = 20;

export const RADII = { input: 14, row: 20, card: 24, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 58;

export const ANIMATION_DURATION_MS = 220;

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } } as const;
