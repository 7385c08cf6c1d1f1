import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RequestOptions } from '../../api/client';
import * as api from '../../api/generated';
import { formatRoundedMoney } from '../../utils/money';
import type { Period } from '../../utils/periods';
import { useWorkspace } from '../Common/useSession';

export interface Dashboards {
  management: api.ManagementDashboard;
  finance: api.FinanceDashboard;
  sales: api.SalesDashboard;
  retention: api.RetentionDashboard;
  product: api.ProductDashboard;
  operations: api.OperationsDashboard;
}

export interface DashboardProps<Role extends api.DashboardRole> {
  dashboard: Dashboards[Role];
  period: Period;
}

const FETCHERS: {
  [Role in api.DashboardRole]: (
    dates: Period['dates'],
    options: RequestOptions,
  ) => Promise<Dashboards[Role]>;
} = {
  management: api.getManagementDashboard,
  finance: api.getFinanceDashboard,
  sales: api.getSalesDashboard,
  retention: api.getRetentionDashboard,
  product: api.getProductDashboard,
  operations: api.getOperationsDashboard,
};

const meta = {
  refreshOn: [
    'invoice.changed',
    'deal.changed',
    'customer.changed',
    'ticket.changed',
    'cycle.changed',
    'project.changed',
    'inventory.changed',
    'workspace.changed',
  ],
} as const;

export function useDashboard<Role extends api.DashboardRole>(
  role: Role,
  { dates }: Period,
): UseQueryResult<Dashboards[Role]> {
  return useQuery({
    queryKey: ['dashboard', role, dates],
    queryFn: ({ signal }) => FETCHERS[role](dates, { signal }),
    meta,
  });
}

export function useFigureRows(
  figure: api.Figure,
  { dates }: Period,
): UseInfiniteQueryResult<Omit<api.FigureRowPage, 'nextCursor'>> {
  return useInfiniteQuery({
    queryKey: ['figureRows', figure, dates],
    queryFn: ({ pageParam, signal }) =>
      api.listFigureRows(figure, { ...dates, cursor: pageParam }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      rowCount: pages[0]?.rowCount ?? 0,
      totalAmount: pages[0]?.totalAmount ?? null,
    }),
    meta,
  });
}

export function useFormatRoundedMoney(): (amount: string) => string {
  const { currency } = useWorkspace();
  return (amount) => formatRoundedMoney(amount, currency);
}
