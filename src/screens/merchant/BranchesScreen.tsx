import { useTranslation } from 'react-i18next';

import { BranchCard } from '../../components/branches/BranchCard';
import { NoBranchMessage } from '../../components/merchant/NoBranchMessage';
import { RecordGroup } from '../../components/merchant/RecordGroup';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, ListRow, Screen, SectionHeading, StackHeader } from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useBranches } from '../../hooks/branches';
import type { RootScreenProps } from '../../types/navigation';

export function BranchesScreen({ navigation }: RootScreenProps<'Branches'>) {
  const { t } = useTranslation();
  const { salonName } = useEmployment();
  const query = useBranches({ includesInactive: true });

  return (
    <Screen
      header={<StackHeader title={t('branches.title')} />}
      footer={
        Boolean(query.data?.length) && (
          <Button
            icon="add"
            label={t('branches.add')}
            onPress={() => navigation.navigate('BranchForm', {})}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <SectionHeading
        title={salonName}
        trailing={
          <Button
            variant="link"
            label={t('salonSetup.rename')}
            onPress={() => navigation.navigate('SalonName')}
          />
        }
      />
      <QueryContent query={query}>
        {(branches) => (
          <>
            {branches.length === 0 && <NoBranchMessage />}
            {branches.map(
              (branch) => branch.active && <BranchCard key={branch.id} branch={branch} />,
            )}
            <RecordGroup
              title={t('salonSetup.records.deactivatedGroup')}
              records={branches.filter((branch) => !branch.active)}
              renderRow={({ id, name, address }) => (
                <ListRow
                  icon="storefront-outline"
                  iconTone="neutral"
                  title={name}
                  subtitle={address}
                  onPress={() => navigation.navigate('BranchForm', { branchId: id })}
                />
              )}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
