import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../ui';

export function OperatorRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="business-outline"
      title={t('account.work.operator')}
      subtitle={t('account.work.operatorDetail')}
      onPress={() => navigation.navigate('Operator')}
    />
  );
}
