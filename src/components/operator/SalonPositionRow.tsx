import { useTranslation } from 'react-i18next';

import type { SalonPositionResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { getPositionSide } from '../../utils/reportFigures';
import { IconCircle, InitialsCircle, ListRow, Text } from '../ui';

interface SalonPositionRowProps {
  position: SalonPositionResponse;
  onPress?: () => void;
}

export function SalonPositionRow({ position, onPress }: SalonPositionRowProps) {
  const { t } = useTranslation();
  const { name, participating, owedCents, creditLimitCents } = position;
  return (
    <ListRow
      leading={
        participating ? (
          <InitialsCircle name={name} />
        ) : (
          <IconCircle icon="pause-outline" tone="warning" />
        )
      }
      title={name}
      subtitle={
        participating
          ? t('operator.salons.limit', { amount: formatMoney(creditLimitCents) })
          : t('operator.salons.suspended')
      }
      trailing={
        <>
          <Text variant="cardTitle">{formatMoney(Math.abs(owedCents))}</Text>
          <Text variant="secondary">{t(`operator.salons.side.${getPositionSide(owedCents)}`)}</Text>
        </>
      }
      onPress={onPress}
    />
  );
}
