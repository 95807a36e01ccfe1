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
import { joinDetails } from '../../../utils/text';
import { Button, Column, Row, Text } from '../../ui';
import { formatOpeningStatus, getQueueBadge, isAcceptingJoins } from '../nearby/branchStatus';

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

  function getDetail(): string {
    if (ticket) return t('discovery.detail.ownNumber', { number: ticket.number });
    return queueCode ? formatWait(branch.status) : t('discovery.detail.codeRequired');
  }

  if (isSignedIn && !queueCode && !ticket) {
    return (
      <>
        <Row wrap gap="xs" justify="space-between">
          <QueueSummary status={branch.status} detail={formatWait(branch.status)} />
        </Row>
        <Row wrap gap="sm">
          <Button
            grow
            label={t('discovery.detail.scanCode')}
            onPress={() => navigation.navigate('Scan')}
            style={styles.scanButton}
          />
          <Button grow disabled label={joinLabel} onPress={joinQueue} />
        </Row>
      </>
    );
  }
  return (
    <Row wrap gap="sm">
      <Column style={styles.summary}>
        <QueueSummary status={branch.status} detail={getDetail()} />
      </Column>
      <Column style={styles.action}>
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

function QueueSummary({ status, detail }: { status: BranchStatusResponse; detail: string }) {
  const { t } = useTranslation();
  const count = status.waitingCount;
  return (
    <>
      <Text variant="cardTitle">
        {joinDetails(
          (count === 0 || !isAcceptingJoins(status)) && getQueueBadge(status).label,
          count > 0 && t('discovery.detail.queueCount', { count }),
        )}
      </Text>
      <Text variant="secondary">{detail}</Text>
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
  summary: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 3 },
  scanButton: { flexGrow: 10 },
});
