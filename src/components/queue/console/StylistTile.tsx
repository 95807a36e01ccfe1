import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpenSheet } from './consoleSheetState';
import { CompleteButton, ConsoleButton, ServeButton } from './EntryButtons';
import { ELAPSED_TIME_REFRESH_MS, getRemainingMinutes } from './entryLabels';
import type {
  QueueEntryResponse,
  QueueResponse,
  QueueStylistResponse,
} from '../../../api/generated';
import { useSecondsUntil, useServerTime } from '../../../hooks/common/useServerTime';
import { useSetBreak } from '../../../hooks/queries/queue';
import { spacing } from '../../../theme';
import { formatBranchTime, formatCountdown, formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatServiceNames, getCalledStylistName } from '../../../utils/tickets';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { Badge, Card, Column, Row, Text, Touchable } from '../../ui';

const AVATAR_SIZE = 28;

interface CustomerTileProps {
  entry: QueueEntryResponse;
  queue: QueueResponse;
  onOpenSheet: OpenSheet;
}

/** A stylist with a called or serving ticket. */
export function CustomerTile({ entry, queue, onOpenSheet }: CustomerTileProps) {
  const { t } = useTranslation();
  const isCalled = entry.status === 'called';
  const heldSeconds = useSecondsUntil(isCalled ? entry.heldUntil : null);
  const holdLabel = heldSeconds
    ? t('queueConsole.tile.held', { countdown: formatCountdown(heldSeconds) })
    : t('queueConsole.tile.holdEnded');

  return (
    <TileLayout
      stylist={{
        id: entry.calledStaffId ?? '',
        displayName: getCalledStylistName(entry),
        photoUrl: queue.stylists.find(({ id }) => id === entry.calledStaffId)?.photoUrl ?? null,
      }}
      badge={
        isCalled ? (
          <Badge tone="success" label={t('ticket.steps.called')} />
        ) : (
          <TimeLeftBadge entry={entry} />
        )
      }
      number={entry.number}
      title={entry.displayName}
      detail={joinDetails(
        entry.isFromPreviousDay && t('queueConsole.entry.previousDay'),
        isCalled ? holdLabel : formatServiceNames(entry.services),
      )}
      onPress={() => onOpenSheet({ name: 'actions', entry })}
    >
      {isCalled ? <ServeButton entry={entry} /> : <CompleteButton entry={entry} />}
    </TileLayout>
  );
}

function TimeLeftBadge({ entry }: { entry: QueueEntryResponse }) {
  const { t } = useTranslation();
  const minutes = getRemainingMinutes(entry, useServerTime(ELAPSED_TIME_REFRESH_MS));
  if (minutes === 0) return <Badge tone="warning" label={t('queueConsole.tile.due')} />;
  // "1 h 30 min" would leave no room for the stylist's name.
  const roundedMinutes = minutes < 60 ? minutes : Math.floor(minutes / 60) * 60;
  return <Badge label={formatDuration(roundedMinutes) + (minutes > roundedMinutes ? '+' : '')} />;
}

interface IdleTileProps {
  stylist: QueueStylistResponse;
  queue: QueueResponse;
  onOpenSheet: OpenSheet;
}

/** A stylist on shift who is free or on a break. */
export function IdleTile({ stylist, queue, onOpenSheet }: IdleTileProps) {
  const { t } = useTranslation();
  const setBreak = useSetBreak(queue.branchId, stylist.id);
  const nextEntry = queue.entries.find(({ id }) => id === stylist.nextTicketId);
  const openStylist = () => onOpenSheet({ name: 'stylist', stylistId: stylist.id });

  if (stylist.breakEndsAt) {
    return (
      <TileLayout
        stylist={stylist}
        title={t('queueConsole.tile.onBreak')}
        detail={t('queueConsole.entry.returnsAt', { time: formatBranchTime(stylist.breakEndsAt) })}
        onPress={openStylist}
      >
        <ConsoleButton
          variant="secondary"
          label={t('queueConsole.breaks.end')}
          isLoading={setBreak.isPending}
          onPress={() => setBreak.mutate(null)}
        />
      </TileLayout>
    );
  }
  return (
    <TileLayout
      stylist={stylist}
      title={t('queueConsole.activity.free')}
      detail={
        nextEntry
          ? t('queueConsole.tile.next', { number: nextEntry.number })
          : t('queueConsole.tile.noNext')
      }
      onPress={openStylist}
    >
      {nextEntry ? (
        <ConsoleButton
          variant="secondary"
          label={t('queueConsole.tile.callNext')}
          aria-label={t('queueConsole.tile.callNextLabel', { name: stylist.displayName })}
          onPress={() => onOpenSheet({ name: 'call', entry: nextEntry, stylistId: stylist.id })}
        />
      ) : (
        <ConsoleButton
          variant="secondary"
          label={t('queueConsole.breaks.start')}
          onPress={openStylist}
        />
      )}
    </TileLayout>
  );
}

interface TileLayoutProps {
  stylist: Pick<QueueStylistResponse, 'id' | 'displayName' | 'photoUrl'>;
  badge?: ReactNode;
  number?: number;
  title: string;
  detail: string;
  onPress: () => void;
}

function TileLayout({
  stylist,
  badge,
  number,
  title,
  detail,
  onPress,
  children,
}: PropsWithChildren<TileLayoutProps>) {
  return (
    <Card role="group" aria-label={stylist.displayName} style={styles.tile}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Row gap="xs">
          <StaffAvatar staff={stylist} size={AVATAR_SIZE} />
          <Text variant="button" numberOfLines={1} style={styles.truncated}>
            {stylist.displayName}
          </Text>
          {badge}
        </Row>
        <Row gap="sm">
          <Text aria-hidden={!number} variant="title">
            {number ?? '–'}
          </Text>
          <Column style={styles.truncated}>
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {detail}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm + 2,
  },
  summary: { flexGrow: 1, gap: spacing.sm },
  // Without a width of its own, a long name cannot widen the tile and move the tiles after it.
  truncated: { width: 0, flexGrow: 1 },
});
