import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SettlementBalanceResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useUpdateSalonTerms } from '../../../hooks/queries/operator';
import { showSuccessToast } from '../../../services/toasts';
import { formatAmountInput } from '../../../utils/currency';
import { amountCentsSchema } from '../../../utils/fieldSchemas';
import { FormAmountField } from '../../forms/FormTextField';
import { FormSubmitButton } from '../../forms/SubmitButton';
import { Sheet } from '../../ui';

export const creditLimitSchema = z.object({ creditLimitCents: amountCentsSchema });

interface CreditLimitSheetProps {
  settlementBalance: SettlementBalanceResponse;
  onClose: () => void;
}

export function CreditLimitSheet({ settlementBalance, onClose }: CreditLimitSheetProps) {
  const { t } = useTranslation();
  const updateTerms = useUpdateSalonTerms(settlementBalance.id);
  const form = useValidatedForm({
    schema: creditLimitSchema,
    defaultValues: { creditLimitCents: formatAmountInput(settlementBalance.creditLimitCents) },
    onSubmit: async (request) => {
      await updateTerms.mutateAsync(request);
      onClose();
      showSuccessToast(t('operator.creditLimit.done'));
    },
  });

  return (
    <Sheet
      title={t('operator.creditLimit.title')}
      subtitle={settlementBalance.name}
      footer={<FormSubmitButton form={form} label={t('common.save')} />}
      onClose={onClose}
    >
      <CreditLimitField control={form.control} />
    </Sheet>
  );
}

interface CreditLimitFieldProps {
  control: Control<z.input<typeof creditLimitSchema>, unknown, z.output<typeof creditLimitSchema>>;
}

export function CreditLimitField({ control }: CreditLimitFieldProps) {
  const { t } = useTranslation();
  return (
    <FormAmountField
      control={control}
      name="creditLimitCents"
      label={t('reports.settlementBalance.operator.creditLimit')}
      hint={t('operator.creditLimit.hint')}
      selectTextOnFocus
    />
  );
}
