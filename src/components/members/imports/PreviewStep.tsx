import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countRows, ImportCountsCard, ROW_OUTCOMES } from './ImportCountsCard';
import { ImportNotices } from './ImportNotices';
import {
  DateOrderQuestion,
  type ImportDraft,
  ServiceQuestions,
  SpellingQuestion,
} from './ImportQuestions';
import { ImportRowList } from './ImportRowList';
import { CardDifferenceRow, IssueRow, SavedRow } from './ImportRows';
import type {
  CardDifferenceResponse,
  ImportIssueResponse,
  ImportPreviewResponse,
  ImportResponse,
  ImportRowResponse,
} from '../../../api/generated';
import { useStartImport } from '../../../hooks/queries/imports';
import { SubmitButton } from '../../forms/SubmitButton';
import { ChipGroup, Screen, StackHeader } from '../../ui';

type ListedRow = CardDifferenceResponse | ImportIssueResponse | ImportRowResponse;
type RowFilter = (typeof ROW_FILTERS)[number];

const ROW_FILTERS = ['differences', ...ROW_OUTCOMES] as const;

interface PreviewStepProps {
  draft: ImportDraft;
  onEditColumns: () => void;
  onStart: (startedImport: ImportResponse) => void;
}

export function PreviewStep({ draft, onEditColumns, onStart }: PreviewStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preview } = draft;
  const [chosenFilter, setChosenFilter] = useState<RowFilter>();
  const filters = ROW_FILTERS.filter((name) => countFilteredRows(preview, name) > 0);
  const filter = filters.find((name) => name === chosenFilter) ?? filters[0] ?? 'created';

  function renderRow(row: ListedRow) {
    if ('reason' in row) return <IssueRow issue={row} />;
    if ('currentUsesLeft' in row) return <CardDifferenceRow difference={row} draft={draft} />;
    return <SavedRow row={row} />;
  }

  // Back returns to the previous step, whether by button, gesture or Android back.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onEditColumns();
    else navigation.dispatch(action);
  });

  return (
    <Screen
      header={<StackHeader title={t('imports.preview.title')} />}
      footer={<ConfirmImportButton draft={draft} onStart={onStart} />}
      isScrollable={false}
    >
      <ImportRowList
        rows={listFilteredRows(preview, filter)}
        totalCount={countFilteredRows(preview, filter)}
        renderRow={renderRow}
      >
        <ImportCountsCard label={t('imports.preview.summary')} counts={preview} />
        <DateOrderQuestion draft={draft} />
        <SpellingQuestion draft={draft} />
        <ServiceQuestions draft={draft} />
        <ImportNotices preview={preview} />
        <ChipGroup
          label={t('imports.preview.filter')}
          options={filters.map((name) => ({
            value: name,
            label: t(`imports.filters.${name}`, { total: countFilteredRows(preview, name) }),
          }))}
          value={filter}
          onChange={setChosenFilter}
        />
      </ImportRowList>
    </Screen>
  );
}

function countFilteredRows(preview: ImportPreviewResponse, filter: RowFilter): number {
  return filter === 'differences' ? preview.cardDifferenceCount : countRows(preview, filter);
}

function listFilteredRows(preview: ImportPreviewResponse, filter: RowFilter): ListedRow[] {
  if (filter === 'differences') return preview.cardDifferences;
  if (filter === 'created' || filter === 'added') {
    return preview.createdRows.filter((row) => row.isExistingMember === (filter === 'added'));
  }
  return preview[`${filter}Rows`];
}

function ConfirmImportButton({ draft, onStart }: Omit<PreviewStepProps, 'onEditColumns'>) {
  const { t } = useTranslation();
  const startImport = useStartImport(draft.file);
  const status = getDraftStatus(draft);
  return (
    <SubmitButton
      label={t(`imports.preview.button.${status}`)}
      disabled={status === 'needsDateOrder' || status === 'empty'}
      isLoading={status === 'updating' || startImport.isPending}
      errorMessage={startImport.error?.message}
      onPress={() => startImport.mutate(draft.options, { onSuccess: onStart })}
    />
  );
}

function getDraftStatus({ preview, options, isUpdating }: ImportDraft) {
  if (isUpdating) return 'updating';
  if (preview.ambiguousDate && !options.dateOrder) return 'needsDateOrder';
  return preview.createdCount === 0 ? 'empty' : 'ready';
}
