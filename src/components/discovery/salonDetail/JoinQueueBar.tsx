import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BranchStatusResponse, PublicBranchResponse } from '../../../api/generated';
import { useScannedCode } from '../../../hooks/common/useScannedCode';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSignInNavigation } from '../../../hooks/navigation/useSignInNavigation';
import { useUserId } from '../../../hooks/queries/profile';
import { useSummary } from '../../../hooks/queries/summary';
import { i18n } from '../../../i18n';
import { formatDuration } from '../../../utils/dates';
import { Button, Column, Row, Text } from '../../ui';
import { formatOpeningStatus } from '../nearby/branchStatus';

export function JoinQueueBar({ branch }: { branch: PublicBranchResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openSignIn } = useSignInNavigation();
  const isSignedIn = useUserId() !== null;
  const queueCode = useScannedCode(branch.id);
  const activeTicket = useSummary().data?.activeTicket;
  const ticket = activeTicket?.branchId === branch.id ? activeTicket : undefined;
  const joinLabel = t('discovery.detail.joinQueue');

  function joinQueue() {
    if (isSignedIn && queueCode) navigation.navigate('JoinQueue', { queueCode });
    else openSignIn();
  }

  if (isSignedIn && !queueCode && !ticket) {
    return (
      <>
        <Row wrap gap="xs" justify="space-between">
          <QueueSummary status={branch.status} />
        </Row>
        <Row gap="sm" align="stretch">
          <Button
            grow
            label={t('discovery.detail.scanCode')}
            onPress={() => navigation.navigate('Scan')}
          />
          <Button disabled label={joinLabel} onPress={joinQueue} style={styles.disabledButton} />
        </Row>
      </>
    );
  }
  return (
    <Row>
      <Column grow>
        <QueueSummary status={branch.status} ticketNumber={ticket?.number} />
      </Column>
      <Column grow>
        {ticket ? (
          <Button
            label={t('ticket.title')}
            onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id }, { pop: true })}
          />
        ) : (
          <Button label={joinLabel} onPress={joinQueue} />
        )}
      </Column>
    </Row>
  );
}

interface QueueSummaryProps {
  status: BranchStatusResponse;
  /** The user's own ticket. It replaces the wait, which applies to a new ticket. */
  ticketNumber?: number;
}

function QueueSummary({ status, ticketNumber }: QueueSummaryProps) {
  const { t } = useTranslation();
  const count = status.waitingCount;
  const emptyLabel = t(status.isOpen ? 'discovery.queue.empty' : 'discovery.opening.closed');
  return (
    <>
      <Text variant="cardTitle">
        {count > 0 ? t('discovery.detail.queueCount', { count }) : emptyLabel}
      </Text>
      <Text variant="secondary">
        {ticketNumber
          ? t('discovery.detail.ownNumber', { number: ticketNumber })
          : formatWait(status)}
      </Text>
    </>
  );
}

function formatWait(status: BranchStatusResponse): string {
  if (!status.isOpen) return formatOpeningStatus(status);
  if (status.paused) return i18n.t('discovery.detail.pausedDetail');
  if (status.nextCallMin === null) return i18n.t('discovery.detail.noStylist');
  if (status.nextCallMin === 0) return i18n.t('discovery.detail.noWait');
  return i18n.t('discovery.detail.wait', { duration: formatDuration(status.nextCallMin) });
}

const styles = StyleSheet.create({
  disabledButton: { maxWidth: '45%' },
});
