import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpenSheet } from './consoleSheetState';
import {
  CompleteButton,
  ConsoleButton,
  NoShowButton,
  RequeueButton,
  ServeButton,
} from './EntryButtons';
import { describeEntryServices } from './entryLabels';
import { TapGuard } from './TapGuard';
import type { QueueEntryResponse, QueueResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useMember } from '../../../hooks/queries/members';
import { joinDetails } from '../../../utils/text';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { MemberHairProfile } from '../../members/hairProfile/MemberHairProfile';
import { MemberVisitNotes } from '../../members/hairProfile/VisitNoteHistory';
import { MemberNote } from '../../members/MemberCard';
import { Avatar, ListRow, Row, RowGroup, Sheet } from '../../ui';

interface EntryActionsProps {
  entry: QueueEntryResponse;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

/** Every action that the ticket's status allows, and what the salon knows about the customer. */
export function EntryActionsSheet({
  queue,
  ...props
}: EntryActionsProps & { queue: QueueResponse }) {
  const { entry, onOpenSheet, onClose } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useMember(entry.userId).data;
  const stylist = queue.stylists.find(
    ({ id, isOnShift }) => id === entry.calledStaffId && isOnShift,
  );

  function openMember() {
    onClose();
    navigation.navigate('MemberDetail', { userId: entry.userId });
  }

  return (
    <Sheet
      title={entry.displayName}
      subtitle={joinDetails(
        t('queueConsole.entry.number', { number: entry.number }),
        entry.isFromPreviousDay && t('queueConsole.entry.previousDay'),
        describeEntryServices(entry),
      )}
      // In the footer, the actions keep their position while the notes above them load.
      footer={
        <TapGuard isInitiallySettled layoutKey={entry.status}>
          <EntryActions {...props} />
        </TapGuard>
      }
      onClose={onClose}
    >
      {member && <MemberNote member={member} />}
      {!entry.isGuest && <MemberHairProfile userId={entry.userId} />}
      <MemberVisitNotes userId={entry.userId} />
      <RowGroup>
        <ListRow
          leading={<Avatar personId={entry.userId} name={entry.displayName} />}
          title={t('queueConsole.entry.viewMember')}
          onPress={openMember}
        />
        {stylist && (
          <ListRow
            leading={<StaffAvatar staff={stylist} />}
            title={t('queueConsole.breaks.open', { name: stylist.displayName })}
            onPress={() => onOpenSheet({ name: 'stylist', stylistId: stylist.id })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

function EntryActions({ entry, onOpenSheet, onClose }: EntryActionsProps) {
  const { t } = useTranslation();
  const isWaiting = entry.status === 'waiting';
  const isCalled = entry.status === 'called';
  const style = styles.action;

  return (
    <Row gap="sm" align="stretch" wrap>
      {isCalled && <ServeButton entry={entry} style={style} />}
      {!isWaiting && <CompleteButton entry={entry} style={style} />}
      {(isWaiting || isCalled) && (
        <ConsoleButton
          variant={isCalled ? 'secondary' : 'primary'}
          label={t(isCalled ? 'queueConsole.call.again' : 'queueConsole.call.action')}
          onPress={() => onOpenSheet({ name: 'call', entry })}
          style={style}
        />
      )}
      {isWaiting ? (
        <ConsoleButton
          variant="secondary"
          label={t('queueConsole.seat.action')}
          onPress={() => onOpenSheet({ name: 'seat', entry })}
          style={style}
        />
      ) : (
        <RequeueButton ticket={entry} onRequeued={onClose} style={style} />
      )}
      <ConsoleButton
        variant="secondary"
        label={t('queueConsole.edit.action')}
        onPress={() => onOpenSheet({ name: 'edit', entry })}
        style={style}
      />
      {isCalled && <NoShowButton entry={entry} style={style} />}
      {(isWaiting || isCalled) && (
        <ConsoleButton
          variant={isCalled ? 'dangerLink' : 'dangerSecondary'}
          label={t('queueConsole.remove.action')}
          aria-label={t('queueConsole.remove.label')}
          onPress={() => onOpenSheet({ name: 'remove', entry })}
          style={style}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two actions share a line equally.
  action: { flexGrow: 1, flexBasis: '40%' },
});
