import { useTranslation } from 'react-i18next';

import { Button, Screen, TabHeader } from '../../components/ui';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Home')} />}>
      <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Screen>
  );
}
