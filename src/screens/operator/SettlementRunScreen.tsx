import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from '../../components/domain/MetricCard';
import { MarkPaidSheet } from '../../components/operator/settlement/MarkPaidSheet';
import { RunItemList } from '../../components/operator/settlement/RunItemList';
import { useRunSelection } from '../../components/operator/settlement/runItems';
import { RunSummary } from '../../components/operator/settlement/RunSummary';
import { QueryFallback, StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, Column, Screen, StackHeader } from '../../components/ui';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useSettlementRun } from '../../hooks/queries/settlement';
import type { RootScreenProps } from '../../types/navigation';

export function SettlementRunScreen({ route }: RootScreenProps<'SettlementRun'>) {
  const { t } = useTranslation();
  const runQuery = useSettlementRun(route.params.runId);
  useRefetchOnFocus(runQuery);
  const selection = useRunSelection();
  const [isConfirming, setIsConfirming] = useState(false);
  const run = runQuery.data;

  if (!run) {
    return (
      <Screen header={<StackHeader title={t('operator.runs.title')} />}>
        <QueryFallback query={runQuery} skeleton={<ReportSkeleton />} />
      </Screen>
    );
  }

  const selectedItems = run.items.filter(selection.isSelected);
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('operator.run.title', { number: run.number })} />}
      footer={
        run.items.some((item) => item.canMarkPaid) && (
          <Button
            label={t('operator.run.markPaid', { count: selectedItems.length })}
            disabled={selectedItems.length === 0}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <RunItemList
        items={run.items}
        selection={selection}
        header={
          <Column gap="md">
            <StaleDataBanner query={runQuery} />
            <RunSummary run={run} />
          </Column>
        }
        onRefresh={runQuery.refetch}
      />
      {isConfirming && (
        <MarkPaidSheet
          runId={run.id}
          items={selectedItems}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
