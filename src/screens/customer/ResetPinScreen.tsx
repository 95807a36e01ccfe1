import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinPad } from '../../components/pin/NewPinPad';
import { ResetCodeStep } from '../../components/pin/ResetCodeStep';
import { Screen, StackHeader } from '../../components/ui';
import { useResetPin, useSendPinResetCode } from '../../hooks/pins';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function ResetPinScreen({ navigation }: RootScreenProps<'ResetPin'>) {
  const { t } = useTranslation();
  const sendCode = useSendPinResetCode();
  const resetPin = useResetPin();
  const [newPin, setNewPin] = useState<string>();
  const header = <StackHeader title={t('pin.reset.title')} />;

  function finishReset() {
    showSuccessToast(t('pin.reset.done'));
    navigation.goBack();
  }

  if (newPin) {
    return (
      <ResetCodeStep
        header={header}
        onSubmit={(code) => resetPin.mutateAsync({ code, pin: newPin }, { onSuccess: finishReset })}
      />
    );
  }
  return (
    <Screen header={header}>
      <NewPinPad
        message={t('pin.reset.chooseMessage')}
        onSubmit={(pin) => sendCode.mutateAsync(undefined, { onSuccess: () => setNewPin(pin) })}
      />
    </Screen>
  );
}
