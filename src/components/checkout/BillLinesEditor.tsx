import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicePickerSheet } from './ServicePickerSheet';
import { StylistPicker } from './StylistPicker';
import type { ServiceResponse } from '../../api/generated';
import { useSalonServices } from '../../hooks/services';
import type { DraftLine } from '../../hooks/useBillDraft';
import { formatDuration } from '../../utils/dates';
import { CATEGORY_ICONS } from '../domain/categoryIcons';
import { PricePair } from '../domain/PricePair';
import { QueryFallback } from '../states/QueryStatus';
import { Button, Card, Column, IconButton, IconCircle, Row, SkeletonRows, Text } from '../ui';

const MAX_LINE_COUNT = 20;

interface BillLinesEditorProps {
  branchId: string;
  defaultStaffId: string;
  prepaidServiceIds: string[];
  lines: DraftLine[];
  onChange: (lines: DraftLine[]) => void;
}

export function BillLinesEditor({
  branchId,
  defaultStaffId,
  prepaidServiceIds,
  lines,
  onChange,
}: BillLinesEditorProps) {
  const { t } = useTranslation();
  const servicesQuery = useSalonServices({ includesInactive: true });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const services = servicesQuery.data;
  if (!services)
    return <QueryFallback query={servicesQuery} skeleton={<SkeletonRows rowCount={1} />} />;

  return (
    <>
      {lines.map((line, index) => {
        const service = services.find(({ id }) => id === line.serviceId);
        return (
          service && (
            <LineCard
              key={index}
              branchId={branchId}
              service={service}
              staffId={line.staffId}
              onChangeStylist={(staffId) =>
                onChange(lines.map((other) => (other === line ? { ...line, staffId } : other)))
              }
              onRemove={() => onChange(lines.filter((other) => other !== line))}
            />
          )
        );
      })}
      {lines.length === 0 && <Text color="textMuted">{t('checkout.newBill.noLines')}</Text>}
      {lines.length < MAX_LINE_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('checkout.newBill.addService')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <ServicePickerSheet
          prepaidServiceIds={prepaidServiceIds}
          onSelect={(serviceId) => onChange([...lines, { serviceId, staffId: defaultStaffId }])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface LineCardProps {
  branchId: string;
  service: ServiceResponse;
  staffId: string;
  onChangeStylist: (staffId: string) => void;
  onRemove: () => void;
}

function LineCard({ branchId, service, staffId, onChangeStylist, onRemove }: LineCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconCircle icon={CATEGORY_ICONS[service.category]} />
        <Column grow>
          <Text variant="cardTitle">{service.name}</Text>
          <Text variant="secondary">{formatDuration(service.durationMin)}</Text>
        </Column>
        <PricePair {...service} />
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
          label={t('checkout.newBill.removeService', { serviceName: service.name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}
