import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GetTransactionTotalsParams, TransactionTotalsResponse } from '../../api/generated';
import { MetricCard, ReportSkeleton } from '../../components/domain/MetricCard';
import { DateRangeFilter } from '../../components/forms/DateRangeFilter';
import { BranchChips } from '../../components/reports/BranchChips';
import { combineWithSummary } from '../../components/reports/combineWithSummary';
import { ExportButton } from '../../components/reports/ExportButton';
import { TransactionRow } from '../../components/reports/TransactionRow';
import { PagedList } from '../../components/states/PagedList';
import { ChipGroup, Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useExportRequests } from '../../hooks/queries/exports';
import { useTransactions, useTransactionTotals } from '../../hooks/queries/reports';
import { useBranchFilter, useCalendar } from '../../hooks/queries/selectedBranch';
import { formatMoney } from '../../utils/currency';
import { formatDateRange, getPeriodRange, type Period } from '../../utils/dateRanges';

const DEFAULT_PERIOD = 'last7Days';

const SOURCE_FILTERS = {
  all: {},
  cash: { method: 'cash' },
  bank_card: { method: 'bank_card' },
  balance: { paidBy: 'balance' },
  coupon_balance: { paidBy: 'coupon_balance' },
  service_card: { paidBy: 'service_card' },
  counter: { paidBy: 'counter' },
} as const satisfies Record<string, GetTransactionTotalsParams>;

type Source = keyof typeof SOURCE_FILTERS;

export function TransactionsScreen() {
  const { t } = useTranslation();
  const { isOwner } = useEmployment();
  const exportRequests = useExportRequests();
  const [branchId, setBranchId] = useBranchFilter();
  const { today } = useCalendar(branchId);
  const [period, setPeriod] = useState<Period>(DEFAULT_PERIOD);
  const [source, setSource] = useState<Source>('all');
  // Without a range, the server gives a cashier the current branch day.
  const { fromDate, toDate } = getPeriodRange(isOwner ? period : 'allTime', today);
  const filters = { branchId, fromDate, toDate, ...SOURCE_FILTERS[source] };
  const totalsQuery = useTransactionTotals(filters);
  const listQuery = combineWithSummary(useTransactions(filters), totalsQuery);
  const periodLabel =
    fromDate && toDate
      ? formatDateRange({ fromDate, toDate })
      : t(isOwner ? 'reports.period.allTime' : 'reports.period.today');

  function clearFilters() {
    setPeriod('allTime');
    setSource('all');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('reports.transactions.title')}
          trailing={isOwner && <ExportButton request={exportRequests.transactions(filters)} />}
        />
      }
    >
      <PagedList
        isGrouped
        query={listQuery}
        skeleton={<ReportSkeleton />}
        header={
          <>
            <BranchChips allowsAllBranches value={branchId} onChange={setBranchId} />
            {isOwner && (
              <DateRangeFilter allowsAllTime value={period} today={today} onChange={setPeriod} />
            )}
            <SourceChips value={source} onChange={setSource} />
            {totalsQuery.data && Boolean(listQuery.data?.length) && (
              <TotalsCard totals={totalsQuery.data} periodLabel={periodLabel} />
            )}
          </>
        }
        getKey={({ kind, id }) => `${kind}/${id}`}
        renderItem={(transaction) => (
          <TransactionRow transaction={transaction} showsBranch={!branchId} />
        )}
        emptyState={
          source !== 'all' || (fromDate && period !== DEFAULT_PERIOD) ? (
            <NoResults onClearFilters={clearFilters} />
          ) : (
            <NoTransactions isAllTime={isOwner && !fromDate} />
          )
        }
      />
    </Screen>
  );
}

function SourceChips(props: { value: Source; onChange: (source: Source) => void }) {
  const { t } = useTranslation();
  const options = (Object.keys(SOURCE_FILTERS) as Source[]).map((value) => ({
    value,
    label: t(`reports.transactions.paidBy.${value}`),
  }));
  return <ChipGroup label={t('reports.transactions.paidBy.label')} options={options} {...props} />;
}

interface TotalsCardProps {
  totals: TransactionTotalsResponse;
  periodLabel: string;
}

function TotalsCard({ totals, periodLabel }: TotalsCardProps) {
  const { t } = useTranslation();
  return (
    <MetricCard
      label={t('reports.transactions.total')}
      value={formatMoney(totals.totalCents)}
      caption={
        totals.refundCents < 0 &&
        t('reports.transactions.afterRefunds', { amount: formatMoney(-totals.refundCents) })
      }
      badge={periodLabel}
      details={[
        { label: t('reports.revenue.title'), value: formatMoney(totals.revenueCents) },
        { label: t('reports.stylist.tips'), value: formatMoney(totals.tipCents) },
        { label: t('reports.dayClose.topups'), value: formatMoney(totals.topupCents) },
      ]}
    />
  );
}

function NoResults({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="funnel-outline"
      title={t('reports.transactions.noResultsTitle')}
      message={t('reports.transactions.noResultsMessage')}
      action={{ label: t('reports.transactions.clearFilters'), onPress: onClearFilters }}
    />
  );
}

function NoTransactions({ isAllTime }: { isAllTime: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StatusMessage
      illustration="receipt"
      title={t(`reports.transactions.${isAllTime ? 'emptyTitle' : 'emptyPeriodTitle'}`)}
      message={t('reports.transactions.emptyMessage')}
      action={{
        label: t('reports.transactions.openCheckout'),
        onPress: () => navigation.popTo('MerchantTabs', { screen: 'Checkout' }),
      }}
    />
  );
}
