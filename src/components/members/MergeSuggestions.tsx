import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import type { MemberResponse, MemberSummaryResponse } from '../../api/generated';
import { GroupHeading, RowGroup, Text } from '../ui';

interface MergeSuggestionsProps {
  guest: MemberResponse;
  onSelect: (otherGuest: MemberSummaryResponse) => void;
}

export function MergeSuggestions({ guest, onSelect }: MergeSuggestionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textMuted">{t('members.merge.instruction', { name: guest.displayName })}</Text>
      {guest.isPossibleDuplicate && (
        <>
          <GroupHeading title={t('members.merge.samePhone')} />
          <RowGroup>
            {guest.possibleDuplicates.map((duplicate) => (
              <MemberRow
                key={duplicate.userId}
                member={duplicate}
                onPress={() => onSelect(duplicate)}
              />
            ))}
          </RowGroup>
          <GroupHeading title={t('members.merge.allGuests')} />
        </>
      )}
    </>
  );
}
