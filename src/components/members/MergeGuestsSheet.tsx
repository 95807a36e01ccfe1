import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMemberDetails } from './memberText';
import type { MemberSummaryResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useMergeGuests } from '../../hooks/queries/members';
import { showSuccessToast } from '../../services/toasts';
import { OptionGroup, PersonOption } from '../domain/Options';
import { ConfirmSheet } from '../forms/ConfirmSheet';

interface MergeGuestsSheetProps {
  guest: MemberSummaryResponse;
  otherGuest: MemberSummaryResponse;
  onClose: () => void;
}

export function MergeGuestsSheet({ guest, otherGuest, onClose }: MergeGuestsSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const mergeGuests = useMergeGuests();
  const [keptId, setKeptId] = useState(guest.userId);
  const duplicateId = keptId === guest.userId ? otherGuest.userId : guest.userId;

  function openMergedGuest({ userId, displayName }: MemberSummaryResponse) {
    onClose();
    showSuccessToast(t('members.merge.done', { name: displayName }));
    navigation.popTo('MemberDetail', { userId });
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t('members.merge.confirmTitle')}
      message={t('members.merge.confirmMessage')}
      confirmLabel={t('members.merge.confirm')}
      isLoading={mergeGuests.isPending}
      errorMessage={mergeGuests.error?.message}
      onConfirm={() =>
        mergeGuests.mutate({ guestId: keptId, duplicateId }, { onSuccess: openMergedGuest })
      }
      onClose={onClose}
    >
      <OptionGroup title={t('members.merge.keep')}>
        {[guest, otherGuest].map((option) => (
          <PersonOption
            key={option.userId}
            name={option.displayName}
            detail={formatMemberDetails(option)}
            isSelected={option.userId === keptId}
            onPress={() => setKeptId(option.userId)}
          />
        ))}
      </OptionGroup>
    </ConfirmSheet>
  );
}
