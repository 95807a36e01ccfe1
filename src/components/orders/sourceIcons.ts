import type { PaymentSource } from '../../api/generated';
import type { IconName } from '../ui';

export const SOURCE_ICONS: Record<PaymentSource, IconName> = {
  balance: 'wallet-outline',
  coupon_balance: 'pricetag-outline',
  service_card: 'albums-outline',
  counter: 'cash-outline',
};
