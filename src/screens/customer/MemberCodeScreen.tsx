import { useTranslation } from 'react-i18next';

import { ShortCodeCardSkeleton } from '../../components/domain/ShortCodeDisplay';
import { MemberCodeCard } from '../../components/members/MemberCodeCard';
import { OpenOrderCard } from '../../components/orders/OpenOrderCard';
import { QueryContent } from '../../components/states/QueryContent';
import { ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useMemberCode } from '../../hooks/queries/members';
import { useSummary } from '../../hooks/queries/summary';

export function MemberCodeScreen() {
  const { t } = useTranslation();
  const codeQuery = useMemberCode();
  const openOrders = useSummary().data?.openOrders ?? [];
  return (
    <Screen header={<StackHeader title={t('members.code.title')} />}>
      {openOrders.map((order) => (
        <OpenOrderCard key={order.id} order={order} />
      ))}
      <QueryContent query={codeQuery} skeleton={<ShortCodeCardSkeleton />}>
        {(memberCode) => <MemberCodeCard memberCode={memberCode} />}
      </QueryContent>
      <RowGroup>
        <ListRow
          icon="receipt-outline"
          title={t('members.code.benefit')}
          subtitle={t('members.code.benefitDetail')}
        />
        <ListRow
          icon="eye-off-outline"
          title={t('members.code.privacy')}
          subtitle={t('members.code.privacyDetail')}
        />
      </RowGroup>
    </Screen>
  );
}
