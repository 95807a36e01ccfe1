import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { PinHeading } from './PinHeading';
import { PinPad } from './PinPad';
import { convertToApiError } from '../../../api/ApiError';
import { isRepeatedDigit } from '../../../utils/pins';

interface NewPinPadProps {
  message: string;
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Asks for a new PIN twice, and submits it when both entries match. */
export function NewPinPad({ message, onSubmit }: NewPinPadProps) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function handleFirstEntry(pin: string) {
    if (isRepeatedDigit(pin)) return t('pin.repeatedDigit');
    setFirstEntry(pin);
    AccessibilityInfo.announceForAccessibility(t('pin.repeatTitle'));
    return null;
  }

  async function handleSecondEntry(pin: string) {
    if (pin !== firstEntry) {
      setFirstEntry(null);
      return t('pin.mismatch');
    }
    return onSubmit(pin).then(
      () => null,
      (error) => convertToApiError(error).message,
    );
  }

  return (
    <PinPad
      onComplete={firstEntry ? handleSecondEntry : handleFirstEntry}
      heading={
        firstEntry ? (
          <PinHeading title={t('pin.repeatTitle')} message={t('pin.repeatMessage')} />
        ) : (
          <PinHeading title={t('pin.chooseTitle')} message={message} />
        )
      }
    />
  );
}
