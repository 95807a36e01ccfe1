import { useTranslation } from 'react-i18next';

import { BranchForm } from '../../components/salon/branches/BranchForm';
import {
  buildNewBranchValues,
  convertToBranchValues,
} from '../../components/salon/branches/branchSchema';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { useBranches } from '../../hooks/queries/branches';
import type { RootScreenProps } from '../../types/navigation';

export function BranchFormScreen({ route }: RootScreenProps<'BranchForm'>) {
  const { t } = useTranslation();
  const { branchId } = route.params;
  const query = useBranches({ includesInactive: true });

  if (!branchId) return <BranchForm defaultValues={buildNewBranchValues(query.data?.at(-1))} />;
  return (
    <RecordLoader kind="branches" title={t('branches.edit')} query={query} recordId={branchId}>
      {(branch) => <BranchForm branch={branch} defaultValues={convertToBranchValues(branch)} />}
    </RecordLoader>
  );
}
