import type { QueueEntryResponse } from '../../../api/generated';

/** The console's open sheet. `entry` is the entry as it was when the sheet opened. */
export type ConsoleSheetState =
  | { name: 'actions' | 'seat' | 'edit' | 'remove'; entry: QueueEntryResponse }
  | { name: 'call'; entry: QueueEntryResponse; stylistId?: string }
  | { name: 'stylist'; stylistId: string }
  | { name: 'shifts' | 'clear' };

export type OpenSheet = (sheet: ConsoleSheetState) => void;
