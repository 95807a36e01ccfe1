import { CallSheet } from './CallSheet';
import { EntryActionsSheet, type EntrySheetState } from './EntryActionsSheet';
import { formatEntryName } from './entryLabels';
import { NoShowSheet } from './NoShowSheet';
import { RemoveTicketSheet } from './RemoveTicketSheet';
import type { QueueResponse } from '../../../api/generated';
import { SharedSheetModal } from '../../ui';

interface EntrySheetProps extends EntrySheetState {
  queue: QueueResponse;
  onChange: (sheet: EntrySheetState | null) => void;
}

/** Shows the sheet `name` for as long as `entry` is in `queue`. */
export function EntrySheet({ name, entry, queue, onChange }: EntrySheetProps) {
  const currentEntry = queue.entries.find(({ id }) => id === entry.id);
  const closeSheet = () => onChange(null);
  if (!currentEntry) return null;

  return (
    <SharedSheetModal label={formatEntryName(entry)} onClose={closeSheet}>
      {name === 'actions' && (
        <EntryActionsSheet entry={currentEntry} onOpenSheet={onChange} onClose={closeSheet} />
      )}
      {name === 'call' && <CallSheet entry={entry} queue={queue} onClose={closeSheet} />}
      {name === 'noShow' && <NoShowSheet entry={entry} onClose={closeSheet} />}
      {name === 'remove' && <RemoveTicketSheet entry={entry} onClose={closeSheet} />}
    </SharedSheetModal>
  );
}
