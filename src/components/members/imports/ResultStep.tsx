import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ImportCountsCard } from './ImportCountsCard';
import { ImportProgress } from './ImportProgress';
import { ImportRowList } from './ImportRowList';
import type { ImportPreviewResponse, ImportResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useImportProgress } from '../../../hooks/queries/imports';
import { StaleDataBanner } from '../../states/QueryStatus';
import { Banner, Button, Screen, StackHeader, StatusMessage } from '../../ui';

interface ResultStepProps {
  startedImport: ImportResponse;
  preview: ImportPreviewResponse;
  onRetry: () => void;
}

export function ResultStep({ startedImport, preview, onRetry }: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const importQuery = useImportProgress(startedImport);
  const { status } = importQuery.data;
  const title = t(`imports.status.${status}`);
  const header = <StackHeader title={t('imports.title')} />;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (status === 'succeeded') {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
        isScrollable={false}
      >
        <ImportRowList preview={preview} outcome="refused">
          <StatusMessage
            icon="checkmark"
            tone="success"
            title={title}
            message={t('imports.result.next')}
          />
          <ImportCountsCard label={t('imports.result.summary')} counts={importQuery.data} />
          {preview.refusedCount > 0 && (
            <Banner tone="warning" message={t('imports.result.refused')} />
          )}
        </ImportRowList>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <StaleDataBanner query={importQuery} />
      {status === 'failed' ? (
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={title}
          message={t('imports.result.failed')}
          action={{ label: t('imports.result.backToPreview'), onPress: onRetry }}
        />
      ) : (
        <StatusMessage icon="people-outline" title={title} message={t('imports.result.running')}>
          <ImportProgress memberImport={importQuery.data} />
        </StatusMessage>
      )}
    </Screen>
  );
}
