import { type NavigationAction, StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDraftResponse } from '../../api/generated';
import { SaleScreen, SaleScreenFallback } from '../../components/orders/checkout/SaleScreen';
import { AddLineButtons } from '../../components/orders/newOrder/AddLineButtons';
import { NewOrderActions } from '../../components/orders/newOrder/NewOrderActions';
import { NoChargeButton } from '../../components/orders/newOrder/NoChargeButton';
import { OrderLines } from '../../components/orders/newOrder/OrderLines';
import { PayerCard } from '../../components/orders/newOrder/PayerCard';
import { SourceRow } from '../../components/orders/newOrder/SourceRow';
import { useOrderForm } from '../../components/orders/newOrder/useOrderForm';
import { EditableVisitNotes } from '../../components/orders/visitNotes/EditableVisitNotes';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useCreateOrder, useOrderDraft } from '../../hooks/queries/checkout';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import type { RootScreenProps } from '../../types/navigation';

export function NewOrderScreen({ route, navigation }: RootScreenProps<'NewOrder'>) {
  const { t } = useTranslation();
  const { isAdditional, ...draftParams } = route.params;
  const { branch } = useSelectedBranch();
  const draftQuery = useOrderDraft(branch?.id, draftParams);
  const draft = draftQuery.data;
  const existingOrderId = isAdditional ? null : draft?.existingOrderId;

  useEffect(() => {
    if (existingOrderId) navigation.replace('OrderDetail', { orderId: existingOrderId });
  }, [existingOrderId, navigation]);

  if (!branch || !draft || existingOrderId) {
    return <SaleScreenFallback title={t('checkout.newOrder.title')} query={draftQuery} />;
  }
  return <NewOrderForm branchId={branch.id} draft={draft} ticketId={draftParams.ticketId} />;
}

interface NewOrderFormProps {
  branchId: string;
  draft: OrderDraftResponse;
  ticketId: string | undefined;
}

function NewOrderForm({ branchId, draft, ticketId }: NewOrderFormProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const form = useOrderForm(branchId, draft);
  const createOrder = useCreateOrder();
  const ticket = draft.tickets.find(({ id }) => id === ticketId) ?? draft.tickets[0];

  // Dispatched after a render, so that the guard on unsaved input is off by then.
  const [exitAction, setExitAction] = useState<NavigationAction>();
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  return (
    <SaleScreen
      title={t('checkout.newOrder.title')}
      isDirty={form.isDirty && !exitAction}
      createdOrder={createOrder.data}
      footer={
        <NewOrderActions
          form={form}
          createOrder={createOrder}
          onOpenOrder={(orderId) => setExitAction(StackActions.replace('OrderDetail', { orderId }))}
        />
      }
    >
      <PayerCard form={form} />
      <OrderLines form={form} />
      <AddLineButtons form={form} />
      <EditableVisitNotes editor={form.noteEditor} />
      {!draft.isGuest && form.lines.length > 0 && <SourceRow form={form} />}
      {ticket && draft.canChangePrices && (
        <NoChargeButton ticket={ticket} onSuccess={() => setExitAction(StackActions.pop())} />
      )}
    </SaleScreen>
  );
}
