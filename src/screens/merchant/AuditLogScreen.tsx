import { useTranslation } from 'react-i18next';

import { AuditEntryRow } from '../../components/reports/AuditEntryRow';
import { PagedList } from '../../components/states/PagedList';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useAuditLog } from '../../hooks/queries/reports';
import { useCalendar } from '../../hooks/queries/selectedBranch';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { timeZone } = useCalendar();
  const entriesQuery = useAuditLog();

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('reports.audit.title')} />}>
      <PagedList
        isGrouped
        query={entriesQuery}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <AuditEntryRow entry={entry} timeZone={timeZone} />}
        emptyState={
          <StatusMessage
            illustration="receipt"
            title={t('reports.audit.emptyTitle')}
            message={t('reports.audit.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
