import { useTranslation } from 'react-i18next';

import type { WalletEntryResponse } from '../../api/generated';
import { QueryContent } from '../../components/states/QueryContent';
import { QueryFallback } from '../../components/states/QueryStatus';
import {
  Button,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  SkeletonRows,
} from '../../components/ui';
import { BalanceCardSkeleton } from '../../components/wallet/BalanceCard';
import { NoEntriesMessage, WalletEntryRow } from '../../components/wallet/WalletEntryRow';
import { WalletOverview } from '../../components/wallet/WalletOverview';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSummary } from '../../hooks/queries/summary';
import { useWalletEntries } from '../../hooks/queries/wallet';

const RECENT_ENTRY_COUNT = 4;

export function BalanceScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summaryQuery = useSummary();
  const entriesQuery = useWalletEntries();
  const openWallet = () => navigation.navigate('Wallet');

  return (
    <Screen onRefresh={() => Promise.all([summaryQuery.refetch(), entriesQuery.refetch()])}>
      <QueryContent query={summaryQuery} skeleton={<BalanceSkeleton />}>
        {(summary) => (
          <>
            <WalletOverview summary={summary} />
            <RowGroup>
              <ListRow
                icon="wallet-outline"
                title={t('wallet.title')}
                subtitle={t('wallet.subtitle')}
                onPress={openWallet}
              />
            </RowGroup>
            <SectionHeading title={t('wallet.history.recent')} />
            {entriesQuery.data ? (
              <RecentEntries entries={entriesQuery.data} onSeeAll={openWallet} />
            ) : (
              <QueryFallback query={entriesQuery} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

interface RecentEntriesProps {
  entries: WalletEntryResponse[];
  onSeeAll: () => void;
}

function RecentEntries({ entries, onSeeAll }: RecentEntriesProps) {
  const { t } = useTranslation();
  if (entries.length === 0) return <NoEntriesMessage />;
  return (
    <>
      <RowGroup>
        {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
          <WalletEntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      {entries.length > RECENT_ENTRY_COUNT && (
        <Button variant="secondary" label={t('wallet.history.seeAll')} onPress={onSeeAll} />
      )}
    </>
  );
}

function BalanceSkeleton() {
  return (
    <>
      <BalanceCardSkeleton />
      <SkeletonRows />
    </>
  );
}
