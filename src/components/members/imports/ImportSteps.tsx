import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import type { ImportOptions, ImportResponse } from '../../../api/generated';
import { useImportPreview } from '../../../hooks/queries/imports';
import type { PickedDocument } from '../../../types/files';
import { QueryFallback } from '../../states/QueryStatus';
import { Screen, StackHeader, StatusMessage } from '../../ui';

interface ImportStepsProps {
  file: PickedDocument;
  onPickFile: () => void;
}

/** Takes a chosen file through its columns, its preview and its result. */
export function ImportSteps({ file, onPickFile }: ImportStepsProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const [startedImport, setStartedImport] = useState<ImportResponse | null>(null);
  const previewQuery = useImportPreview(file, options);
  const { data: preview, error } = previewQuery;

  if (!preview) {
    return (
      <Screen header={<StackHeader title={t('imports.title')} />}>
        {error?.isRejection ? (
          <StatusMessage
            icon="document-outline"
            tone="danger"
            title={t('imports.unusable', { fileName: file.name })}
            message={error.message}
            action={
              options.sheetName
                ? { label: t('imports.chooseAnotherSheet'), onPress: () => setOptions({}) }
                : { label: t('imports.chooseAnother'), onPress: onPickFile }
            }
          />
        ) : (
          <QueryFallback query={previewQuery} />
        )}
      </Screen>
    );
  }
  if (startedImport) {
    return (
      <ResultStep
        startedImport={startedImport}
        preview={preview}
        onRetry={() => setStartedImport(null)}
      />
    );
  }

  const draft = {
    file,
    options,
    preview,
    isUpdating: previewQuery.isPlaceholderData,
    updateOptions: (changes: ImportOptions) => setOptions({ ...options, ...changes }),
    replaceOptions: setOptions,
  };
  return areColumnsConfirmed ? (
    <PreviewStep
      draft={draft}
      onEditColumns={() => setAreColumnsConfirmed(false)}
      onStart={setStartedImport}
    />
  ) : (
    <ColumnsStep
      key={`${preview.sheetName} ${preview.headerRowNumber}`}
      draft={draft}
      onPickFile={onPickFile}
      onContinue={() => setAreColumnsConfirmed(true)}
    />
  );
}
