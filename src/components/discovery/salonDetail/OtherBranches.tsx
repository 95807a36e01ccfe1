import { useTranslation } from 'react-i18next';

import type { BranchLocationResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { ListRow, RowGroup, SectionHeading } from '../../ui';

interface OtherBranchesProps {
  salonId: string;
  branches: BranchLocationResponse[];
}

export function OtherBranches({ salonId, branches }: OtherBranchesProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (branches.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('discovery.detail.otherBranches')} />
      <RowGroup>
        {branches.map((branch) => (
          <ListRow
            key={branch.id}
            icon="storefront-outline"
            title={branch.name}
            subtitle={`${branch.address}, ${branch.city}`}
            onPress={() => navigation.push('SalonDetail', { salonId, branchId: branch.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
