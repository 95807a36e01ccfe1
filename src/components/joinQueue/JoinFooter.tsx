import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type JoinParams, resolveChoices } from './joinChoices';
import type { ApiError } from '../../api/ApiError';
import type { JoinPreviewResponse } from '../../api/generated';
import { useUserId } from '../../hooks/profile';
import { useJoinQueue } from '../../hooks/tickets';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSignInNavigation } from '../../hooks/useSignInNavigation';
import { formatBranchTime } from '../../utils/dates';
import { SubmitButton } from '../forms/SubmitButton';
import { Banner } from '../ui';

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

  return (
    <>
      {callWindow.isAfterClosing && closesAt && (
        <Banner
          tone="warning"
          message={t('ticket.join.afterClosing', { time: formatBranchTime(closesAt) })}
        />
      )}
      {error && <RefusalBanner error={error} />}
      <SubmitButton
        label={t(isSignedIn ? 'ticket.join.submit' : 'ticket.join.signIn')}
        isLoading={isPending}
        errorMessage={isSubmitted && !serviceId ? t('ticket.join.serviceRequired') : undefined}
        onPress={() => requireSignIn(joinQueue)}
      />
    </>
  );
}

function RefusalBanner({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const ticketLink = {
    label: t('ticket.join.viewTicket'),
    onPress: () => navigation.replace('Ticket', { ticketId: String(error.details.ticketId) }),
  };
  return (
    <Banner
      tone="danger"
      message={error.message}
      action={error.code === 'already_queued' ? ticketLink : undefined}
    />
  );
}
