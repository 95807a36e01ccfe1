import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { branchSchema, type BranchValues } from './branchSchema';
import { ClosedDatesField } from './ClosedDatesField';
import { LocationFields } from './LocationFields';
import { OpeningHoursField } from './OpeningHoursField';
import { PositionFields } from './PositionFields';
import type { BranchResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useSaveBranch } from '../../../hooks/queries/branches';
import { showSuccessToast } from '../../../services/toasts';
import { FormTextField } from '../../forms/FormTextField';
import { GroupHeading } from '../../ui';
import { RecordFormScreen } from '../RecordFormScreen';

interface BranchFormProps {
  branch?: BranchResponse;
  defaultValues: BranchValues;
}

export function BranchForm({ branch, defaultValues }: BranchFormProps) {
  const { t } = useTranslation();
  const saveBranch = useSaveBranch(branch?.id);
  const form = useValidatedForm({
    schema: branchSchema,
    defaultValues,
    onSubmit: async (values, changes) => {
      await saveBranch.mutateAsync({ values, changes });
      showSuccessToast(t('branches.saved'));
    },
  });

  return (
    <RecordFormScreen
      title={t(branch ? 'branches.edit' : 'branches.add')}
      form={form}
      kind="branches"
      record={branch}
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('branches.form.name')}
          placeholder={t('branches.form.namePlaceholder')}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t('branches.form.phone')}
          keyboardType="phone-pad"
        />
        <GroupHeading title={t('branches.location.title')} />
        <LocationFields />
        <PositionFields />
        <GroupHeading title={t('branches.hours.title')} />
        <OpeningHoursField />
        <GroupHeading title={t('branches.closedDates.title')} />
        <ClosedDatesField />
        <GroupHeading title={t('common.tabs.QueueConsole')} />
        <FormTextField
          control={form.control}
          name="avgServiceMin"
          label={t('branches.form.averageVisit')}
          hint={t('branches.form.averageVisitHint')}
          keyboardType="number-pad"
        />
        <FormTextField
          control={form.control}
          name="maxWaitingCount"
          label={t('branches.form.maxWaiting')}
          hint={t('branches.form.maxWaitingHint')}
          keyboardType="number-pad"
        />
      </FormProvider>
    </RecordFormScreen>
  );
}
