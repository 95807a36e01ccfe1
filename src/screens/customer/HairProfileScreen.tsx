import { useTranslation } from 'react-i18next';

import { DeleteHairProfileButton } from '../../components/members/hairProfile/DeleteHairProfileButton';
import {
  HairProfileCard,
  HairProfileSkeleton,
} from '../../components/members/hairProfile/HairProfileCard';
import { HairProfileSalons } from '../../components/members/hairProfile/HairProfileSalons';
import { OwnVisitNotes } from '../../components/members/hairProfile/VisitNoteHistory';
import { QueryContent } from '../../components/states/QueryContent';
import { QueryFallback } from '../../components/states/QueryStatus';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useHairProfile, useOwnVisitNotes } from '../../hooks/queries/hairProfiles';
import type { RootScreenProps } from '../../types/navigation';

export function HairProfileScreen({ navigation }: RootScreenProps<'HairProfile'>) {
  const { t } = useTranslation();
  const profileQuery = useHairProfile();
  const notesQuery = useOwnVisitNotes();
  const openForm = () => navigation.navigate('EditHairProfile');
  const emptyState = notesQuery.data ? (
    <StatusMessage
      illustration="hair"
      title={t('account.hairProfile.emptyTitle')}
      message={t('account.hairProfile.emptyMessage')}
      action={{ label: t('account.hairProfile.create'), onPress: openForm }}
    />
  ) : (
    <QueryFallback query={notesQuery} skeleton={<HairProfileSkeleton />} />
  );

  return (
    <Screen
      header={<StackHeader title={t('account.hairProfile.title')} />}
      onRefresh={() => Promise.all([profileQuery.refetch(), notesQuery.refetch()])}
    >
      <QueryContent query={profileQuery} skeleton={<HairProfileSkeleton />}>
        {({ profile, salons }) =>
          profile || notesQuery.data?.length ? (
            <>
              <HairProfileCard profile={profile} onEdit={openForm} />
              <OwnVisitNotes query={notesQuery} />
              <HairProfileSalons salons={salons} />
              <DeleteHairProfileButton />
            </>
          ) : (
            emptyState
          )
        }
      </QueryContent>
    </Screen>
  );
}
