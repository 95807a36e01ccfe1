import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnList } from './ColumnList';
import { FileSettings } from './FileSettings';
import type { ImportDraft } from './ImportQuestions';
import type { ImportField } from '../../../api/generated';
import { SubmitButton } from '../../forms/SubmitButton';
import { UnsavedChangesGuard } from '../../forms/UnsavedChangesGuard';
import { Banner, GroupHeading, Screen, StackHeader } from '../../ui';

const NAME_FIELDS: ImportField[] = ['name', 'first_name', 'last_name'];

interface ColumnsStepProps {
  draft: ImportDraft;
  onPickFile: () => void;
  onContinue: () => void;
}

export function ColumnsStep({ draft, onPickFile, onContinue }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { options, preview, isUpdating, updateOptions } = draft;
  // Corrections stay here until Continue, because each change of options uploads the file.
  const [correctedFields, setCorrectedFields] = useState(options.fields);
  const fields = correctedFields ?? preview.columns.map((column) => column.field);
  const hasNameColumn = NAME_FIELDS.some((field) => fields.includes(field));

  function confirmColumns() {
    if (correctedFields) updateOptions({ fields: correctedFields });
    onContinue();
  }

  return (
    <Screen
      header={<StackHeader title={t('imports.columns.title')} />}
      footer={
        <>
          {!hasNameColumn && <Banner tone="warning" message={t('imports.columns.nameRequired')} />}
          <SubmitButton
            label={t('common.continue')}
            disabled={!hasNameColumn}
            isLoading={isUpdating}
            onPress={confirmColumns}
          />
        </>
      }
    >
      <FileSettings draft={draft} onPickFile={onPickFile} />
      <GroupHeading title={t('imports.columns.heading')} />
      <ColumnList columns={preview.columns} fields={fields} onChange={setCorrectedFields} />
      <UnsavedChangesGuard hasUnsavedChanges={Boolean(correctedFields ?? options.serviceIds)} />
    </Screen>
  );
}
