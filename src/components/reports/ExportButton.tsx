import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useEmployment } from '../../contexts/EmploymentContext';
import { type CsvExport, useShareCsv } from '../../hooks/queries/exports';
import { sizes, useColors } from '../../theme';
import { IconButton } from '../ui';

/** A header button that opens the share sheet with a CSV file. Only the owner sees it. */
export function ExportButton(csvExport: CsvExport) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isOwner } = useEmployment();
  const shareCsv = useShareCsv();

  if (!isOwner) return null;
  if (shareCsv.isPending) {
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
      label={t('reports.export.button')}
      onPress={() => shareCsv.mutate(csvExport)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
