import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useProfile } from '../../hooks/queries/profile';
import { sizes } from '../../theme';
import { formatDate } from '../../utils/dates';
import { OwnAvatar } from '../domain/StaffAvatar';
import { QueryContent } from '../states/QueryContent';
import { Badge, Button, Card, Column, Row, SkeletonCards, Text } from '../ui';

/** The signed-in user. `jobTitle` replaces the month in which they joined. */
export function ProfileCard({ jobTitle }: { jobTitle?: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <QueryContent query={useProfile()} skeleton={<SkeletonCards cardCount={1} />}>
      {(user) => (
        <Card>
          <ContactDetails user={user} />
          <Row wrap justify="space-between">
            <Badge
              tone="neutral"
              label={
                jobTitle ??
                t('account.profile.memberSince', { month: formatDate(user.createdAt, 'MMM yyyy') })
              }
            />
            <Button
              isCompact
              variant="secondary"
              icon="create-outline"
              label={t('account.profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          </Row>
        </Card>
      )}
    </QueryContent>
  );
}

function ContactDetails({ user }: { user: UserResponse }) {
  return (
    <Row>
      <OwnAvatar user={user} size={sizes.header} />
      <Column grow>
        <Text variant="title" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {user.email}
        </Text>
        {user.phone ? <Text variant="secondary">{user.phone}</Text> : null}
      </Column>
    </Row>
  );
}
