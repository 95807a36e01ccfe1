import { useTranslation } from 'react-i18next';

import { StylistPicker } from './StylistPicker';
import type { ServiceResponse } from '../../../api/generated';
import { formatDuration } from '../../../utils/dates';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { PricePair } from '../../domain/PricePair';
import { Card, Column, IconButton, IconCircle, Row, Text } from '../../ui';

interface OrderLineCardProps {
  branchId: string;
  service: ServiceResponse;
  isGuest: boolean;
  staffId: string;
  onChangeStylist: (staffId: string) => void;
  onRemove: () => void;
}

export function OrderLineCard({
  branchId,
  service,
  isGuest,
  staffId,
  onChangeStylist,
  onRemove,
}: OrderLineCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconCircle icon={CATEGORY_ICONS[service.category]} />
        <Column grow>
          <Text variant="cardTitle">{service.name}</Text>
          <Text variant="secondary">{formatDuration(service.durationMin)}</Text>
        </Column>
        <PricePair {...service} isStandardOnly={isGuest} />
      </Row>
      <Row justify="space-between">
        <StylistPicker
          branchId={branchId}
          serviceName={service.name}
          staffId={staffId}
          onChange={onChangeStylist}
        />
        <IconButton
          icon="trash-outline"
          label={t('checkout.newOrder.removeService', { serviceName: service.name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
