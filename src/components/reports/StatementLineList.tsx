import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementLineResponse } from '../../api/generated';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { formatSignedMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { PagedList } from '../states/PagedList';
import { ListRow, StatusMessage, Text } from '../ui';

const KIND_ICONS = {
  payment: 'card-outline',
  refund: 'return-up-back-outline',
  counter_topup: 'cash-outline',
  transfer: 'swap-horizontal-outline',
} as const;

interface StatementLineListProps {
  query: PagedQuery<StatementLineResponse>;
  header: ReactNode;
  /** Reloads the figures in `header`, which the lines must add up to. */
  refetchHeader: () => unknown;
  onOpenOrder?: (orderId: string) => void;
}

export function StatementLineList({
  query,
  header,
  refetchHeader,
  onOpenOrder,
}: StatementLineListProps) {
  const { t } = useTranslation();
  const refetch: typeof query.refetch = (options) => {
    refetchHeader();
    return query.refetch(options);
  };
  return (
    <PagedList
      isGrouped
      query={{ ...query, refetch }}
      header={header}
      getKey={(line) => line.id}
      renderItem={(line) => <StatementLineRow line={line} onOpenOrder={onOpenOrder} />}
      emptyState={
        <StatusMessage
          icon="document-text-outline"
          title={t('reports.statement.emptyTitle')}
          message={t('reports.statement.emptyMessage')}
        />
      }
    />
  );
}

function StatementLineRow({
  line,
  onOpenOrder,
}: { line: StatementLineResponse } & Pick<StatementLineListProps, 'onOpenOrder'>) {
  const { t } = useTranslation();
  const { kind, amountCents, orderId } = line;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      iconTone={amountCents > 0 ? 'success' : 'accent'}
      title={line.customerName ?? line.reference ?? ''}
      subtitle={joinDetails(t(`reports.statement.kind.${kind}`), formatDateTime(line.createdAt))}
      trailing={
        <Text variant="cardTitle" color={amountCents > 0 ? 'success' : 'text'}>
          {formatSignedMoney(amountCents)}
        </Text>
      }
      onPress={onOpenOrder && orderId ? () => onOpenOrder(orderId) : undefined}
    />
  );
}
