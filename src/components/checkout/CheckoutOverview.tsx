import { useTranslation } from 'react-i18next';

import { SalonOrderRow } from './SalonOrderRow';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useUnbilledTickets } from '../../hooks/checkout';
import { useSalonOrders } from '../../hooks/orders';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../utils/text';
import { StaleDataBanner } from '../states/QueryStatus';
import { Badge, Button, GroupHeading, InitialsCircle, ListRow, Row, RowGroup } from '../ui';

const UNPAID_BILL_PREVIEW_COUNT = 3;

/** The desk's shortcuts and pending work, shown above the member list. */
export function CheckoutOverview({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isCashier } = useEmployment();
  return (
    <>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          variant="secondary"
          icon="scan-outline"
          label={t('checkout.scanMember')}
          onPress={() => navigation.navigate('ScanMember', { destination: 'NewBill' })}
        />
        {isCashier && (
          <Button
            grow
            isCompact
            variant="secondary"
            icon="cash-outline"
            label={t('checkout.counterTopUp')}
            onPress={() => navigation.navigate('CounterTopUp')}
          />
        )}
      </Row>
      <UnbilledTickets branchId={branchId} />
      <UnpaidBillsPreview branchId={branchId} />
      <GroupHeading title={t('checkout.members')} />
    </>
  );
}

function UnbilledTickets({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const ticketsQuery = useUnbilledTickets(branchId);
  useRefetchOnFocus(ticketsQuery);
  const tickets = ticketsQuery.data;
  if (!tickets?.length) return ticketsQuery.error && <StaleDataBanner query={ticketsQuery} />;

  return (
    <>
      <GroupHeading title={t('checkout.tickets.heading', { count: tickets.length })} />
      <RowGroup>
        {tickets.map(({ id: ticketId, userId, serviceId, staffId, ...ticket }) => (
          <ListRow
            key={ticketId}
            leading={<InitialsCircle name={ticket.customerName} />}
            title={ticket.customerName}
            subtitle={joinDetails(
              t('checkout.tickets.number', { number: ticket.number }),
              ticket.serviceName,
              t('orders.withStylist', { name: ticket.staffName }),
            )}
            trailing={
              ticket.status === 'serving' && <Badge label={t('checkout.tickets.serving')} />
            }
            onPress={() => navigation.navigate('NewBill', { userId, ticketId, serviceId, staffId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function UnpaidBillsPreview({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const ordersQuery = useSalonOrders({
    branchId,
    status: 'open',
    limit: UNPAID_BILL_PREVIEW_COUNT,
  });
  useRefetchOnFocus(ordersQuery);
  const orders = ordersQuery.data;
  if (!orders?.length) return ordersQuery.error && <StaleDataBanner query={ordersQuery} />;

  return (
    <>
      <GroupHeading title={t('checkout.unpaid.title')} />
      <RowGroup>
        {orders.map((order) => (
          <SalonOrderRow key={order.id} order={order} />
        ))}
        {ordersQuery.hasNextPage && (
          <Button
            variant="link"
            label={t('checkout.unpaid.seeAll')}
            onPress={() => navigation.navigate('UnpaidBills')}
          />
        )}
      </RowGroup>
    </>
  );
}
