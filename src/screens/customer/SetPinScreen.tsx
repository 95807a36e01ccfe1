import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/states/QueryStatus';
import { Screen, StackHeader } from '../../components/ui';
import { CurrentPinPad } from '../../components/wallet/pin/CurrentPinPad';
import { NewPinPad } from '../../components/wallet/pin/NewPinPad';
import { PinHeading } from '../../components/wallet/pin/PinHeading';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSetPin, useVerifyPin } from '../../hooks/queries/pins';
import { useSummary } from '../../hooks/queries/summary';
import { showSuccessToast } from '../../services/toasts';

/** Sets the first PIN, or changes the existing one. */
export function SetPinScreen() {
  const { t } = useTranslation();
  const summary = useSummary();
  return (
    <Screen header={<StackHeader title={t('pin.title')} />}>
      {summary.data ? <PinSteps hasPin={summary.data.hasPin} /> : <QueryFallback query={summary} />}
    </Screen>
  );
}

function PinSteps({ hasPin }: { hasPin: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const verifyPin = useVerifyPin();
  const setPin = useSetPin();
  const [currentPin, setCurrentPin] = useState<string>();

  async function savePin(pin: string) {
    await setPin.mutateAsync({ pin, currentPin }, { onSuccess: () => navigation.goBack() });
    showSuccessToast(t(currentPin ? 'pin.changed' : 'pin.saved'));
  }

  // Saving a first PIN makes `hasPin` true before the response, which can also be lost.
  const hasPreviousPin = setPin.isIdle ? hasPin : setPin.error?.code === 'current_pin_required';
  const needsCurrentPin = hasPreviousPin && !currentPin;
  if (!needsCurrentPin) return <NewPinPad message={t('pin.chooseMessage')} onSubmit={savePin} />;
  return (
    <CurrentPinPad
      heading={<PinHeading title={t('pin.currentTitle')} message={t('pin.currentMessage')} />}
      onSubmit={(pin) => verifyPin.mutateAsync(pin, { onSuccess: () => setCurrentPin(pin) })}
      onForgot={() => navigation.replace('ResetPin')}
    />
  );
}
