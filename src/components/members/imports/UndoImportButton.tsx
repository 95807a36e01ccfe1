import { useTranslation } from 'react-i18next';

import type { ImportResponse } from '../../../api/generated';
import { useUndoImport } from '../../../hooks/queries/imports';
import { i18n } from '../../../i18n';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';

export function formatGuestsAndCards(guestCount: number, cardCount: number): string {
  return i18n.t('imports.counts.guestsAndCards', {
    guests: i18n.t('imports.counts.guests', { count: guestCount }),
    cards: i18n.t('imports.counts.cards', { count: cardCount }),
  });
}

export function describeUndo(memberImport: ImportResponse): string {
  const { guestCount, cardCount, removedGuestCount, removedCardCount } = memberImport;
  const keptGuestCount = guestCount - removedGuestCount;
  const keptCardCount = cardCount - removedCardCount;
  return i18n.t(
    keptGuestCount + keptCardCount > 0 ? 'imports.undo.partial' : 'imports.undo.whole',
    {
      removed: formatGuestsAndCards(removedGuestCount, removedCardCount),
      kept: formatGuestsAndCards(keptGuestCount, keptCardCount),
    },
  );
}

interface UndoImportButtonProps {
  memberImport: ImportResponse;
  label: string;
}

export function UndoImportButton({ memberImport, label }: UndoImportButtonProps) {
  const { t } = useTranslation();
  const { id, fileName, guestCount, cardCount } = memberImport;
  return (
    <ConfirmedActionButton
      variant="link"
      label={label}
      mutation={useUndoImport(id)}
      confirmation={{
        title: t('imports.undo.title', { fileName }),
        message: t('imports.undo.message', { added: formatGuestsAndCards(guestCount, cardCount) }),
        confirmLabel: t('imports.undo.confirm'),
      }}
    />
  );
}
