import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import {
  GuestFields,
  ServiceField,
  StylistField,
  walkInSchema,
} from '../../components/queue/console/WalkInFields';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useAddWalkIn } from '../../hooks/queries/queue';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function WalkInScreen({ route }: RootScreenProps<'WalkIn'>) {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const addWalkIn = useAddWalkIn(branchId);
  const form = useValidatedForm({
    schema: walkInSchema,
    defaultValues: {
      guest: null,
      displayName: '',
      phone: '',
      preferredStaffId: null,
      serviceId: '',
    },
    onSubmit: async ({ guest, displayName, phone, ...choices }) => {
      const identity = guest ? { userId: guest.userId } : { displayName, phone };
      const { number } = await addWalkIn.mutateAsync({ ...identity, ...choices });
      const name = guest?.displayName ?? displayName;
      showSuccessToast(t('queueConsole.walkIn.success', { name, number }));
    },
  });
  // The service list may be scrolled out of view, so its error is shown above the button.
  const errorMessage = form.formState.errors.serviceId?.message ?? form.errorMessage;

  return (
    <FormScreen
      title={t('queueConsole.walkIn.title')}
      form={{ ...form, errorMessage }}
      submitLabel={t('queueConsole.walkIn.submit')}
    >
      <GuestFields control={form.control} onGuestSelected={() => form.resetField('phone')} />
      <StylistField control={form.control} branchId={branchId} />
      <ServiceField control={form.control} />
    </FormScreen>
  );
}
