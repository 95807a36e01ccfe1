import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberSummaryResponse } from '../../../api/generated';
import { useDebouncedValue } from '../../../hooks/common/useDebouncedValue';
import { useMemberSearch } from '../../../hooks/queries/members';
import { MemberRow } from '../../members/MemberRow';
import { Button, GroupHeading, RowGroup } from '../../ui';

const MATCH_COUNT_STEP = 5;

interface MemberMatchesProps {
  /** A name or a phone number. */
  search: string;
  onSelect: (member: MemberSummaryResponse) => void;
}

/** Offers the members who match `search`, so that a returning one is not created twice. */
export function MemberMatches({ search, onSelect }: MemberMatchesProps) {
  const { t } = useTranslation();
  const query = useMemberSearch(useDebouncedValue(search));
  const [shownCount, setShownCount] = useState(MATCH_COUNT_STEP);
  const members = query.data ?? [];
  if (members.length === 0) return null;

  function showMore() {
    const nextCount = shownCount + MATCH_COUNT_STEP;
    setShownCount(nextCount);
    if (nextCount > members.length && query.hasNextPage) void query.fetchNextPage();
  }

  return (
    <>
      <GroupHeading title={t('queueConsole.walkIn.matchesHeading')} />
      <RowGroup>
        {members.slice(0, shownCount).map((member) => (
          <MemberRow key={member.userId} member={member} onPress={() => onSelect(member)} />
        ))}
      </RowGroup>
      {(members.length > shownCount || query.hasNextPage) && (
        <Button variant="link" label={t('queueConsole.showMore')} onPress={showMore} />
      )}
    </>
  );
}
