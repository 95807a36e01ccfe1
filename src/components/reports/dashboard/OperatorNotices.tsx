import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalonStatus } from '../../../api/generated';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { useRefetchOnFocus } from '../../../hooks/navigation/useRefetchOnFocus';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSettlementBalance } from '../../../hooks/queries/reports';
import { useSalonApproval } from '../../../hooks/queries/salons';
import { useOperatorName } from '../../../hooks/queries/settings';
import { formatMoney } from '../../../utils/currency';
import { ApprovalStatusRow, getApprovalStage } from '../../salon/approval/ApprovalStatusRow';
import { IconButton, ListRow, RowGroup } from '../../ui';

/** What the owner must know or do about the salon's approval, bank account and credit limit. */
export function OperatorNotices() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const operatorName = useOperatorName();
  const approvalQuery = useSalonApproval();
  const balanceQuery = useSettlementBalance();
  useRefetchOnFocus(approvalQuery);
  useRefetchOnFocus(balanceQuery);
  const approval = approvalQuery.data;
  const balance = balanceQuery.data;
  const { wasUnapproved, dismissApproval } = useApprovalHistory(approval?.status);
  if (!approval || !balance) return null;

  const isApproved = getApprovalStage(approval) === 'approved';
  const needsBankAccount = isApproved && !approval.approvedApplication && balance.owedCents > 0;
  if (isApproved && !wasUnapproved && !needsBankAccount && !balance.isNearCreditLimit) return null;

  const openDetails = () => navigation.navigate('BusinessDetails');
  return (
    <RowGroup>
      {!isApproved && <ApprovalStatusRow approval={approval} onPress={openDetails} />}
      {isApproved && wasUnapproved && (
        <ApprovalStatusRow
          approval={approval}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('approval.notice.dismiss')}
              onPress={dismissApproval}
            />
          }
        />
      )}
      {needsBankAccount && (
        <ListRow
          icon="business-outline"
          iconTone="warning"
          title={t('approval.notice.bankAccountRequired.title')}
          subtitle={t('approval.notice.bankAccountRequired.message', {
            operatorName,
            amount: formatMoney(balance.owedCents),
          })}
          onPress={openDetails}
        />
      )}
      {balance.isNearCreditLimit && (
        <ListRow
          icon="speedometer-outline"
          iconTone="warning"
          title={t('approval.notice.nearCreditLimit.title', {
            amount: formatMoney(balance.availableCreditCents),
          })}
          subtitle={t('approval.notice.nearCreditLimit.message', { operatorName })}
          onPress={() => navigation.navigate('SettlementStatement')}
        />
      )}
    </RowGroup>
  );
}

/** Stores whether `status` was ever not 'approved', so that the approval is announced once. */
function useApprovalHistory(status: SalonStatus | undefined) {
  const { salonId } = useEmployment();
  const [wasUnapproved, setWasUnapproved] = useStoredValue<boolean>(`unapproved:${salonId}`);
  useEffect(() => {
    if (status && status !== 'approved') setWasUnapproved(true);
  }, [status, setWasUnapproved]);
  return { wasUnapproved: Boolean(wasUnapproved), dismissApproval: () => setWasUnapproved(false) };
}
