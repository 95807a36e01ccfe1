import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../../hooks/common/useServerTime';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { i18n } from '../../../i18n';
import { formatDuration } from '../../../utils/dates';
import { ListRow, RowGroup } from '../../ui';

interface UnpaidOrdersRowProps {
  count: number;
  oldestCreatedAt: string;
}

export function UnpaidOrdersRow({ count, oldestCreatedAt }: UnpaidOrdersRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const ageMinutes = differenceInMinutes(useServerTime(30_000), oldestCreatedAt);
  return (
    <RowGroup>
      <ListRow
        icon="receipt-outline"
        iconTone="warning"
        title={t('checkout.unpaid.count', { count })}
        subtitle={t('checkout.unpaid.sent', { count, age: formatAge(ageMinutes) })}
        onPress={() => navigation.navigate('UnpaidOrders')}
      />
    </RowGroup>
  );
}

function formatAge(minutes: number): string {
  if (minutes < 1) return i18n.t('checkout.unpaid.justNow');
  return minutes < minutesInDay
    ? i18n.t('checkout.unpaid.durationAgo', { duration: formatDuration(minutes) })
    : i18n.t('checkout.unpaid.daysAgo', { count: Math.floor(minutes / minutesInDay) });
}
