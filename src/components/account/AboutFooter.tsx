import { useTranslation } from 'react-i18next';

import { appConfig } from '../../config/appConfig';
import { sizes } from '../../theme';
import { PolicyLinks, StoreLink } from '../domain/OperatorLinks';
import { BrandMark, Column, Row, Text } from '../ui';

export function AboutFooter() {
  const { t } = useTranslation();
  const { version } = appConfig;
  return (
    <Column>
      <PolicyLinks />
      <Row wrap justify="center">
        <Row gap="xs">
          <BrandMark size={sizes.icon} leftColor="accent" rightColor="brandLight" />
          <Text variant="secondary">{t('account.version', { version })}</Text>
        </Row>
        <StoreLink />
      </Row>
    </Column>
  );
}
