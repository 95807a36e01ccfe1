import type Svg from 'react-native-svg';

import type { BranchResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useAction } from '../../../hooks/common/useAction';
import { buildPosterHtml } from '../../../utils/poster';
import { applyTimeout } from '../../../utils/promises';

// `toDataURL` has no failure callback.
const EXPORT_TIMEOUT_MS = 5_000;

/** Prints the poster of `branch`, with an image of the rendered `qrCode`. */
export function usePrintPoster() {
  const { printer } = useDependencies();
  const { salonName } = useEmployment();
  return useAction(async ({ branch, qrCode }: { branch: BranchResponse; qrCode: Svg }) => {
    const { name: branchName, queueCode } = branch;
    const qrCodePngBase64 = await applyTimeout(
      new Promise<string>((resolve) => qrCode.toDataURL(resolve)),
      EXPORT_TIMEOUT_MS,
    );
    await printer.printHtml(buildPosterHtml({ salonName, branchName, queueCode, qrCodePngBase64 }));
  });
}
