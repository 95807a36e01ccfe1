import { useTranslation } from 'react-i18next';

import { useEmployment } from '../../contexts/EmploymentContext';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useExportRequests } from '../../hooks/queries/exports';
import { ToolbarButton } from '../domain/ToolbarButton';
import { ExportButton } from '../reports/ExportButton';
import { Row } from '../ui';

export function MemberListActions() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isOwner } = useEmployment();
  const exportRequests = useExportRequests();

  return (
    <Row wrap gap="sm">
      <ToolbarButton
        icon="scan-outline"
        label={t('members.list.scan')}
        aria-label={t('members.scan.title')}
        onPress={() => navigation.navigate('ScanMember', { destination: 'MemberDetail' })}
      />
      <ToolbarButton
        icon="person-add-outline"
        label={t('members.list.add')}
        aria-label={t('members.form.addTitle')}
        onPress={() => navigation.navigate('AddGuest')}
      />
      {isOwner && (
        <ToolbarButton
          icon="download-outline"
          label={t('members.list.import')}
          onPress={() => navigation.navigate('ImportMembers')}
        />
      )}
      {isOwner && <ExportButton request={exportRequests.members()} />}
    </Row>
  );
}
