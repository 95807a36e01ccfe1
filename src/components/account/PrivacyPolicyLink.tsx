import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { appConfig } from '../../config/appConfig';
import { showErrorToast } from '../../services/toasts';
import { Button } from '../ui';

export function PrivacyPolicyLink() {
  const { t } = useTranslation();
  const { privacyPolicyUrl } = appConfig;
  if (!privacyPolicyUrl) return null;
  return (
    <Button
      role="link"
      variant="link"
      label={t('account.privacyPolicy')}
      onPress={() => Linking.openURL(privacyPolicyUrl).catch(showErrorToast)}
    />
  );
}
