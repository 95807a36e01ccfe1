import type { ServiceResponse } from '../../api/generated';
import { formatDuration } from '../../utils/dates';
import { CATEGORY_ICONS } from '../domain/categoryIcons';
import { PricePair } from '../domain/PricePair';
import { ListRow } from '../ui';

export function ServiceRow({
  service,
  onPress,
}: {
  service: ServiceResponse;
  onPress: () => void;
}) {
  return (
    <ListRow
      icon={CATEGORY_ICONS[service.category]}
      iconTone={service.active ? 'accent' : 'neutral'}
      title={service.name}
      subtitle={formatDuration(service.durationMin)}
      trailing={<PricePair {...service} />}
      onPress={onPress}
    />
  );
}
