import { useTranslation } from 'react-i18next';

import type { QueueResponse } from '../../api/generated';
import { QueueEntryList } from '../../components/queue/console/QueueEntryList';
import { QueueToolbar } from '../../components/queue/console/QueueToolbar';
import { useArrivalAlert } from '../../components/queue/console/useArrivalAlert';
import { MerchantHeader } from '../../components/salon/MerchantHeader';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Screen, StatusMessage } from '../../components/ui';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useQueue, useReloadQueue } from '../../hooks/queries/queue';

export function QueueConsoleScreen() {
  const reloadQueue = useReloadQueue();
  return (
    <Screen header={<MerchantHeader />} onRefresh={reloadQueue}>
      <SelectedBranchContent>
        {(branch) => <BranchQueue branchId={branch.id} />}
      </SelectedBranchContent>
    </Screen>
  );
}

function BranchQueue({ branchId }: { branchId: string }) {
  const query = useQueue(branchId);
  return <QueryContent query={query}>{(queue) => <QueueContent queue={queue} />}</QueryContent>;
}

function QueueContent({ queue }: { queue: QueueResponse }) {
  useArrivalAlert(queue.entries);
  return (
    <>
      <QueueToolbar queue={queue} />
      <QueueNotice queue={queue} />
      {queue.entries.length > 0 ? (
        <QueueEntryList queue={queue} />
      ) : (
        <EmptyQueueMessage branchId={queue.branchId} />
      )}
    </>
  );
}

function QueueNotice({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner icon="lock-closed-outline" message={t('queueConsole.readOnly')} />;
  if (queue.paused) return <Banner tone="warning" message={t('queueConsole.pause.banner')} />;
  return queue.isOpen ? null : <Banner icon="moon-outline" message={t('queueConsole.closed')} />;
}

function EmptyQueueMessage({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StatusMessage
      icon="list-outline"
      title={t('queueConsole.empty.title')}
      message={t('queueConsole.empty.message')}
      action={{
        icon: 'qr-code-outline',
        label: t('queueConsole.empty.action'),
        onPress: () => navigation.navigate('BranchCode', { branchId }),
      }}
    />
  );
}
