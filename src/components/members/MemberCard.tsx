import { useTranslation } from 'react-i18next';

import { formatMemberPhone } from './memberText';
import type { MemberResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useIsCashierFor } from '../../hooks/queries/profile';
import { sizes } from '../../theme';
import { formatDate } from '../../utils/dates';
import {
  Badge,
  Button,
  Column,
  GradientCard,
  InitialsCircle,
  ListRow,
  Row,
  RowGroup,
  Text,
} from '../ui';

export function MemberCard({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCashier = useIsCashierFor(member.userId);
  const { userId, displayName, lastVisitAt } = member;

  return (
    <GradientCard>
      <Row>
        <InitialsCircle name={displayName} tone="onGradient" size={sizes.header} />
        <Column grow>
          <Text role="heading" variant="title" color="onPrimary">
            {displayName}
          </Text>
          <Text selectable variant="secondary" color="onGradientMuted">
            {formatMemberPhone(member)}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Badge
          tone="onGradient"
          label={t(member.isGuest ? 'members.detail.guestSince' : 'members.detail.memberSince', {
            month: formatDate(member.joinedAt, 'MMM yyyy'),
          })}
        />
        {lastVisitAt && (
          <Badge
            tone="onGradient"
            label={t('members.detail.lastVisit', { date: formatDate(lastVisitAt) })}
          />
        )}
      </Row>
      <Row wrap gap="sm">
        <Button
          grow
          isCompact
          variant="onGradient"
          icon="receipt-outline"
          label={t('members.detail.newOrder')}
          onPress={() => navigation.navigate('NewOrder', { userId })}
        />
        {isCashier && (
          <Button
            grow
            isCompact
            variant="onGradientSecondary"
            label={t('members.detail.issueCard')}
            onPress={() => navigation.navigate('IssueCard', { userId })}
          />
        )}
      </Row>
    </GradientCard>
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
