import { CheckoutOverview } from '../../components/checkout/CheckoutOverview';
import { MemberSearchList } from '../../components/members/MemberSearchList';
import { MerchantHeader } from '../../components/merchant/MerchantHeader';
import { SelectedBranchContent } from '../../components/merchant/SelectedBranchContent';
import { Screen } from '../../components/ui';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSelectedBranch } from '../../hooks/useSelectedBranch';

export function CheckoutScreen() {
  const navigation = useRootNavigation();
  const hasBranch = useSelectedBranch().branch !== undefined;
  return (
    <Screen header={<MerchantHeader />} isScrollable={!hasBranch}>
      <SelectedBranchContent>
        {(branch) => (
          <MemberSearchList
            header={<CheckoutOverview branchId={branch.id} />}
            onSelect={(userId) => navigation.navigate('NewBill', { userId })}
          />
        )}
      </SelectedBranchContent>
    </Screen>
  );
}
