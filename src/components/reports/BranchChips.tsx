import { useTranslation } from 'react-i18next';

import { useBranches } from '../../hooks/queries/branches';
import { ChipGroup } from '../ui';

interface BranchChipsProps {
  /** Undefined selects all branches. */
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
  allowsAllBranches?: boolean;
}

/** A branch filter. It renders nothing for a salon with one branch. */
export function BranchChips({ value, onChange, allowsAllBranches }: BranchChipsProps) {
  const { t } = useTranslation();
  const branches = useBranches({ includesInactive: true }).data ?? [];
  if (branches.length < 2) return null;

  const branchOptions = branches.map(({ id, name }) => ({ value: id, label: name }));
  const allOption = { value: undefined, label: t('branches.switcher.allBranches') };
  return (
    <ChipGroup
      label={t('reports.branch')}
      options={allowsAllBranches ? [allOption, ...branchOptions] : branchOptions}
      value={value}
      onChange={onChange}
    />
  );
}
