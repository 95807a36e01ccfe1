import { useTranslation } from 'react-i18next';

import { RecordGroup } from '../../components/merchant/RecordGroup';
import { InvitationRow } from '../../components/staff/InvitationRow';
import { StaffRow } from '../../components/staff/StaffRow';
import { QueryContent } from '../../components/states/QueryContent';
import { StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, Screen, StackHeader } from '../../components/ui';
import { useBranches } from '../../hooks/branches';
import { useSentInvitations } from '../../hooks/invitations';
import { useSalonStaff } from '../../hooks/staff';
import type { RootScreenProps } from '../../types/navigation';

export function StaffScreen({ navigation }: RootScreenProps<'Staff'>) {
  const { t } = useTranslation();
  const staffQuery = useSalonStaff({ includesInactive: true });
  const invitationsQuery = useSentInvitations();
  const branches = useBranches().data;

  return (
    <Screen
      header={<StackHeader title={t('staff.title')} />}
      footer={
        <Button
          icon="person-add-outline"
          label={t('staff.invitations.invite')}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
      onRefresh={() => Promise.all([staffQuery.refetch(), invitationsQuery.refetch()])}
    >
      {invitationsQuery.isError && !staffQuery.isError && (
        <StaleDataBanner query={invitationsQuery} />
      )}
      <QueryContent query={staffQuery}>
        {(team) => (
          <>
            <RecordGroup
              title={t('staff.team')}
              records={team.filter((staff) => staff.active)}
              renderRow={(staff) => <StaffRow staff={staff} branches={branches} />}
            />
            <RecordGroup
              title={t('staff.invitations.title')}
              records={invitationsQuery.data ?? []}
              renderRow={(invitation) => <InvitationRow invitation={invitation} />}
            />
            <RecordGroup
              title={t('salonSetup.records.deactivatedGroup')}
              records={team.filter((staff) => !staff.active)}
              renderRow={(staff) => <StaffRow staff={staff} />}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
