import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditAction, AuditEntryResponse } from '../../api/generated';
import { spacing } from '../../theme';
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
  salon_suspended: 'pause-outline',
  salon_restored: 'play-outline',
  credit_limit_changed: 'speedometer-outline',
  transfer_recorded: 'swap-horizontal-outline',
  refund_request_paid: 'wallet-outline',
};

export function AuditEntryRow({ entry }: { entry: AuditEntryResponse }) {
  const { t } = useTranslation();
  const amountCents = entry.amountCents ?? 0;
  const sentence = t(`reports.audit.actions.${getSentenceKey(entry)}`, {
    actor: entry.actorName ?? t('reports.operatorName'),
    subject: entry.subjectName ?? '',
    detail: entry.detail ?? '',
    amount: formatMoney(Math.abs(amountCents)),
    previousAmount: formatMoney(entry.previousAmountCents ?? 0),
  });

  return (
    <Row accessible align="flex-start" style={styles.row}>
      <IconCircle icon={ACTION_ICONS[entry.action]} />
      <Column grow>
        <Text>{sentence}</Text>
        <Text variant="secondary">{formatDateTime(entry.createdAt)}</Text>
      </Column>
    </Row>
  );
}

function getSentenceKey({ action, amountCents, previousAmountCents }: AuditEntryResponse) {
  const cents = amountCents ?? 0;
  if (action === 'transfer_recorded' && cents < 0) return 'transferToSalon';
  if (action === 'order_refunded' && cents < (previousAmountCents ?? 0)) return 'partialRefund';
  return action;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
