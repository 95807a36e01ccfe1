import { useTranslation } from 'react-i18next';

import type { HairProfileResponse } from '../../api/generated';
import { DeleteHairProfileButton } from '../../components/members/hairProfile/DeleteHairProfileButton';
import { HairProfileSalons } from '../../components/members/hairProfile/HairProfileSalons';
import { QueryContent } from '../../components/states/QueryContent';
import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  StackHeader,
  StatusMessage,
  Text,
} from '../../components/ui';
import { useHairProfile } from '../../hooks/queries/hairProfiles';
import type { RootScreenProps } from '../../types/navigation';

export function HairProfileScreen({ navigation }: RootScreenProps<'HairProfile'>) {
  const { t } = useTranslation();
  const query = useHairProfile();
  const openForm = () => navigation.navigate('EditHairProfile');

  return (
    <Screen
      header={<StackHeader title={t('account.hairProfile.title')} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {({ profile, salons }) =>
          profile ? (
            <>
              <HairProfileCard profile={profile} onEdit={openForm} />
              <HairProfileSalons salons={salons} />
              <DeleteHairProfileButton />
            </>
          ) : (
            <StatusMessage
              illustration="hair"
              title={t('account.hairProfile.emptyTitle')}
              message={t('account.hairProfile.emptyMessage')}
              action={{ label: t('account.hairProfile.create'), onPress: openForm }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function HairProfileCard({
  profile,
  onEdit,
}: {
  profile: HairProfileResponse;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row align="flex-start">
        <Attribute
          label={t('account.hairProfile.length')}
          value={t(`account.hairProfile.choices.${profile.length}`)}
        />
        <Attribute
          label={t('account.hairProfile.scalp')}
          value={t(`account.hairProfile.choices.${profile.scalp}`)}
        />
      </Row>
      {profile.notes ? <Text>{profile.notes}</Text> : null}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('account.hairProfile.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}

function Attribute({ label, value }: { label: string; value: string }) {
  return (
    <Column grow>
      <Text variant="secondary">{label}</Text>
      <Text variant="title">{value}</Text>
    </Column>
  );
}
