import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSelectedBranch } from '../../../hooks/queries/selectedBranch';
import { Button } from '../../ui';

interface NewOrderButtonProps {
  order: OrderResponse;
  /** Starts from the lines of `order`, instead of adding a second order beside it. */
  isReplacement?: boolean;
}

/** A new order is created at the selected branch, so `order` must belong to it. */
export function NewOrderButton({ order, isReplacement }: NewOrderButtonProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { branch } = useSelectedBranch();
  if (order.branchId !== branch?.id) return null;

  const orderId = isReplacement && order.kind === 'services' ? order.id : undefined;
  return (
    <Button
      grow
      variant="secondary"
      icon="add"
      label={t(isReplacement ? 'checkout.newOrder.title' : 'checkout.order.addAnother')}
      onPress={() =>
        navigation.replace('NewOrder', { userId: order.userId, orderId, isAdditional: true })
      }
    />
  );
}
