import { useTranslation } from 'react-i18next';

import { BrandMark, Row, Text } from '../ui';

const MARK_SIZE = 28;

/** The brand mark and name, for the top of a `GradientCard`. */
export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <BrandMark size={MARK_SIZE} />
      <Text variant="section" color="onPrimary">
        {t('common.appName')}
      </Text>
    </Row>
  );
}
