import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type Confirmation, ConfirmSheet } from './ConfirmSheet';
import type { ApiError } from '../../api/ApiError';
import { Button, type ButtonProps } from '../ui';

interface ConfirmedActionButtonProps<Result> extends Omit<ButtonProps, 'onPress'> {
  mutation: UseMutationResult<Result, ApiError, void>;
  confirmation: Confirmation;
  onSuccess?: (result: Result) => void;
}

/** A button that runs `mutation` after the user accepts `confirmation`. */
export function ConfirmedActionButton<Result>({
  mutation,
  confirmation,
  onSuccess,
  ...buttonProps
}: ConfirmedActionButtonProps<Result>) {
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    if (mutation.isError) mutation.reset();
    setIsConfirming(true);
  }

  function handleSuccess(result: Result) {
    setIsConfirming(false);
    onSuccess?.(result);
  }

  return (
    <>
      <Button {...buttonProps} onPress={openSheet} />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          isLoading={mutation.isPending}
          errorMessage={mutation.error?.message}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
