import { useTranslation } from 'react-i18next';

import type { MemberSummaryResponse } from '../../../api/generated';
import { useDebouncedValue } from '../../../hooks/common/useDebouncedValue';
import { useMemberSearch } from '../../../hooks/queries/members';
import { MemberRow } from '../../members/MemberRow';
import { GroupHeading, RowGroup } from '../../ui';

const MAX_MATCH_COUNT = 3;

interface GuestMatchesProps {
  name: string;
  onSelect: (guest: MemberSummaryResponse) => void;
}

/** Offers the salon's guests who match `name`, so that a returning one is not created twice. */
export function GuestMatches({ name, onSelect }: GuestMatchesProps) {
  const { t } = useTranslation();
  const { data: guests = [] } = useMemberSearch(useDebouncedValue(name), { guestsOnly: true });
  if (guests.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('queueConsole.walkIn.matchesHeading')} />
      <RowGroup>
        {guests.slice(0, MAX_MATCH_COUNT).map((guest) => (
          <MemberRow key={guest.userId} member={guest} onPress={() => onSelect(guest)} />
        ))}
      </RowGroup>
    </>
  );
}
