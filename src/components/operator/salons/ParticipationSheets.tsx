import { useTranslation } from 'react-i18next';

import type { OperatorSalonResponse } from '../../../api/generated';
import { useUpdateSalonTerms } from '../../../hooks/queries/operator';
import { showSuccessToast } from '../../../services/toasts';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';

interface SalonSheetProps {
  salon: OperatorSalonResponse;
  onClose: () => void;
}

export function SuspendSalonSheet({ salon, onClose }: SalonSheetProps) {
  const { t } = useTranslation();
  const updateTerms = useUpdateSalonTerms(salon.id);
  return (
    <ConfirmWithReasonSheet
      title={t('operator.suspend.title', { salonName: salon.name })}
      message={t('operator.suspend.message')}
      presets={t('operator.suspend.reasons', { returnObjects: true })}
      confirmLabel={t('operator.suspend.action')}
      successMessage={t('operator.suspend.done')}
      onConfirm={(reason) => updateTerms.mutateAsync({ participating: false, reason })}
      onClose={onClose}
    />
  );
}

export function RestoreSalonSheet({ salon, onClose }: SalonSheetProps) {
  const { t } = useTranslation();
  const updateTerms = useUpdateSalonTerms(salon.id);

  const onSuccess = () => {
    onClose();
    showSuccessToast(t('operator.restore.done'));
  };

  return (
    <ConfirmSheet
      variant="primary"
      title={t('operator.restore.title', { salonName: salon.name })}
      message={t('operator.restore.message')}
      confirmLabel={t('operator.restore.action')}
      isLoading={updateTerms.isPending}
      errorMessage={updateTerms.error?.message}
      onConfirm={() => updateTerms.mutate({ participating: true }, { onSuccess })}
      onClose={onClose}
    />
  );
}
