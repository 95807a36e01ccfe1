import { useTranslation } from 'react-i18next';

import { filterItems, type RunSectionName, sumItemAmounts } from './runItems';
import type { SettlementRunResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useShareExport } from '../../../hooks/queries/exports';
import { useCloseSettlementRun } from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';
import { formatDateTime } from '../../../utils/dates';
import { MetricCard } from '../../domain/MetricCard';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';
import { Button, Row } from '../../ui';

export function RunSummary({ run }: { run: SettlementRunResponse }) {
  const { t } = useTranslation();
  const isOpen = run.closedAt === null;
  const buildMetric = (section: RunSectionName) => ({
    label: t(`operator.run.sections.${section}`),
    value: formatMoney(sumItemAmounts(filterItems(run.items, section))),
  });

  return (
    <>
      <MetricCard
        {...buildMetric(isOpen ? 'outgoing' : 'paid')}
        badge={t(isOpen ? 'operator.run.open' : 'operator.run.closed')}
        details={[
          buildMetric(isOpen ? 'incoming' : 'received'),
          { label: t('operator.run.cutoff'), value: formatDateTime(run.cutoffAt) },
        ]}
      />
      {isOpen && <OpenRunActions run={run} />}
    </>
  );
}

function OpenRunActions({ run }: { run: SettlementRunResponse }) {
  const { t } = useTranslation();
  const { api } = useDependencies();
  const shareExport = useShareExport();
  const closeRun = useCloseSettlementRun(run.id);
  return (
    <Row wrap gap="sm">
      {filterItems(run.items, 'outgoing').some((item) => item.canMarkPaid) && (
        <Button
          grow
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t('operator.run.export')}
          isLoading={shareExport.isPending}
          onPress={() => shareExport.runAction((options) => api.exportPaymentList(run.id, options))}
        />
      )}
      <ConfirmedActionButton
        grow
        isCompact
        variant="secondary"
        icon="lock-closed-outline"
        label={t('operator.run.close')}
        mutation={closeRun}
        confirmation={{
          title: t('operator.run.closeTitle'),
          message: t('operator.run.closeMessage'),
          confirmLabel: t('operator.run.close'),
        }}
      />
    </Row>
  );
}
