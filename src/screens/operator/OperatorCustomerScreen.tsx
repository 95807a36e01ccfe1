import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from '../../components/domain/MetricCard';
import { CustomerOverview } from '../../components/operator/support/CustomerOverview';
import { QueryContent } from '../../components/states/QueryContent';
import { GroupHeading, ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useCustomer } from '../../hooks/queries/support';
import type { RootScreenProps } from '../../types/navigation';

const HISTORY_ROWS = [
  { list: 'walletEntries', icon: 'swap-vertical-outline' },
  { list: 'orders', icon: 'receipt-outline' },
  { list: 'auditEntries', icon: 'time-outline' },
] as const;

export function OperatorCustomerScreen({ route, navigation }: RootScreenProps<'OperatorCustomer'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const customerQuery = useCustomer(userId);

  return (
    <Screen
      header={<StackHeader title={t('operatorSupport.customer.title')} />}
      onRefresh={customerQuery.refetch}
    >
      <QueryContent query={customerQuery} skeleton={<ReportSkeleton />}>
        {(customer) => (
          <>
            <CustomerOverview customer={customer} />
            <GroupHeading title={t('operatorSupport.history.title')} />
            <RowGroup>
              {HISTORY_ROWS.map(({ list, icon }) => (
                <ListRow
                  key={list}
                  icon={icon}
                  title={t(`operatorSupport.history.${list}`)}
                  onPress={() => navigation.navigate('CustomerHistory', { userId, list })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
