import { useTranslation } from 'react-i18next';

import { CurrentPinPad, type PinSubmission } from './CurrentPinPad';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { Sheet } from '../../ui';

interface PinSheetProps extends PinSubmission {
  /** States what the PIN approves, such as "€84.91 to Atelier Lune". */
  subtitle: string;
  onClose: () => void;
}

/** Asks for the PIN that approves an action. The caller closes it after `onSubmit` succeeds. */
export function PinSheet({ subtitle, onClose, ...submission }: PinSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openReset() {
    onClose();
    navigation.navigate('ResetPin');
  }

  return (
    <Sheet isCentered title={t('pin.enter')} subtitle={subtitle} onClose={onClose}>
      <CurrentPinPad {...submission} onForgot={openReset} />
    </Sheet>
  );
}
