import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { SalonNameField, salonSchema } from '../../components/salon/SalonNameField';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useProfile } from '../../hooks/queries/profile';
import { useRenameSalon } from '../../hooks/queries/salons';
import { showSuccessToast } from '../../services/toasts';

export function SalonNameScreen() {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('salonSetup.rename')} query={useProfile()}>
      {() => <SalonNameForm />}
    </FormLoader>
  );
}

function SalonNameForm() {
  const { t } = useTranslation();
  const { salonName } = useEmployment();
  const renameSalon = useRenameSalon();
  const form = useValidatedForm({
    schema: salonSchema,
    defaultValues: { name: salonName },
    onSubmit: async (values, changes) => {
      if ('name' in changes) await renameSalon.mutateAsync(values);
      showSuccessToast(t('salonSetup.renamed'));
    },
  });

  return (
    <FormScreen title={t('salonSetup.rename')} form={form}>
      <SalonNameField control={form.control} onSubmit={form.submitForm} />
    </FormScreen>
  );
}
