import { useTranslation } from 'react-i18next';

import { useEmployment } from '../../contexts/EmploymentContext';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { StatusMessage } from '../ui';

export function NoBranchMessage() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isOwner } = useEmployment();

  return isOwner ? (
    <StatusMessage
      illustration="salon"
      title={t('branches.empty.title')}
      message={t('branches.empty.message')}
      action={{ label: t('branches.add'), onPress: () => navigation.navigate('BranchForm', {}) }}
    />
  ) : (
    <StatusMessage
      illustration="salon"
      title={t('branches.unassigned.title')}
      message={t('branches.unassigned.message')}
    />
  );
}
