import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementLineResponse } from '../../api/generated';
import type { PagedQuery } from '../../hooks/common/usePagedQuery';
import { formatSignedMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ReportSkeleton } from '../domain/MetricCard';
import { PagedList } from '../states/PagedList';
import { ListRow, StatusMessage, Text } from '../ui';

const KIND_ICONS = {
  payment: 'card-outline',
  refund: 'return-up-back-outline',
  counter_topup: 'cash-outline',
  transfer: 'swap-horizontal-outline',
} as const;

type OpenOrder = (orderId: string) => void;

interface SettlementLineListProps<Summary> {
  linesQuery: PagedQuery<SettlementLineResponse>;
  /** The metrics that the lines add up to. They are reloaded together. */
  summaryQuery: UseQueryResult<Summary>;
  renderSummary: (summary: Summary) => ReactNode;
  filter?: ReactNode;
  onOpenOrder?: OpenOrder;
}

export function SettlementLineList<Summary>({
  linesQuery,
  summaryQuery,
  renderSummary,
  filter,
  onOpenOrder,
}: SettlementLineListProps<Summary>) {
  const { t } = useTranslation();
  // The list shows one loading, offline or failed state for both queries.
  const combinedQuery = {
    ...linesQuery,
    data: summaryQuery.data && linesQuery.data,
    error: summaryQuery.error ?? linesQuery.error,
    refetch: (options) => {
      void summaryQuery.refetch(options);
      return linesQuery.refetch(options);
    },
  } as typeof linesQuery;

  return (
    <PagedList
      isGrouped
      query={combinedQuery}
      skeleton={summaryQuery.data ? undefined : <ReportSkeleton />}
      header={
        <>
          {filter}
          {summaryQuery.data && renderSummary(summaryQuery.data)}
        </>
      }
      getKey={(line) => line.id}
      renderItem={(line) => <SettlementLineRow line={line} onOpenOrder={onOpenOrder} />}
      emptyState={
        <StatusMessage
          icon="document-text-outline"
          title={t('reports.settlementStatement.emptyTitle')}
          message={t('reports.settlementStatement.emptyMessage')}
        />
      }
    />
  );
}

function SettlementLineRow({
  line,
  onOpenOrder,
}: {
  line: SettlementLineResponse;
  onOpenOrder?: OpenOrder;
}) {
  const { t } = useTranslation();
  const { kind, amountCents, orderId } = line;
  const labelKey = kind === 'transfer' && amountCents < 0 ? 'transferToSalon' : kind;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      iconTone={amountCents > 0 ? 'success' : 'accent'}
      title={line.customerName ?? line.reference ?? ''}
      subtitle={joinDetails(
        t(`reports.settlementStatement.kind.${labelKey}`),
        formatDateTime(line.createdAt),
      )}
      trailing={
        <Text variant="cardTitle" color={amountCents > 0 ? 'success' : 'text'}>
          {formatSignedMoney(amountCents)}
        </Text>
      }
      onPress={onOpenOrder && orderId ? () => onOpenOrder(orderId) : undefined}
    />
  );
}
