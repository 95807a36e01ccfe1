import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueResponse } from '../../api/generated';
import { QueueBoard } from '../../components/queue/console/QueueBoard';
import { QueueSkeleton } from '../../components/queue/console/QueueSkeleton';
import { MerchantHeader } from '../../components/salon/MerchantHeader';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { QueryFallback, StaleDataBanner } from '../../components/states/QueryStatus';
import { Banner, Column, Screen } from '../../components/ui';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useQueue } from '../../hooks/queries/queue';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { spacing } from '../../theme';

export function QueueConsoleScreen() {
  const { branch } = useSelectedBranch();
  return (
    <Screen header={<MerchantHeader />} isScrollable={!branch}>
      <SelectedBranchContent>{({ id }) => <BranchQueue branchId={id} />}</SelectedBranchContent>
    </Screen>
  );
}

function BranchQueue({ branchId }: { branchId: string }) {
  const query = useQueue(branchId);
  useRefetchOnFocus(query);

  if (!query.data) {
    return (
      <Column grow style={styles.fallback}>
        <QueryFallback query={query} skeleton={<QueueSkeleton />} />
      </Column>
    );
  }
  return (
    <QueueBoard
      queue={query.data}
      pinnedNotice={<StaleDataBanner query={query} />}
      notice={<QueueNotice queue={query.data} />}
    />
  );
}

function QueueNotice({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon="lock-closed-outline" message={t('queueConsole.readOnly')} />;
  if (queue.paused) return <Banner tone="warning" message={t('queueConsole.pause.banner')} />;
  return queue.isOpen ? null : <Banner icon="moon-outline" message={t('queueConsole.closed')} />;
}

const styles = StyleSheet.create({
  fallback: { padding: spacing.gutter, paddingTop: spacing.sm },
});
