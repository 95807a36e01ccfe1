import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../contexts/ServicesContext';

/** Plays a haptic and announces the payment when `paidAmount`, a formatted amount, becomes set. */
export function usePaymentFeedback(paidAmount: string | null): void {
  const { t } = useTranslation();
  const { haptics } = useServices();

  useEffect(() => {
    if (!paidAmount) return;
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(
      t('orders.receipt.announcement', { amount: paidAmount }),
    );
  }, [paidAmount, haptics, t]);
}
