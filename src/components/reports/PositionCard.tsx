import { useTranslation } from 'react-i18next';

import { FigureCard } from './FigureCard';
import type { SalonPositionResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { getPositionSide } from '../../utils/reportFigures';
import { Banner } from '../ui';

interface PositionCardProps {
  position: SalonPositionResponse;
  viewer: 'owner' | 'operator';
}

export function PositionCard({ position, viewer }: PositionCardProps) {
  const { t } = useTranslation();
  const { owedCents, creditLimitCents, availableCreditCents, participating } = position;
  return (
    <>
      <FigureCard
        label={t(`reports.position.${viewer}.${getPositionSide(owedCents)}`)}
        value={formatMoney(Math.abs(owedCents))}
        details={[
          { label: t('reports.position.creditLimit'), value: formatMoney(creditLimitCents) },
          { label: t('reports.position.available'), value: formatMoney(availableCreditCents) },
        ]}
      />
      {!participating && (
        <Banner tone="warning" message={t(`reports.position.${viewer}.suspended`)} />
      )}
      {participating && availableCreditCents === 0 && (
        <Banner message={t(`reports.position.${viewer}.noCredit`)} />
      )}
    </>
  );
}
