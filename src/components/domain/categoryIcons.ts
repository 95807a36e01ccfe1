import type { IconName } from '../ui';

export const CATEGORY_ICONS = {
  wash_cut_blowdry: 'cut-outline',
  coloring: 'color-palette-outline',
  perm: 'infinite-outline',
  care: 'leaf-outline',
} as const satisfies Record<string, IconName>;
