import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import type { ImportDraft } from './ImportQuestions';
import { Button, ListRow, RowGroup } from '../../ui';

interface FileSettingsProps {
  draft: ImportDraft;
  onPickFile: () => void;
}

/** The file's name, worksheet and header row. */
export function FileSettings({ draft, onPickFile }: FileSettingsProps) {
  const { t } = useTranslation();
  const { file, options, preview, replaceOptions } = draft;
  const header = preview.headerCandidates.find((row) => row.rowNumber === preview.headerRowNumber);

  // The other options refer to the previous table's columns and rows.
  function selectHeaderRow(headerRowNumber: number | null) {
    const { sheetName, codePage } = options;
    replaceOptions({ sheetName, codePage, headerRowNumber, hasHeader: headerRowNumber !== null });
  }

  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        title={file.name}
        trailing={<Button variant="link" label={t('imports.change')} onPress={onPickFile} />}
      />
      {preview.sheetNames.length > 1 && (
        <ChoiceRow
          title={t('imports.columns.sheet')}
          subtitle={t('imports.columns.sheetDetail')}
          question={t('imports.columns.sheetQuestion')}
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          onChange={(sheetName) => replaceOptions({ sheetName })}
        />
      )}
      <ChoiceRow
        title={t('imports.columns.headerRow')}
        subtitle={header?.text ?? t('imports.columns.noHeaderDetail')}
        question={t('imports.columns.headerQuestion')}
        options={[
          { value: null, label: t('imports.columns.noHeader') },
          ...preview.headerCandidates.map(({ rowNumber, text }) => ({
            value: rowNumber,
            label: t('imports.rows.number', { number: rowNumber }),
            detail: text,
          })),
        ]}
        value={preview.headerRowNumber}
        onChange={selectHeaderRow}
      />
    </RowGroup>
  );
}
