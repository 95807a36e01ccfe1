import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalonPositionResponse } from '../../api/generated';
import { useUpdateSalonTerms } from '../../hooks/operator';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmSheet } from '../forms/ConfirmSheet';

interface ParticipationSheetProps {
  position: SalonPositionResponse;
  onClose: () => void;
}

/** Suspends a participating salon, or restores a suspended one. */
export function ParticipationSheet({ position, onClose }: ParticipationSheetProps) {
  const { t } = useTranslation();
  const updateTerms = useUpdateSalonTerms(position.id);
  // Fixed on opening, so that a retry after a lost response does not reverse the action.
  const [action] = useState<'suspend' | 'restore'>(position.participating ? 'suspend' : 'restore');

  const onSuccess = () => {
    onClose();
    showSuccessToast(t(`operator.${action}.done`));
  };

  return (
    <ConfirmSheet
      title={t(`operator.${action}.title`, { salonName: position.name })}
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
