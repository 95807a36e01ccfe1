import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/ui';
import { NewPinPad } from '../../components/wallet/pin/NewPinPad';
import { ResetCodeStep } from '../../components/wallet/pin/ResetCodeStep';
import { useResetPin, useSendPinResetCode } from '../../hooks/queries/pins';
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
