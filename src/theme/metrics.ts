export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, listGutter: 18 } as const;

export const RADII = {
  inline: 4,
  block: 8,
  field: 12,
  button: 14,
  card: 16,
  composer: 26,
  sheet: 32,
  pill: 999,
} as const;

export const MIN_TARGET_SIZE = 44;
export const CIRCLE_BUTTON_SIZE = 48;
export const TAB_BAR_HEIGHT = 60;
export const READING_WIDTH = 720;
export const FORM_WIDTH = 600;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 6px rgba(0, 0, 0, 0.07)',
  floating: '0 2px 12px rgba(0, 0, 0, 0.09)',
  raised: '0 6px 24px rgba(0, 0, 0, 0.18)',
} as const;

export const SPRINGS = {
  press: { mass: 0.3, stiffness: 600, damping: 20 },
  release: { mass: 1, stiffness: 220, damping: 14 },
  swipe: { mass: 0.65, stiffness: 360, damping: 28, overshootClamping: true },
} as const;
