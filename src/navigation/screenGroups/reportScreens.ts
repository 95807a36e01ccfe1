import { AuditLogScreen } from '../../screens/merchant/AuditLogScreen';
import { DayCloseScreen } from '../../screens/merchant/DayCloseScreen';
import { QueueReportScreen } from '../../screens/merchant/QueueReportScreen';
import { ReportsScreen } from '../../screens/merchant/ReportsScreen';
import { RevenueReportScreen } from '../../screens/merchant/RevenueReportScreen';
import { StatementScreen } from '../../screens/merchant/StatementScreen';
import { UnusedVisitsScreen } from '../../screens/merchant/UnusedVisitsScreen';
import type { ScreenGroup } from '../../types/navigation';

export const reportScreens: ScreenGroup = {
  Reports: { component: ReportsScreen, access: 'staff' },
  Statement: { component: StatementScreen, access: 'staff' },
  DayClose: { component: DayCloseScreen, access: 'staff' },
  RevenueReport: { component: RevenueReportScreen, access: 'staff' },
  UnusedVisits: { component: UnusedVisitsScreen, access: 'staff' },
  QueueReport: { component: QueueReportScreen, access: 'staff' },
  AuditLog: { component: AuditLogScreen, access: 'staff' },
};
