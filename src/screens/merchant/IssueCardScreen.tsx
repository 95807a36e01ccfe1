import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BranchResponse, MemberResponse } from '../../api/generated';
import { OptionGroup } from '../../components/domain/Options';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { SaleScreen, SaleScreenFallback } from '../../components/orders/checkout/SaleScreen';
import { CustomerRow } from '../../components/orders/CustomerRow';
import { SOURCE_ICONS } from '../../components/orders/orderLabels';
import { ExpiryField } from '../../components/orders/serviceCards/ExpiryField';
import { ServiceField } from '../../components/orders/serviceCards/ServiceField';
import {
  CARD_PAYMENT_METHODS,
  useIssueCardForm,
} from '../../components/orders/serviceCards/useIssueCardForm';
import { Banner, OptionRow, RowGroup } from '../../components/ui';
import { useMember } from '../../hooks/queries/members';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import type { RootScreenProps } from '../../types/navigation';
import { formatAmountInput, formatMoney } from '../../utils/currency';

export function IssueCardScreen({ route }: RootScreenProps<'IssueCard'>) {
  const { t } = useTranslation();
  const { branch } = useSelectedBranch();
  const memberQuery = useMember(route.params.userId);
  if (!branch || !memberQuery.data)
    return <SaleScreenFallback title={t('serviceCards.issue.title')} query={memberQuery} />;
  return <IssueCardForm branch={branch} member={memberQuery.data} />;
}

function IssueCardForm({ branch, member }: { branch: BranchResponse; member: MemberResponse }) {
  const { t } = useTranslation();
  const { form, method, defaultPriceQuery, priceCents, isAwaitingPrice, createdOrder } =
    useIssueCardForm(branch.id, member.userId);
  const { data: defaultPriceCents, error: priceError, refetch: reloadPrice } = defaultPriceQuery;
  const submitLabel =
    priceCents === undefined
      ? t('serviceCards.issue.submit')
      : t(`serviceCards.issue.${method === 'balance' ? method : 'counter'}Submit`, {
          amount: formatMoney(priceCents),
        });

  return (
    <SaleScreen
      title={t('serviceCards.issue.title')}
      isDirty={form.isDirty}
      createdOrder={createdOrder}
      footer={
        <>
          {isAwaitingPrice && priceError && (
            <Banner
              tone="danger"
              message={priceError.message}
              action={{ label: t('common.retry'), onPress: reloadPrice }}
            />
          )}
          <FormSubmitButton
            form={form}
            label={submitLabel}
            disabled={form.isSaved || isAwaitingPrice}
          />
        </>
      }
    >
      <RowGroup>
        <CustomerRow
          customer={{ ...member, customerName: member.displayName }}
          detail={branch.name}
        />
      </RowGroup>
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
      <OptionGroup title={t('serviceCards.issue.payment')}>
        {CARD_PAYMENT_METHODS.filter((option) => option !== 'balance' || !member.isGuest).map(
          (option) => (
            <OptionRow
              key={option}
              icon={SOURCE_ICONS[option]}
              title={
                option === 'balance'
                  ? t('orders.source.balance')
                  : t(`common.counterMethod.${option}`)
              }
              subtitle={option === 'balance' ? t('serviceCards.issue.balanceDetail') : null}
              isSelected={option === method}
              onPress={() => form.setValue('method', option)}
            />
          ),
        )}
      </OptionGroup>
    </SaleScreen>
  );
}
