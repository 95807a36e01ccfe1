import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DraftTicket } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useWaiveTicketCharge } from '../../../hooks/queries/checkout';
import { showSuccessToast } from '../../../services/toasts';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { ReasonField } from '../../forms/ReasonField';
import { Button } from '../../ui';
import { reasonSchema } from '../reasonSchema';

const REASON_PRESETS = ['redo', 'consultation', 'paidElsewhere'] as const;

const noChargeSchema = z.object({
  reason: reasonSchema,
});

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
  const form = useValidatedForm({
    schema: noChargeSchema,
    defaultValues: { reason: '' },
    onSubmit: async (values) => {
      await waiveCharge.mutateAsync(values);
      onClose();
      onSuccess();
      showSuccessToast(t('checkout.noCharge.done', { number: ticket.number }));
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <ConfirmSheet
      variant="primary"
      title={t('checkout.noCharge.title', { number: ticket.number })}
      message={t('checkout.noCharge.message', { name: ticket.customerName })}
      confirmLabel={t('checkout.noCharge.confirm')}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <ReasonField
        label={t('orders.why')}
        presets={REASON_PRESETS.map((preset) => t(`checkout.noCharge.reasons.${preset}`))}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </ConfirmSheet>
  );
}
