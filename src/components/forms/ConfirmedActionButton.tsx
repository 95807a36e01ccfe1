import type { UseMutationResult } from '@tanstack/react-query';
import { type ComponentProps, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import type { ApiError } from '../../api/ApiError';
import { Button, type ButtonProps } from '../ui';

interface ConfirmedActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  mutation: UseMutationResult<unknown, ApiError, void>;
  confirmation: Pick<
    ComponentProps<typeof ConfirmSheet>,
    'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'variant'
  >;
}

/** A button that runs `mutation` after the user accepts `confirmation`. */
export function ConfirmedActionButton({
  mutation,
  confirmation,
  ...buttonProps
}: ConfirmedActionButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          isLoading={mutation.isPending}
          errorMessage={mutation.error?.message}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
