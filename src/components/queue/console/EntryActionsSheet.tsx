import { useTranslation } from 'react-i18next';

import {
  CompleteButton,
  ConsoleButton,
  EntryActionButton,
  NoShowButton,
  ServeButton,
} from './EntryButtons';
import { describeEntryService, formatEntryName } from './entryLabels';
import type { QueueEntryResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useMember } from '../../../hooks/queries/members';
import { joinDetails } from '../../../utils/text';
import { MemberHairProfile } from '../../members/hairProfile/MemberHairProfile';
import { MemberNote } from '../../members/MemberCard';
import { Button, Row, Sheet } from '../../ui';

interface EntryActionsSheetProps {
  entry: QueueEntryResponse;
  onOpenSheet: (sheet: EntrySheetState) => void;
  onClose: () => void;
}

/** What the salon knows about the customer, and every action that the ticket's status allows. */
export function EntryActionsSheet({ entry, onOpenSheet, onClose }: EntryActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useMember(entry.userId).data;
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
      {member && <MemberNote member={member} />}
      {!entry.isGuest && <MemberHairProfile userId={entry.userId} />}
      <Row gap="sm" align="stretch" wrap>
        {isCalled && <ServeButton entry={entry} />}
        {entry.status !== 'waiting' && <CompleteButton entry={entry} />}
        {isQueued && (
          <EntryActionButton
            variant={isCalled ? 'secondary' : 'primary'}
            icon="megaphone-outline"
            label={t(isCalled ? 'queueConsole.call.again' : 'queueConsole.call.action')}
            onPress={() => onOpenSheet({ name: 'call', entry })}
          />
        )}
        {isCalled && (
          <NoShowButton entry={entry} onPress={() => onOpenSheet({ name: 'noShow', entry })} />
        )}
      </Row>
      <Row justify="space-around" wrap>
        <Button variant="link" label={t('queueConsole.entry.viewMember')} onPress={openMember} />
        {isQueued && (
          <ConsoleButton
            variant="dangerLink"
            label={t('queueConsole.remove.action')}
            onPress={() => onOpenSheet({ name: 'remove', entry })}
          />
        )}
      </Row>
    </Sheet>
  );
}

/** The console's open sheet. */
export interface EntrySheetState {
  name: 'actions' | 'call' | 'noShow' | 'remove';
  /** The entry as it was when the sheet opened. */
  entry: QueueEntryResponse;
}
