import type { DashboardRole, Figure } from '../../api/generated';
import type { Period, PeriodName } from '../../utils/periods';

export type InsightRoutes = {
  Dashboard: { role?: DashboardRole; periodName?: PeriodName } | undefined;
  FigureRows: { figure: Figure; period: Period };
  Search: { channelId?: string } | undefined;
};
