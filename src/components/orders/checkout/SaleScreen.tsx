import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import type { SaleParties } from './SaleScreenLoader';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { UnsavedChangesGuard } from '../../forms/UnsavedChangesGuard';
import { RowGroup, Screen, StackHeader } from '../../ui';
import { CustomerOrderHeader } from '../OrderHeaders';

interface SaleScreenProps extends SaleParties {
  title: string;
  footer: ReactNode;
  isDirty: boolean;
  createdOrderId: string | undefined;
}

/** A form that creates an order. It guards unsaved input, and is replaced by the new order. */
export function SaleScreen({
  branch,
  member,
  title,
  footer,
  isDirty,
  createdOrderId,
  children,
}: PropsWithChildren<SaleScreenProps>) {
  const navigation = useRootNavigation();

  useEffect(() => {
    if (createdOrderId) navigation.replace('OrderDetail', { orderId: createdOrderId });
  }, [createdOrderId, navigation]);

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <RowGroup>
        <CustomerOrderHeader
          customerName={member.displayName}
          isGuest={member.isGuest}
          branchName={branch.name}
        />
      </RowGroup>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !createdOrderId} />
    </Screen>
  );
}
