import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type JoinParams, resolveChoices, splitServiceIds } from './joinChoices';
import type { ApiError } from '../../../api/ApiError';
import type { JoinPreviewResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSignInNavigation } from '../../../hooks/navigation/useSignInNavigation';
import { useUserId } from '../../../hooks/queries/profile';
import { useJoinQueue } from '../../../hooks/queries/tickets';
import { formatBranchTime } from '../../../utils/dates';
import { getServicePrices } from '../../domain/servicePrices';
import { SubmitButton } from '../../forms/SubmitButton';
import { Banner, Button, Text } from '../../ui';
import { describePrices } from '../ticket/ticketLabels';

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
  const { services, preferredStaffId, callWindow, companions } = resolveChoices(preview, params);
  const hasService = services.length > 0;
  const prices = [
    ...services.map((service) => getServicePrices(service, preferredStaffId)),
    ...companions.map(({ service }) => getServicePrices(service)),
  ];
  const closesAt = preview.openingChangesAt;

  function joinQueue() {
    setIsSubmitted(true);
    if (!hasService) return;
    mutate(
      {
        queueCode: params.queueCode,
        ...splitServiceIds(services.map(({ id }) => id)),
        preferredStaffId,
        companions: companions.map(({ request }) => request),
      },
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
      {hasService && (
        <Text variant="label" align="center">
          {describePrices(prices, preview.participating)}
        </Text>
      )}
      <SubmitButton
        label={t(isSignedIn ? 'ticket.join.submit' : 'ticket.join.signIn')}
        isLoading={isPending}
        errorMessage={
          isSubmitted && !hasService ? t('ticket.join.serviceRequired') : error?.message
        }
        onPress={() => requireSignIn(joinQueue)}
      />
    </>
  );
}

function ExistingTicketLink({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { ticketId } = error.details;
  return (
    <>
      <Banner tone="warning" message={error.message} />
      {ticketId && (
        <Button
          label={t('ticket.join.viewTicket')}
          onPress={() => navigation.replace('Ticket', { ticketId })}
        />
      )}
    </>
  );
}
