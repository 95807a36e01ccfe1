import type { ScreenGroup } from '../../types/navigation';

export const accountScreens: ScreenGroup = {};
