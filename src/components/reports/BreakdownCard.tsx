import type { ReactNode } from 'react';

import { formatMoney } from '../../utils/currency';
import { SummaryRow } from '../domain/SummaryRow';
import { RowGroup } from '../ui';

interface LabelledAmount {
  label: string;
  cents: number;
}

interface BreakdownCardProps {
  heading?: ReactNode;
  parts: LabelledAmount[];
  total: LabelledAmount;
}

/** Signed amounts above the total that they add up to. */
export function BreakdownCard({ heading, parts, total }: BreakdownCardProps) {
  return (
    <RowGroup>
      {heading}
      {parts.map((part) => (
        <SummaryRow key={part.label} label={part.label} value={formatMoney(part.cents)} />
      ))}
      <SummaryRow variant="total" label={total.label} value={formatMoney(total.cents)} />
    </RowGroup>
  );
}
