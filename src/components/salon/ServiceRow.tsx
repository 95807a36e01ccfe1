import type { ServiceResponse } from '../../api/generated';
import { CATEGORY_ICONS } from '../domain/categoryIcons';
import { PricePair } from '../domain/PricePair';
import { formatServiceDetails } from '../domain/servicePrices';
import { ListRow } from '../ui';

interface ServiceRowProps {
  service: ServiceResponse;
  isStandardOnly?: boolean;
  onPress: () => void;
}

export function ServiceRow({ service, isStandardOnly, onPress }: ServiceRowProps) {
  return (
    <ListRow
      icon={CATEGORY_ICONS[service.category]}
      iconTone={service.active ? 'accent' : 'neutral'}
      title={service.name}
      subtitle={formatServiceDetails(service)}
      trailing={<PricePair {...service} isStandardOnly={isStandardOnly} />}
      onPress={onPress}
    />
  );
}
