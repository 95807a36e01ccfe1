import type { ServiceResponse } from '../../api/generated';
import { formatDuration } from '../../utils/dates';
import { PricePair } from '../domain/PricePair';
import { Column, GroupHeading, OptionRow } from '../ui';

interface ServiceOptionsProps {
  title: string;
  services: ServiceResponse[];
  selectedId: string | undefined;
  onSelect: (serviceId: string) => void;
}

export function ServiceOptions({ title, services, selectedId, onSelect }: ServiceOptionsProps) {
  return (
    <Column role="radiogroup" aria-label={title} gap="sm">
      <GroupHeading title={title} />
      {services.map((service) => (
        <OptionRow
          key={service.id}
          title={service.name}
          subtitle={formatDuration(service.durationMin)}
          trailing={<PricePair {...service} />}
          isSelected={service.id === selectedId}
          onPress={() => onSelect(service.id)}
        />
      ))}
    </Column>
  );
}
