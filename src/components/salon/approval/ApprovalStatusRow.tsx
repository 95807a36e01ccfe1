import { useTranslation } from 'react-i18next';

import type { SalonApprovalResponse } from '../../../api/generated';
import { useOperatorName } from '../../../hooks/queries/settings';
import { ListRow, type ListRowProps } from '../../ui';

const STAGE_ICONS = {
  detailsRequired: { icon: 'document-text-outline', iconTone: 'warning' },
  pending: { icon: 'hourglass-outline', iconTone: 'warning' },
  declined: { icon: 'close-circle-outline', iconTone: 'danger' },
  suspended: { icon: 'pause-outline', iconTone: 'danger' },
  changePending: { icon: 'hourglass-outline', iconTone: 'accent' },
  approved: { icon: 'shield-checkmark-outline', iconTone: 'success' },
} as const;

export function getApprovalStage({
  status,
  unapprovedApplication,
}: SalonApprovalResponse): keyof typeof STAGE_ICONS {
  if (status === 'suspended') return 'suspended';
  if (unapprovedApplication?.status === 'declined') return 'declined';
  if (status === 'approved') return unapprovedApplication ? 'changePending' : 'approved';
  return unapprovedApplication ? 'pending' : 'detailsRequired';
}

interface ApprovalStatusRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  approval: SalonApprovalResponse;
}

export function ApprovalStatusRow({ approval, ...rowProps }: ApprovalStatusRowProps) {
  const { t } = useTranslation();
  const stage = getApprovalStage(approval);
  const values = {
    operatorName: useOperatorName(),
    reason: approval.unapprovedApplication?.declineReason ?? '',
  };
  return (
    <ListRow
      {...STAGE_ICONS[stage]}
      title={t(`approval.notice.${stage}.title`, values)}
      subtitle={t(`approval.notice.${stage}.message`, values)}
      {...rowProps}
    />
  );
}
