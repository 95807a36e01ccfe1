import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton, type MutationById } from './DestructiveButton';
import type { RemovalResponse } from '../../api/generated';
import type { SalonRecord } from '../../hooks/useSalonRecords';
import type { FormSubmission } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import { FormScreen } from '../forms/FormScreen';
import { Banner } from '../ui';

interface RecordFormScreenProps {
  title: string;
  form: FormSubmission;
  /** The translation namespace that holds the `removal` texts. */
  namespace: 'branches' | 'coupons' | 'services' | 'staff';
  /** Undefined for a new record, or one that cannot be removed. */
  record: (SalonRecord & { name: string }) | undefined;
  removal: MutationById<RemovalResponse>;
  reactivation: MutationById<unknown>;
}

/** The form of a branch, coupon, service or staff member, with its removal and reactivation. */
export function RecordFormScreen({
  title,
  form,
  namespace,
  record,
  removal,
  reactivation,
  children,
}: PropsWithChildren<RecordFormScreenProps>) {
  const { t } = useTranslation();

  function reportResult(result: 'deleted' | 'deactivated' | 'reactivated') {
    if (record) showSuccessToast(t(`salonSetup.records.${result}`, { name: record.name }));
  }

  function reactivateRecord(recordId: string) {
    if (reactivation.isPending) return;
    reactivation.mutate(recordId, { onSuccess: () => reportResult('reactivated') });
  }

  return (
    <FormScreen title={title} form={form} isDeleted={removal.isSuccess}>
      {record?.active === false && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message={t(`${namespace}.removal.inactive`)}
          action={{
            label: t('salonSetup.records.reactivate'),
            onPress: () => reactivateRecord(record.id),
          }}
        />
      )}
      {children}
      {record?.active && (
        <DestructiveButton
          label={t(`${namespace}.removal.action`)}
          title={t('salonSetup.records.removeTitle', { name: record.name })}
          message={t(`${namespace}.removal.message`)}
          mutation={removal}
          targetId={record.id}
          onSuccess={({ isDeleted }) => reportResult(isDeleted ? 'deleted' : 'deactivated')}
        />
      )}
    </FormScreen>
  );
}
