import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallSheet } from './CallSheet';
import { ConsoleButton } from './ConsoleButton';
import { CompleteButton, EntryActionButton, NoShowButton, ServeButton } from './EntryButtons';
import { describeEntryService, formatEntryName } from './entryLabels';
import { RemoveTicketSheet } from './RemoveTicketSheet';
import type { QueueEntryResponse, QueueResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../utils/text';
import { MemberHairProfile } from '../hairProfile/MemberHairProfile';
import { Button, Row, Sheet } from '../ui';

interface EntrySheetProps {
  entry: QueueEntryResponse;
  queue: QueueResponse;
  onClose: () => void;
}

/** The customer's hair profile and every action that the ticket's status allows. */
export function EntrySheet({ entry, queue, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [entryToCall, setEntryToCall] = useState<QueueEntryResponse>();
  const [isRemoving, setIsRemoving] = useState(false);
  const isCalled = entry.status === 'called';
  const isQueued = isCalled || entry.status === 'waiting';

  function openMember() {
    onClose();
    navigation.navigate('MemberDetail', { userId: entry.userId });
  }

  return (
    <Sheet
      title={formatEntryName(entry)}
      subtitle={joinDetails(
        t('queueConsole.entry.number', { number: entry.number }),
        describeEntryService(entry),
      )}
      onClose={onClose}
    >
      {!entry.isGuest && <MemberHairProfile userId={entry.userId} />}
      <Row gap="sm" align="stretch" wrap>
        {isCalled && <ServeButton entry={entry} />}
        {entry.status !== 'waiting' && <CompleteButton entry={entry} />}
        {isQueued && (
          <EntryActionButton
            variant={isCalled ? 'secondary' : 'primary'}
            icon="megaphone-outline"
            label={t(isCalled ? 'queueConsole.call.again' : 'queueConsole.call.action')}
            onPress={() => setEntryToCall(entry)}
          />
        )}
        {isCalled && <NoShowButton entry={entry} />}
      </Row>
      <Row justify="space-around" wrap>
        <Button variant="link" label={t('queueConsole.entry.viewMember')} onPress={openMember} />
        {isQueued && (
          <ConsoleButton
            variant="dangerLink"
            label={t('queueConsole.remove.action')}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Row>
      {entryToCall && <CallSheet entry={entryToCall} queue={queue} onClose={onClose} />}
      {isRemoving && <RemoveTicketSheet entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
