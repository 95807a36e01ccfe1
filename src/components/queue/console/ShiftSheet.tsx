import { useTranslation } from 'react-i18next';

import { describeStylistActivity, ELAPSED_TIME_REFRESH_MS } from './entryLabels';
import type { QueueResponse, QueueStylistResponse } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { useSetShift } from '../../../hooks/queries/queue';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { RowGroup, Sheet, SwitchRow } from '../../ui';

export function ShiftSheet({ queue, onClose }: { queue: QueueResponse; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('queueConsole.shifts.title')}
      subtitle={t('queueConsole.shifts.subtitle')}
      onClose={onClose}
    >
      <RowGroup>
        {queue.stylists.map((stylist) => (
          <ShiftRow key={stylist.id} queue={queue} stylist={stylist} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function ShiftRow({ queue, stylist }: { queue: QueueResponse; stylist: QueueStylistResponse }) {
  const isOnline = useIsOnline();
  const now = useServerTime(ELAPSED_TIME_REFRESH_MS);
  const setShift = useSetShift(queue.branchId, stylist.id);
  return (
    <SwitchRow
      leading={<StaffAvatar staff={stylist} />}
      title={stylist.displayName}
      subtitle={describeStylistActivity(stylist, queue.entries, now)}
      value={stylist.isOnShift}
      pendingValue={setShift.isPending ? setShift.variables : undefined}
      disabled={!isOnline}
      onChange={(value) => setShift.mutate(value)}
    />
  );
}
