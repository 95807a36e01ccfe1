import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import type { MemberSummaryResponse } from '../../api/generated';
import { type MemberFilters, useMemberSearch } from '../../hooks/members';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { PagedList } from '../states/PagedList';
import { SearchField, StatusMessage } from '../ui';

interface MemberSearchListProps {
  onSelect: (userId: string, member: MemberSummaryResponse) => void;
  /** Shown below the search field while that is empty. */
  header?: ReactNode;
  filters?: MemberFilters;
  /** Stays visible during a search, which `filters` also narrows. */
  filterControl?: ReactNode;
  /** Replaces "No members yet". */
  emptyState?: ReactElement;
}

/** Place it in a `Screen` with `isScrollable={false}`. */
export function MemberSearchList({
  onSelect,
  header,
  filters,
  filterControl,
  emptyState,
}: MemberSearchListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const membersQuery = useMemberSearch(search, filters);

  const noResults = (
    <StatusMessage
      icon="search-outline"
      title={t('members.search.noResults', { search })}
      message={t('members.search.noResultsHint')}
    />
  );
  const noMembers = emptyState ?? (
    <StatusMessage
      icon="people-outline"
      title={t('members.search.empty')}
      message={t('members.search.emptyHint')}
    />
  );

  return (
    <PagedList
      isGrouped
      query={membersQuery}
      getKey={(member) => member.userId}
      renderItem={(member) => (
        <MemberRow member={member} onPress={() => onSelect(member.userId, member)} />
      )}
      header={
        <>
          <SearchField
            label={t('members.search.label')}
            value={searchText}
            onChange={setSearchText}
          />
          {searchText === '' && header}
          {filterControl}
        </>
      }
      emptyState={search ? noResults : noMembers}
    />
  );
}
