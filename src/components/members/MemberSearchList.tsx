import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import type { MemberSummaryResponse } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { type MemberFilters, useMemberSearch } from '../../hooks/queries/members';
import { PagedList } from '../states/PagedList';
import { SearchField, StatusMessage } from '../ui';

interface MemberSearchListProps {
  onSelect: (userId: string, member: MemberSummaryResponse) => void;
  /** Shown below the search field while that is empty. */
  header?: ReactNode;
  filters?: MemberFilters;
  /** Stays visible during a search, which `filters` also narrows. */
  filterControl?: ReactNode;
  /** Replaces "No members yet" and the offer to add a guest. */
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
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const membersQuery = useMemberSearch(search, filters);
  const isUnfiltered = !search && !emptyState && !membersQuery.isPlaceholderData;
  const hasNoMembers = isUnfiltered && membersQuery.data?.length === 0;

  const addGuestAction = {
    label: t('members.form.addTitle'),
    onPress: () => navigation.navigate('AddGuest'),
  };
  const noResults = (
    <StatusMessage
      icon="search-outline"
      title={t('members.search.noResults', { search })}
      message={t('members.search.noResultsHint')}
      action={emptyState ? undefined : addGuestAction}
    />
  );
  const noMembers = emptyState ?? (
    <StatusMessage
      illustration="people"
      title={t('members.search.empty')}
      message={t('members.search.emptyHint')}
      action={addGuestAction}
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
          {!hasNoMembers && filterControl}
        </>
      }
      emptyState={search ? noResults : noMembers}
    />
  );
}
