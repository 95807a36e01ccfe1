const commonColors = {
  onPrimary: '#FFFFFF',
  onGradientMuted: '#F1ECFD',
  onGradientFill: 'rgba(255, 255, 255, 0.16)',
  onGradientLine: 'rgba(255, 255, 255, 0.3)',
  brand: '#6537C0',
  brandLight: '#A379E2',
  brandDark: '#1D035F',
  successSolid: '#047857',
  dangerSolid: '#B91C1C',
  calledStripe: '#10B981',
  photoOverlay: 'rgba(29, 3, 95, 0.78)',
  transparent: 'transparent',
};

export const lightColors = {
  ...commonColors,
  primary: '#6537C0',
  accent: '#6537C0',
  // The accent on a surface that is filled with `text`.
  inverseAccent: '#C4A8F5',
  text: '#1D035F',
  textMuted: '#67617E',
  background: '#FAF9FC',
  surface: '#FFFFFF',
  tint: '#F1ECFD',
  border: '#E7DDFC',
  controlBorder: '#8F84B3',
  neutralFill: '#F3F2F6',
  chartBar: '#C9B2F4',
  success: '#065F46',
  successFill: '#ECFDF5',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  danger: '#B91C1C',
  dangerFill: '#FEF2F2',
  pink: '#9D174D',
  pinkFill: '#FCE7F3',
  blue: '#1E40AF',
  blueFill: '#DBEAFE',
  greenFill: '#D1FAE5',
  backdrop: 'rgba(29, 3, 95, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...commonColors,
  primary: '#7A4BD6',
  accent: '#C4A8F5',
  inverseAccent: '#6537C0',
  text: '#FAF7FD',
  textMuted: '#B7A8DA',
  background: '#0A0124',
  surface: '#160645',
  tint: '#291068',
  border: '#2F1870',
  controlBorder: '#7C6BB0',
  neutralFill: '#261A4F',
  chartBar: '#4A2A96',
  success: '#6EE7B7',
  successFill: '#0B3B32',
  warning: '#FCD34D',
  warningFill: '#43300B',
  danger: '#FCA5A5',
  dangerFill: '#450A0A',
  pink: '#F9A8D4',
  pinkFill: '#500724',
  blue: '#93C5FD',
  blueFill: '#172E6B',
  greenFill: '#0B3B32',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const gradients = {
  card: ['#6537C0', '#1D035F'],
  called: ['#047857', '#053B2E'],
  inactive: ['#5B5573', '#2B2545'],
} as const;

/** The fills of illustrations, the same in both themes. */
export const illustrationColors = {
  base: '#FFFFFF',
  light: '#E7DDFC',
  medium: '#C4A8F5',
  dark: '#A379E2',
  sparkle: '#E9B04B',
} as const;

/** Text and fill pairs for badges, banners and icon circles. */
export const tones = {
  accent: { text: 'accent', fill: 'tint' },
  primary: { text: 'onPrimary', fill: 'primary' },
  surface: { text: 'accent', fill: 'surface' },
  neutral: { text: 'textMuted', fill: 'neutralFill' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  pink: { text: 'pink', fill: 'pinkFill' },
  blue: { text: 'blue', fill: 'blueFill' },
  green: { text: 'success', fill: 'greenFill' },
  onGradient: { text: 'onPrimary', fill: 'onGradientFill' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarTones: readonly Tone[] = ['accent', 'pink', 'warning', 'blue', 'green'];
