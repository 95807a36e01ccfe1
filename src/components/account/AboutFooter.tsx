import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { appConfig } from '../../config/appConfig';
import { showErrorToast } from '../../services/toasts';
import { sizes } from '../../theme';
import { BrandMark, Button, Row, Text } from '../ui';

export function AboutFooter() {
  const { t } = useTranslation();
  const { version } = appConfig;
  return (
    <Row wrap justify="space-between">
      <Row gap="xs">
        <BrandMark size={sizes.icon} leftColor="accent" rightColor="brandLight" />
        <Text variant="secondary">{t('account.version', { version })}</Text>
      </Row>
      <PrivacyPolicyLink />
    </Row>
  );
}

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
