import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { ListRow, RowGroup } from '../ui';

export function GuestActions({ guest }: { guest: MemberResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { userId: guestId, displayName: guestName, possibleDuplicates } = guest;
  const [duplicate] = possibleDuplicates;

  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        title={t('members.link.title')}
        subtitle={t('members.link.summary')}
        onPress={() => navigation.navigate('LinkGuest', { guestId, guestName })}
      />
      <ListRow
        icon="git-merge-outline"
        iconTone={duplicate ? 'warning' : 'accent'}
        title={t('members.merge.title')}
        subtitle={
          duplicate
            ? t('members.detail.sharesPhone', {
                name: duplicate.displayName,
                count: possibleDuplicates.length,
              })
            : t('members.merge.summary')
        }
        onPress={() => navigation.navigate('MergeGuest', { guestId })}
      />
    </RowGroup>
  );
}
