import { useTranslation } from 'react-i18next';

import type { DeletionBlocker, DeletionBlockerReason } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useOperatorName } from '../../hooks/queries/settings';
import { formatDateTime } from '../../utils/dates';
import { ListRow, type ListRowProps } from '../ui';

/** A step that must precede account deletion. It opens the screen where that step is done. */
export function DeletionBlockerRow({ reason, recordId, endsAt }: DeletionBlocker) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const { navigate } = useRootNavigation();
  const propsByReason: Record<DeletionBlockerReason, Pick<ListRowProps, 'icon' | 'onPress'>> = {
    active_ticket: {
      icon: 'ticket-outline',
      onPress: () => navigate('Ticket', { ticketId: recordId }),
    },
    open_bill: { icon: 'receipt-outline', onPress: () => navigate('Pay', { orderId: recordId }) },
    pin_not_set: { icon: 'lock-closed-outline', onPress: () => navigate('SetPin') },
    recent_pin_reset: { icon: 'time-outline' },
    unused_salon_cards: { icon: 'albums-outline', onPress: () => navigate('Transactions') },
    pending_salon_refund: {
      icon: 'return-up-back-outline',
      onPress: () => navigate('OrderDetail', { orderId: recordId }),
    },
    running_import: { icon: 'cloud-upload-outline' },
    active_branches: { icon: 'storefront-outline', onPress: () => navigate('Branches') },
    unsettled_salon: { icon: 'swap-horizontal-outline', onPress: () => navigate('Reports') },
  };

  return (
    <ListRow
      iconTone="warning"
      title={t(`account.deletion.blockers.${reason}.title`, { operatorName })}
      subtitle={t(`account.deletion.blockers.${reason}.detail`, {
        time: endsAt ? formatDateTime(endsAt) : '',
      })}
      {...propsByReason[reason]}
    />
  );
}
