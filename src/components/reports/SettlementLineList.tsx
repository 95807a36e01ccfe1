import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { combineWithSummary } from './combineWithSummary';
import type { SettlementLineResponse } from '../../api/generated';
import type { PagedQuery } from '../../hooks/common/usePagedQuery';
import { useOperatorName } from '../../hooks/queries/settings';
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

interface SharedRowProps {
  timeZone?: string;
  onOpenOrder?: (orderId: string) => void;
  /** Not called for either line of a reversed pair. */
  onOpenTransfer?: (line: SettlementLineResponse) => void;
}

interface SettlementLineListProps<Summary> extends SharedRowProps {
  linesQuery: PagedQuery<SettlementLineResponse>;
  /** The metrics that the lines add up to. They are reloaded together. */
  summaryQuery: UseQueryResult<Summary>;
  renderSummary: (summary: Summary) => ReactNode;
  filter?: ReactNode;
}

export function SettlementLineList<Summary>({
  linesQuery,
  summaryQuery,
  renderSummary,
  filter,
  ...rowProps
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
      renderItem={(line) => <SettlementLineRow line={line} {...rowProps} />}
      emptyState={
        <StatusMessage
          illustration="receipt"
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
  onOpenTransfer,
}: SharedRowProps & { line: SettlementLineResponse }) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const { kind, amountCents, orderId, isReversal, isReversed } = line;
  const isInEffect = !isReversal && !isReversed;
  const isCredit = amountCents > 0;

  function getPressHandler() {
    if (onOpenOrder && orderId) return () => onOpenOrder(orderId);
    if (onOpenTransfer && kind === 'transfer' && isInEffect) return () => onOpenTransfer(line);
    return undefined;
  }

  return (
    <ListRow
      icon={isReversal ? 'arrow-undo-outline' : KIND_ICONS[kind]}
      iconTone={isInEffect && isCredit ? 'success' : 'accent'}
      title={line.customerName ?? line.reference ?? ''}
      subtitle={joinDetails(
        t(`reports.settlementStatement.kind.${getLabelKey(line)}`, { operatorName }),
        formatDateTime(line.createdAt, timeZone),
      )}
      trailing={
        <Text variant="cardTitle" color={isInEffect && isCredit ? 'success' : 'text'}>
          {formatSignedMoney(amountCents)}
        </Text>
      }
      onPress={getPressHandler()}
    />
  );
}

function getLabelKey({ kind, amountCents, isReversal, isReversed }: SettlementLineResponse) {
  if (isReversal) return 'reversal';
  if (isReversed) return 'reversedTransfer';
  return kind === 'transfer' && amountCents < 0 ? 'transferToSalon' : kind;
}
