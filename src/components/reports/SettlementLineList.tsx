import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { combineWithSummary } from './combineWithSummary';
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
  timeZone?: string;
  onOpenOrder?: OpenOrder;
}

export function SettlementLineList<Summary>({
  linesQuery,
  summaryQuery,
  renderSummary,
  filter,
  timeZone,
  onOpenOrder,
}: SettlementLineListProps<Summary>) {
  const { t } = useTranslation();
  return (
    <PagedList
      isGrouped
      query={combineWithSummary(linesQuery, summaryQuery)}
      skeleton={summaryQuery.data ? undefined : <ReportSkeleton />}
      header={
        <>
          {filter}
          {summaryQuery.data && renderSummary(summaryQuery.data)}
        </>
      }
      getKey={(line) => line.id}
      renderItem={(line) => (
        <SettlementLineRow line={line} timeZone={timeZone} onOpenOrder={onOpenOrder} />
      )}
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
  timeZone,
  onOpenOrder,
}: {
  line: SettlementLineResponse;
  timeZone?: string;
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
        formatDateTime(line.createdAt, timeZone),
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
