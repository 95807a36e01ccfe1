import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';

import type { PagedQuery } from '../../../hooks/common/usePagedQuery';
import { PagedList } from '../../states/PagedList';

export interface WithdrawalSheetProps<Withdrawal> {
  withdrawal: Withdrawal;
  onClose: () => void;
}

interface WithdrawalListProps<Withdrawal> {
  query: PagedQuery<Withdrawal>;
  header: ReactNode;
  emptyState: ReactElement;
  renderRow: (withdrawal: Withdrawal, openSheet: () => void) => ReactElement;
  SheetComponent: ComponentType<WithdrawalSheetProps<Withdrawal>>;
}

/** `SheetComponent` receives the withdrawal as it was when its row called `openSheet`. */
export function WithdrawalList<Withdrawal extends { transactionId: string }>({
  renderRow,
  SheetComponent,
  ...listProps
}: WithdrawalListProps<Withdrawal>) {
  const [selection, setSelection] = useState<Withdrawal | null>(null);
  return (
    <>
      <PagedList
        isGrouped
        getKey={(withdrawal) => withdrawal.transactionId}
        renderItem={(withdrawal) => renderRow(withdrawal, () => setSelection(withdrawal))}
        {...listProps}
      />
      {selection && <SheetComponent withdrawal={selection} onClose={() => setSelection(null)} />}
    </>
  );
}
