import { useTranslation } from 'react-i18next';

import { CallSheet } from './CallSheet';
import type { ConsoleSheetState } from './consoleSheetState';
import { EditTicketSheet } from './EditTicketSheet';
import { EntryActionsSheet } from './EntryActionsSheet';
import { ClearQueueSheet, RemoveTicketSheet } from './RemovalSheets';
import { SeatSheet } from './SeatSheet';
import { ShiftSheet } from './ShiftSheet';
import { StylistSheet } from './StylistSheet';
import type { QueueResponse } from '../../../api/generated';
import { assertNever } from '../../../utils/assertNever';
import { SharedSheetModal } from '../../ui';

interface ConsoleSheetProps {
  sheet: ConsoleSheetState;
  queue: QueueResponse;
  onChange: (sheet: ConsoleSheetState | null) => void;
  /** Runs after this console has called or seated the ticket. */
  onAssigned: (ticketId: string) => void;
}

export function ConsoleSheet(props: ConsoleSheetProps) {
  const { t } = useTranslation();
  const { sheet, onChange } = props;
  const label = 'entry' in sheet ? sheet.entry.displayName : t('common.tabs.QueueConsole');
  return (
    <SharedSheetModal label={label} onClose={() => onChange(null)}>
      <SheetContent {...props} />
    </SharedSheetModal>
  );
}

function SheetContent({ sheet, queue, onChange, onAssigned }: ConsoleSheetProps) {
  const onClose = () => onChange(null);
  const props = { queue, onClose };

  switch (sheet.name) {
    case 'actions': {
      const entry = queue.entries.find(({ id }) => id === sheet.entry.id) ?? sheet.entry;
      return <EntryActionsSheet {...props} entry={entry} onOpenSheet={onChange} />;
    }
    case 'call':
      return (
        <CallSheet
          {...props}
          entry={sheet.entry}
          initialStylistId={sheet.stylistId}
          onCalled={onAssigned}
        />
      );
    case 'seat':
      return <SeatSheet {...props} entry={sheet.entry} onSeated={onAssigned} />;
    case 'edit':
      return <EditTicketSheet {...props} entry={sheet.entry} />;
    case 'remove':
      return <RemoveTicketSheet entry={sheet.entry} onClose={onClose} />;
    case 'clear':
      return <ClearQueueSheet {...props} />;
    case 'stylist':
      return <StylistSheet {...props} stylistId={sheet.stylistId} />;
    case 'shifts':
      return <ShiftSheet {...props} />;
    default:
      return assertNever(sheet);
  }
}
