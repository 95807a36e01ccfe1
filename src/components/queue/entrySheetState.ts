import type { QueueEntryResponse } from '../../api/generated';

/** The console's open sheet. */
export interface EntrySheetState {
  name: 'actions' | 'call' | 'noShow' | 'remove';
  /** The entry as it was when the sheet opened. */
  entry: QueueEntryResponse;
}
