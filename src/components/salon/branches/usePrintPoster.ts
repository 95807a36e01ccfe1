import type { BranchResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useAction } from '../../../hooks/common/useAction';
import { buildPosterHtml } from '../../../utils/poster';

export function usePrintPoster() {
  const { apiUrl, printer } = useDependencies();
  const { salonName } = useEmployment();
  return useAction(({ name: branchName, queueCode }: BranchResponse) =>
    printer.printHtml(buildPosterHtml({ salonName, branchName, queueCode, apiUrl })),
  );
}
