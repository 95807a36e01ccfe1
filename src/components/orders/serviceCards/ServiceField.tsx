import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSalonServices } from '../../../hooks/queries/services';
import { formatMoney } from '../../../utils/currency';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { Field, ListRow, RowGroup } from '../../ui';
import { ServicePickerSheet } from '../checkout/ServicePickerSheet';

interface ServiceFieldProps {
  serviceId: string;
  error: string | undefined;
  onChange: (serviceId: string) => void;
}

export function ServiceField({ serviceId, error, onChange }: ServiceFieldProps) {
  const { t } = useTranslation();
  const service = useSalonServices().data?.find(({ id }) => id === serviceId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field label={t('serviceCards.issue.service')} error={error}>
      <RowGroup>
        <ListRow
          icon={service ? CATEGORY_ICONS[service.category] : 'add'}
          title={service?.name ?? t('checkout.servicePicker.title')}
          subtitle={
            service &&
            t('serviceCards.issue.memberPrice', { amount: formatMoney(service.memberPriceCents) })
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <ServicePickerSheet
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
