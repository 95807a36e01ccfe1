import { useTranslation } from 'react-i18next';

import { IllustratedCard } from './IllustratedCard';
import type { InvitationResponse } from '../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useProfile } from '../../hooks/queries/profile';
import { useAcceptInvitation, useReceivedInvitations } from '../../hooks/queries/staff';
import { formatDateTime } from '../../utils/dates';
import { QueryContent } from '../states/QueryContent';
import { Button, SkeletonRows, StatusMessage, Text } from '../ui';

export function ReceivedInvitations() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const email = useProfile().data?.email ?? '';
  const query = useReceivedInvitations();

  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
      {(invitations) =>
        invitations.length > 0 ? (
          invitations.map((item) => <InvitationCard key={item.id} invitation={item} />)
        ) : (
          <StatusMessage
            illustration="people"
            title={t('salonSetup.join.emptyTitle')}
            message={t('salonSetup.join.emptyMessage', { email })}
            action={{ label: t('auth.continueAsCustomer'), onPress: navigation.goBack }}
          >
            <Button
              variant="link"
              icon="refresh-outline"
              label={t('salonSetup.join.checkAgain')}
              isLoading={query.isFetching}
              onPress={query.refetch}
            />
          </StatusMessage>
        )
      }
    </QueryContent>
  );
}

function InvitationCard({ invitation }: { invitation: InvitationResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const acceptance = useAcceptInvitation(invitation);
  const { salonName, title, isCashier, expiresAt } = invitation;

  return (
    <IllustratedCard
      illustration="salon"
      title={salonName}
      message={t(isCashier ? 'salonSetup.join.invitedAsCashier' : 'salonSetup.join.invited', {
        title,
      })}
    >
      <Button
        label={t('salonSetup.join.accept')}
        aria-label={t('salonSetup.join.acceptLabel', { salonName })}
        disabled={!isOnline}
        isLoading={acceptance.isPending}
        onPress={acceptance.mutate}
      />
      <Text variant="secondary" align="center">
        {t('staff.invitations.validUntil', { time: formatDateTime(expiresAt) })}
      </Text>
    </IllustratedCard>
  );
}
