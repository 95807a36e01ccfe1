import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';
import type { ImportDraft } from './ImportQuestions';
import {
  type CardDifferenceResponse,
  type ImportIssueResponse,
  type ImportRowResponse,
  RowLayoutReason,
  RowRefusalReason,
} from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { Badge, ListRow } from '../../ui';

function formatCard(serviceName: string, usesLeft: number, expiresAt: string | null): string {
  return joinDetails(
    i18n.t('imports.rows.card', { service: serviceName, uses: usesLeft }),
    expiresAt && i18n.t('imports.rows.expiry', { date: formatDate(expiresAt) }),
  );
}

export function SavedRow({ row }: { row: ImportRowResponse }) {
  const { t } = useTranslation();
  const { card } = row;
  const lines = [
    joinDetails(row.phone, row.isPossibleDuplicate && t('imports.rows.duplicate')),
    card && formatCard(card.serviceName, card.usesLeft, card.expiresAt),
    row.note,
  ];
  return (
    <ListRow
      title={row.name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<Badge label={t('imports.rows.number', { number: row.rowNumber })} />}
    />
  );
}

export function IssueRow({ issue }: { issue: ImportIssueResponse }) {
  const { t } = useTranslation();
  const { rowNumber, name, reason, value } = issue;
  return (
    <ListRow
      title={reason in RowLayoutReason ? value : name || t('imports.rows.noName')}
      subtitle={t(`imports.reasons.${reason}`, { value })}
      trailing={
        <Badge
          tone={reason in RowRefusalReason ? 'danger' : 'neutral'}
          label={t('imports.rows.number', { number: rowNumber })}
        />
      }
    />
  );
}

interface CardDifferenceRowProps {
  difference: CardDifferenceResponse;
  draft: ImportDraft;
}

export function CardDifferenceRow({ difference, draft }: CardDifferenceRowProps) {
  const { t } = useTranslation();
  const { rowNumber, name, card, currentUsesLeft, currentExpiresAt } = difference;
  const extraRowNumbers = draft.options.extraCardRowNumbers ?? [];
  const fileCard = formatCard(card.serviceName, card.usesLeft, card.expiresAt);
  const currentCard = formatCard(card.serviceName, currentUsesLeft, currentExpiresAt);

  function selectAction(action: 'keep' | 'add') {
    const otherRowNumbers = extraRowNumbers.filter((number) => number !== rowNumber);
    draft.updateOptions({
      extraCardRowNumbers: action === 'add' ? [...otherRowNumbers, rowNumber] : otherRowNumbers,
    });
  }

  return (
    <ChoiceRow
      title={name}
      subtitle={t('imports.differences.comparison', { number: rowNumber, fileCard, currentCard })}
      question={t('imports.differences.question')}
      options={[
        {
          value: 'keep',
          label: t('imports.differences.keep'),
          detail: t('imports.differences.keepDetail', { card: currentCard }),
        },
        {
          value: 'add',
          label: t('imports.differences.add'),
          detail: t('imports.differences.addDetail', { card: fileCard }),
        },
      ]}
      value={extraRowNumbers.includes(rowNumber) ? 'add' : 'keep'}
      onChange={selectAction}
    />
  );
}
