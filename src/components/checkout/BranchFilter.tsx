import { useTranslation } from 'react-i18next';

import { useBranches } from '../../hooks/branches';
import { ChipGroup } from '../ui';

interface BranchFilterProps {
  /** Undefined selects all of the user's branches. */
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

/** Renders nothing for a user with one branch. */
export function BranchFilter(chipProps: BranchFilterProps) {
  const { t } = useTranslation();
  const branches = useBranches({ includesInactive: true }).data ?? [];
  if (branches.length < 2) return null;
  return (
    <ChipGroup
      label={t('checkout.branch')}
      options={[
        { value: undefined, label: t('branches.switcher.allBranches') },
        ...branches.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...chipProps}
    />
  );
}
