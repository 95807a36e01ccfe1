import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnList } from './ColumnList';
import type { ImportDraft } from './ImportQuestions';
import type { ImportField } from '../../../api/generated';
import { SubmitButton } from '../../forms/SubmitButton';
import { UnsavedChangesGuard } from '../../forms/UnsavedChangesGuard';
import {
  Banner,
  Button,
  GroupHeading,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  SwitchRow,
} from '../../ui';

const NAME_FIELDS: ImportField[] = ['name', 'first_name', 'last_name'];

interface ColumnsStepProps {
  draft: ImportDraft;
  onPickFile: () => void;
  onContinue: () => void;
}

export function ColumnsStep({ draft, onPickFile, onContinue }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { file, options, preview, isUpdating, updateOptions } = draft;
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
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={preview.sheetName && t('imports.columns.sheet', { name: preview.sheetName })}
          trailing={<Button variant="link" label={t('imports.change')} onPress={onPickFile} />}
        />
        {!preview.isHeaderRecognized && (
          <SwitchRow
            title={t('imports.columns.hasHeader')}
            subtitle={t('imports.columns.hasHeaderDetail')}
            value={options.hasHeader ?? true}
            onChange={(hasHeader) => updateOptions({ hasHeader })}
          />
        )}
      </RowGroup>
      <GroupHeading title={t('imports.columns.heading')} />
      <ColumnList columns={preview.columns} fields={fields} onChange={setCorrectedFields} />
      <UnsavedChangesGuard hasUnsavedChanges={Boolean(correctedFields ?? options.serviceIds)} />
    </Screen>
  );
}
