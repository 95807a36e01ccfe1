import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderLineCard } from './OrderLineCard';
import { ServicePickerSheet } from './ServicePickerSheet';
import type { DraftLine } from './useOrderDraft';
import type { MemberResponse } from '../../../api/generated';
import { useSalonServices } from '../../../hooks/queries/services';
import { QueryFallback } from '../../states/QueryStatus';
import { Button, SkeletonRows, StatusMessage } from '../../ui';

const MAX_LINE_COUNT = 20;

interface OrderLinesEditorProps {
  branchId: string;
  defaultStaffId: string;
  member: MemberResponse;
  lines: DraftLine[];
  onChange: (lines: DraftLine[]) => void;
}

export function OrderLinesEditor({
  branchId,
  defaultStaffId,
  member,
  lines,
  onChange,
}: OrderLinesEditorProps) {
  const { t } = useTranslation();
  const servicesQuery = useSalonServices({ includesInactive: true });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const services = servicesQuery.data;
  if (!services)
    return <QueryFallback query={servicesQuery} skeleton={<SkeletonRows rowCount={1} />} />;

  const addAction = {
    icon: 'add',
    label: t('checkout.newOrder.addService'),
    onPress: () => setIsPickerOpen(true),
  } as const;
  return (
    <>
      {lines.map((line, index) => {
        const service = services.find(({ id }) => id === line.serviceId);
        return (
          service && (
            <OrderLineCard
              key={index}
              branchId={branchId}
              service={service}
              isGuest={member.isGuest}
              staffId={line.staffId}
              onChangeStylist={(staffId) =>
                onChange(lines.map((other) => (other === line ? { ...line, staffId } : other)))
              }
              onRemove={() => onChange(lines.filter((other) => other !== line))}
            />
          )
        );
      })}
      {lines.length === 0 && (
        <StatusMessage
          icon="cut-outline"
          title={t('checkout.newOrder.emptyTitle')}
          message={t('checkout.newOrder.emptyMessage')}
          action={addAction}
        />
      )}
      {lines.length > 0 && lines.length < MAX_LINE_COUNT && (
        <Button variant="secondary" {...addAction} />
      )}
      {isPickerOpen && (
        <ServicePickerSheet
          prepaidServiceIds={member.serviceCards
            .filter((card) => card.status === 'active')
            .map((card) => card.serviceId)}
          isStandardOnly={member.isGuest}
          onSelect={(serviceId) => onChange([...lines, { serviceId, staffId: defaultStaffId }])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
