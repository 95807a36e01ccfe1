import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftTicket } from '../../../api/generated';
import { useWaiveTicketCharge } from '../../../hooks/queries/checkout';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';
import { Button } from '../../ui';

const REASON_PRESETS = ['redo', 'consultation', 'paidElsewhere'] as const;

interface NoChargeProps {
  ticket: DraftTicket;
  onSuccess: () => void;
}

export function NoChargeButton(props: NoChargeProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('checkout.noCharge.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NoChargeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function NoChargeSheet({ ticket, onSuccess, onClose }: NoChargeProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const waiveCharge = useWaiveTicketCharge(ticket.id);
  return (
    <ConfirmWithReasonSheet
      variant="primary"
      title={t('checkout.noCharge.title', { number: ticket.number })}
      message={t('checkout.noCharge.message', { name: ticket.customerName })}
      confirmLabel={t('checkout.noCharge.confirm')}
      presets={REASON_PRESETS.map((preset) => t(`checkout.noCharge.reasons.${preset}`))}
      successMessage={t('checkout.noCharge.done', { number: ticket.number })}
      onConfirm={(reason) => waiveCharge.mutateAsync({ reason }).then(() => onSuccess())}
      onClose={onClose}
    />
  );
}
