import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMemberDetails } from './memberText';
import type { MemberSummaryResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useMergeGuests } from '../../hooks/queries/members';
import { showSuccessToast } from '../../services/toasts';
import { OptionGroup } from '../domain/Options';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { Avatar, OptionRow } from '../ui';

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
          <OptionRow
            key={option.userId}
            leading={<Avatar personId={option.userId} name={option.displayName} />}
            title={option.displayName}
            subtitle={formatMemberDetails(option)}
            isSelected={option.userId === keptId}
            onPress={() => setKeptId(option.userId)}
          />
        ))}
      </OptionGroup>
    </ConfirmSheet>
  );
}
