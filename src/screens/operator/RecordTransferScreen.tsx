import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type SettlementBalanceResponse, TransferDirection } from '../../api/generated';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { SettlementBalanceRow } from '../../components/operator/SettlementBalanceRow';
import { QueryFallback } from '../../components/states/QueryStatus';
import { Banner, Column, OptionRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useOperatorSalon, useRecordTransfer } from '../../hooks/queries/operator';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';
import { formatAmountInput } from '../../utils/currency';
import { amountCentsSchema, nameSchema } from '../../utils/fieldSchemas';

export function RecordTransferScreen({ route }: RootScreenProps<'RecordTransfer'>) {
  const { t } = useTranslation();
  const settlementBalanceQuery = useOperatorSalon(route.params.salonId);

  if (settlementBalanceQuery.data)
    return <TransferForm settlementBalance={settlementBalanceQuery.data} />;
  return (
    <Screen header={<StackHeader title={t('operator.transfer.title')} />}>
      <QueryFallback query={settlementBalanceQuery} />
    </Screen>
  );
}

const DIRECTION_ICONS = { from_salon: 'arrow-down-outline', to_salon: 'arrow-up-outline' } as const;

const transferSchema = z.object({
  direction: z.enum(TransferDirection),
  amountCents: amountCentsSchema.refine(
    (cents) => cents > 0,
    i18n.t('operator.transfer.zeroAmount'),
  ),
  reference: nameSchema,
});

/** Starts with the transfer that would settle `settlement balance`. */
function TransferForm({ settlementBalance }: { settlementBalance: SettlementBalanceResponse }) {
  const { t } = useTranslation();
  const recordTransfer = useRecordTransfer(settlementBalance.id);
  const form = useValidatedForm({
    schema: transferSchema,
    defaultValues: {
      direction: settlementBalance.owedCents > 0 ? 'to_salon' : 'from_salon',
      amountCents:
        settlementBalance.owedCents === 0
          ? ''
          : formatAmountInput(Math.abs(settlementBalance.owedCents)),
      reference: '',
    },
    onSubmit: async (request) => {
      await recordTransfer.mutateAsync(request);
      showSuccessToast(t('operator.transfer.done'));
    },
  });
  const { field: directionField } = useController({ control: form.control, name: 'direction' });

  return (
    <FormScreen
      title={t('operator.transfer.title')}
      form={form}
      submitLabel={t('operator.transfer.submit')}
    >
      <RowGroup>
        <SettlementBalanceRow settlementBalance={settlementBalance} />
      </RowGroup>
      <Column role="radiogroup" aria-label={t('operator.transfer.direction')} gap="sm">
        {Object.values(TransferDirection).map((direction) => (
          <OptionRow
            key={direction}
            icon={DIRECTION_ICONS[direction]}
            title={t(`operator.transfer.${direction}`)}
            isSelected={directionField.value === direction}
            onPress={() => directionField.onChange(direction)}
          />
        ))}
      </Column>
      <FormAmountField
        control={form.control}
        name="amountCents"
        label={t('operator.transfer.amount')}
      />
      <FormTextField
        control={form.control}
        name="reference"
        label={t('operator.reference.label')}
        hint={t('operator.reference.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner message={t('operator.transfer.note')} />
    </FormScreen>
  );
}
