export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  input: 12,
  button: 14,
  card: 16,
  gradientCard: 20,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  control: 50,
  header: 56,
  tabBar: 58,
  touchTarget: 44,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  illustration: 72,
  qrCode: 200,
  // Below this window height, decoration shrinks or goes so that the main action stays in view.
  tallWindow: 700,
} as const;

export const durations = { short: 150, medium: 240, pulse: 800 } as const;
