import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/forms/SubmitButton';
import { OrderLinesEditor } from '../../components/orders/checkout/OrderLinesEditor';
import { QuoteOptions, QuoteTotals } from '../../components/orders/checkout/OrderQuote';
import { SaleScreen } from '../../components/orders/checkout/SaleScreen';
import {
  type SaleParties,
  SaleScreenLoader,
} from '../../components/orders/checkout/SaleScreenLoader';
import { useOrderDraft } from '../../components/orders/checkout/useOrderDraft';
import { StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, GroupHeading, SkeletonRows } from '../../components/ui';
import { useCreateOrder } from '../../hooks/queries/checkout';
import type { RootScreenProps } from '../../types/navigation';

export function NewOrderScreen(props: RootScreenProps<'NewOrder'>) {
  const { t } = useTranslation();
  return (
    <SaleScreenLoader title={t('checkout.newOrder.title')} userId={props.route.params.userId}>
      {(parties) => <NewOrderForm {...props} {...parties} />}
    </SaleScreenLoader>
  );
}

function NewOrderForm({
  route,
  navigation,
  branch,
  member,
}: RootScreenProps<'NewOrder'> & SaleParties) {
  const { t } = useTranslation();
  const draft = useOrderDraft(branch.id, route.params);
  const { request, quote, quoteQuery, selectedOption } = draft;
  const createOrder = useCreateOrder();
  const existingOrderId = createOrder.error?.details.orderId;

  return (
    <SaleScreen
      branch={branch}
      member={member}
      title={t('checkout.newOrder.title')}
      isDirty={draft.isDirty}
      createdOrderId={createOrder.data?.id}
      footer={
        <>
          {quote && (
            <QuoteTotals quote={quote} selectedOption={selectedOption} isGuest={member.isGuest} />
          )}
          <SubmitButton
            label={t(member.isGuest ? 'checkout.newOrder.sendGuest' : 'checkout.newOrder.send')}
            disabled={request.lines.length === 0}
            isLoading={createOrder.isPending || createOrder.isSuccess}
            errorMessage={createOrder.error?.message}
            onPress={() => createOrder.mutate(request)}
          />
          {typeof existingOrderId === 'string' && (
            <Button
              variant="link"
              label={t('checkout.newOrder.openExisting')}
              onPress={() => navigation.replace('OrderDetail', { orderId: existingOrderId })}
            />
          )}
        </>
      }
    >
      <GroupHeading title={t('checkout.newOrder.services')} />
      {draft.isLoading ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <OrderLinesEditor
          branchId={branch.id}
          defaultStaffId={request.staffId}
          member={member}
          lines={request.lines}
          onChange={draft.setLines}
        />
      )}
      {quoteQuery.error && <StaleDataBanner query={quoteQuery} />}
      {quote && !member.isGuest && (
        <QuoteOptions
          options={quote.options}
          selectedId={selectedOption?.id}
          onSelect={draft.setOptionId}
        />
      )}
    </SaleScreen>
  );
}
