import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DeclineRefundSheet,
  OperatorRefundSheet,
} from '../../components/operator/support/RefundSheets';
import { OrderReceipt } from '../../components/orders/receipt/OrderReceipt';
import { QueryContent } from '../../components/states/QueryContent';
import {
  Avatar,
  Banner,
  Button,
  ListRow,
  Row,
  RowGroup,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useOperatorOrder } from '../../hooks/queries/support';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorOrderScreen({ route, navigation }: RootScreenProps<'OperatorOrder'>) {
  const { t } = useTranslation();
  const orderQuery = useOperatorOrder(route.params.orderId);
  const [isRefunding, setIsRefunding] = useState(false);
  const [refundIdToDecline, setRefundIdToDecline] = useState<string | null>(null);
  const pendingRefund = orderQuery.data?.order.refunds.find(({ status }) => status === 'pending');

  return (
    <Screen
      header={<StackHeader title={t('operatorSupport.order.title')} />}
      footer={
        orderQuery.data?.canRefund && (
          <Row wrap gap="sm">
            {pendingRefund && (
              <Button
                grow
                variant="dangerSecondary"
                label={t('operator.decline.action')}
                onPress={() => setRefundIdToDecline(pendingRefund.id)}
              />
            )}
            <Button
              grow
              variant={pendingRefund ? 'primary' : 'secondary'}
              label={t('operatorSupport.refund.action')}
              onPress={() => setIsRefunding(true)}
            />
          </Row>
        )
      }
      onRefresh={orderQuery.refetch}
    >
      <QueryContent query={orderQuery}>
        {({ order, hasAccount }) => (
          <>
            <RowGroup>
              <ListRow
                leading={<Avatar personId={order.userId} name={order.customerName} />}
                title={order.customerName}
                onPress={
                  hasAccount
                    ? () => navigation.navigate('OperatorCustomer', { userId: order.userId })
                    : undefined
                }
              />
              {pendingRefund && (
                <ListRow
                  icon="chatbubble-outline"
                  title={t('operatorSupport.order.refundReason')}
                  subtitle={pendingRefund.reason}
                />
              )}
            </RowGroup>
            {order.status === 'paid' && order.paidBy === 'counter' && (
              <Banner message={t('operatorSupport.order.counterPayment')} />
            )}
            <OrderReceipt order={order} />
            {isRefunding && (
              <OperatorRefundSheet
                order={order}
                pendingReason={pendingRefund?.reason}
                onClose={() => setIsRefunding(false)}
              />
            )}
          </>
        )}
      </QueryContent>
      {refundIdToDecline ? (
        <DeclineRefundSheet
          refundId={refundIdToDecline}
          onClose={() => setRefundIdToDecline(null)}
        />
      ) : null}
    </Screen>
  );
}
