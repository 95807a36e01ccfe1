import { useTranslation } from 'react-i18next';

import type { TopupResponse } from '../../api/generated';
import { useSecondsUntil } from '../../hooks/common/useServerTime';
import { formatMoney } from '../../utils/currency';
import { formatDuration } from '../../utils/dates';
import { ListRow, RowGroup } from '../ui';

interface PendingTopupCardProps {
  topup: TopupResponse;
  onPress: (topup: TopupResponse) => void;
}

export function PendingTopupCard({ topup, onPress }: PendingTopupCardProps) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsUntil(topup.expiresAt);
  if (secondsLeft === 0) return null;

  const duration = formatDuration(Math.ceil(secondsLeft / 60));
  return (
    <RowGroup>
      <ListRow
        icon={topup.code ? 'qr-code-outline' : 'time-outline'}
        iconTone="warning"
        title={t('topups.waiting', { amount: formatMoney(topup.amountCents) })}
        subtitle={topup.code ? t('topups.showCode', { duration }) : t('topups.pending.title')}
        onPress={() => onPress(topup)}
      />
    </RowGroup>
  );
}
