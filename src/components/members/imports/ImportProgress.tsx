import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ImportResponse } from '../../../api/generated';
import { useColors } from '../../../theme';
import { ProportionBar } from '../../charts/ProportionBar';
import { Column, Row, Text } from '../../ui';

export function ImportProgress({
  memberImport: { readRowCount, rowCount },
}: {
  memberImport: ImportResponse;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('imports.result.progress', { readRowCount, rowCount });
  return (
    <Column accessible role="progressbar" aria-label={label} gap="md" style={styles.progress}>
      <ProportionBar proportion={readRowCount / rowCount} />
      <Row gap="sm" justify="center">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="label">{label}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch' },
});
