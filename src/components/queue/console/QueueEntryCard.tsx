import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { EntrySheetState } from './EntryActionsSheet';
import { CompleteButton, ConsoleButton, NoShowButton, ServeButton } from './EntryButtons';
import {
  describeEntryService,
  ELAPSED_TIME_REFRESH_MS,
  formatEntryName,
  getElapsedMinutes,
} from './entryLabels';
import type { QueueEntryResponse } from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { i18n } from '../../../i18n';
import { createThemedStyles, durations, sizes, spacing } from '../../../theme';
import { formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { Badge, Card, Column, Row, Text, Touchable } from '../../ui';

interface QueueEntryCardProps extends QueueEntryResponse {
  isNext: boolean;
  onOpenSheet: (sheet: EntrySheetState) => void;
}

/** The entry's fields are separate props, so that `memo` compares them by value. */
export const QueueEntryCard = memo(function QueueEntryCard({
  isNext,
  onOpenSheet,
  ...entry
}: QueueEntryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = entry;

  return (
    <Animated.View entering={FadeIn.duration(durations.medium)}>
      <Card
        style={[
          styles.card,
          status === 'waiting' && styles.waitingCard,
          status === 'called' && styles.calledCard,
        ]}
      >
        <Row gap="sm">
          <Touchable
            onPress={() => onOpenSheet({ name: 'actions', entry })}
            hitSlop={spacing.sm}
            style={styles.summary}
          >
            <EntrySummary entry={entry} />
          </Touchable>
          {status === 'waiting' && (
            <ConsoleButton
              variant={isNext ? 'primary' : 'secondary'}
              icon={isNext ? 'megaphone-outline' : undefined}
              label={t('queueConsole.call.action')}
              aria-label={t('queueConsole.call.title', { number: entry.number })}
              onPress={() => onOpenSheet({ name: 'call', entry })}
              style={styles.callButton}
            />
          )}
        </Row>
        {status === 'called' && (
          <Row gap="sm" align="stretch" wrap>
            <ServeButton entry={entry} />
            <NoShowButton entry={entry} onPress={() => onOpenSheet({ name: 'noShow', entry })} />
          </Row>
        )}
        {status === 'serving' && (
          <Row>
            <CompleteButton entry={entry} />
          </Row>
        )}
      </Card>
    </Animated.View>
  );
});

function EntrySummary({ entry }: { entry: QueueEntryResponse }) {
  const styles = useStyles();
  const elapsedTime = describeElapsedTime(entry, useServerTime(ELAPSED_TIME_REFRESH_MS));
  const isWaiting = entry.status === 'waiting';
  return (
    <Row gap="sm">
      <Text variant="title" align="center" style={styles.number}>
        {entry.number}
      </Text>
      <Column grow>
        <Text variant="cardTitle" numberOfLines={2}>
          {formatEntryName(entry)}
        </Text>
        <Text variant="secondary">
          {joinDetails(describeEntryService(entry), isWaiting && elapsedTime)}
        </Text>
      </Column>
      {!isWaiting && (
        <Badge tone={entry.status === 'called' ? 'success' : 'accent'} label={elapsedTime} />
      )}
    </Row>
  );
}

function describeElapsedTime(entry: QueueEntryResponse, now: number): string {
  const minutes = getElapsedMinutes(entry, now);
  if (minutes === 0) {
    return i18n.t(`queueConsole.entry.${entry.status === 'waiting' ? 'justJoined' : 'justNow'}`);
  }
  const duration = formatDuration(minutes);
  return entry.status === 'called' ? i18n.t('queueConsole.entry.timeAgo', { duration }) : duration;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.primary,
  },
  waitingCard: { borderLeftColor: colors.waitingStripe },
  calledCard: { borderLeftColor: colors.calledStripe },
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  number: { minWidth: spacing.xxl, flexShrink: 0 },
  callButton: { paddingHorizontal: spacing.lg },
}));
