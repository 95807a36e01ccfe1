import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceResponse } from '../../../api/generated';
import { useSalonServices } from '../../../hooks/queries/services';
import { matchesSearch } from '../../../utils/text';
import { ServiceRow } from '../../salon/ServiceRow';
import { QueryContent } from '../../states/QueryContent';
import { RowGroup, SearchField, Sheet, StatusMessage } from '../../ui';

const MIN_COUNT_FOR_SEARCH = 10;

interface ServicePickerSheetProps {
  /** Services that are offered even when deactivated, because the customer holds a card for them. */
  prepaidServiceIds?: string[];
  isStandardOnly?: boolean;
  onSelect: (service: ServiceResponse) => void;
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
            onSelect={(service) => {
              onSelect(service);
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
  const [searchText, setSearchText] = useState('');
  const matches = services.filter(({ name }) => matchesSearch(name, searchText));

  if (services.length === 0) {
    return (
      <StatusMessage
        illustration="hair"
        title={t('checkout.servicePicker.emptyTitle')}
        message={t('checkout.servicePicker.emptyMessage')}
      />
    );
  }
  return (
    <>
      {services.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchField label={t('services.search')} value={searchText} onChange={setSearchText} />
      )}
      <RowGroup>
        {matches.length === 0 && (
          <StatusMessage icon="search-outline" title={t('services.noResults.title')} />
        )}
        {matches.map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            isStandardOnly={isStandardOnly}
            onPress={() => onSelect(service)}
          />
        ))}
      </RowGroup>
    </>
  );
}
