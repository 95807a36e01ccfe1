import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/salon/RecordList';
import { InvitationRow } from '../../components/salon/staff/InvitationRow';
import { StaffRow } from '../../components/salon/staff/StaffRow';
import { StaleDataBanner } from '../../components/states/QueryStatus';
import { Button, Screen, StackHeader } from '../../components/ui';
import { useBranches } from '../../hooks/queries/branches';
import { useSalonStaff, useSentInvitations } from '../../hooks/queries/staff';
import type { RootScreenProps } from '../../types/navigation';

export function StaffScreen({ navigation }: RootScreenProps<'Staff'>) {
  const { t } = useTranslation();
  const staffQuery = useSalonStaff({ includesInactive: true });
  const invitationsQuery = useSentInvitations();
  const branches = useBranches().data;
  const team = staffQuery.data ?? [];
  const invitations = invitationsQuery.data ?? [];

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('staff.title')} />}
      footer={
        <Button
          icon="person-add-outline"
          label={t('staff.invitations.invite')}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    >
      <RecordList
        query={staffQuery}
        header={
          invitationsQuery.isError &&
          !staffQuery.isError && <StaleDataBanner query={invitationsQuery} />
        }
        sections={[
          {
            title: t('staff.team'),
            data: team
              .filter((staff) => staff.active)
              .map((staff) => <StaffRow key={staff.id} staff={staff} branches={branches} />),
          },
          {
            title: t('staff.invitations.title'),
            data: invitations.map((item) => <InvitationRow key={item.id} invitation={item} />),
          },
          {
            title: t('salonSetup.records.deactivatedGroup'),
            data: team
              .filter((staff) => !staff.active)
              .map((staff) => <StaffRow key={staff.id} staff={staff} />),
          },
        ]}
        onRefresh={() => Promise.all([staffQuery.refetch(), invitationsQuery.refetch()])}
      />
    </Screen>
  );
}
