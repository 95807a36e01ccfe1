import { formatMoney } from '../../utils/currency';
import { SummaryRow } from '../domain/SummaryRow';
import { RowGroup } from '../ui';

interface LabelledAmount {
  label: string;
  cents: number;
}

interface BreakdownCardProps {
  metrics: LabelledAmount[];
  total: LabelledAmount;
}

/** Signed amounts above the total that they add up to. */
export function BreakdownCard({ metrics, total }: BreakdownCardProps) {
  return (
    <RowGroup>
      {metrics.map((metric) => (
        <SummaryRow key={metric.label} label={metric.label} value={formatMoney(metric.cents)} />
      ))}
      <SummaryRow variant="total" label={total.label} value={formatMoney(total.cents)} />
    </RowGroup>
  );
}
