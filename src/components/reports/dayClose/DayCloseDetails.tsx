import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCounterAmounts } from './counterAmounts';
import type { CashierTotals, DayCloseResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useOperatorName } from '../../../hooks/queries/settings';
import { formatMoney } from '../../../utils/currency';
import { joinDetails } from '../../../utils/text';
import { GroupHeading, Icon, ListRow, Row, RowGroup, Sheet, Text } from '../../ui';
import { BreakdownCard } from '../BreakdownCard';
import { StaffAvatarById } from '../StaffAvatarById';

/** The day's price reductions and cancelled orders, and each cashier's totals. */
export function DayCloseDetails({ dayClose }: { dayClose: DayCloseResponse }) {
  const { t } = useTranslation();
  const reductions = dayClose.priceReductions.map((line) => ({
    id: line.lineId,
    orderId: line.orderId,
    title:
      line.orderKind === 'card_sale'
        ? t('reports.transactions.cardSale', { name: line.name })
        : line.name,
    subtitle: joinDetails(line.customerName, line.priceReason),
    cents: line.priceCents - line.listedPriceCents,
  }));
  const cancellations = dayClose.cancelledOrders.map((order) => ({
    id: order.id,
    orderId: order.id,
    title: order.customerName,
    subtitle: t(order.isDeclined ? 'reports.dayClose.declined' : 'reports.dayClose.cancelled'),
    cents: order.standardTotalCents,
  }));
  const reducedCents = reductions.reduce((sum, { cents }) => sum - cents, 0);

  return (
    <>
      <RowGroup>
        <OrderListRow
          title={t('reports.dayClose.priceReductions')}
          total={formatMoney(reducedCents)}
          items={reductions}
        />
        <OrderListRow title={t('reports.dayClose.cancelledOrders')} items={cancellations} />
      </RowGroup>
      {dayClose.cashiers.length > 0 && (
        <>
          <GroupHeading title={t('reports.dayClose.byCashier')} />
          <RowGroup>
            {dayClose.cashiers.map((cashier) => (
              <CashierRow key={String(cashier.staffId)} cashier={cashier} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

interface OrderListRowProps {
  title: string;
  total?: string;
  items: { id: string; orderId: string; title: string; subtitle: string; cents: number }[];
}

/** Counts `items`, and opens a sheet in which each one leads to its order. */
function OrderListRow({ title, total, items }: OrderListRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) {
    const emptyLabel = <Text variant="secondary">{t('reports.dayClose.none')}</Text>;
    return <ListRow title={title} trailing={emptyLabel} />;
  }

  return (
    <>
      <ListRow
        title={title}
        trailing={
          <Row gap="xs">
            <Text variant="secondary">{joinDetails(String(items.length), total)}</Text>
            <Icon name="chevron-forward" color="textMuted" />
          </Row>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {items.map(({ id, orderId, cents, ...labels }) => (
              <ListRow
                key={id}
                {...labels}
                trailing={<Text variant="cardTitle">{formatMoney(cents)}</Text>}
                onPress={() => navigation.navigate('OrderDetail', { orderId })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function CashierRow({ cashier }: { cashier: CashierTotals }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const operatorName = useOperatorName();
  const name = cashier.name ?? operatorName;
  const cashLabel = t('reports.dayClose.inCash', {
    amount: formatMoney(cashier.methods.cashCents),
  });
  return (
    <>
      <ListRow
        leading={<StaffAvatarById staffId={cashier.staffId ?? ''} name={name} />}
        title={name}
        subtitle={cashLabel}
        trailing={<Text variant="cardTitle">{formatMoney(cashier.totalCents)}</Text>}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} subtitle={cashLabel} onClose={() => setIsOpen(false)}>
          <BreakdownCard
            metrics={listCounterAmounts(cashier)}
            total={{ label: t('reports.total'), cents: cashier.totalCents }}
          />
        </Sheet>
      )}
    </>
  );
}
