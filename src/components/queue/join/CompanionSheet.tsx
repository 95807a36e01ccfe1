import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CompanionRequest, JoinPreviewResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useCompanions } from '../../../hooks/queries/tickets';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { OptionGroup } from '../../domain/Options';
import { PricePair } from '../../domain/PricePair';
import { formatServiceDetails, getServicePrices } from '../../domain/servicePrices';
import { FormTextField } from '../../forms/FormTextField';
import { Banner, Button, ChipGroup, OptionRow, Sheet } from '../../ui';

interface CompanionSheetProps {
  preview: JoinPreviewResponse;
  addedNames: string[];
  onAdd: (companion: CompanionRequest) => void;
  onClose: () => void;
}

export function CompanionSheet({ preview, addedNames, onAdd, onClose }: CompanionSheetProps) {
  const { t } = useTranslation();
  const isNewName = (name: string) =>
    addedNames.every((addedName) => addedName.toLowerCase() !== name.toLowerCase());
  const earlierNames = (useCompanions(preview.salonId).data ?? [])
    .map(({ displayName }) => displayName)
    .filter(isNewName);
  const { control, setValue, submitForm } = useValidatedForm({
    schema: z.object({
      displayName: createRequiredTextSchema(t('ticket.companions.nameRequired')).refine(
        isNewName,
        t('ticket.companions.nameRepeated'),
      ),
      serviceId: z.string().min(1, t('ticket.join.serviceRequired')),
    }),
    defaultValues: { displayName: '', serviceId: '' },
    onSubmit: async (companion) => onAdd(companion),
  });
  const name = useWatch({ control, name: 'displayName' });
  const { field, fieldState } = useController({ control, name: 'serviceId' });

  return (
    <Sheet
      title={t('ticket.companions.title')}
      subtitle={t('ticket.companions.hint')}
      footer={
        <>
          {fieldState.error?.message && <Banner tone="danger" message={fieldState.error.message} />}
          <Button label={t('ticket.companions.add')} onPress={submitForm} />
        </>
      }
      onClose={onClose}
    >
      {earlierNames.length > 0 && (
        <ChipGroup
          label={t('ticket.companions.earlier')}
          options={earlierNames.map((value) => ({ value, label: value }))}
          value={name}
          onChange={(value) => setValue('displayName', value, { shouldValidate: true })}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label={t('ticket.companions.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <OptionGroup title={t('ticket.companions.serviceHeading')}>
        {preview.services.map((service) => (
          <OptionRow
            key={service.id}
            title={service.name}
            subtitle={formatServiceDetails(service)}
            trailing={<PricePair {...getServicePrices(service)} />}
            isSelected={service.id === field.value}
            onPress={() => field.onChange(service.id)}
          />
        ))}
      </OptionGroup>
    </Sheet>
  );
}
