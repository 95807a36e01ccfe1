import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSubmission } from '../../hooks/common/useValidatedForm';
import {
  type RecordKind,
  type SalonRecord,
  useReactivateRecord,
  useRemoveRecord,
} from '../../hooks/queries/salonRecords';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmedActionButton } from '../forms/ConfirmedActionButton';
import { FormScreen } from '../forms/FormScreen';
import { Banner } from '../ui';

type NamedRecord = SalonRecord & { name: string };

interface RecordFormScreenProps {
  title: string;
  form: FormSubmission;
  kind: RecordKind;
  /** Undefined for a new record, or one that cannot be removed. */
  record: NamedRecord | undefined;
}

/** The form of a branch, coupon, service or staff member, with its removal and reactivation. */
export function RecordFormScreen({
  title,
  form,
  kind,
  record,
  children,
}: PropsWithChildren<RecordFormScreenProps>) {
  const [isRemoved, setIsRemoved] = useState(false);
  return (
    <FormScreen title={title} form={form} isRemoved={isRemoved}>
      {record?.active === false && <DeactivatedBanner kind={kind} record={record} />}
      {children}
      {record?.active && (
        <RemoveButton kind={kind} record={record} onRemoved={() => setIsRemoved(true)} />
      )}
    </FormScreen>
  );
}

interface RecordProps {
  kind: RecordKind;
  record: NamedRecord;
}

function DeactivatedBanner({ kind, record: { id, name } }: RecordProps) {
  const { t } = useTranslation();
  const reactivation = useReactivateRecord(kind, id);

  function reactivateRecord() {
    if (reactivation.isPending) return;
    reactivation.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('salonSetup.records.reactivated', { name })),
    });
  }

  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t(`${kind}.removal.inactive`)}
      action={{ label: t('salonSetup.records.reactivate'), onPress: reactivateRecord }}
    />
  );
}

function RemoveButton({
  kind,
  record: { id, name },
  onRemoved,
}: RecordProps & { onRemoved: () => void }) {
  const { t } = useTranslation();
  const removal = useRemoveRecord(kind, id);
  const label = t(`${kind}.removal.action`);
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      icon="trash-outline"
      label={label}
      mutation={removal}
      confirmation={{
        title: t('salonSetup.records.removeTitle', { name }),
        message: t(`${kind}.removal.message`),
        confirmLabel: label,
      }}
      onSuccess={({ isDeleted }) => {
        onRemoved();
        showSuccessToast(
          t(`salonSetup.records.${isDeleted ? 'deleted' : 'deactivated'}`, { name }),
        );
      }}
    />
  );
}
