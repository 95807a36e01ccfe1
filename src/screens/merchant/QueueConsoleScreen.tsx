import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/ui';

export function QueueConsoleScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.QueueConsole')} />} />;
}
