import { useTranslation } from 'react-i18next';

import { MemberCodeScanner } from '../../components/members/MemberCodeScanner';
import { CheckoutScanner } from '../../components/orders/checkout/CheckoutScanner';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { Screen, StackHeader } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';

export function ScanMemberScreen({ navigation, route }: RootScreenProps<'ScanMember'>) {
  const { t } = useTranslation();
  if (route.params.destination === 'NewOrder') {
    return (
      <Screen header={<StackHeader title={t('checkout.scan.title')} />}>
        <SelectedBranchContent>
          {({ id }) => <CheckoutScanner branchId={id} />}
        </SelectedBranchContent>
      </Screen>
    );
  }
  return (
    <Screen header={<StackHeader title={t('members.scan.title')} />}>
      <MemberCodeScanner
        onScan={({ member }) => navigation.replace('MemberDetail', { userId: member.userId })}
      />
    </Screen>
  );
}
