import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberListActions } from '../../components/members/MemberListActions';
import { MemberSearchList } from '../../components/members/MemberSearchList';
import { MerchantHeader } from '../../components/salon/MerchantHeader';
import { ChipGroup, Screen, StatusMessage } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [duplicatesOnly, setDuplicatesOnly] = useState(false);
  const filterOptions = [
    { value: false, label: t('common.all') },
    { value: true, label: t('members.list.duplicates') },
  ];
  const noDuplicates = (
    <StatusMessage
      icon="checkmark-done-outline"
      tone="success"
      title={t('members.list.noDuplicates')}
      message={t('members.list.noDuplicatesHint')}
    />
  );

  return (
    <Screen header={<MerchantHeader />} isScrollable={false}>
      <MemberSearchList
        filters={{ duplicatesOnly }}
        filterControl={
          <ChipGroup
            label={t('members.list.filter')}
            options={filterOptions}
            value={duplicatesOnly}
            onChange={setDuplicatesOnly}
          />
        }
        header={<MemberListActions />}
        emptyState={duplicatesOnly ? noDuplicates : undefined}
        onSelect={(userId) => navigation.navigate('MemberDetail', { userId })}
      />
    </Screen>
  );
}
