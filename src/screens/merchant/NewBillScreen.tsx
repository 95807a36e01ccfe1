import { useTranslation } from 'react-i18next';

import { BillLinesEditor } from '../../components/checkout/BillLinesEditor';
import { QuoteOptions, QuoteTotals } from '../../components/checkout/BillQuote';
import { SaleScreen } from '../../components/checkout/SaleScreen';
import { type SaleParties, SaleScreenLoader } from '../../components/checkout/SaleScreenLoader';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, GroupHeading, SkeletonRows } from '../../components/ui';
import { useCreateOrder } from '../../hooks/checkout';
import { useBillDraft } from '../../hooks/useBillDraft';
import type { RootScreenProps } from '../../types/navigation';

export function NewBillScreen(props: RootScreenProps<'NewBill'>) {
  const { t } = useTranslation();
  return (
    <SaleScreenLoader title={t('checkout.newBill.title')} userId={props.route.params.userId}>
      {(parties) => <NewBillForm {...props} {...parties} />}
    </SaleScreenLoader>
  );
}

function NewBillForm({
  route,
  navigation,
  branch,
  member,
}: RootScreenProps<'NewBill'> & SaleParties) {
  const { t } = useTranslation();
  const draft = useBillDraft(branch.id, route.params);
  const { request, quote, quoteQuery, selectedOption } = draft;
  const createOrder = useCreateOrder();
  const existingOrderId = createOrder.error?.details.orderId;

  return (
    <SaleScreen
      branch={branch}
      member={member}
      title={t('checkout.newBill.title')}
      isDirty={draft.isDirty}
      createdOrderId={createOrder.data?.id}
      footer={
        <>
          {quote && (
            <QuoteTotals quote={quote} selectedOption={selectedOption} isGuest={member.isGuest} />
          )}
          <SubmitButton
            label={t(member.isGuest ? 'checkout.newBill.sendGuest' : 'checkout.newBill.send')}
            disabled={request.lines.length === 0}
            isLoading={createOrder.isPending || createOrder.isSuccess}
            errorMessage={createOrder.error?.message}
            onPress={() => createOrder.mutate(request)}
          />
          {typeof existingOrderId === 'string' && (
            <Button
              variant="link"
              label={t('checkout.newBill.openExisting')}
              onPress={() => navigation.replace('BillDetail', { orderId: existingOrderId })}
            />
          )}
        </>
      }
    >
      <GroupHeading title={t('checkout.newBill.services')} />
      {draft.isLoading ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <BillLinesEditor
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
