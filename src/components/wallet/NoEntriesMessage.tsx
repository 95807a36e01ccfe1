import { useTranslation } from 'react-i18next';

import { StatusMessage } from '../ui';

export function NoEntriesMessage() {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="swap-vertical-outline"
      title={t('wallet.history.emptyTitle')}
      message={t('wallet.history.emptyMessage')}
    />
  );
}
