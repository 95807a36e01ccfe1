import { accountScreens } from './accountScreens';
import { couponScreens } from './couponScreens';
import { discoveryScreens } from './discoveryScreens';
import { memberScreens } from './memberScreens';
import { operatorScreens } from './operatorScreens';
import { orderScreens } from './orderScreens';
import { queueScreens } from './queueScreens';
import { reportScreens } from './reportScreens';
import { salonScreens } from './salonScreens';
import { walletScreens } from './walletScreens';
import type { ScreenGroup } from '../../types/navigation';

export const featureScreens: ScreenGroup = {
  ...accountScreens,
  ...couponScreens,
  ...discoveryScreens,
  ...memberScreens,
  ...operatorScreens,
  ...orderScreens,
  ...queueScreens,
  ...reportScreens,
  ...salonScreens,
  ...walletScreens,
};
