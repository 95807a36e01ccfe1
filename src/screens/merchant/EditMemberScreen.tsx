import { useTranslation } from 'react-i18next';

import { GuestForm, MemberNoteForm } from '../../components/members/MemberForms';
import { MemberLoader } from '../../components/members/MemberLoader';
import type { RootScreenProps } from '../../types/navigation';

export function EditMemberScreen({ route }: RootScreenProps<'EditMember'>) {
  const { t } = useTranslation();
  return (
    <MemberLoader userId={route.params.userId} title={t('members.detail.title')}>
      {(member) =>
        member.isGuest ? <GuestForm guest={member} /> : <MemberNoteForm member={member} />
      }
    </MemberLoader>
  );
}
