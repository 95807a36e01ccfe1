import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useDeleteGuest } from '../../hooks/queries/members';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmedActionButton } from '../forms/ConfirmedActionButton';
import { Banner, ListRow, RowGroup } from '../ui';

export function GuestActions({ guest }: { guest: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { userId: guestId, displayName: guestName, possibleDuplicates } = guest;
  const [duplicate] = possibleDuplicates;
  if (!guest.canTransfer) return <Banner message={t('members.link.cashierRequired')} />;

  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        title={t('members.link.title')}
        subtitle={t('members.link.summary')}
        onPress={() => navigation.navigate('LinkGuest', { guestId, guestName })}
      />
      <ListRow
        icon="git-merge-outline"
        iconTone={duplicate ? 'warning' : 'accent'}
        title={t('members.merge.title')}
        subtitle={
          duplicate
            ? t('members.detail.sharesPhone', {
                name: duplicate.displayName,
                count: possibleDuplicates.length,
              })
            : t('members.merge.summary')
        }
        onPress={() => navigation.navigate('MergeGuest', { guestId })}
      />
      {guest.canDelete && <DeleteGuestButton guest={guest} />}
    </RowGroup>
  );
}

function DeleteGuestButton({ guest }: { guest: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteGuest = useDeleteGuest(guest.userId);
  const name = guest.displayName;
  const hasImportedCard = guest.correctableCardIds.length > 0;

  function leaveScreen() {
    showSuccessToast(t('members.delete.done', { name }));
    navigation.goBack();
  }

  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={t('members.delete.action')}
      mutation={deleteGuest}
      confirmation={{
        title: t('members.delete.title', { name }),
        message: t(hasImportedCard ? 'members.delete.messageWithCards' : 'members.delete.message'),
        confirmLabel: t('members.delete.confirm'),
      }}
      onSuccess={leaveScreen}
    />
  );
}
