import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ExportRequest, useShareExport } from '../../hooks/queries/exports';
import { sizes, useColors } from '../../theme';
import { IconButton } from '../ui';

/** A header button that opens the share sheet with an XLSX file. */
export function ExportButton({ request }: { request: ExportRequest }) {
  const { t } = useTranslation();
  const colors = useColors();
  const shareExport = useShareExport();

  if (shareExport.isPending) {
    return (
      <ActivityIndicator
        accessible
        aria-label={t('reports.export.preparing')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="share-outline"
      variant="tinted"
      label={t('reports.export.button')}
      onPress={() => shareExport.runAction(request)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
