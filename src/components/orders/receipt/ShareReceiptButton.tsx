import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatReceiptReference } from './receiptContent';
import { buildReceiptHtml } from './receiptHtml';
import type { OrderResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useAction } from '../../../hooks/common/useAction';
import { Button, IconButton, Sheet } from '../../ui';

export function ShareReceiptButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { printer } = useDependencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  // The sheet closes afterwards, because iOS presents the system's dialog from it.
  const printReceipt = useAction(() => printer.printHtml(buildReceiptHtml(order)).then(closeSheet));
  const shareReceipt = useAction(() =>
    printer
      .sharePdf(`receipt-${order.receiptNumber}.pdf`, buildReceiptHtml(order))
      .then(closeSheet),
  );

  return (
    <>
      <IconButton
        variant="tinted"
        icon="share-outline"
        label={t('orders.receipt.share')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('orders.receipt.share')}
          subtitle={formatReceiptReference(order)}
          onClose={closeSheet}
        >
          <Button
            icon="share-outline"
            label={t('orders.receipt.sharePdf')}
            isLoading={shareReceipt.isPending}
            onPress={shareReceipt.runAction}
          />
          <Button
            variant="secondary"
            icon="print-outline"
            label={t('orders.receipt.print')}
            isLoading={printReceipt.isPending}
            onPress={printReceipt.runAction}
          />
        </Sheet>
      )}
    </>
  );
}
