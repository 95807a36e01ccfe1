import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { describeArrivalWait } from '../../components/queue/console/entryLabels';
import { CustomerFields, walkInSchema } from '../../components/queue/console/WalkInFields';
import { resolveChoices, splitServiceIds } from '../../components/queue/join/joinChoices';
import { ServiceOptions } from '../../components/queue/join/ServiceOptions';
import { StylistOptions } from '../../components/queue/join/StylistOptions';
import { QueryFallback } from '../../components/states/QueryStatus';
import { Banner } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useBranches } from '../../hooks/queries/branches';
import { useAddWalkIn } from '../../hooks/queries/queue';
import { useJoinPreview } from '../../hooks/queries/tickets';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function WalkInScreen({ route }: RootScreenProps<'WalkIn'>) {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const addWalkIn = useAddWalkIn(branchId);
  const form = useValidatedForm({
    schema: walkInSchema,
    defaultValues: {
      member: null,
      displayName: '',
      phone: '',
      preferredStaffId: null,
      serviceIds: [],
    },
    onSubmit: async ({ member, displayName, phone, serviceIds }): Promise<void> => {
      const { number } = await addWalkIn.mutateAsync({
        ...(member ? { userId: member.userId } : { displayName, phone }),
        ...splitServiceIds(serviceIds),
        preferredStaffId: choices?.preferredStaffId,
      });
      showSuccessToast(t('queueConsole.walkIn.success', { name: displayName, number }));
    },
  });
  const services = useController({ control: form.control, name: 'serviceIds' });
  const stylist = useController({ control: form.control, name: 'preferredStaffId' });
  const serviceIds = services.field.value;
  const branch = useBranches().data?.find(({ id }) => id === branchId);
  const previewQuery = useJoinPreview(branch?.queueCode, serviceIds);
  const preview = previewQuery.data;
  const choices =
    preview && resolveChoices(preview, { serviceIds, preferredStaffId: stylist.field.value });
  // The service list may be scrolled out of view, so its error is shown above the button.
  const errorMessage = services.fieldState.error?.message ?? form.errorMessage;

  return (
    <FormScreen
      title={t('queueConsole.walkIn.title')}
      form={{ ...form, errorMessage }}
      submitLabel={t('queueConsole.walkIn.submit')}
    >
      <Banner
        icon="hourglass-outline"
        message={
          choices ? describeArrivalWait(choices.callWindow?.waitMin ?? null) : t('common.loading')
        }
      />
      <CustomerFields form={form} />
      {!preview && <QueryFallback query={previewQuery} />}
      {preview?.services.length === 0 && (
        <Banner tone="warning" message={t('queueConsole.walkIn.noServices')} />
      )}
      {preview && choices && preview.services.length > 0 && (
        <>
          <ServiceOptions
            isStandardOnly
            title={t('queueConsole.walkIn.serviceHeading')}
            services={preview.services}
            staffId={choices.preferredStaffId}
            selectedIds={serviceIds}
            onChange={services.field.onChange}
          />
          <StylistOptions
            isWalkIn
            title={t('queueConsole.walkIn.stylistHeading')}
            preview={preview}
            choices={choices}
            onSelect={stylist.field.onChange}
          />
        </>
      )}
    </FormScreen>
  );
}
