import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '../../api/generated';
import { ListRow, RowGroup } from '../ui';

export function MemberNote({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  if (!member.note) return null;
  return (
    <RowGroup>
      <ListRow icon="document-text-outline" title={t('members.form.note')} subtitle={member.note} />
    </RowGroup>
  );
}
