import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpenSheet } from './consoleSheetState';
import { ConsoleButton } from './EntryButtons';
import { describeEntryServices, ELAPSED_TIME_REFRESH_MS, getElapsedMinutes } from './entryLabels';
import { TicketSummary } from './TicketSummary';
import type { QueueEntryResponse } from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { spacing } from '../../../theme';
import { formatBranchTime, formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { Badge, Row, Text, Touchable } from '../../ui';

interface WaitingRowProps {
  entry: QueueEntryResponse;
  isNext: boolean;
  onOpenSheet: OpenSheet;
}

export const WaitingRow = memo(function WaitingRow({
  entry,
  isNext,
  onOpenSheet,
}: WaitingRowProps) {
  const { t } = useTranslation();
  const minutes = getElapsedMinutes(entry, useServerTime(ELAPSED_TIME_REFRESH_MS));
  const callTime = entry.expectedCallAt && formatBranchTime(entry.expectedCallAt);
  const returnTime = entry.returnsAt && formatBranchTime(entry.returnsAt);
  const waitedTime = minutes
    ? t('queueConsole.entry.waited', { duration: formatDuration(minutes) })
    : t('queueConsole.entry.justJoined');

  return (
    <Row gap="sm">
      <Touchable onPress={() => onOpenSheet({ name: 'actions', entry })} style={styles.summary}>
        <TicketSummary
          ticket={entry}
          detail={joinDetails(describeEntryServices(entry), !entry.preferredStaffId && waitedTime)}
          badge={
            returnTime && (
              <Badge
                tone="warning"
                label={t('queueConsole.entry.returnsAt', { time: returnTime })}
              />
            )
          }
          trailing={
            callTime && (
              <Text
                aria-label={t('queueConsole.entry.expectedAt', { time: callTime })}
                variant="secondary"
              >
                {callTime}
              </Text>
            )
          }
        />
      </Touchable>
      <ConsoleButton
        variant={isNext ? 'primary' : 'secondary'}
        label={t('queueConsole.call.action')}
        aria-label={t('queueConsole.call.title', { number: entry.number })}
        onPress={() => onOpenSheet({ name: 'call', entry })}
        style={styles.callButton}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1 },
  callButton: { marginRight: -spacing.xs, paddingHorizontal: spacing.md + 2 },
});
