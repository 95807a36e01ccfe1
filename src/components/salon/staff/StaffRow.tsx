import { useTranslation } from 'react-i18next';

import type { BranchResponse, StaffResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { Badge, ListRow } from '../../ui';

interface StaffRowProps {
  staff: StaffResponse;
  /** The salon's active branches. Without them, the row omits where the person works. */
  branches?: BranchResponse[];
}

export function StaffRow({ staff, branches }: StaffRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      leading={<StaffAvatar staff={staff} />}
      title={staff.displayName}
      subtitle={joinDetails(staff.title, branches && formatAssignments(staff, branches))}
      badge={
        staff.active &&
        staff.isCashier && <Badge label={t(staff.isOwner ? 'staff.you' : 'staff.cashier')} />
      }
      onPress={() => navigation.navigate('StaffForm', { staffId: staff.id })}
    />
  );
}

function formatAssignments({ branchIds }: StaffResponse, branches: BranchResponse[]): string {
  const names = branches.filter(({ id }) => branchIds.includes(id)).map(({ name }) => name);
  if (names.length > 1 && names.length === branches.length) {
    return i18n.t('branches.switcher.allBranches');
  }
  return names.join(', ') || i18n.t('staff.noBranch');
}
