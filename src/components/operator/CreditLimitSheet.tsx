import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SalonPositionResponse } from '../../api/generated';
import { useUpdateSalonTerms } from '../../hooks/operator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import { formatAmountInput } from '../../utils/currency';
import { amountCentsSchema } from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormSubmitButton } from '../forms/FormSubmitButton';
import { Sheet } from '../ui';

const creditLimitSchema = z.object({ creditLimitCents: amountCentsSchema });

interface CreditLimitSheetProps {
  position: SalonPositionResponse;
  onClose: () => void;
}

export function CreditLimitSheet({ position, onClose }: CreditLimitSheetProps) {
  const { t } = useTranslation();
  const updateTerms = useUpdateSalonTerms(position.id);
  const form = useValidatedForm({
    schema: creditLimitSchema,
    defaultValues: { creditLimitCents: formatAmountInput(position.creditLimitCents) },
    onSubmit: async (request) => {
      await updateTerms.mutateAsync(request);
      onClose();
      showSuccessToast(t('operator.creditLimit.done'));
    },
  });

  return (
    <Sheet
      title={t('operator.creditLimit.title')}
      subtitle={position.name}
      footer={<FormSubmitButton form={form} label={t('common.save')} />}
      onClose={onClose}
    >
      <FormAmountField
        control={form.control}
        name="creditLimitCents"
        label={t('reports.position.creditLimit')}
        hint={t('operator.creditLimit.hint')}
        selectTextOnFocus
      />
    </Sheet>
  );
}
