import type { UseQueryResult } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BranchResponse, DayCloseResponse } from '../../api/generated';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { BranchChips } from '../../components/reports/BranchChips';
import { CashDrawerCard } from '../../components/reports/dayClose/CashDrawerCard';
import { DayCloseDetails } from '../../components/reports/dayClose/DayCloseDetails';
import {
  CashCountBanner,
  UnbilledTicketsNotice,
} from '../../components/reports/dayClose/DayCloseNotices';
import { DayCloseSkeleton } from '../../components/reports/dayClose/DayCloseSkeleton';
import { DayPicker } from '../../components/reports/dayClose/DayPicker';
import { MethodTiles } from '../../components/reports/dayClose/MethodTiles';
import {
  type CashCountDraft,
  type CashCountEdits,
  useCashCountForm,
} from '../../components/reports/dayClose/useCashCountForm';
import { ExportButton } from '../../components/reports/ExportButton';
import { NoBranchMessage } from '../../components/salon/NoBranchMessage';
import { QueryContent } from '../../components/states/QueryContent';
import { QueryFallback, StaleDataBanner } from '../../components/states/QueryStatus';
import { Screen, StackHeader, Text } from '../../components/ui';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useBranches } from '../../hooks/queries/branches';
import { useExportRequests } from '../../hooks/queries/exports';
import { useDayClose } from '../../hooks/queries/reports';
import { useCalendar, useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { formatDate } from '../../utils/dates';

export function DayCloseScreen() {
  const { t } = useTranslation();
  const branchesQuery = useBranches({ includesInactive: true });
  const activeBranch = useSelectedBranch().branch;
  const [branchId = activeBranch?.id, setBranchId] = useState<string>();
  const branch = branchesQuery.data?.find(({ id }) => id === branchId) ?? branchesQuery.data?.[0];

  if (branch) return <BranchDayClose branch={branch} onSelectBranch={setBranchId} />;
  return (
    <Screen header={<StackHeader title={t('reports.dayClose.title')} />}>
      <QueryContent query={branchesQuery}>{() => <NoBranchMessage />}</QueryContent>
    </Screen>
  );
}

interface BranchDayCloseProps {
  branch: BranchResponse;
  onSelectBranch: (branchId: string | undefined) => void;
}

function BranchDayClose({ branch, onSelectBranch }: BranchDayCloseProps) {
  const { t } = useTranslation();
  const { today } = useCalendar(branch.id);
  const [day = today, setDay] = useState<string>();
  const query = useDayClose(branch.id, day);
  useRefetchOnFocus(query);
  // Kept by branch and day, so that looking at another day discards no input.
  const [editsByKey, setEditsByKey] = useState<Record<string, CashCountEdits>>({});
  const key = `${branch.id}/${day}`;
  const draft: CashCountDraft = {
    edits: editsByKey[key] ?? {},
    setEdits: (edits) => setEditsByKey((current) => ({ ...current, [key]: edits })),
  };

  const pickers = (
    <>
      <BranchChips value={branch.id} onChange={onSelectBranch} />
      <DayPicker
        value={day}
        minimumDay={query.data?.earliestDay}
        maximumDay={today}
        onChange={setDay}
      />
    </>
  );
  if (query.data) {
    return (
      <DayCloseForm key={key} draft={draft} branch={branch} dayClose={query.data} query={query}>
        {pickers}
      </DayCloseForm>
    );
  }
  return (
    <Screen header={<StackHeader title={t('reports.dayClose.title')} />}>
      {pickers}
      <QueryFallback query={query} skeleton={<DayCloseSkeleton />} />
    </Screen>
  );
}

interface DayCloseFormProps {
  branch: BranchResponse;
  dayClose: DayCloseResponse;
  draft: CashCountDraft;
  query: UseQueryResult;
}

function DayCloseForm({
  branch,
  dayClose,
  draft,
  query,
  children,
}: PropsWithChildren<DayCloseFormProps>) {
  const { t } = useTranslation();
  const { day, cashCount } = dayClose;
  const form = useCashCountForm(branch.id, dayClose, draft);
  const exportRequest = useExportRequests().dayClose(branch.id, day);
  const needsClose = !cashCount || cashCount.isOutdated || form.isDirty;

  return (
    <Screen
      header={
        <StackHeader
          title={t('reports.dayClose.title')}
          trailing={<ExportButton request={exportRequest} />}
        />
      }
      footer={
        needsClose && (
          <SubmitButton
            label={t(cashCount ? 'reports.dayClose.closeAgain' : 'reports.dayClose.close', {
              day: formatDate(day, 'EEEE d MMMM'),
            })}
            isLoading={form.isSubmitting}
            errorMessage={form.errorMessage}
            onPress={form.submitForm}
          />
        )
      }
      onRefresh={query.refetch}
    >
      {children}
      <StaleDataBanner query={query} />
      {cashCount && <CashCountBanner cashCount={cashCount} timeZone={branch.timeZone} />}
      <MethodTiles methods={dayClose.methods} />
      <UnbilledTicketsNotice tickets={dayClose.unbilledTickets} />
      <CashDrawerCard cash={dayClose.cash} form={form} />
      <DayCloseDetails dayClose={dayClose} />
      <Text variant="secondary">{t('reports.dayClose.note')}</Text>
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty} />
    </Screen>
  );
}
