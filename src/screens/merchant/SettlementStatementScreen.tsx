import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementStatementResponse } from '../../api/generated';
import { MetricCard } from '../../components/domain/MetricCard';
import { SummaryRow } from '../../components/domain/SummaryRow';
import { DateRangeFilter } from '../../components/forms/DateRangeFilter';
import { BreakdownCard } from '../../components/reports/BreakdownCard';
import { ExportButton } from '../../components/reports/ExportButton';
import { SettlementLineList } from '../../components/reports/SettlementLineList';
import { GroupHeading, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useExportRequests } from '../../hooks/queries/exports';
import { useSettlementStatement, useSettlementLines } from '../../hooks/queries/reports';
import { useCalendar } from '../../hooks/queries/selectedBranch';
import { useOperatorName, usePublicSettings } from '../../hooks/queries/settings';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import { getPeriodRange, type Period } from '../../utils/dateRanges';
import { formatDate } from '../../utils/dates';
import { formatIban } from '../../utils/ibans';
import { getSettlementSide } from '../../utils/reportMetrics';

export function SettlementStatementScreen({ navigation }: RootScreenProps<'SettlementStatement'>) {
  const { t } = useTranslation();
  const { today, timeZone } = useCalendar();
  const [period, setPeriod] = useState<Period>('allTime');
  const range = getPeriodRange(period, today);
  const settlementStatementQuery = useSettlementStatement(range);
  const linesQuery = useSettlementLines(range);
  const exportRequest = useExportRequests().settlementStatement(range);
  const closingDay = range.toDate ?? today;

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('reports.settlementStatement.title')}
          trailing={<ExportButton request={exportRequest} />}
        />
      }
    >
      <SettlementLineList
        linesQuery={linesQuery}
        timeZone={timeZone}
        summaryQuery={settlementStatementQuery}
        filter={<DateRangeFilter allowsAllTime value={period} today={today} onChange={setPeriod} />}
        renderSummary={(settlementStatement) => (
          <SettlementStatementSummary
            settlementStatement={settlementStatement}
            closingDay={closingDay}
          />
        )}
        onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
      />
    </Screen>
  );
}

function SettlementStatementSummary({
  settlementStatement,
  closingDay,
}: {
  settlementStatement: SettlementStatementResponse;
  closingDay: string;
}) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const operatorIban = usePublicSettings().data?.operatorIban;
  const { openingCents, paymentCents, refundCents, topupCents, transferCents, closingCents } =
    settlementStatement;
  const metrics = [
    { label: t('reports.settlementStatement.opening'), cents: openingCents },
    { label: t('reports.settlementStatement.payments'), cents: paymentCents },
    { label: t('reports.settlementStatement.refunds'), cents: refundCents },
    { label: t('reports.settlementStatement.topups'), cents: topupCents },
    { label: t('reports.settlementStatement.transfers'), cents: transferCents },
  ];

  return (
    <>
      <MetricCard
        label={t(`reports.settlementBalance.owner.${getSettlementSide(closingCents)}`, {
          operatorName,
        })}
        value={formatMoney(Math.abs(closingCents))}
        badge={formatDate(closingDay)}
      />
      {metrics.some(({ cents }) => cents !== 0) && (
        <BreakdownCard
          metrics={metrics}
          total={{ label: t('reports.settlementStatement.closing'), cents: closingCents }}
        />
      )}
      {closingCents < 0 && operatorIban ? (
        <>
          <GroupHeading title={t('approval.payment.title')} />
          <RowGroup>
            <SummaryRow label={t('approval.payment.beneficiary')} value={operatorName} />
            <SummaryRow label={t('approval.details.iban')} value={formatIban(operatorIban)} />
          </RowGroup>
        </>
      ) : null}
      <GroupHeading title={t('reports.settlementStatement.lines')} />
    </>
  );
}
