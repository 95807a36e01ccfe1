import { useTranslation } from 'react-i18next';

import { formatMemberDetails } from './memberText';
import type { MemberSummaryResponse } from '../../api/generated';
import { joinDetails } from '../../utils/text';
import { InitialsCircle, ListRow } from '../ui';

interface MemberRowProps {
  member: MemberSummaryResponse;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const { displayName, isGuest, isPossibleDuplicate } = member;
  const defaultTone = isGuest ? 'neutral' : 'accent';
  return (
    <ListRow
      leading={
        <InitialsCircle name={displayName} tone={isPossibleDuplicate ? 'warning' : defaultTone} />
      }
      title={displayName}
      subtitle={joinDetails(
        formatMemberDetails(member),
        isPossibleDuplicate && t('members.possibleDuplicate'),
      )}
      onPress={onPress}
    />
  );
}
