import type { ServiceResponse } from '../../../api/generated';
import { formatDuration } from '../../../utils/dates';
import { OptionGroup } from '../../domain/Options';
import { PricePair } from '../../domain/PricePair';
import { OptionRow } from '../../ui';

interface ServiceOptionsProps {
  title: string;
  services: ServiceResponse[];
  isStandardOnly?: boolean;
  selectedId: string | undefined;
  onSelect: (serviceId: string) => void;
}

export function ServiceOptions({
  title,
  services,
  isStandardOnly,
  selectedId,
  onSelect,
}: ServiceOptionsProps) {
  return (
    <OptionGroup title={title}>
      {services.map((service) => (
        <OptionRow
          key={service.id}
          title={service.name}
          subtitle={formatDuration(service.durationMin)}
          trailing={<PricePair {...service} isStandardOnly={isStandardOnly} />}
          isSelected={service.id === selectedId}
          onPress={() => onSelect(service.id)}
        />
      ))}
    </OptionGroup>
  );
}
