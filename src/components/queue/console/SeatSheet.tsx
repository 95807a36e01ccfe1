import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  describeEntryServices,
  ELAPSED_TIME_REFRESH_MS,
  listColleagueOptions,
} from './entryLabels';
import type { QueueEntryResponse, QueueResponse } from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { useSeatTicket, useUndoToast } from '../../../hooks/queries/queue';
import { useColors } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getCalledStylistName } from '../../../utils/tickets';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { Banner, GroupHeading, ListRow, RowGroup, Sheet } from '../../ui';

interface SeatSheetProps {
  entry: QueueEntryResponse;
  queue: QueueResponse;
  onSeated: (ticketId: string) => void;
  onClose: () => void;
}

/** Seats the customer with the stylist that the user taps. */
export function SeatSheet({ entry, queue, onSeated, onClose }: SeatSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useServerTime(ELAPSED_TIME_REFRESH_MS);
  const showUndoToast = useUndoToast();
  const { number } = entry;
  const { mutate, isPending, variables, error } = useSeatTicket(entry.id, (ticket) => {
    onClose();
    onSeated(ticket.id);
    const name = getCalledStylistName(ticket);
    showUndoToast(t('queueConsole.seat.success', { number, name }), ticket);
  });

  return (
    <Sheet
      title={t('queueConsole.seat.title', { number })}
      subtitle={joinDetails(entry.displayName, describeEntryServices(entry))}
      footer={error && <Banner tone="danger" message={error.message} />}
      onClose={onClose}
    >
      <GroupHeading title={t('queueConsole.call.stylistHeading')} />
      <RowGroup>
        {listColleagueOptions(entry, queue, now).map(({ stylist, detail }) => (
          <ListRow
            key={stylist.id}
            leading={<StaffAvatar staff={stylist} />}
            title={stylist.displayName}
            subtitle={detail}
            trailing={
              isPending && variables === stylist.id && <ActivityIndicator color={colors.accent} />
            }
            onPress={() => !isPending && mutate(stylist.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
