import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductLineSheet } from './ProductLineSheet';
import type { OrderForm } from './useOrderForm';
import { useStylists } from './useStylists';
import type { DraftLine, ServiceResponse } from '../../../api/generated';
import { MAX_LINE_COUNT } from '../../../config/generatedLimits';
import { useMember } from '../../../hooks/queries/members';
import { ToolbarButton } from '../../domain/ToolbarButton';
import { Row, Text } from '../../ui';
import { ServicePickerSheet } from '../checkout/ServicePickerSheet';
import { VisitNoteButton } from '../visitNotes/EditableVisitNotes';

export function AddLineButtons({ form }: { form: OrderForm }) {
  const { t } = useTranslation();
  const { suggestStylist } = useStylists(form.branchId);
  const cards = useMember(form.draft.userId).data?.serviceCards ?? [];
  const [openSheet, setOpenSheet] = useState<'service' | 'product' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function buildLine(service?: ServiceResponse): DraftLine {
    const category = service?.category ?? null;
    return {
      ...suggestStylist(category, form.lines),
      name: service?.name ?? '',
      serviceId: service?.id ?? null,
      category,
      ticketId: null,
      priceCents: null,
      priceReason: null,
    };
  }

  if (form.lines.length >= MAX_LINE_COUNT) {
    return (
      <Row wrap gap="sm" justify="center">
        <Text variant="secondary" align="center">
          {t('checkout.newOrder.lineLimit', { count: MAX_LINE_COUNT })}
        </Text>
        <VisitNoteButton editor={form.noteEditor} />
      </Row>
    );
  }
  return (
    <Row wrap gap="sm">
      <ToolbarButton
        icon="cut-outline"
        label={t('checkout.newOrder.service')}
        aria-label={t('checkout.newOrder.addService')}
        onPress={() => setOpenSheet('service')}
      />
      <ToolbarButton
        icon="bag-handle-outline"
        label={t('checkout.product.label')}
        aria-label={t('checkout.product.add')}
        onPress={() => setOpenSheet('product')}
      />
      <VisitNoteButton editor={form.noteEditor} />
      {openSheet === 'service' && (
        <ServicePickerSheet
          prepaidServiceIds={cards
            .filter(({ status }) => status === 'active')
            .map(({ serviceId }) => serviceId)}
          isStandardOnly={form.draft.isGuest}
          onSelect={(service) => form.addLine(buildLine(service))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'product' && (
        <ProductLineSheet
          form={form}
          line={buildLine()}
          onSave={form.addLine}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
