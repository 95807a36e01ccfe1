import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type LineEditorProps, LineSheet, LineStylistField } from './LineSheet';
import { useLinePrice } from './useLinePrice';
import type { OrderForm } from './useOrderForm';
import { useSalonServices } from '../../../hooks/queries/services';
import { i18n } from '../../../i18n';
import { sizes, typography } from '../../../theme';
import { formatOptionalMoney, getCurrencyCode } from '../../../utils/currency';
import { reasonSchema } from '../../../utils/fieldSchemas';
import { ReasonField } from '../../forms/ReasonField';
import { ChipGroup, Column, GroupHeading, Text, TextField } from '../../ui';

const RAISE_REASONS = Object.values<string>(
  i18n.t('checkout.line.raiseReasons', { returnObjects: true }),
);
const REDUCTION_REASONS = Object.values<string>(
  i18n.t('checkout.line.reductionReasons', { returnObjects: true }),
);

export function ServiceLineSheet({
  form,
  line: initialLine,
  onSave,
  onRemove,
  onClose,
}: LineEditorProps) {
  const { t } = useTranslation();
  const { canChangePrices, isGuest } = form.draft;
  const [line, setLine] = useState(initialLine);
  const [showsErrors, setShowsErrors] = useState(false);
  const service = useSalonServices().data?.find(({ id }) => id === line.serviceId);
  const price = useLinePrice(form, line);
  const { listedCents, changedCents } = price;

  const isReduced = changedCents !== null && changedCents < (listedCents ?? 0);
  const [presets, oppositePresets] = isReduced
    ? [REDUCTION_REASONS, RAISE_REASONS]
    : [RAISE_REASONS, REDUCTION_REASONS];
  const reasonText =
    line.priceReason && !oppositePresets.includes(line.priceReason) ? line.priceReason : '';
  const reason = changedCents === null ? undefined : reasonSchema.safeParse(reasonText);

  function saveLine() {
    if (price.errorMessage || reason?.error) return setShowsErrors(true);
    onSave({ ...line, priceCents: changedCents, priceReason: reason?.data ?? null });
    onClose();
  }

  return (
    <LineSheet
      title={line.name}
      subtitle={t(service?.isFromPrice ? 'checkout.line.listedFrom' : 'checkout.line.listedAt', {
        amount: formatOptionalMoney(listedCents),
      })}
      onSubmit={saveLine}
      onRemove={onRemove}
      onClose={onClose}
    >
      <LineStylistField
        form={form}
        line={initialLine}
        label={t('checkout.line.stylist')}
        staffId={line.staffId}
        onChange={(stylist) => setLine({ ...line, ...stylist })}
      />
      <VisitorField
        form={form}
        ticketId={line.ticketId}
        onChange={(ticketId) => setLine({ ...line, ticketId })}
      />
      <Column gap="sm">
        <GroupHeading
          title={t('checkout.line.priceHeading', { currencyCode: getCurrencyCode() })}
        />
        <TextField
          isLabelHidden
          selectTextOnFocus
          label={t('checkout.line.price')}
          keyboardType="decimal-pad"
          value={price.text}
          readOnly={!canChangePrices}
          hint={canChangePrices ? undefined : t('checkout.line.ownPrice')}
          error={showsErrors ? price.errorMessage : undefined}
          trailing={!isGuest && <MemberPrice cents={price.memberPriceCents} />}
          onChangeText={price.setText}
          style={styles.price}
        />
      </Column>
      {reason && (
        <ReasonField
          label={t('common.why')}
          presets={presets}
          value={reasonText}
          errorMessage={showsErrors ? reason.error?.issues[0]?.message : undefined}
          onChange={(priceReason) => setLine({ ...line, priceReason })}
        />
      )}
    </LineSheet>
  );
}

function MemberPrice({ cents }: { cents: number | undefined }) {
  const { t } = useTranslation();
  return (
    <Column accessible align="flex-end">
      <Text variant="secondary">{t('checkout.line.memberPrice')}</Text>
      <Text variant="cardTitle" color="accent">
        {formatOptionalMoney(cents)}
      </Text>
    </Column>
  );
}

interface VisitorFieldProps {
  form: OrderForm;
  /** Null for the payer. */
  ticketId: string | null;
  onChange: (ticketId: string | null) => void;
}

/** Chooses whose visit a line belongs to, when the order has another person's ticket. */
function VisitorField({ form: { draft, tickets }, ticketId, onChange }: VisitorFieldProps) {
  const { t } = useTranslation();
  const otherTickets = tickets.filter(({ userId }) => userId !== draft.userId);
  if (otherTickets.length === 0) return null;
  return (
    <Column gap="sm">
      <GroupHeading title={t('checkout.line.visitor')} />
      <ChipGroup
        label={t('checkout.line.visitor')}
        options={[
          { value: null, label: draft.customerName },
          ...otherTickets.map(({ id, customerName }) => ({ value: id, label: customerName })),
        ]}
        value={otherTickets.find(({ id }) => id === ticketId)?.id ?? null}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  price: {
    minHeight: sizes.header,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
});
