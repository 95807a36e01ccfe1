import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPad } from './PinPad';
import { type ApiError, convertToApiError } from '../../../api/ApiError';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { useSummary } from '../../../hooks/queries/summary';
import { formatCountdown } from '../../../utils/dates';
import { Button } from '../../ui';

export interface PinSubmission {
  onSubmit: (pin: string) => Promise<unknown>;
  /** Receives a failure that is not about the PIN. Without it, the pad shows the message. */
  onError?: (error: ApiError) => void;
}

interface CurrentPinPadProps extends PinSubmission {
  heading?: ReactNode;
  onForgot: () => void;
}

/** Asks for the existing PIN, and shows the attempts left or the lock's countdown. */
export function CurrentPinPad({ heading, onSubmit, onError, onForgot }: CurrentPinPadProps) {
  const { t } = useTranslation();
  const summary = useSummary().data;
  const [lockedUntil, setLockedUntil] = useState<string>();
  const lockSeconds = useSecondsUntil(lockedUntil ?? summary?.pinLockedUntil);

  function handleFailure(error: ApiError): string | null {
    if (error.code === 'wrong_pin') {
      return t('pin.attemptsLeft', { count: error.details.attemptsLeft ?? 0 });
    }
    if (error.code === 'pin_locked') {
      setLockedUntil(error.details.lockedUntil);
      return t('pin.tooManyAttempts');
    }
    onError?.(error);
    return onError ? null : error.message;
  }

  return (
    <PinPad
      heading={heading}
      onComplete={(pin) =>
        onSubmit(pin).then(
          () => null,
          (error) => handleFailure(convertToApiError(error)),
        )
      }
      blockedReason={
        lockSeconds > 0 ? t('pin.locked', { countdown: formatCountdown(lockSeconds) }) : undefined
      }
      action={<Button variant="link" label={t('pin.forgot')} onPress={onForgot} />}
    />
  );
}
