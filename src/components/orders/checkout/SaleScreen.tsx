import type { UseQueryResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import type { OrderResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { UnsavedChangesGuard } from '../../forms/UnsavedChangesGuard';
import { SelectedBranchContent } from '../../salon/SelectedBranchContent';
import { QueryFallback } from '../../states/QueryStatus';
import { Screen, SkeletonRows, StackHeader } from '../../ui';

interface SaleScreenProps {
  title: string;
  footer: ReactNode;
  isDirty: boolean;
  createdOrder: OrderResponse | undefined;
}

/** A form that creates an order. It guards unsaved input, and is replaced by the new order. */
export function SaleScreen({
  title,
  footer,
  isDirty,
  createdOrder,
  children,
}: PropsWithChildren<SaleScreenProps>) {
  const navigation = useRootNavigation();

  useEffect(() => {
    if (!createdOrder) return;
    navigation.replace('OrderDetail', { orderId: createdOrder.id, isNew: true });
  }, [createdOrder, navigation]);

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !createdOrder} />
    </Screen>
  );
}

/** Replaces a `SaleScreen` until the selected branch and the data of `query` have loaded. */
export function SaleScreenFallback({ title, query }: { title: string; query: UseQueryResult }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <SelectedBranchContent>
        {() => <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />}
      </SelectedBranchContent>
    </Screen>
  );
}
