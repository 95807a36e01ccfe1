import { useTranslation } from 'react-i18next';

import { ConsoleButton } from './EntryButtons';
import { describeStylistActivity, ELAPSED_TIME_REFRESH_MS } from './entryLabels';
import { BreakRequestBreakMin, type QueueResponse } from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { useSetBreak, useSetShift } from '../../../hooks/queries/queue';
import { showSuccessToast } from '../../../services/toasts';
import { formatDuration } from '../../../utils/dates';
import { GroupHeading, Row, Sheet } from '../../ui';

interface StylistSheetProps {
  queue: QueueResponse;
  stylistId: string;
  onClose: () => void;
}

/** Starts or ends one stylist's break, or ends their shift. */
export function StylistSheet({ queue, stylistId, onClose }: StylistSheetProps) {
  const { t } = useTranslation();
  const now = useServerTime(ELAPSED_TIME_REFRESH_MS);
  const setBreak = useSetBreak(queue.branchId, stylistId);
  const setShift = useSetShift(queue.branchId, stylistId);
  const stylist = queue.stylists.find(({ id }) => id === stylistId);
  if (!stylist) return null;

  const name = stylist.displayName;
  const isBusy = queue.entries.some(({ calledStaffId }) => calledStaffId === stylistId);
  const hasBreak = stylist.breakEndsAt !== null || stylist.pendingBreakMin !== null;

  function confirmBreak() {
    onClose();
    if (isBusy) showSuccessToast(t('queueConsole.breaks.pending', { name }));
  }

  return (
    <Sheet
      title={name}
      subtitle={describeStylistActivity(stylist, queue.entries, now)}
      onClose={onClose}
    >
      <GroupHeading title={t(`queueConsole.breaks.${isBusy ? 'startLater' : 'start'}`)} />
      <Row gap="sm" wrap>
        {Object.values(BreakRequestBreakMin).map((breakMin) => (
          <ConsoleButton
            key={breakMin}
            grow
            variant="secondary"
            label={formatDuration(breakMin)}
            isLoading={setBreak.isPending && setBreak.variables === breakMin}
            onPress={() => setBreak.mutate(breakMin, { onSuccess: confirmBreak })}
          />
        ))}
      </Row>
      {hasBreak && (
        <ConsoleButton
          label={t(`queueConsole.breaks.${isBusy ? 'cancel' : 'end'}`)}
          isLoading={setBreak.isPending && setBreak.variables === null}
          onPress={() => setBreak.mutate(null, { onSuccess: onClose })}
        />
      )}
      <ConsoleButton
        variant="dangerLink"
        label={t('queueConsole.shifts.end')}
        isLoading={setShift.isPending}
        onPress={() => setShift.mutate(false, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
