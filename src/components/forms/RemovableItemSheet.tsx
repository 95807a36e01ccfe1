import type { UseMutationResult } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';

import { type Confirmation, ConfirmButtons } from './ConfirmSheet';
import type { ApiError } from '../../api/ApiError';
import { Button, Sheet, Text } from '../ui';

interface RemovableItemSheetProps {
  title: string;
  subtitle?: string;
  removal: UseMutationResult<unknown, ApiError, void>;
  confirmation: Confirmation;
  onRemoved: () => void;
  onClose: () => void;
}

/**
 * An item's sheet with a remove button. `confirmation` replaces the sheet's content, because iOS
 * can leave a modal on screen when it is dismissed together with a nested one.
 */
export function RemovableItemSheet({
  removal,
  confirmation,
  onRemoved,
  children,
  ...sheetProps
}: PropsWithChildren<RemovableItemSheetProps>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, message, confirmLabel } = confirmation;

  if (!isConfirming) {
    return (
      <Sheet {...sheetProps}>
        {children}
        <Button
          variant="dangerLink"
          icon="trash-outline"
          label={confirmLabel}
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={sheetProps.onClose}
      footer={
        <ConfirmButtons
          confirmLabel={confirmLabel}
          isLoading={removal.isPending}
          errorMessage={removal.error?.message}
          onConfirm={() => removal.mutate(undefined, { onSuccess: onRemoved })}
          onClose={() => setIsConfirming(false)}
        />
      }
    >
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
