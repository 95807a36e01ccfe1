import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/states/PagedList';
import { QueryFallback, StaleDataBanner } from '../../components/states/QueryStatus';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { BalanceCardSkeleton } from '../../components/wallet/BalanceCard';
import { HistoryFilterBar } from '../../components/wallet/HistoryFilterBar';
import { NoEntriesMessage, WalletEntryRow } from '../../components/wallet/WalletEntryRow';
import { WalletOverview } from '../../components/wallet/WalletOverview';
import { WalletSettings } from '../../components/wallet/WalletSettings';
import { useSummary } from '../../hooks/queries/summary';
import { type HistoryFilters, useWalletEntries } from '../../hooks/queries/wallet';

export function WalletScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<HistoryFilters>({});
  const summaryQuery = useSummary();
  const entriesQuery = useWalletEntries(filters);

  const noResultsMessage = (
    <StatusMessage
      icon="search-outline"
      title={t('wallet.history.noResultsTitle')}
      message={t('wallet.history.noResultsMessage')}
      action={{
        variant: 'secondary',
        label: t('wallet.history.clearFilters'),
        onPress: () => setFilters({}),
      }}
    />
  );

  return (
    <Screen header={<StackHeader title={t('wallet.title')} />} isScrollable={false}>
      <PagedList
        isGrouped
        query={entriesQuery}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <WalletEntryRow entry={entry} />}
        emptyState={filters.type || filters.month ? noResultsMessage : <NoEntriesMessage />}
        header={
          <>
            {summaryQuery.data ? (
              <>
                {/* The list shows this banner itself once it has data. */}
                {!entriesQuery.data && <StaleDataBanner query={summaryQuery} />}
                <WalletOverview summary={summaryQuery.data} />
                <WalletSettings summary={summaryQuery.data} />
              </>
            ) : (
              <QueryFallback query={summaryQuery} skeleton={<BalanceCardSkeleton />} />
            )}
            <HistoryFilterBar filters={filters} onChange={setFilters} />
          </>
        }
      />
    </Screen>
  );
}
