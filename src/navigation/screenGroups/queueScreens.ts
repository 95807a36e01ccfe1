import type { ScreenGroup } from '../../types/navigation';

export const queueScreens: ScreenGroup = {};
