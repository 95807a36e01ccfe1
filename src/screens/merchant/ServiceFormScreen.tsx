import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ServiceCategory, type ServiceResponse } from '../../api/generated';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { RecordFormScreen } from '../../components/salon/RecordFormScreen';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { serviceSchema } from '../../components/salon/services/serviceSchema';
import { StaffPricesField } from '../../components/salon/services/StaffPricesField';
import { ChipGroup, Field, GroupHeading, RowGroup, SwitchRow } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useCreateService, useSalonServices, useUpdateService } from '../../hooks/queries/services';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';
import { formatAmountInput } from '../../utils/currency';

export function ServiceFormScreen({ route }: RootScreenProps<'ServiceForm'>) {
  const { t } = useTranslation();
  const { serviceId } = route.params;
  const query = useSalonServices({ includesInactive: true });

  if (!serviceId) return <ServiceForm />;
  return (
    <RecordLoader kind="services" title={t('services.edit')} query={query} recordId={serviceId}>
      {(service) => <ServiceForm service={service} />}
    </RecordLoader>
  );
}

function ServiceForm({ service }: { service?: ServiceResponse }) {
  const { t } = useTranslation();
  const createService = useCreateService();
  const updateService = useUpdateService();
  const form = useValidatedForm({
    schema: serviceSchema,
    defaultValues: buildDefaultValues(service),
    onSubmit: async (values, changes) => {
      if (service) await updateService.mutateAsync({ serviceId: service.id, changes });
      else await createService.mutateAsync(values);
      showSuccessToast(t('services.saved'));
    },
  });

  return (
    <RecordFormScreen
      title={t(service ? 'services.edit' : 'services.add')}
      form={form}
      kind="services"
      record={service}
    >
      <FormTextField control={form.control} name="name" label={t('services.form.name')} />
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="durationMin"
        label={t('services.form.duration')}
        keyboardType="number-pad"
      />
      <GroupHeading title={t('services.form.prices')} />
      <FormAmountField
        control={form.control}
        name="priceCents"
        label={t('services.form.price')}
        hint={t('services.form.priceHint')}
      />
      <FormAmountField
        control={form.control}
        name="memberPriceCents"
        label={t('services.form.memberPrice')}
        hint={t('services.form.memberPriceHint')}
      />
      <Controller
        control={form.control}
        name="isFromPrice"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              title={t('services.form.fromPrice')}
              subtitle={t('services.form.fromPriceHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
      <Controller
        control={form.control}
        name="staffPrices"
        render={({ field }) => (
          <StaffPricesField
            savedPrices={service?.staffPrices ?? []}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </RecordFormScreen>
  );
}

function CategoryField(props: {
  value: ServiceCategory;
  onChange: (value: ServiceCategory) => void;
}) {
  const { t } = useTranslation();
  const label = t('services.form.category');
  const options = Object.values(ServiceCategory).map((value) => ({
    value,
    label: t(`common.category.${value}`),
  }));
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} {...props} />
    </Field>
  );
}

function buildDefaultValues(service: ServiceResponse | undefined): z.input<typeof serviceSchema> {
  return {
    name: service?.name ?? '',
    category: service?.category ?? 'wash_cut_blowdry',
    durationMin: String(service?.durationMin ?? 45),
    priceCents: service ? formatAmountInput(service.priceCents) : '',
    memberPriceCents: service ? formatAmountInput(service.memberPriceCents) : '',
    isFromPrice: service?.isFromPrice ?? false,
    staffPrices: {},
  };
}
