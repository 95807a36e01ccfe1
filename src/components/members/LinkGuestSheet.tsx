import { useTranslation } from 'react-i18next';

import type { ScannedMember } from './MemberCodeScanner';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useLinkGuest } from '../../hooks/queries/members';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmSheet } from '../forms/ConfirmSheet';

interface LinkGuestSheetProps extends ScannedMember {
  guestId: string;
  guestName: string;
  onClose: () => void;
}

export function LinkGuestSheet({
  guestId,
  guestName,
  member,
  shortCode,
  onClose,
}: LinkGuestSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const linkGuest = useLinkGuest(guestId);
  const name = member.displayName;

  function openAccount() {
    onClose();
    showSuccessToast(t('members.link.done', { name }));
    navigation.popTo('MemberDetail', { userId: member.userId });
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t('members.link.confirmTitle', { name })}
      message={t('members.link.confirmMessage', { guestName, name })}
      confirmLabel={t('members.link.confirm')}
      isLoading={linkGuest.isPending}
      errorMessage={linkGuest.error?.message}
      onConfirm={() => linkGuest.mutate(shortCode, { onSuccess: openAccount })}
      onClose={onClose}
    />
  );
}
