import { useTranslation } from 'react-i18next';

import { MemberCodeScanner } from '../../components/members/MemberCodeScanner';
import { Screen, StackHeader } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';

export function ScanMemberScreen({ navigation, route }: RootScreenProps<'ScanMember'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('members.scan.title')} />}>
      <MemberCodeScanner
        onScan={({ member }) =>
          navigation.replace(route.params.destination, { userId: member.userId })
        }
      />
    </Screen>
  );
}
