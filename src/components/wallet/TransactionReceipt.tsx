import type { TransactionStatus } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { ResultCard } from '../domain/ResultCard';
import { SummaryRow } from '../domain/SummaryRow';
import { type IconName, RowGroup } from '../ui';

const STATUS_APPEARANCES = {
  succeeded: { gradient: 'called', icon: 'checkmark' },
  pending: { gradient: 'card', icon: 'time-outline' },
  failed: { gradient: 'inactive', icon: 'close' },
} as const;

interface TransactionReceiptProps {
  status: TransactionStatus;
  icon?: IconName;
  title: string;
  amountCents: number;
  message: string;
  /** A detail without a value is left out. */
  details: { label: string; value: string | null }[];
}

export function TransactionReceipt({
  status,
  icon = STATUS_APPEARANCES[status].icon,
  title,
  amountCents,
  message,
  details,
}: TransactionReceiptProps) {
  const { gradient } = STATUS_APPEARANCES[status];
  return (
    <>
      <ResultCard
        gradient={gradient}
        icon={icon}
        title={title}
        amount={formatMoney(Math.abs(amountCents))}
        caption={message}
      />
      <RowGroup>
        {details.map(
          ({ label, value }) => value && <SummaryRow key={label} label={label} value={value} />,
        )}
      </RowGroup>
    </>
  );
}
