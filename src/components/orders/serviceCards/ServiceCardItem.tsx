import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { CardUsesMeter } from './CardUsesMeter';
import type { ServiceCardResponse } from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { sizes } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, Card, Column, Row, Text } from '../../ui';

const EXPIRY_WARNING_DAYS = 14;

export function ServiceCardItem({ card }: { card: ServiceCardResponse }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <SalonPhoto salonName={card.salonName} photoUrl={card.coverUrl} height={sizes.control} />
        <Column grow>
          <Text variant="cardTitle">{card.serviceName}</Text>
          <Text variant="secondary">
            {joinDetails(card.salonName, card.branchCount > 1 && t('serviceCards.allBranches'))}
          </Text>
        </Column>
        <Column accessible align="flex-end">
          <Text variant="title" color={card.status === 'active' ? 'accent' : 'textMuted'}>
            {card.usesLeft}
          </Text>
          <Text variant="secondary">
            {t('serviceCards.ofTotalLeft', { total: card.usesTotal })}
          </Text>
        </Column>
      </Row>
      <CardUsesMeter card={card} />
      <ValidityBadge card={card} />
    </Card>
  );
}

function ValidityBadge({ card: { status, expiresAt } }: { card: ServiceCardResponse }) {
  const { t } = useTranslation();
  const now = useServerTime(60_000);
  if (status !== 'active')
    return <Badge tone="neutral" label={t(`serviceCards.status.${status}`)} />;
  if (!expiresAt) return <Badge label={t('serviceCards.noExpiry')} />;

  const daysLeft = differenceInCalendarDays(parseISO(expiresAt), now);
  if (daysLeft === 0) return <Badge tone="warning" label={t('serviceCards.expiresToday')} />;
  if (daysLeft > 0 && daysLeft <= EXPIRY_WARNING_DAYS) {
    return <Badge tone="warning" label={t('serviceCards.expiresIn', { count: daysLeft })} />;
  }
  return <Badge label={t('serviceCards.validUntil', { date: formatDate(expiresAt) })} />;
}
