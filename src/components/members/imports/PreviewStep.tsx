import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportCountsCard } from './ImportCountsCard';
import { ImportNotices } from './ImportNotices';
import { DateOrderQuestion, type ImportDraft, ServiceQuestions } from './ImportQuestions';
import { ImportRowList, type RowOutcome } from './ImportRowList';
import type { ImportResponse } from '../../../api/generated';
import { useStartImport } from '../../../hooks/queries/imports';
import { SubmitButton } from '../../forms/SubmitButton';
import { ChipGroup, Screen, StackHeader } from '../../ui';

const OUTCOMES: RowOutcome[] = ['created', 'skipped', 'refused'];

interface PreviewStepProps {
  draft: ImportDraft;
  onEditColumns: () => void;
  onStart: (startedImport: ImportResponse) => void;
}

export function PreviewStep({ draft, onEditColumns, onStart }: PreviewStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preview } = draft;
  const [chosenOutcome, setChosenOutcome] = useState<RowOutcome>('created');
  const outcomes = OUTCOMES.filter((name) => preview[`${name}Count`] > 0);
  const outcome = outcomes.find((name) => name === chosenOutcome) ?? outcomes[0] ?? chosenOutcome;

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
      <ImportRowList preview={preview} outcome={outcome}>
        <ImportCountsCard label={t('imports.preview.summary')} counts={preview} />
        <DateOrderQuestion draft={draft} />
        <ServiceQuestions draft={draft} />
        <ImportNotices preview={preview} />
        <ChipGroup
          label={t('imports.preview.filter')}
          options={outcomes.map((name) => ({
            value: name,
            label: t(`imports.outcomes.${name}`, { total: preview[`${name}Count`] }),
          }))}
          value={outcome}
          onChange={setChosenOutcome}
        />
      </ImportRowList>
    </Screen>
  );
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
