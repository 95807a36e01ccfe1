import { useTranslation } from 'react-i18next';

import { formatMemberPhone } from './memberText';
import type { MemberResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { sizes } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Avatar, Badge, Button, Card, Column, ListRow, Row, RowGroup, Text } from '../ui';

export function MemberCard({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { userId, displayName, lastVisitAt } = member;

  return (
    <Card>
      <Row>
        <Avatar personId={userId} name={displayName} size={sizes.header} />
        <Column grow>
          <Text role="heading" variant="title">
            {displayName}
          </Text>
          <Text selectable variant="secondary">
            {formatMemberPhone(member)}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        {member.isGuest && <Badge tone="neutral" label={t('members.guest')} />}
        <Badge
          label={t('members.detail.memberSince', {
            month: formatDate(member.joinedAt, 'MMM yyyy'),
          })}
        />
        {lastVisitAt && (
          <Badge label={t('members.detail.lastVisit', { date: formatDate(lastVisitAt) })} />
        )}
      </Row>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          icon="receipt-outline"
          label={t('members.detail.newOrder')}
          onPress={() => navigation.navigate('NewOrder', { userId })}
        />
        {member.canIssueCard && (
          <Button
            grow
            isCompact
            variant="secondary"
            label={t('members.detail.issueCard')}
            onPress={() => navigation.navigate('IssueCard', { userId })}
          />
        )}
      </Row>
    </Card>
  );
}

export function MemberNote({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  if (!member.note) return null;
  return (
    <RowGroup>
      <ListRow icon="document-text-outline" title={t('members.form.note')} subtitle={member.note} />
    </RowGroup>
  );
}
