import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type SettlementBalanceResponse,
  TransferDirection,
  type TransferRequest,
} from '../../api/generated';
import { OptionGroup } from '../../components/domain/Options';
import { ConfirmSheet } from '../../components/forms/ConfirmSheet';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { SettlementBalanceRow } from '../../components/operator/salons/SettlementBalanceRow';
import {
  REFERENCE_FIELD_PROPS,
  referenceSchema,
} from '../../components/operator/settlement/referenceField';
import { Banner, OptionRow, RowGroup } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useOperatorSalon } from '../../hooks/queries/operator';
import { useRecordTransfer } from '../../hooks/queries/settlement';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';
import { formatAmountInput, formatMoney } from '../../utils/currency';
import { amountCentsSchema } from '../../utils/fieldSchemas';
import { getSettlementSide } from '../../utils/reportMetrics';

export function RecordTransferScreen({ route }: RootScreenProps<'RecordTransfer'>) {
  const { t } = useTranslation();
  const salonQuery = useOperatorSalon(route.params.salonId);
  return (
    <FormLoader title={t('operator.transfer.title')} query={salonQuery}>
      {(salon) => <TransferForm settlementBalance={salon} />}
    </FormLoader>
  );
}

const DIRECTION_ICONS = { from_salon: 'arrow-down-outline', to_salon: 'arrow-up-outline' } as const;

const transferSchema = z.object({
  direction: z.enum(TransferDirection),
  amountCents: amountCentsSchema.refine(
    (cents) => cents > 0,
    i18n.t('operator.transfer.zeroAmount'),
  ),
  reference: referenceSchema,
});

/** Returns what the transfer's receiver would owe afterwards, or 0 when it settles at most. */
function calculateExcessCents(owedCents: number, { direction, amountCents }: TransferRequest) {
  return Math.max(0, amountCents + (direction === 'from_salon' ? owedCents : -owedCents));
}

/** Starts with the transfer that would settle `settlementBalance`. */
function TransferForm({ settlementBalance }: { settlementBalance: SettlementBalanceResponse }) {
  const { t } = useTranslation();
  const { id: salonId, name: salonName, owedCents } = settlementBalance;
  const recordTransfer = useRecordTransfer(salonId, owedCents);
  const [excessTransfer, setExcessTransfer] = useState<TransferRequest | null>(null);

  function handleSuccess(result: SettlementBalanceResponse) {
    const amount = formatMoney(Math.abs(result.owedCents));
    setExcessTransfer(null);
    showSuccessToast(
      t(`operator.transfer.done.${getSettlementSide(result.owedCents)}`, { amount }),
    );
  }

  const form = useValidatedForm({
    schema: transferSchema,
    defaultValues: {
      direction: owedCents > 0 ? 'to_salon' : 'from_salon',
      amountCents: owedCents === 0 ? '' : formatAmountInput(Math.abs(owedCents)),
      reference: '',
    },
    onSubmit: async (transfer) => {
      recordTransfer.reset();
      if (calculateExcessCents(owedCents, transfer) > 0) setExcessTransfer(transfer);
      else handleSuccess(await recordTransfer.mutateAsync(transfer));
    },
  });
  const { field: directionField } = useController({ control: form.control, name: 'direction' });

  return (
    <FormScreen
      title={t('operator.transfer.title')}
      form={{ ...form, isSaved: recordTransfer.isSuccess }}
      submitLabel={t('operator.transfer.submit')}
    >
      <RowGroup>
        <SettlementBalanceRow settlementBalance={settlementBalance} />
      </RowGroup>
      <OptionGroup title={t('operator.transfer.direction')}>
        {Object.values(TransferDirection).map((direction) => (
          <OptionRow
            key={direction}
            icon={DIRECTION_ICONS[direction]}
            title={t(`operator.transfer.${direction}`)}
            isSelected={directionField.value === direction}
            onPress={() => directionField.onChange(direction)}
          />
        ))}
      </OptionGroup>
      <FormAmountField
        control={form.control}
        name="amountCents"
        label={t('operator.transfer.amount')}
      />
      <FormTextField control={form.control} {...REFERENCE_FIELD_PROPS} />
      <Banner message={t('operator.transfer.note')} />
      {excessTransfer && (
        <ConfirmSheet
          title={t('operator.transfer.excessTitle')}
          message={t(`operator.transfer.excessMessage.${excessTransfer.direction}`, {
            salonName,
            amount: formatMoney(calculateExcessCents(owedCents, excessTransfer)),
          })}
          confirmLabel={t('operator.transfer.excessConfirm', {
            amount: formatMoney(excessTransfer.amountCents),
          })}
          isLoading={recordTransfer.isPending}
          errorMessage={recordTransfer.error?.message}
          onConfirm={() => recordTransfer.mutate(excessTransfer, { onSuccess: handleSuccess })}
          onClose={() => setExcessTransfer(null)}
        />
      )}
    </FormScreen>
  );
}
