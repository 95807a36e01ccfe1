import { MemberSearchList } from '../../components/members/MemberSearchList';
import { CheckoutOverview } from '../../components/orders/checkout/CheckoutOverview';
import { MerchantHeader } from '../../components/salon/MerchantHeader';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { Screen } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';

export function CheckoutScreen() {
  const navigation = useRootNavigation();
  const hasBranch = useSelectedBranch().branch !== undefined;
  return (
    <Screen header={<MerchantHeader />} isScrollable={!hasBranch}>
      <SelectedBranchContent>
        {(branch) => (
          <MemberSearchList
            header={<CheckoutOverview branchId={branch.id} />}
            onSelect={(userId) => navigation.navigate('NewOrder', { userId })}
          />
        )}
      </SelectedBranchContent>
    </Screen>
  );
}
