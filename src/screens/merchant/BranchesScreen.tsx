import { useTranslation } from 'react-i18next';

import { BranchCard } from '../../components/salon/branches/BranchCard';
import { NoBranchMessage } from '../../components/salon/NoBranchMessage';
import { RecordList } from '../../components/salon/RecordList';
import {
  Button,
  IconButton,
  ListRow,
  Screen,
  SectionHeading,
  StackHeader,
} from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useBranches } from '../../hooks/queries/branches';
import type { RootScreenProps } from '../../types/navigation';

export function BranchesScreen({ navigation }: RootScreenProps<'Branches'>) {
  const { t } = useTranslation();
  const { salonName } = useEmployment();
  const query = useBranches({ includesInactive: true });
  const branches = query.data ?? [];

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('branches.title')} />}
      footer={
        branches.length > 0 && (
          <Button
            icon="add"
            label={t('branches.add')}
            onPress={() => navigation.navigate('BranchForm', {})}
          />
        )
      }
    >
      <RecordList
        query={query}
        header={
          <SectionHeading
            title={salonName}
            trailing={
              <IconButton
                icon="create-outline"
                variant="tinted"
                label={t('salonSetup.rename')}
                onPress={() => navigation.navigate('SalonName')}
              />
            }
          />
        }
        sections={[
          {
            data: branches
              .filter((branch) => branch.active)
              .map((branch) => <BranchCard key={branch.id} branch={branch} />),
          },
          {
            title: t('salonSetup.records.deactivatedGroup'),
            data: branches
              .filter((branch) => !branch.active)
              .map(({ id, name, address }) => (
                <ListRow
                  key={id}
                  icon="storefront-outline"
                  iconTone="neutral"
                  title={name}
                  subtitle={address}
                  onPress={() => navigation.navigate('BranchForm', { branchId: id })}
                />
              )),
          },
        ]}
        emptyState={<NoBranchMessage />}
      />
    </Screen>
  );
}
