import type { UseMutationResult } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';

import { type Confirmation, ConfirmSheet } from './ConfirmSheet';
import type { ApiError } from '../../api/ApiError';
import { Button, SharedSheetModal, Sheet } from '../ui';

interface RemovableItemSheetProps {
  title: string;
  subtitle?: string;
  removal: UseMutationResult<unknown, ApiError, void>;
  confirmation: Confirmation;
  onRemoved: () => void;
  onClose: () => void;
}

/** An item's sheet with a remove button, which replaces the sheet with `confirmation`. */
export function RemovableItemSheet({
  removal,
  confirmation,
  onRemoved,
  children,
  ...sheetProps
}: PropsWithChildren<RemovableItemSheetProps>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = isConfirming ? () => setIsConfirming(false) : sheetProps.onClose;

  return (
    <SharedSheetModal label={sheetProps.title} onClose={closeSheet}>
      {isConfirming ? (
        <ConfirmSheet
          {...confirmation}
          isLoading={removal.isPending}
          errorMessage={removal.error?.message}
          onConfirm={() => removal.mutate(undefined, { onSuccess: onRemoved })}
          onClose={closeSheet}
        />
      ) : (
        <Sheet {...sheetProps}>
          {children}
          <Button
            variant="dangerLink"
            icon="trash-outline"
            label={confirmation.confirmLabel}
            onPress={() => setIsConfirming(true)}
          />
        </Sheet>
      )}
    </SharedSheetModal>
  );
}
