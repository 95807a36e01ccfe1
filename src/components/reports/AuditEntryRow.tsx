import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditAction, AuditEntryResponse } from '../../api/generated';
import { useOperatorName } from '../../hooks/queries/settings';
import { spacing, type Tone } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { Column, IconCircle, type IconName, Row, Text } from '../ui';

const ACTION_ICONS: Record<AuditAction, IconName> = {
  order_refunded: 'return-up-back-outline',
  line_price_changed: 'pricetag-outline',
  visit_not_charged: 'gift-outline',
  topup_confirmed: 'cash-outline',
  card_issued: 'albums-outline',
  service_created: 'cut-outline',
  service_removed: 'cut-outline',
  price_changed: 'pricetag-outline',
  member_price_changed: 'pricetag-outline',
  day_closed: 'calculator-outline',
  tax_changed: 'document-text-outline',
  staff_invited: 'mail-outline',
  staff_joined: 'person-add-outline',
  staff_updated: 'id-card-outline',
  staff_removed: 'person-remove-outline',
  staff_reactivated: 'person-add-outline',
  cashier_granted: 'key-outline',
  cashier_revoked: 'key-outline',
  members_imported: 'cloud-upload-outline',
  guests_merged: 'git-merge-outline',
  guest_linked: 'link-outline',
  guest_deleted: 'trash-outline',
  import_undone: 'arrow-undo-outline',
  card_corrected: 'create-outline',
  card_closed: 'close-circle-outline',
  application_submitted: 'document-text-outline',
  application_approved: 'shield-checkmark-outline',
  application_declined: 'close-circle-outline',
  salon_approved: 'shield-checkmark-outline',
  salon_suspended: 'pause-outline',
  salon_restored: 'play-outline',
  credit_limit_changed: 'speedometer-outline',
  transfer_recorded: 'swap-horizontal-outline',
  transfer_reversed: 'arrow-undo-outline',
  settlement_run_started: 'layers-outline',
  settlement_run_closed: 'layers-outline',
  withdrawal_reversed: 'arrow-undo-outline',
  customer_looked_up: 'search-outline',
  order_looked_up: 'search-outline',
  refund_declined: 'close-circle-outline',
  sessions_revoked: 'log-out-outline',
  wallet_frozen: 'snow-outline',
  wallet_released: 'lock-open-outline',
  email_changed: 'mail-outline',
  refund_request_paid: 'wallet-outline',
};

// Highlights the actions that refund, waive or collect money.
const ACTION_TONES: Partial<Record<AuditAction, Tone>> = {
  order_refunded: 'danger',
  line_price_changed: 'warning',
  visit_not_charged: 'warning',
  topup_confirmed: 'success',
  card_issued: 'success',
};

/** Returns the key of the sentence for `entry`. Some actions have a second one. */
function getSentenceKey({ action, subjectName, ...entry }: AuditEntryResponse) {
  const amountCents = entry.amountCents ?? 0;
  const isPartial = amountCents < (entry.previousAmountCents ?? 0);
  if (action === 'transfer_recorded' && amountCents < 0) return 'transferToSalon';
  if (action === 'order_refunded' && isPartial) return 'partialRefund';
  if (action === 'price_changed' && subjectName) return 'staffPriceChanged';
  if (action === 'member_price_changed' && subjectName) return 'staffMemberPriceChanged';
  return action;
}

interface AuditEntryRowProps {
  entry: AuditEntryResponse;
  timeZone?: string;
}

export function AuditEntryRow({ entry, timeZone }: AuditEntryRowProps) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const amountCents = entry.amountCents ?? 0;
  const sentence = t(`reports.audit.actions.${getSentenceKey(entry)}`, {
    actor: entry.actorName ?? operatorName,
    subject: entry.subjectName ?? '',
    detail: entry.detail ?? '',
    amount: formatMoney(Math.abs(amountCents)),
    previousAmount: formatMoney(entry.previousAmountCents ?? 0),
  });

  return (
    <Row accessible align="flex-start" style={styles.row}>
      <IconCircle icon={ACTION_ICONS[entry.action]} tone={ACTION_TONES[entry.action]} />
      <Column grow>
        <Text>{sentence}</Text>
        <Text variant="secondary">{formatDateTime(entry.createdAt, timeZone)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
