import { useTranslation } from 'react-i18next';

import { useMemberHairProfile } from '../../../hooks/queries/hairProfiles';
import { Badge, Banner, Card, Column, IconCircle, Row, Text } from '../../ui';

/** A member's hair profile for staff. Renders nothing when the salon has none to read. */
export function MemberHairProfile({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { data: profile, isError, refetch } = useMemberHairProfile(userId);

  if (isError) {
    return (
      <Banner
        tone="danger"
        message={t('account.hairProfile.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!profile) return null;
  return (
    <Card>
      <Row>
        <IconCircle icon="sparkles-outline" />
        <Column grow gap="xs">
          <Text role="heading" variant="cardTitle">
            {t('account.hairProfile.title')}
          </Text>
          <Row wrap gap="xs">
            <Badge label={t(`account.hairProfile.summaries.${profile.length}`)} />
            <Badge label={t(`account.hairProfile.summaries.${profile.scalp}`)} />
          </Row>
        </Column>
      </Row>
      {profile.notes ? <Text selectable>{profile.notes}</Text> : null}
    </Card>
  );
}
