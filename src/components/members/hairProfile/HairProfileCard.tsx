import { useTranslation } from 'react-i18next';

import type { HairProfileResponse } from '../../../api/generated';
import { sizes, spacing } from '../../../theme';
import {
  Button,
  Card,
  Column,
  ListRow,
  Row,
  RowGroup,
  Separator,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../ui';

interface HairProfileCardProps {
  /** Null for a customer who has only visit notes. */
  profile: HairProfileResponse | null;
  onEdit: () => void;
}

export function HairProfileCard({ profile, onEdit }: HairProfileCardProps) {
  const { t } = useTranslation();
  if (!profile) {
    return (
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('account.hairProfile.addDetails')}
          subtitle={t('account.hairProfile.detail')}
          onPress={onEdit}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <Row align="flex-start">
        {(['length', 'scalp'] as const).map((name) => (
          <Column key={name} grow>
            <Text variant="secondary">{t(`account.hairProfile.${name}`)}</Text>
            <Text variant="title">{t(`account.hairProfile.choices.${profile[name]}`)}</Text>
          </Column>
        ))}
      </Row>
      {profile.notes ? (
        <>
          <Separator />
          <Text>{profile.notes}</Text>
        </>
      ) : null}
      <Button
        isCompact
        variant="secondary"
        icon="create-outline"
        label={t('account.hairProfile.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}

export function HairProfileSkeleton() {
  return (
    <>
      <Card>
        <Skeleton height={spacing.xxl} width="70%" />
        <Skeleton height={spacing.lg} />
        <Skeleton height={sizes.touchTarget} />
      </Card>
      <SkeletonRows rowCount={2} />
    </>
  );
}
