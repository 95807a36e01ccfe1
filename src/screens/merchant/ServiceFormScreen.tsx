import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ServiceCategory, type ServiceResponse } from '../../api/generated';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { RecordFormScreen } from '../../components/salon/RecordFormScreen';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { ChipGroup, Field, GroupHeading } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSalonServices, useSaveService } from '../../hooks/queries/services';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';
import { formatAmountInput } from '../../utils/currency';
import { amountCentsSchema, createIntegerSchema, nameSchema } from '../../utils/fieldSchemas';

export function ServiceFormScreen({ route }: RootScreenProps<'ServiceForm'>) {
  const { t } = useTranslation();
  const { serviceId } = route.params;
  const query = useSalonServices({ includesInactive: true });

  if (!serviceId) return <ServiceForm />;
  return (
    <RecordLoader title={t('services.edit')} query={query} recordId={serviceId}>
      {(service) => <ServiceForm service={service} />}
    </RecordLoader>
  );
}

const serviceSchema = z
  .object({
    name: nameSchema,
    category: z.enum(ServiceCategory),
    durationMin: createIntegerSchema(1, 720),
    priceCents: amountCentsSchema,
    memberPriceCents: amountCentsSchema,
  })
  .refine(({ priceCents, memberPriceCents }) => memberPriceCents <= priceCents, {
    path: ['memberPriceCents'],
    error: i18n.t('services.form.memberPriceTooHigh'),
  });

function ServiceForm({ service }: { service?: ServiceResponse }) {
  const { t } = useTranslation();
  const saveService = useSaveService(service?.id);
  const form = useValidatedForm({
    schema: serviceSchema,
    defaultValues: buildDefaultValues(service),
    onSubmit: async (values) => {
      await saveService.mutateAsync(values);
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
  };
}
