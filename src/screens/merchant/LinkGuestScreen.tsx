import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkGuestSheet } from '../../components/members/LinkGuestSheet';
import { MemberCodeScanner, type ScannedMember } from '../../components/members/MemberCodeScanner';
import { Screen, StackHeader, Text } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';

export function LinkGuestScreen({ route }: RootScreenProps<'LinkGuest'>) {
  const { t } = useTranslation();
  const [scanned, setScanned] = useState<ScannedMember | null>(null);
  return (
    <Screen header={<StackHeader title={t('members.link.title')} />}>
      <Text color="textMuted">
        {t('members.link.instruction', { name: route.params.guestName })}
      </Text>
      <MemberCodeScanner onScan={setScanned} />
      {scanned && (
        <LinkGuestSheet {...route.params} {...scanned} onClose={() => setScanned(null)} />
      )}
    </Screen>
  );
}
