import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatUnbilledTicket } from './ticketLabels';
import { useCheckoutOverview } from './useCheckoutOverview';
import type { PageOrderResponse, UnbilledTicketResponse } from '../../../api/generated';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { ToolbarButton } from '../../domain/ToolbarButton';
import { StaleDataBanner } from '../../states/QueryStatus';
import {
  Avatar,
  Badge,
  Button,
  GroupHeading,
  ListRow,
  Row,
  RowGroup,
  SkeletonRows,
} from '../../ui';
import { SalonOrderRow } from '../OrderRow';

/** The desk's shortcuts and pending work, shown above the member list. */
export function CheckoutOverview({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isCashier } = useEmployment();
  const overviewQuery = useCheckoutOverview(branchId);
  const overview = overviewQuery.data;

  return (
    <>
      <Row wrap gap="sm">
        <ToolbarButton
          style={styles.shortcut}
          icon="scan-outline"
          label={t('checkout.scan.title')}
          onPress={() => navigation.navigate('ScanMember', { destination: 'NewOrder' })}
        />
        {isCashier && (
          <>
            <ToolbarButton
              style={styles.shortcut}
              icon="cash-outline"
              label={t('checkout.counterTopup')}
              onPress={() => navigation.navigate('CounterTopup')}
            />
            <ToolbarButton
              style={styles.shortcut}
              icon="receipt-outline"
              label={t('reports.transactions.title')}
              onPress={() => navigation.navigate('Transactions')}
            />
            <ToolbarButton
              style={styles.shortcut}
              icon="calculator-outline"
              label={t('reports.dayClose.title')}
              onPress={() => navigation.navigate('DayClose')}
            />
          </>
        )}
      </Row>
      {overviewQuery.isLoading && <SkeletonRows rowCount={1} />}
      {overviewQuery.error && <StaleDataBanner query={overviewQuery} />}
      {overview && <UnbilledTickets tickets={overview.tickets} />}
      {overview && <UnpaidOrdersPreview page={overview.unpaidOrders} />}
      <GroupHeading title={t('checkout.members')} />
    </>
  );
}

function UnbilledTickets({ tickets }: { tickets: UnbilledTicketResponse[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (tickets.length === 0) return null;

  return (
    <>
      <GroupHeading title={t('checkout.tickets.heading', { count: tickets.length })} />
      <RowGroup>
        {tickets.map((ticket) => (
          <ListRow
            key={ticket.id}
            leading={<Avatar personId={ticket.userId} name={ticket.customerName} />}
            title={ticket.customerName}
            subtitle={formatUnbilledTicket(ticket)}
            trailing={
              ticket.status === 'serving' && <Badge label={t('checkout.tickets.serving')} />
            }
            onPress={() =>
              navigation.navigate('NewOrder', { userId: ticket.userId, ticketId: ticket.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function UnpaidOrdersPreview({ page }: { page: PageOrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (page.items.length === 0) return null;

  return (
    <>
      <GroupHeading title={t('checkout.unpaid.title')} />
      <RowGroup>
        {page.items.map((order) => (
          <SalonOrderRow key={order.id} order={order} />
        ))}
        {page.nextCursor && (
          <Button
            variant="link"
            label={t('checkout.unpaid.seeAll')}
            onPress={() => navigation.navigate('UnpaidOrders')}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Two equal columns, until a label needs a whole row.
  shortcut: { minWidth: '48.5%' },
});
