import { useTranslation } from 'react-i18next';

import type { OperatorOverviewResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { ListRow, RowGroup } from '../ui';

/** One row for each kind of work that waits for the operator. */
export function PendingWorkList({ overview }: { overview: OperatorOverviewResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openRunId } = overview;
  const queues = [
    { route: 'Applications', icon: 'storefront-outline', count: overview.applicationCount },
    { route: 'BlockedRefunds', icon: 'return-up-back-outline', count: overview.blockedRefundCount },
    { route: 'Withdrawals', icon: 'wallet-outline', count: overview.refundRequestCount },
  ] as const;
  const nonEmptyQueues = queues.filter(({ count }) => count > 0);

  return (
    <RowGroup>
      {nonEmptyQueues.map(({ route, icon, count }) => (
        <ListRow
          key={route}
          icon={icon}
          iconTone="warning"
          title={t(`operator.home.queues.${route}.title`, { count })}
          subtitle={t(`operator.home.queues.${route}.summary`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      {openRunId ? (
        <ListRow
          icon="layers-outline"
          iconTone="warning"
          title={t('operator.home.openRun')}
          subtitle={t('operator.home.openRunSummary')}
          onPress={() => navigation.navigate('SettlementRun', { runId: openRunId })}
        />
      ) : null}
      {nonEmptyQueues.length === 0 && !openRunId && (
        <ListRow
          icon="checkmark-done-outline"
          iconTone="success"
          title={t('operator.home.emptyTitle')}
          subtitle={t('operator.home.emptyMessage')}
        />
      )}
    </RowGroup>
  );
}
