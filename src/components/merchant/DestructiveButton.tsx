import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ApiError } from '../../api/ApiError';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { Button, type IconName } from '../ui';

/** A mutation whose variable is the id of its target. */
export type MutationById<Result> = UseMutationResult<Result, ApiError, string>;

interface DestructiveButtonProps<Result> {
  label: string;
  icon?: IconName;
  title: string;
  /** Names the consequence. */
  message: string;
  /** Requires `meta.showsOwnError`, because the confirmation displays the error. */
  mutation: MutationById<Result>;
  targetId: string;
  onSuccess: (result: Result) => void;
}

/** A button that runs `mutation` after a confirmation. */
export function DestructiveButton<Result>({
  label,
  icon = 'trash-outline',
  title,
  message,
  mutation,
  targetId,
  onSuccess,
}: DestructiveButtonProps<Result>) {
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    mutation.reset();
    setIsConfirming(true);
  }

  function handleSuccess(result: Result) {
    setIsConfirming(false);
    onSuccess(result);
  }

  return (
    <>
      <Button variant="dangerLink" icon={icon} label={label} onPress={openConfirmation} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={label}
          isLoading={mutation.isPending}
          errorMessage={mutation.error?.message}
          onConfirm={() => mutation.mutate(targetId, { onSuccess: handleSuccess })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
