import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../../api/generated';
import { useDeclineOrder } from '../../../hooks/queries/payments';
import { OptionGroup } from '../../domain/Options';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { Button, OptionRow } from '../../ui';

const DECLINE_REASONS = ['wrong', 'absent'] as const;

export function DeclineButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('pay.decline.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeclineSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function DeclineSheet({ order, onClose }: { order: OrderResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const declineOrder = useDeclineOrder(order.id);
  const [selectedReason, setReason] = useState<(typeof DECLINE_REASONS)[number]>('wrong');
  return (
    <ConfirmSheet
      title={t('pay.decline.title')}
      message={t('pay.decline.message')}
      confirmLabel={t('pay.decline.confirm')}
      cancelLabel={t('orders.keepOrder')}
      isLoading={declineOrder.isPending}
      errorMessage={declineOrder.error?.message}
      onConfirm={() => declineOrder.mutate({ wasAbsent: selectedReason === 'absent' })}
      onClose={onClose}
    >
      <OptionGroup title={t('common.why')}>
        {DECLINE_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={t(`pay.decline.${reason}`)}
            subtitle={t(`pay.decline.${reason}Detail`, { salonName: order.salonName })}
            isSelected={reason === selectedReason}
            onPress={() => setReason(reason)}
          />
        ))}
      </OptionGroup>
    </ConfirmSheet>
  );
}
