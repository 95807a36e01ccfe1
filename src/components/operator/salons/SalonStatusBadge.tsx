import { useTranslation } from 'react-i18next';

import type { SalonStatus } from '../../../api/generated';
import type { Tone } from '../../../theme';
import { Badge } from '../../ui';

const STATUS_TONES: Record<SalonStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  suspended: 'danger',
  closed: 'neutral',
};

export function SalonStatusBadge({ status }: { status: SalonStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`approval.status.${status}`)} />;
}
