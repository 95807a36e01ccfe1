import { useTranslation } from 'react-i18next';

import {
  CustomerAuditEntryList,
  CustomerOrderList,
  CustomerWalletEntryList,
} from '../../components/operator/support/CustomerHistory';
import { Screen, StackHeader } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';

const LIST_COMPONENTS = {
  walletEntries: CustomerWalletEntryList,
  orders: CustomerOrderList,
  auditEntries: CustomerAuditEntryList,
};

export function CustomerHistoryScreen({ route }: RootScreenProps<'CustomerHistory'>) {
  const { t } = useTranslation();
  const { userId, list } = route.params;
  const HistoryList = LIST_COMPONENTS[list];
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t(`operatorSupport.history.${list}`)} />}
    >
      <HistoryList userId={userId} />
    </Screen>
  );
}
