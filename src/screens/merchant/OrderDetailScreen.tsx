import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { ClosedOrderActions } from '../../components/orders/checkout/ClosedOrderActions';
import { GuestCardList } from '../../components/orders/checkout/GuestCardList';
import { NewOrderButton } from '../../components/orders/checkout/NewOrderButton';
import { OpenOrderActions } from '../../components/orders/checkout/OpenOrderActions';
import { RefundButton } from '../../components/orders/checkout/RefundButton';
import { CustomerRow } from '../../components/orders/CustomerRow';
import { OrderReceipt } from '../../components/orders/receipt/OrderReceipt';
import { formatReceiptReference } from '../../components/orders/receipt/receiptContent';
import { ShareReceiptButton } from '../../components/orders/receipt/ShareReceiptButton';
import { SplitOrderLinks } from '../../components/orders/SplitOrderLinks';
import {
  EditableVisitNotes,
  VisitNoteButton,
} from '../../components/orders/visitNotes/EditableVisitNotes';
import { useOrderNoteEditor } from '../../components/orders/visitNotes/useOrderNoteEditor';
import { VisitNotesErrorBanner } from '../../components/orders/visitNotes/VisitNoteRow';
import type { VisitNoteEditor } from '../../components/orders/visitNotes/VisitNoteSheet';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, PaperSkeleton, Row, Screen, StackHeader, Text } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useOrderPermissions } from '../../hooks/queries/checkout';
import { useOrder } from '../../hooks/queries/orders';
import type { RootScreenProps } from '../../types/navigation';

export function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { orderId, isNew = false } = route.params;
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const isOpen = order?.status === 'open';
  const OrderActions = isOpen ? OpenOrderActions : ClosedOrderActions;
  const headerAction = order?.paidAt ? (
    <ShareReceiptButton order={order} />
  ) : (
    isOpen && <LiveBadge />
  );

  return (
    <Screen
      header={<StackHeader title={t('checkout.order.title')} trailing={headerAction} />}
      footer={order && <OrderActions order={order} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryContent query={orderQuery} skeleton={<PaperSkeleton />}>
        {(loadedOrder) => <OrderContent key={orderId} order={loadedOrder} isNew={isNew} />}
      </QueryContent>
    </Screen>
  );
}

function OrderContent({ order, isNew }: { order: OrderResponse; isNew: boolean }) {
  const navigation = useRootNavigation();
  const [wasUnpaid] = useState(isNew || order.status === 'open');
  const notes = useOrderNoteEditor(order);

  return (
    <>
      {order.status === 'open' && order.isGuest && <GuestCardList order={order} />}
      <OrderReceipt
        order={order}
        isNewPayment={wasUnpaid && order.status === 'paid'}
        partyRow={
          <CustomerRow
            customer={order}
            detail={`${order.branchName}\n${formatReceiptReference(order)}`}
            onPress={() => navigation.navigate('MemberDetail', { userId: order.userId })}
          />
        }
      />
      <VisitNotesErrorBanner query={notes.query} />
      <EditableVisitNotes editor={notes.editor} />
      <SplitOrderLinks order={order} routeName="OrderDetail" />
      {(order.status === 'open' || order.status === 'paid') && (
        <SecondaryActions order={order} noteEditor={notes.editor} />
      )}
    </>
  );
}

interface SecondaryActionsProps {
  order: OrderResponse;
  noteEditor: VisitNoteEditor;
}

function SecondaryActions({ order, noteEditor }: SecondaryActionsProps) {
  const { t } = useTranslation();
  const { data: permissions, error, refetch } = useOrderPermissions(order);
  return (
    <>
      {error && !permissions && (
        <Banner
          tone="danger"
          message={error.message}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      <Row wrap gap="sm">
        {permissions && <NewOrderButton order={order} />}
        {permissions?.canRefund && <RefundButton order={order} />}
        {noteEditor.visitors.length > 0 && (
          <VisitNoteButton editor={noteEditor} isCompact={false} />
        )}
      </Row>
      {permissions?.refundRefusal && (
        <Text variant="secondary" align="center">
          {t('checkout.refund.refusal', { reason: permissions.refundRefusal })}
        </Text>
      )}
    </>
  );
}
