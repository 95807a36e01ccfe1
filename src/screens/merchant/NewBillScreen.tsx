import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillLinesEditor, type DraftLine } from '../../components/checkout/BillLinesEditor';
import { QuoteOptions, QuoteTotals } from '../../components/checkout/BillQuote';
import { SaleScreen } from '../../components/checkout/SaleScreen';
import { type SaleParties, SaleScreenLoader } from '../../components/checkout/SaleScreenLoader';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, GroupHeading } from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useCreateOrder, useOrderQuote } from '../../hooks/checkout';
import { getSourceIds } from '../../hooks/payments';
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
  const employment = useEmployment();
  const { userId, ticketId, serviceId, staffId = employment.staffId } = route.params;
  const [editedLines, setEditedLines] = useState<DraftLine[]>();
  const [chosenOptionId, setChosenOptionId] = useState<string>();
  const createOrder = useCreateOrder();

  const lines = editedLines ?? (serviceId ? [{ serviceId, staffId }] : []);
  const draft = { branchId: branch.id, userId, staffId: lines[0]?.staffId ?? staffId, lines };
  const quoteQuery = useOrderQuote(draft);
  const quote = lines.length > 0 ? quoteQuery.data : undefined;
  const selectedOption = quote?.options.find(
    ({ id, refusal }) => id === chosenOptionId && !refusal,
  );
  const existingOrderId = createOrder.error?.details.orderId;

  return (
    <SaleScreen
      branch={branch}
      member={member}
      title={t('checkout.newBill.title')}
      isDirty={editedLines !== undefined}
      createdOrderId={createOrder.data?.id}
      footer={
        <>
          {quote && (
            <QuoteTotals quote={quote} selectedOption={selectedOption} isGuest={member.isGuest} />
          )}
          <SubmitButton
            label={t(member.isGuest ? 'checkout.newBill.sendGuest' : 'checkout.newBill.send')}
            disabled={lines.length === 0}
            isLoading={createOrder.isPending || createOrder.isSuccess}
            errorMessage={createOrder.error?.message}
            onPress={() =>
              createOrder.mutate({ ...draft, ticketId, ...getSourceIds(selectedOption) })
            }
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
      <BillLinesEditor
        branchId={branch.id}
        defaultStaffId={draft.staffId}
        prepaidServiceIds={member.serviceCards
          .filter((card) => card.status === 'active')
          .map((card) => card.serviceId)}
        lines={lines}
        onChange={setEditedLines}
      />
      {quoteQuery.error && <StaleDataBanner query={quoteQuery} />}
      {quote && !member.isGuest && (
        <QuoteOptions
          options={quote.options}
          selectedId={selectedOption?.id}
          onSelect={setChosenOptionId}
        />
      )}
    </SaleScreen>
  );
}
