import { useTranslation } from 'react-i18next';

import { formatMemberDetails } from './memberText';
import type { MemberSummaryResponse } from '../../api/generated';
import { Badge, InitialsCircle, ListRow } from '../ui';

interface MemberRowProps {
  member: MemberSummaryResponse;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <InitialsCircle name={member.displayName} tone={member.isGuest ? 'neutral' : 'accent'} />
      }
      title={member.displayName}
      subtitle={formatMemberDetails(member)}
      trailing={
        member.isPossibleDuplicate && <Badge tone="warning" label={t('members.duplicateBadge')} />
      }
      onPress={onPress}
    />
  );
}
