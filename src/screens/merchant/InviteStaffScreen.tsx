import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { NoBranchMessage } from '../../components/salon/NoBranchMessage';
import { StaffAccessFields, staffSchema } from '../../components/salon/staff/StaffAccessFields';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen, StackHeader } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { useInviteStaff } from '../../hooks/queries/staff';
import { showSuccessToast } from '../../services/toasts';
import { emailSchema } from '../../utils/fieldSchemas';

const invitationSchema = staffSchema.extend({ email: emailSchema });

export function InviteStaffScreen() {
  const { t } = useTranslation();
  const { branchesQuery, branch } = useSelectedBranch();

  if (branch) return <InvitationForm defaultBranchId={branch.id} />;
  return (
    <Screen header={<StackHeader title={t('staff.invitations.invite')} />}>
      <QueryContent query={branchesQuery}>{() => <NoBranchMessage />}</QueryContent>
    </Screen>
  );
}

function InvitationForm({ defaultBranchId }: { defaultBranchId: string }) {
  const { t } = useTranslation();
  const inviteStaff = useInviteStaff();
  const form = useValidatedForm({
    schema: invitationSchema,
    defaultValues: {
      email: '',
      title: t('staff.form.defaultJobTitle'),
      isCashier: false,
      branchIds: [defaultBranchId],
    },
    onSubmit: async (values) => {
      await inviteStaff.mutateAsync(values);
      showSuccessToast(t('staff.invitations.sending'));
    },
  });

  return (
    <FormScreen
      title={t('staff.invitations.invite')}
      form={form}
      submitLabel={t('staff.invitations.send')}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('staff.form.email')}
        hint={t('staff.form.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField control={form.control} name="title" label={t('staff.form.jobTitle')} />
      <FormProvider {...form}>
        <StaffAccessFields />
      </FormProvider>
    </FormScreen>
  );
}
