import { useTranslation } from 'react-i18next';

import type { UnusedVisits, UnusedVisitsResponse } from '../../api/generated';
import { CATEGORY_ICONS } from '../../components/domain/categoryIcons';
import { MetricCard, ReportSkeleton } from '../../components/domain/MetricCard';
import { QueryContent } from '../../components/states/QueryContent';
import {
  GroupHeading,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  StatusMessage,
  Text,
} from '../../components/ui';
import { useUnusedVisits } from '../../hooks/queries/reports';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import { formatCount } from '../../utils/reportMetrics';

export function UnusedVisitsScreen({ navigation }: RootScreenProps<'UnusedVisits'>) {
  const { t } = useTranslation();
  const reportQuery = useUnusedVisits();

  return (
    <Screen
      header={<StackHeader title={t('reports.unusedVisits.title')} />}
      onRefresh={reportQuery.refetch}
    >
      <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
        {(report) =>
          report.services.length > 0 ? (
            <UnusedVisitsReport report={report} />
          ) : (
            <StatusMessage
              illustration="serviceCard"
              title={t('reports.unusedVisits.emptyTitle')}
              message={t('reports.unusedVisits.emptyMessage')}
              action={{
                label: t('reports.unusedVisits.openMembers'),
                onPress: () => navigation.popTo('MerchantTabs', { screen: 'Members' }),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function UnusedVisitsReport({ report }: { report: UnusedVisitsResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <MetricCard
        label={t('reports.unusedVisits.total')}
        value={formatCount(report.visitCount)}
        details={[
          { label: t('reports.unusedVisits.cards'), value: formatCount(report.cardCount) },
          { label: t('reports.unusedVisits.value'), value: formatMoney(report.valueCents) },
        ]}
      />
      <GroupHeading title={t('reports.revenue.byService')} />
      <RowGroup>
        {report.services.map((service) => (
          <UnusedVisitsRow key={service.serviceId} service={service} />
        ))}
      </RowGroup>
      <Text variant="secondary">{t('reports.unusedVisits.note')}</Text>
    </>
  );
}

function UnusedVisitsRow({ service }: { service: UnusedVisits }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CATEGORY_ICONS[service.category]}
      title={service.serviceName}
      subtitle={t('reports.unusedVisits.cardCount', { count: service.cardCount })}
      trailing={
        <>
          <Text variant="cardTitle">
            {t('reports.unusedVisits.visitCount', { count: service.visitCount })}
          </Text>
          <Text variant="secondary">{formatMoney(service.valueCents)}</Text>
        </>
      }
    />
  );
}
