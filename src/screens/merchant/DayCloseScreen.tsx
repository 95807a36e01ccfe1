import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from '../../components/domain/MetricCard';
import { BranchChips } from '../../components/reports/BranchChips';
import { DayCloseReport } from '../../components/reports/DayCloseReport';
import { DayPicker } from '../../components/reports/DayPicker';
import { ExportButton } from '../../components/reports/ExportButton';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen, StackHeader } from '../../components/ui';
import { useExportRequests } from '../../hooks/queries/exports';
import { useDayClose } from '../../hooks/queries/reports';
import { useBranchDay, useSelectedBranch } from '../../hooks/queries/selectedBranch';

export function DayCloseScreen() {
  const { t } = useTranslation();
  const today = useBranchDay();
  const { branch } = useSelectedBranch();
  const [day = today, setDay] = useState<string>();
  const [branchId = branch?.id, setBranchId] = useState<string>();
  const dayCloseQuery = useDayClose(branchId, day);
  const exportRequests = useExportRequests();

  const exportButton = branchId ? (
    <ExportButton request={exportRequests.dayClose(branchId, day)} />
  ) : null;

  return (
    <Screen
      header={<StackHeader title={t('reports.dayClose.title')} trailing={exportButton} />}
      onRefresh={branchId ? dayCloseQuery.refetch : undefined}
    >
      <SelectedBranchContent>
        {() => (
          <>
            <BranchChips value={branchId} onChange={setBranchId} />
            <DayPicker value={day} maximumDay={today} onChange={setDay} />
            <QueryContent query={dayCloseQuery} skeleton={<ReportSkeleton />}>
              {(dayClose) => <DayCloseReport dayClose={dayClose} />}
            </QueryContent>
          </>
        )}
      </SelectedBranchContent>
    </Screen>
  );
}
