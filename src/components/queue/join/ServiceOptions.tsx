import { useTranslation } from 'react-i18next';

import type { ServiceResponse } from '../../../api/generated';
import { MAX_SERVICES_PER_TICKET } from '../../../config/generatedLimits';
import { joinDetails } from '../../../utils/text';
import { OptionGroup } from '../../domain/Options';
import { PricePair } from '../../domain/PricePair';
import { formatServiceDetails, getServicePrices } from '../../domain/servicePrices';
import { OptionRow } from '../../ui';

interface ServiceOptionsProps {
  title: string;
  services: ServiceResponse[];
  /** The stylist whose prices are shown. */
  staffId: string | null;
  isStandardOnly?: boolean;
  selectedIds: string[];
  onChange: (serviceIds: string[]) => void;
}

export function ServiceOptions({
  title,
  services,
  staffId,
  isStandardOnly,
  selectedIds,
  onChange,
}: ServiceOptionsProps) {
  const { t } = useTranslation();
  const limit = t('ticket.join.serviceLimit', { count: MAX_SERVICES_PER_TICKET });
  return (
    <OptionGroup
      isMultiple
      title={joinDetails(title, services.length >= MAX_SERVICES_PER_TICKET && limit)}
    >
      {services.map((service) => {
        const otherIds = selectedIds.filter((id) => id !== service.id);
        const isSelected = selectedIds.includes(service.id);
        return (
          <OptionRow
            key={service.id}
            role="checkbox"
            title={service.name}
            subtitle={formatServiceDetails(service)}
            trailing={
              <PricePair {...getServicePrices(service, staffId)} isStandardOnly={isStandardOnly} />
            }
            isSelected={isSelected}
            disabled={otherIds.length >= MAX_SERVICES_PER_TICKET}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, service.id])}
          />
        );
      })}
    </OptionGroup>
  );
}
