import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementRunResponse } from '../../api/generated';
import { ConfirmSheet } from '../../components/forms/ConfirmSheet';
import { PagedList } from '../../components/states/PagedList';
import { Badge, Button, ListRow, Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useSettlementRuns, useStartSettlementRun } from '../../hooks/queries/settlement';
import type { RootScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dates';

export function SettlementRunsScreen({ navigation }: RootScreenProps<'SettlementRuns'>) {
  const { t } = useTranslation();
  const runsQuery = useSettlementRuns();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasNoOpenRun = runsQuery.data?.every((run) => run.closedAt);
  const openRun = (runId: string) => navigation.navigate('SettlementRun', { runId });

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('operator.runs.title')} />}
      footer={
        hasNoOpenRun && (
          <Button label={t('operator.runs.start')} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      <PagedList
        isGrouped
        query={runsQuery}
        getKey={(run) => run.id}
        renderItem={({ id, number, cutoffAt, closedAt }) => (
          <ListRow
            icon={closedAt ? 'checkmark' : 'layers-outline'}
            iconTone={closedAt ? 'success' : 'warning'}
            title={t('operator.run.title', { number })}
            subtitle={formatDateTime(cutoffAt)}
            badge={!closedAt && <Badge tone="warning" label={t('operator.run.open')} />}
            onPress={() => openRun(id)}
          />
        )}
        emptyState={
          <StatusMessage
            illustration="chart"
            title={t('operator.runs.emptyTitle')}
            message={t('operator.runs.emptyMessage')}
          />
        }
      />
      {isConfirming && <StartRunSheet onStarted={openRun} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

interface StartRunSheetProps {
  onStarted: (runId: string) => void;
  onClose: () => void;
}

function StartRunSheet({ onStarted, onClose }: StartRunSheetProps) {
  const { t } = useTranslation();
  const startRun = useStartSettlementRun();

  const onSuccess = (run: SettlementRunResponse) => {
    onClose();
    onStarted(run.id);
  };

  return (
    <ConfirmSheet
      variant="primary"
      title={t('operator.runs.startTitle')}
      message={t('operator.runs.startMessage')}
      confirmLabel={t('operator.runs.startConfirm')}
      isLoading={startRun.isPending}
      errorMessage={startRun.error?.message}
      onConfirm={() => startRun.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}
