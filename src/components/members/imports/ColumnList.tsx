import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import { type ImportColumnResponse, ImportField } from '../../../api/generated';
import { RowGroup } from '../../ui';

const MULTI_COLUMN_FIELDS: (ImportField | null)[] = ['phone', 'note'];

interface ColumnListProps {
  columns: ImportColumnResponse[];
  /** One per column. */
  fields: (ImportField | null)[];
  onChange: (fields: (ImportField | null)[]) => void;
}

export function ColumnList({ columns, fields, onChange }: ColumnListProps) {
  const { t } = useTranslation();
  const options = Object.values(ImportField).map((field) => ({
    value: field,
    label: t(`imports.fields.${field}`),
    detail:
      field === 'note' || field === 'client_id' ? t(`imports.fieldDetails.${field}`) : undefined,
  }));

  function assignField(columnIndex: number, assignedField: ImportField | null) {
    const isExclusive = !MULTI_COLUMN_FIELDS.includes(assignedField);
    const newFields = fields.map((field) =>
      isExclusive && field === assignedField ? null : field,
    );
    newFields[columnIndex] = assignedField;
    onChange(newFields);
  }

  return (
    <RowGroup>
      {columns.map(({ header, example }, index) => (
        <ChoiceRow
          key={index}
          title={header || t('imports.columns.unnamed', { number: index + 1 })}
          subtitle={example || t('imports.columns.noExample')}
          question={t('imports.columns.question')}
          options={[...options, { value: null, label: t('imports.columns.ignored') }]}
          value={fields[index] ?? null}
          onChange={(field) => assignField(index, field)}
        />
      ))}
    </RowGroup>
  );
}
