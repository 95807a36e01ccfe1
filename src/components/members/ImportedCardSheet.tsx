import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ServiceCardResponse } from '../../api/generated';
import { MAX_CARD_USES } from '../../config/generatedLimits';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useCloseImportedCard, useCorrectImportedCard } from '../../hooks/queries/members';
import { showSuccessToast } from '../../services/toasts';
import { createIntegerSchema } from '../../utils/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { RemovableItemSheet } from '../forms/RemovableItemSheet';
import { FormSubmitButton } from '../forms/SubmitButton';
import { ExpiryField } from '../orders/serviceCards/ExpiryField';

const correctionSchema = z.object({
  usesLeft: createIntegerSchema(1, MAX_CARD_USES),
  expiresAt: z.string().nullable(),
});

interface ImportedCardSheetProps {
  card: ServiceCardResponse;
  onClose: () => void;
}

export function ImportedCardSheet({ card, onClose }: ImportedCardSheetProps) {
  const { t } = useTranslation();
  const correctCard = useCorrectImportedCard(card.id);
  const closeCard = useCloseImportedCard(card.id);
  const form = useValidatedForm({
    schema: correctionSchema,
    defaultValues: { usesLeft: String(card.usesLeft), expiresAt: card.expiresAt },
    onSubmit: async (_values, changes) => {
      await correctCard.mutateAsync({ ...changes, expectedUsesLeft: card.usesLeft });
      closeWithToast(t('members.importedCard.saved'));
    },
  });

  function closeWithToast(message: string) {
    onClose();
    showSuccessToast(message);
  }

  return (
    <RemovableItemSheet
      title={card.serviceName}
      subtitle={t('members.importedCard.subtitle', { count: card.usesLeft })}
      removal={closeCard}
      confirmation={{
        title: t('members.importedCard.closeTitle'),
        message: t('members.importedCard.closeMessage', { count: card.usesLeft }),
        confirmLabel: t('members.importedCard.close'),
      }}
      onRemoved={() => closeWithToast(t('members.importedCard.closed'))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="usesLeft"
        label={t('imports.fields.uses_left')}
        keyboardType="number-pad"
      />
      <Controller
        control={form.control}
        name="expiresAt"
        render={({ field, fieldState }) => (
          <ExpiryField
            expiresAt={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormSubmitButton form={form} label={t('common.save')} />
    </RemovableItemSheet>
  );
}
