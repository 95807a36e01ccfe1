import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { ImportCountsCard } from './ImportCountsCard';
import { ImportRowList } from './ImportRowList';
import { IssueRow } from './ImportRows';
import { describeUndo, UndoImportButton } from './UndoImportButton';
import type { ImportPreviewResponse, ImportResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useImportProgress } from '../../../hooks/queries/imports';
import { useColors } from '../../../theme';
import { StaleDataBanner } from '../../states/QueryStatus';
import { Banner, Button, Column, Screen, StackHeader, StatusMessage } from '../../ui';

interface ResultStepProps {
  startedImport: ImportResponse;
  preview: ImportPreviewResponse;
  onRetry: () => void;
}

export function ResultStep({ startedImport, preview, onRetry }: ResultStepProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useRootNavigation();
  const importQuery = useImportProgress(startedImport);
  const memberImport = importQuery.data;
  const status = memberImport.undoneAt ? 'undone' : memberImport.status;
  const title = t(`imports.status.${status}`);
  const header = <StackHeader title={t('imports.title')} />;
  const footer = (
    <Column gap="xs">
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {memberImport.canUndo && (
        <UndoImportButton memberImport={memberImport} label={t('imports.undo.long')} />
      )}
    </Column>
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (status === 'undone') {
    return (
      <Screen header={header} footer={footer}>
        <StatusMessage
          icon="arrow-undo-outline"
          title={title}
          message={describeUndo(memberImport)}
        />
      </Screen>
    );
  }
  if (status === 'succeeded') {
    return (
      <Screen header={header} footer={footer} isScrollable={false}>
        <ImportRowList
          rows={preview.refusedRows}
          totalCount={preview.refusedCount}
          renderRow={(issue) => <IssueRow issue={issue} />}
        >
          <Banner tone="success" message={title} />
          <ImportCountsCard label={t('imports.result.summary')} counts={memberImport} />
          {preview.refusedCount > 0 ? (
            <Banner tone="warning" message={t('imports.result.refused')} />
          ) : (
            <Banner icon="phone-portrait-outline" message={t('imports.result.next')} />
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
        <StatusMessage
          icon="people-outline"
          title={title}
          message={t('imports.result.running', { count: memberImport.rowCount })}
        >
          <ActivityIndicator aria-label={title} color={colors.accent} />
        </StatusMessage>
      )}
    </Screen>
  );
}
