import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ServiceCategory, type StaffResponse, type UpdateStaffRequest } from '../../api/generated';
import { StaffAvatar } from '../../components/domain/StaffAvatar';
import { FormTextField } from '../../components/forms/FormTextField';
import { RecordFormScreen } from '../../components/salon/RecordFormScreen';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { StaffAccessFields, staffSchema } from '../../components/salon/staff/StaffAccessFields';
import { StaffCategoriesField } from '../../components/salon/staff/StaffCategoriesField';
import { Banner, ListRow, RowGroup } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSalonStaff, useUpdateStaff } from '../../hooks/queries/staff';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

const employeeSchema = staffSchema.extend({ categories: z.array(z.enum(ServiceCategory)) });
const ownerSchema = employeeSchema.pick({ title: true, categories: true });

export function StaffFormScreen({ route }: RootScreenProps<'StaffForm'>) {
  const { t } = useTranslation();
  const query = useSalonStaff({ includesInactive: true });
  return (
    <RecordLoader
      kind="staff"
      title={t('staff.edit')}
      query={query}
      recordId={route.params.staffId}
    >
      {(staff) => <StaffForm staff={staff} />}
    </RecordLoader>
  );
}

function StaffForm({ staff }: { staff: StaffResponse }) {
  const { t } = useTranslation();
  const { displayName, email, isOwner } = staff;
  const updateStaff = useUpdateStaff(staff.id);
  const form = useValidatedForm<z.input<typeof ownerSchema>, UpdateStaffRequest>({
    schema: isOwner ? ownerSchema : employeeSchema,
    defaultValues: staff,
    onSubmit: async (_values, changes) => {
      await updateStaff.mutateAsync(changes);
      showSuccessToast(t('staff.saved'));
    },
  });

  return (
    <RecordFormScreen
      title={t('staff.edit')}
      form={form}
      kind="staff"
      record={isOwner ? undefined : { ...staff, name: displayName }}
    >
      <RowGroup>
        <ListRow leading={<StaffAvatar staff={staff} />} title={displayName} subtitle={email} />
      </RowGroup>
      <FormTextField control={form.control} name="title" label={t('staff.form.jobTitle')} />
      <FormProvider {...form}>
        <StaffCategoriesField />
        {isOwner ? <Banner message={t('staff.form.ownerNotice')} /> : <StaffAccessFields />}
      </FormProvider>
    </RecordFormScreen>
  );
}
