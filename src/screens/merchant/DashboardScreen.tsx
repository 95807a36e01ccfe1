import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/ui';

export function DashboardScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.Dashboard')} />} />;
}
