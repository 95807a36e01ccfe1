import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import type { ImportOptions, ImportPreviewResponse } from '../../../api/generated';
import { useSalonServices } from '../../../hooks/queries/services';
import type { PickedDocument } from '../../../types/files';
import { formatDate } from '../../../utils/dates';
import { OptionGroup } from '../../domain/Options';
import { GroupHeading, OptionRow, RowGroup } from '../../ui';

export function DateOrderQuestion({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const { ambiguousDate } = draft.preview;
  if (!ambiguousDate) return null;

  const dateOptions = [
    { dateOrder: 'day_first', date: ambiguousDate.dayFirst },
    { dateOrder: 'month_first', date: ambiguousDate.monthFirst },
  ] as const;
  return (
    <OptionGroup title={t('imports.dates.question', { text: ambiguousDate.text })}>
      {dateOptions.map(({ dateOrder, date }) => (
        <OptionRow
          key={dateOrder}
          title={formatDate(date, 'd MMMM yyyy')}
          subtitle={t(`imports.dates.${dateOrder}`)}
          isSelected={dateOrder === draft.options.dateOrder}
          onPress={() => draft.updateOptions({ dateOrder })}
        />
      ))}
    </OptionGroup>
  );
}

export function SpellingQuestion({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const { spellings, codePage } = draft.preview;
  if (spellings.length < 2) return null;

  return (
    <RowGroup>
      <ChoiceRow
        title={t('imports.spelling.title')}
        subtitle={t('imports.spelling.detail')}
        question={t('imports.spelling.question')}
        options={spellings.map((spelling) => ({ value: spelling.codePage, label: spelling.text }))}
        value={codePage}
        onChange={(chosenCodePage) => draft.updateOptions({ codePage: chosenCodePage })}
      />
    </RowGroup>
  );
}

export function ServiceQuestions({ draft }: { draft: ImportDraft }) {
  const { t } = useTranslation();
  const services = useSalonServices().data ?? [];
  const serviceIds = new Map(Object.entries(draft.options.serviceIds ?? {}));
  const names = [...new Set([...serviceIds.keys(), ...draft.preview.unknownServiceNames])].sort();
  if (names.length === 0) return null;

  function matchService(name: string, serviceId: string | null) {
    const otherMatches = [...serviceIds].filter(([otherName]) => otherName !== name);
    const matches = serviceId ? [...otherMatches, [name, serviceId]] : otherMatches;
    draft.updateOptions({ serviceIds: Object.fromEntries(matches) });
  }

  return (
    <>
      <GroupHeading title={t('imports.services.heading')} />
      <RowGroup>
        {names.map((name) => (
          <ChoiceRow
            key={name}
            title={name || t('imports.services.unnamed')}
            subtitle={t('imports.services.inFile')}
            question={t('imports.services.question')}
            options={[
              ...services.map((service) => ({ value: service.id, label: service.name })),
              { value: null, label: t('imports.services.unmatched') },
            ]}
            value={serviceIds.get(name) ?? null}
            onChange={(serviceId) => matchService(name, serviceId)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** An import before its confirmation. */
export interface ImportDraft {
  file: PickedDocument;
  options: ImportOptions;
  preview: ImportPreviewResponse;
  /** True while `preview` still describes the previous `options`. */
  isUpdating: boolean;
  updateOptions: (changes: ImportOptions) => void;
  replaceOptions: (options: ImportOptions) => void;
}
