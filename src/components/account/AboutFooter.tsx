import { useTranslation } from 'react-i18next';

import { PrivacyPolicyLink } from './PrivacyPolicyLink';
import { appConfig } from '../../config/appConfig';
import { sizes } from '../../theme';
import { BrandMark, Row, Text } from '../ui';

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
