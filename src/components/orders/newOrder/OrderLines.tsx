import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProductLineSheet } from './ProductLineSheet';
import { ServiceLineSheet } from './ServiceLineSheet';
import type { OrderForm } from './useOrderForm';
import type { DraftLine, QuotedLine } from '../../../api/generated';
import { useSalonServices } from '../../../hooks/queries/services';
import { sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { PricePair } from '../../domain/PricePair';
import { Icon, ListRow, Row, RowGroup, Skeleton, StatusMessage } from '../../ui';
import { StylistAvatar } from '../StylistAvatar';

/** The lines of a new order. Each opens a sheet that changes or removes it. */
export function OrderLines({ form }: { form: OrderForm }) {
  const { t } = useTranslation();
  const [editedLine, setEditedLine] = useState<DraftLine | null>(null);
  const EditSheet = editedLine?.serviceId ? ServiceLineSheet : ProductLineSheet;

  return (
    <>
      <RowGroup>
        {form.lines.length === 0 && (
          <StatusMessage
            icon="cut-outline"
            title={t('checkout.newOrder.emptyTitle')}
            message={t('checkout.newOrder.emptyMessage')}
          />
        )}
        {form.lines.map((line, index) => (
          <LineRow
            key={index}
            form={form}
            line={line}
            prices={form.quote?.lines[index]}
            onPress={() => setEditedLine(line)}
          />
        ))}
      </RowGroup>
      {editedLine && (
        <EditSheet
          form={form}
          line={editedLine}
          onSave={(line) => form.replaceLine(editedLine, line)}
          onRemove={() => form.removeLine(editedLine)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

interface LineRowProps {
  form: OrderForm;
  line: DraftLine;
  prices: QuotedLine | undefined;
  onPress: () => void;
}

function LineRow({ form: { draft, tickets, quoteQuery }, line, prices, onPress }: LineRowProps) {
  const { t } = useTranslation();
  const service = useSalonServices().data?.find(({ id }) => id === line.serviceId);
  const visitor = tickets.find(({ id, userId }) => id === line.ticketId && userId !== draft.userId);
  return (
    <ListRow
      leading={<StylistAvatar stylist={line} />}
      title={line.name}
      subtitle={joinDetails(
        !line.serviceId && t('checkout.product.label'),
        line.staffName,
        visitor && t('orders.forVisitor', { name: visitor.customerName }),
        line.priceReason,
        service?.isFromPrice && line.priceCents === null && t('checkout.line.startingPrice'),
      )}
      trailing={
        <Row gap="xs" style={styles.trailing}>
          {prices && <PricePair {...prices} isStandardOnly={draft.isGuest || !line.serviceId} />}
          {quoteQuery.isLoading && <Skeleton width={sizes.control} height={spacing.lg} />}
          <Icon name="chevron-forward" color="textMuted" size={sizes.iconSmall} />
        </Row>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps a three-digit price beside the name on a 320 dp screen.
  trailing: { marginRight: -spacing.xs },
});
