import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '../../components/domain/Options';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { SaleScreen } from '../../components/orders/checkout/SaleScreen';
import {
  type SaleParties,
  SaleScreenLoader,
} from '../../components/orders/checkout/SaleScreenLoader';
import { SOURCE_ICONS } from '../../components/orders/orderLabels';
import { ExpiryField } from '../../components/orders/serviceCards/ExpiryField';
import { ServiceField } from '../../components/orders/serviceCards/ServiceField';
import {
  CARD_PAYMENT_SOURCES,
  useIssueCardForm,
} from '../../components/orders/serviceCards/useIssueCardForm';
import { OptionRow } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';
import { formatAmountInput, formatMoney } from '../../utils/currency';

export function IssueCardScreen({ route }: RootScreenProps<'IssueCard'>) {
  const { t } = useTranslation();
  return (
    <SaleScreenLoader title={t('serviceCards.issue.title')} userId={route.params.userId}>
      {(parties) => <IssueCardForm {...parties} />}
    </SaleScreenLoader>
  );
}

function IssueCardForm({ branch, member }: SaleParties) {
  const { t } = useTranslation();
  const { form, paidBy, defaultPriceCents, priceCents, createdOrderId } = useIssueCardForm(
    branch.id,
    member.userId,
  );
  const submitLabel =
    priceCents === undefined
      ? t('serviceCards.issue.submit')
      : t(`serviceCards.issue.${paidBy}Submit`, { amount: formatMoney(priceCents) });

  return (
    <SaleScreen
      branch={branch}
      member={member}
      title={t('serviceCards.issue.title')}
      isDirty={form.isDirty}
      createdOrderId={createdOrderId}
      footer={<FormSubmitButton form={form} label={submitLabel} disabled={form.isSaved} />}
    >
      <Controller
        control={form.control}
        name="serviceId"
        render={({ field, fieldState: { error } }) => (
          <ServiceField serviceId={field.value} error={error?.message} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={form.control}
        name="usesTotal"
        label={t('serviceCards.issue.uses')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <FormAmountField
        control={form.control}
        name="priceCents"
        label={t('serviceCards.issue.price')}
        hint={t('serviceCards.issue.priceHint')}
        placeholder={defaultPriceCents === undefined ? '' : formatAmountInput(defaultPriceCents)}
      />
      <Controller
        control={form.control}
        name="expiresAt"
        render={({ field, fieldState: { error } }) => (
          <ExpiryField expiresAt={field.value} error={error?.message} onChange={field.onChange} />
        )}
      />
      {!member.isGuest && (
        <OptionGroup title={t('serviceCards.issue.payment')}>
          {CARD_PAYMENT_SOURCES.map((source) => (
            <OptionRow
              key={source}
              icon={SOURCE_ICONS[source]}
              title={t(`serviceCards.issue.${source}`)}
              subtitle={t(`serviceCards.issue.${source}Detail`)}
              isSelected={source === paidBy}
              onPress={() => form.setValue('paidBy', source)}
            />
          ))}
        </OptionGroup>
      )}
    </SaleScreen>
  );
}
