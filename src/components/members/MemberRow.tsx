import { useTranslation } from 'react-i18next';

import { formatMemberDetails } from './memberText';
import type { MemberSummaryResponse } from '../../api/generated';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, ListRow } from '../ui';

interface MemberRowProps {
  member: MemberSummaryResponse;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const { displayName, isGuest, isPossibleDuplicate } = member;
  return (
    <ListRow
      leading={<Avatar personId={member.userId} name={displayName} />}
      title={displayName}
      subtitle={joinDetails(
        formatMemberDetails(member),
        isPossibleDuplicate && t('members.possibleDuplicate'),
      )}
      badge={isGuest && <Badge tone="neutral" label={t('members.guest')} />}
      onPress={onPress}
    />
  );
}
