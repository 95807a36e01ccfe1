import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementResponse } from '../../api/generated';
import { DateRangeFilter } from '../../components/forms/DateRangeFilter';
import { BreakdownCard } from '../../components/reports/BreakdownCard';
import { ExportButton } from '../../components/reports/ExportButton';
import { FigureCard } from '../../components/reports/FigureCard';
import { StatementLineList } from '../../components/reports/StatementLineList';
import { GroupHeading, Screen, StackHeader } from '../../components/ui';
import { useExportRequests } from '../../hooks/exports';
import { useStatement, useStatementLines } from '../../hooks/reports';
import { useBranchDay } from '../../hooks/useBranchDay';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import type { DateRange } from '../../utils/dateRanges';
import { formatDate } from '../../utils/dates';
import { getPositionSide } from '../../utils/reportFigures';

export function StatementScreen({ navigation }: RootScreenProps<'Statement'>) {
  const { t } = useTranslation();
  const today = useBranchDay();
  const [range, setRange] = useState<DateRange>({});
  const statementQuery = useStatement(range);
  const linesQuery = useStatementLines(range);
  const requestCsv = useExportRequests().statement(range);
  const closingDay = range.toDate ?? today;

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('reports.statement.title')}
          trailing={
            <ExportButton fileName={`statement-${closingDay}.csv`} requestCsv={requestCsv} />
          }
        />
      }
    >
      <StatementLineList
        linesQuery={linesQuery}
        summaryQuery={statementQuery}
        filter={<DateRangeFilter allowsAllTime value={range} onChange={setRange} />}
        renderSummary={(statement) => (
          <StatementSummary statement={statement} closingDay={closingDay} />
        )}
        onOpenOrder={(orderId) => navigation.navigate('BillDetail', { orderId })}
      />
    </Screen>
  );
}

function StatementSummary({
  statement,
  closingDay,
}: {
  statement: StatementResponse;
  closingDay: string;
}) {
  const { t } = useTranslation();
  const { closingCents } = statement;
  return (
    <>
      <FigureCard
        label={t(`reports.position.owner.${getPositionSide(closingCents)}`)}
        value={formatMoney(Math.abs(closingCents))}
        badge={formatDate(closingDay)}
      />
      <BreakdownCard
        parts={[
          { label: t('reports.statement.opening'), cents: statement.openingCents },
          { label: t('reports.statement.payments'), cents: statement.paymentCents },
          { label: t('reports.statement.refunds'), cents: statement.refundCents },
          { label: t('reports.statement.topups'), cents: statement.topupCents },
          { label: t('reports.statement.transfers'), cents: statement.transferCents },
        ]}
        total={{ label: t('reports.statement.closing'), cents: closingCents }}
      />
      <GroupHeading title={t('reports.statement.lines')} />
    </>
  );
}
