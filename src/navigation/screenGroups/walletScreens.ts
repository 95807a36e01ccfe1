import type { ScreenGroup } from '../../types/navigation';

export const walletScreens: ScreenGroup = {};
