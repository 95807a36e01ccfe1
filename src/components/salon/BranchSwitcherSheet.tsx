import { useTranslation } from 'react-i18next';

import { useEmployment } from '../../contexts/EmploymentContext';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { SalonPhoto } from '../domain/SalonPhoto';
import { Button, OptionList, OptionRow, Sheet } from '../ui';

interface BranchSwitcherSheetProps {
  allowsAllBranches: boolean;
  /** Undefined while "All branches" is selected. */
  selectedBranchId: string | undefined;
  onClose: () => void;
}

export function BranchSwitcherSheet({
  allowsAllBranches,
  selectedBranchId,
  onClose,
}: BranchSwitcherSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonName, isOwner } = useEmployment();
  const { branchesQuery, canSelectAllBranches, selectBranch, selectAllBranches } =
    useSelectedBranch();

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet title={t('branches.switcher.title')} subtitle={salonName} onClose={onClose}>
      <OptionList label={t('branches.switcher.title')}>
        {allowsAllBranches && canSelectAllBranches && (
          <OptionRow
            icon="albums-outline"
            title={t('branches.switcher.allBranches')}
            subtitle={t('branches.switcher.allBranchesDetail')}
            isSelected={selectedBranchId === undefined}
            onPress={() => closeAndRun(selectAllBranches)}
          />
        )}
        {branchesQuery.data?.map((branch) => (
          <OptionRow
            key={branch.id}
            leading={<SalonPhoto salonName={salonName} photoUrl={branch.photos[0]?.url} />}
            title={branch.name}
            subtitle={branch.address}
            isSelected={branch.id === selectedBranchId}
            onPress={() => closeAndRun(() => selectBranch(branch.id))}
          />
        ))}
      </OptionList>
      {isOwner && (
        <Button
          variant="link"
          label={t('branches.switcher.manage')}
          onPress={() => closeAndRun(() => navigation.navigate('Branches'))}
        />
      )}
    </Sheet>
  );
}
