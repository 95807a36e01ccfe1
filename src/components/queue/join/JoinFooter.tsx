import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type JoinParams, resolveChoices } from './joinChoices';
import type { ApiError } from '../../../api/ApiError';
import type { JoinPreviewResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSignInNavigation } from '../../../hooks/navigation/useSignInNavigation';
import { useUserId } from '../../../hooks/queries/profile';
import { useJoinQueue } from '../../../hooks/queries/tickets';
import { formatBranchTime } from '../../../utils/dates';
import { SubmitButton } from '../../forms/SubmitButton';
import { Banner, Button } from '../../ui';

interface JoinFooterProps {
  preview: JoinPreviewResponse;
  params: JoinParams;
}

export function JoinFooter({ preview, params }: JoinFooterProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { requireSignIn } = useSignInNavigation();
  const isSignedIn = useUserId() !== null;
  const { mutate, isPending, error } = useJoinQueue();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { serviceId, preferredStaffId, callWindow } = resolveChoices(preview, params);
  const closesAt = preview.openingChangesAt;

  function joinQueue() {
    setIsSubmitted(true);
    if (!serviceId) return;
    mutate(
      { queueCode: params.queueCode, serviceId, preferredStaffId },
      { onSuccess: ({ id }) => navigation.replace('Ticket', { ticketId: id }) },
    );
  }

  if (error?.code === 'already_queued') return <ExistingTicketLink error={error} />;
  return (
    <>
      {callWindow?.isAfterClosing && closesAt && (
        <Banner
          tone="warning"
          message={t('ticket.join.afterClosing', { time: formatBranchTime(closesAt) })}
        />
      )}
      <SubmitButton
        label={t(isSignedIn ? 'ticket.join.submit' : 'ticket.join.signIn')}
        isLoading={isPending}
        errorMessage={isSubmitted && !serviceId ? t('ticket.join.serviceRequired') : error?.message}
        onPress={() => requireSignIn(joinQueue)}
      />
    </>
  );
}

function ExistingTicketLink({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <Banner tone="warning" message={error.message} />
      <Button
        label={t('ticket.join.viewTicket')}
        onPress={() => navigation.replace('Ticket', { ticketId: String(error.details.ticketId) })}
      />
    </>
  );
}
