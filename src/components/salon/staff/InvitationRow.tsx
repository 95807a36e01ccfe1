import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationResponse } from '../../../api/generated';
import { useResendInvitation, useRevokeInvitation } from '../../../hooks/queries/staff';
import { showSuccessToast } from '../../../services/toasts';
import { joinDetails } from '../../../utils/text';
import { RemovableItemSheet } from '../../forms/RemovableItemSheet';
import { SubmitButton } from '../../forms/SubmitButton';
import { Badge, ListRow, Text } from '../../ui';

interface InvitationProps {
  invitation: InvitationResponse;
}

function getInvitationStatus({ isExpired, hasDeliveryFailed }: InvitationResponse) {
  if (isExpired) return 'expired';
  return hasDeliveryFailed ? 'undelivered' : 'pending';
}

export function InvitationRow({ invitation }: InvitationProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { email, title, isCashier } = invitation;
  const status = getInvitationStatus(invitation);
  return (
    <>
      <ListRow
        icon="mail-outline"
        title={joinDetails(title, isCashier && t('staff.cashier'))}
        subtitle={email}
        subtitleLineCount={1}
        badge={
          <Badge
            tone={status === 'pending' ? 'warning' : 'danger'}
            label={t(`staff.invitations.${status}`)}
          />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <InvitationSheet invitation={invitation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function InvitationSheet({ invitation, onClose }: InvitationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const resendInvitation = useResendInvitation(invitation.id);
  const revokeInvitation = useRevokeInvitation(invitation.id);
  const { email } = invitation;

  function reportResult(result: 'sending' | 'revoked') {
    onClose();
    showSuccessToast(t(`staff.invitations.${result}`));
  }

  return (
    <RemovableItemSheet
      title={t('staff.invitations.sheetTitle')}
      subtitle={email}
      removal={revokeInvitation}
      confirmation={{
        title: t('staff.invitations.revokeTitle'),
        message: t('staff.invitations.revokeMessage', { email }),
        confirmLabel: t('staff.invitations.revoke'),
      }}
      onRemoved={() => reportResult('revoked')}
      onClose={onClose}
    >
      <Text color="textMuted">
        {t(`staff.invitations.${getInvitationStatus(invitation)}Message`)}
      </Text>
      <SubmitButton
        icon="paper-plane-outline"
        label={t('staff.invitations.resend')}
        isLoading={resendInvitation.isPending}
        onPress={() =>
          resendInvitation.mutate(undefined, { onSuccess: () => reportResult('sending') })
        }
      />
    </RemovableItemSheet>
  );
}
