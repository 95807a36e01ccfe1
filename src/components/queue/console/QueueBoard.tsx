import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConsoleSheet } from './ConsoleSheet';
import type { ConsoleSheetState } from './consoleSheetState';
import { QueueToolbar } from './QueueToolbar';
import { StylistTiles } from './StylistTiles';
import { useArrivalAlert } from './useArrivalAlert';
import { WaitingList } from './WaitingList';
import type { QueueResponse } from '../../../api/generated';
import { spacing } from '../../../theme';
import { hideUndoToast } from '../../../utils/toastDisplay';
import { Column } from '../../ui';

interface QueueBoardProps {
  queue: QueueResponse;
  /** Stays in view, as do the toolbar and the stylists' tiles. */
  pinnedNotice: ReactNode;
  /** Scrolls with the waiting list. */
  notice: ReactNode;
}

export function QueueBoard({ queue, pinnedNotice, notice }: QueueBoardProps) {
  const [sheet, setSheet] = useState<ConsoleSheetState | null>(null);
  const [assignedTicketId, setAssignedTicketId] = useState<string | null>(null);
  useArrivalAlert(queue.entries);
  // On another screen, Undo would cover the main action.
  useFocusEffect(useCallback(() => hideUndoToast, []));

  if (sheet && 'entry' in sheet && !queue.entries.some(({ id }) => id === sheet.entry.id)) {
    setSheet(null);
  }

  return (
    <>
      <Column gap="md" style={styles.pinned}>
        <QueueToolbar queue={queue} onOpenSheet={setSheet} />
        <StylistTiles
          queue={queue}
          revealedTicketId={assignedTicketId}
          onRevealed={() => setAssignedTicketId(null)}
          onOpenSheet={setSheet}
        />
        {pinnedNotice}
      </Column>
      <WaitingList queue={queue} notice={notice} onOpenSheet={setSheet} />
      {sheet && (
        <ConsoleSheet
          sheet={sheet}
          queue={queue}
          onChange={setSheet}
          onAssigned={setAssignedTicketId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
