import { useTranslation } from 'react-i18next';

import { CodeScanner } from '../../components/domain/CodeScanner';
import { Screen, StackHeader } from '../../components/ui';
import { useLoadJoinPreview } from '../../hooks/queries/tickets';
import type { RootScreenProps } from '../../types/navigation';

export function ScanScreen({ navigation }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const loadJoinPreview = useLoadJoinPreview();

  async function openJoinConfirmation(queueCode: string) {
    await loadJoinPreview(queueCode);
    // `replace` acts on the top screen, which is another one if the user left during the request.
    if (!navigation.isFocused()) return;
    navigation.replace('JoinQueue', { queueCode, scannedAt: Date.now() });
  }

  return (
    <Screen header={<StackHeader title={t('ticket.scan.title')} />}>
      <CodeScanner
        kinds={['join']}
        instruction={t('ticket.scan.instruction')}
        fieldLabel={t('ticket.scan.fieldLabel')}
        onSubmit={openJoinConfirmation}
      />
    </Screen>
  );
}
