import { useTranslation } from 'react-i18next';

import type { CashCountResponse, UnbilledTicketResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { createThemedStyles, radii, spacing, tones } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { Banner, Column, Icon, Text, Touchable } from '../../ui';

interface CashCountBannerProps {
  cashCount: CashCountResponse;
  timeZone: string;
}

export function CashCountBanner({ cashCount, timeZone }: CashCountBannerProps) {
  const { t } = useTranslation();
  const { isOutdated, staffName, closedAt, expectedCents } = cashCount;
  return (
    <Banner
      tone={isOutdated ? 'warning' : 'success'}
      message={t(isOutdated ? 'reports.dayClose.outdated' : 'reports.dayClose.closedBy', {
        name: staffName,
        time: formatDateTime(closedAt, timeZone),
        amount: formatMoney(expectedCents),
      })}
    />
  );
}

/** Counts `tickets` and opens a new order for the oldest, which is the last one. */
export function UnbilledTicketsNotice({ tickets }: { tickets: UnbilledTicketResponse[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const ticket = tickets.at(-1);
  if (!ticket) return null;

  const color = tones.warning.text;
  return (
    <Touchable
      style={styles.notice}
      onPress={() =>
        navigation.navigate('NewOrder', { userId: ticket.userId, ticketId: ticket.id })
      }
    >
      <Icon name="alert-circle-outline" color={color} />
      <Column grow>
        <Text variant="button" color={color}>
          {t('reports.dayClose.unbilledCount', { count: tickets.length })}
        </Text>
        <Text variant="secondary" color={color}>
          {joinDetails(
            t('reports.dayClose.ticketNumber', { number: ticket.number }),
            ticket.customerName,
            ticket.serviceName,
          )}
        </Text>
      </Column>
      <Text variant="button" color={color}>
        {t('reports.dayClose.createOrder')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors[tones.warning.fill],
  },
}));
