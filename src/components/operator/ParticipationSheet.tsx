import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementBalanceResponse } from '../../api/generated';
import { useUpdateSalonTerms } from '../../hooks/queries/operator';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmSheet } from '../forms/ConfirmSheet';

interface ParticipationSheetProps {
  settlementBalance: SettlementBalanceResponse;
  onClose: () => void;
}

/** Suspends a participating salon, or restores a suspended one. */
export function ParticipationSheet({ settlementBalance, onClose }: ParticipationSheetProps) {
  const { t } = useTranslation();
  const updateTerms = useUpdateSalonTerms(settlementBalance.id);
  // Fixed on opening, so that a retry after a lost response does not reverse the action.
  const [action] = useState<'suspend' | 'restore'>(
    settlementBalance.participating ? 'suspend' : 'restore',
  );

  const onSuccess = () => {
    onClose();
    showSuccessToast(t(`operator.${action}.done`));
  };

  return (
    <ConfirmSheet
      title={t(`operator.${action}.title`, { salonName: settlementBalance.name })}
      message={t(`operator.${action}.message`)}
      confirmLabel={t(`operator.${action}.action`)}
      variant={action === 'suspend' ? 'danger' : 'primary'}
      isLoading={updateTerms.isPending}
      errorMessage={updateTerms.error?.message}
      onConfirm={() => updateTerms.mutate({ participating: action === 'restore' }, { onSuccess })}
      onClose={onClose}
    />
  );
}
