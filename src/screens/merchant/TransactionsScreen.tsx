import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentSource } from '../../api/generated';
import { DateRangeFilter } from '../../components/forms/DateRangeFilter';
import { SalonOrderRow } from '../../components/orders/OrderRow';
import { BranchChips } from '../../components/reports/BranchChips';
import { ExportButton } from '../../components/reports/ExportButton';
import { PagedList } from '../../components/states/PagedList';
import { ChipGroup, Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useExportRequests } from '../../hooks/queries/exports';
import { useSalonOrders } from '../../hooks/queries/orders';
import { useBranchFilter } from '../../hooks/queries/selectedBranch';
import type { DateRange } from '../../utils/dateRanges';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const exportRequests = useExportRequests();
  const [branchId, setBranchId] = useBranchFilter();
  const [dateRange, setDateRange] = useState<DateRange>({});
  const [paidBy, setPaidBy] = useState<PaymentSource>();
  // As a key, it resets the preset that `DateRangeFilter` holds in its own state.
  const [resetCount, setResetCount] = useState(0);
  const filters = { branchId, paidBy, ...dateRange };
  const ordersQuery = useSalonOrders(filters);

  function clearFilters() {
    setDateRange({});
    setPaidBy(undefined);
    setResetCount(resetCount + 1);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('checkout.transactions.title')}
          trailing={<ExportButton request={exportRequests.transactions(filters)} />}
        />
      }
    >
      <PagedList
        isGrouped
        query={ordersQuery}
        header={
          <>
            <BranchChips allowsAllBranches value={branchId} onChange={setBranchId} />
            <DateRangeFilter
              key={resetCount}
              allowsAllTime
              value={dateRange}
              onChange={setDateRange}
            />
            <ChipGroup
              label={t('checkout.transactions.source')}
              options={[undefined, ...Object.values(PaymentSource)].map((value) => ({
                value,
                label: t(
                  value ? `orders.shortSource.${value}` : 'checkout.transactions.allSources',
                ),
              }))}
              value={paidBy}
              onChange={setPaidBy}
            />
          </>
        }
        getKey={(order) => order.id}
        renderItem={(order) => <SalonOrderRow order={order} />}
        emptyState={
          (paidBy ?? dateRange.fromDate) ? (
            <NoResults onClearFilters={clearFilters} />
          ) : (
            <NoTransactions />
          )
        }
      />
    </Screen>
  );
}

function NoResults({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="funnel-outline"
      title={t('checkout.transactions.noResultsTitle')}
      message={t('checkout.transactions.noResultsMessage')}
      action={{ label: t('checkout.transactions.clearFilters'), onPress: onClearFilters }}
    />
  );
}

function NoTransactions() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StatusMessage
      icon="swap-horizontal-outline"
      title={t('checkout.transactions.emptyTitle')}
      message={t('checkout.transactions.emptyMessage')}
      action={{
        label: t('checkout.transactions.openCheckout'),
        onPress: () => navigation.popTo('MerchantTabs', { screen: 'Checkout' }),
      }}
    />
  );
}
