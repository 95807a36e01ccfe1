import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FinishedTicketResponse, QueueEntryResponse } from '../../../api/generated';
import { spacing } from '../../../theme';
import { Badge, Column, Row, Text } from '../../ui';

interface TicketSummaryProps {
  ticket: QueueEntryResponse | FinishedTicketResponse;
  detail: string;
  /** Follows the ticket's own badges. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** The number, name and badges of a row in the console's lists. */
export function TicketSummary({ ticket, detail, badge, trailing }: TicketSummaryProps) {
  const { t } = useTranslation();
  const { holderNumber } = ticket;
  return (
    <Row gap="sm" style={styles.row}>
      <Text variant="title" align="center" style={styles.number}>
        {ticket.number}
      </Text>
      <Row grow wrap gap="sm">
        <Column style={styles.text}>
          <Row wrap gap="xs">
            <Text variant="cardTitle" numberOfLines={2}>
              {ticket.displayName}
            </Text>
            {ticket.isFromPreviousDay && (
              <Badge tone="warning" label={t('queueConsole.entry.previousDay')} />
            )}
            {holderNumber ? (
              <Badge label={t('queueConsole.entry.companion', { number: holderNumber })} />
            ) : (
              ticket.isGuest && <Badge tone="neutral" label={t('members.guest')} />
            )}
            {badge}
          </Row>
          <Text variant="secondary">{detail}</Text>
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 2 },
  number: { minWidth: spacing.xxl, marginLeft: -spacing.xs, flexShrink: 0 },
  // A trailing element that needs more than the rest moves below the text.
  text: { flexBasis: '66%', flexGrow: 1 },
});
