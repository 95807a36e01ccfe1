import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/states/PagedList';
import { ListRow, Screen, StackHeader, StatusMessage, Text } from '../../components/ui';
import { useBlockedRefunds } from '../../hooks/queries/operator';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function BlockedRefundsScreen({ navigation }: RootScreenProps<'BlockedRefunds'>) {
  const { t } = useTranslation();
  const refundsQuery = useBlockedRefunds();

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('operator.blockedRefunds.title')} />}
    >
      <PagedList
        isGrouped
        query={refundsQuery}
        getKey={(refund) => refund.orderId}
        renderItem={({ orderId, customerName, salonName, blockedAt, amountCents }) => (
          <ListRow
            icon="return-up-back-outline"
            iconTone="warning"
            title={customerName}
            subtitle={joinDetails(salonName, formatDateTime(blockedAt))}
            trailing={<Text variant="cardTitle">{formatMoney(amountCents)}</Text>}
            onPress={() => navigation.navigate('OperatorOrder', { orderId })}
          />
        )}
        emptyState={
          <StatusMessage
            icon="checkmark-done-outline"
            title={t('operator.blockedRefunds.emptyTitle')}
            message={t('operator.blockedRefunds.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
