import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SummaryResponse, TopupResponse } from '../../api/generated';
import { MetricCard } from '../../components/domain/MetricCard';
import { PolicyLinks } from '../../components/domain/OperatorLinks';
import { FormAmountField } from '../../components/forms/FormTextField';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { Banner, GroupHeading, Screen, StackHeader } from '../../components/ui';
import { AmountPresets } from '../../components/wallet/AmountPresets';
import { PendingTopupCard } from '../../components/wallet/PendingTopupCard';
import { PinGuard } from '../../components/wallet/pin/PinGuard';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useCreateTopup } from '../../hooks/queries/topups';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import { createIntegerSchema } from '../../utils/fieldSchemas';
import {
  formatWholeAmount,
  getInitialTopupAmount,
  MAX_TOPUP_AMOUNT,
  MIN_TOPUP_AMOUNT,
} from '../../utils/topupAmounts';

const amountSchema = createIntegerSchema(MIN_TOPUP_AMOUNT, MAX_TOPUP_AMOUNT);
const topupFormSchema = z.object({ amount: amountSchema });

export function TopupScreen({ route }: RootScreenProps<'Topup'>) {
  const { t } = useTranslation();
  return (
    <PinGuard title={t('topups.title')}>
      {(summary) => <TopupForm summary={summary} minimumCents={route.params.minimumCents} />}
    </PinGuard>
  );
}

function TopupForm({ summary, minimumCents }: { summary: SummaryResponse; minimumCents?: number }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const createTopup = useCreateTopup();
  const openStatus = ({ id }: TopupResponse) =>
    navigation.replace('TopupStatus', { topupId: id, isNew: true });
  const form = useValidatedForm({
    schema: topupFormSchema,
    defaultValues: { amount: String(getInitialTopupAmount(minimumCents)) },
    onSubmit: (values) => createTopup.mutateAsync(values.amount * 100, { onSuccess: openStatus }),
  });
  const amount = amountSchema.safeParse(useWatch({ control: form.control, name: 'amount' })).data;
  const { balanceCents, pendingTopup } = summary;
  const submitLabel = amount
    ? t('topups.submit', { amount: formatMoney(amount * 100) })
    : t('topups.title');

  return (
    <Screen
      header={<StackHeader title={t('topups.title')} />}
      footer={<FormSubmitButton form={form} label={submitLabel} />}
    >
      <MetricCard
        label={t('wallet.balance')}
        value={formatMoney(balanceCents)}
        caption={
          amount
            ? t('topups.balanceAfter', { amount: formatMoney(balanceCents + amount * 100) })
            : t('wallet.nothingSaved')
        }
      />
      {pendingTopup && <PendingTopupCard topup={pendingTopup} onPress={openStatus} />}
      {minimumCents ? (
        <Banner message={t('topups.shortfall', { amount: formatMoney(minimumCents) })} />
      ) : null}
      <GroupHeading title={t('topups.chooseAmount')} />
      <AmountPresets
        selectedAmount={amount}
        onSelect={(preset) => form.setValue('amount', String(preset), { shouldValidate: true })}
      />
      <FormAmountField
        control={form.control}
        name="amount"
        label={t('topups.amount')}
        hint={t('topups.amountHint', {
          minimum: formatWholeAmount(MIN_TOPUP_AMOUNT),
          maximum: formatWholeAmount(MAX_TOPUP_AMOUNT),
        })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <PolicyLinks />
    </Screen>
  );
}
