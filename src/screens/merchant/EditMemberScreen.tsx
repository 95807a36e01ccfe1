import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms/FormLoader';
import { GuestForm, MemberNoteForm } from '../../components/members/MemberForms';
import { useMember } from '../../hooks/queries/members';
import type { RootScreenProps } from '../../types/navigation';

export function EditMemberScreen({ route }: RootScreenProps<'EditMember'>) {
  const { t } = useTranslation();
  const query = useMember(route.params.userId);
  return (
    <FormLoader title={t('members.detail.title')} query={query}>
      {(member) =>
        member.isGuest ? <GuestForm guest={member} /> : <MemberNoteForm member={member} />
      }
    </FormLoader>
  );
}
