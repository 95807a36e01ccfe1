import { useTranslation } from 'react-i18next';

import type { ServiceResponse } from '../../api/generated';
import { useSalonServices } from '../../hooks/services';
import { formatDuration } from '../../utils/dates';
import { CATEGORY_ICONS } from '../domain/categoryIcons';
import { PricePair } from '../domain/PricePair';
import { QueryContent } from '../states/QueryContent';
import { ListRow, RowGroup, Sheet, StatusMessage } from '../ui';

interface ServicePickerSheetProps {
  /** Services that are offered even when deactivated, because the customer holds a card for them. */
  prepaidServiceIds?: string[];
  isStandardOnly?: boolean;
  onSelect: (serviceId: string) => void;
  onClose: () => void;
}

export function ServicePickerSheet({
  prepaidServiceIds = [],
  isStandardOnly,
  onSelect,
  onClose,
}: ServicePickerSheetProps) {
  const { t } = useTranslation();
  const servicesQuery = useSalonServices({ includesInactive: true });
  return (
    <Sheet title={t('checkout.servicePicker.title')} onClose={onClose}>
      <QueryContent query={servicesQuery}>
        {(services) => (
          <ServiceList
            services={services.filter(({ id, active }) => active || prepaidServiceIds.includes(id))}
            isStandardOnly={isStandardOnly}
            onSelect={(serviceId) => {
              onSelect(serviceId);
              onClose();
            }}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

function ServiceList({
  services,
  isStandardOnly,
  onSelect,
}: { services: ServiceResponse[] } & Pick<ServicePickerSheetProps, 'isStandardOnly' | 'onSelect'>) {
  const { t } = useTranslation();
  if (services.length === 0) {
    return (
      <StatusMessage
        icon="cut-outline"
        title={t('checkout.servicePicker.emptyTitle')}
        message={t('checkout.servicePicker.emptyMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {services.map((service) => (
        <ListRow
          key={service.id}
          icon={CATEGORY_ICONS[service.category]}
          title={service.name}
          subtitle={formatDuration(service.durationMin)}
          trailing={<PricePair {...service} isStandardOnly={isStandardOnly} />}
          onPress={() => onSelect(service.id)}
        />
      ))}
    </RowGroup>
  );
}
