import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberSummaryResponse } from '../../api/generated';
import { MemberLoader } from '../../components/members/MemberLoader';
import { MemberSearchList } from '../../components/members/MemberSearchList';
import { MergeGuestsSheet } from '../../components/members/MergeGuestsSheet';
import { MergeSuggestions } from '../../components/members/MergeSuggestions';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';

export function MergeGuestScreen({ route }: RootScreenProps<'MergeGuest'>) {
  const { t } = useTranslation();
  const { guestId } = route.params;
  const [otherGuest, setOtherGuest] = useState<MemberSummaryResponse | null>(null);
  const title = t('members.merge.title');

  return (
    <MemberLoader userId={guestId} title={title}>
      {(guest) => (
        <Screen header={<StackHeader title={title} />} isScrollable={false}>
          <MemberSearchList
            filters={{ guestsOnly: true, excludedId: guestId }}
            header={<MergeSuggestions guest={guest} onSelect={setOtherGuest} />}
            emptyState={<StatusMessage icon="people-outline" title={t('members.merge.empty')} />}
            onSelect={(_userId, member) => setOtherGuest(member)}
          />
          {otherGuest && (
            <MergeGuestsSheet
              guest={guest}
              otherGuest={otherGuest}
              onClose={() => setOtherGuest(null)}
            />
          )}
        </Screen>
      )}
    </MemberLoader>
  );
}
