import type { ScreenGroup } from '../../types/navigation';

export const operatorScreens: ScreenGroup = {};
