import type { DashboardRole, Figure } from '../api/generated';
import type { IconName } from '../types/icons';

export const DASHBOARD_ICONS: Record<DashboardRole, IconName> = {
  management: 'chart-box-outline',
  finance: 'bank-outline',
  sales: 'tag-outline',
  retention: 'account-heart-outline',
  product: 'view-column-outline',
  operations: 'package-variant-closed',
};

interface FigureDescription {
  label: string;
  rowName: string;
  /** Precedes a row's date. Without it the date is not shown. */
  dateLabel?: string;
  /** Replaces the period for a figure that does not depend on it. */
  scopeLabel?: string;
}

export const FIGURES: Record<Figure, FigureDescription> = {
  invoiced: { label: 'Invoiced', rowName: 'invoice', dateLabel: 'Issued' },
  paid: { label: 'Paid', rowName: 'payment', dateLabel: 'Paid' },
  not_yet_due: { label: 'Not yet due', rowName: 'invoice', dateLabel: 'Due', scopeLabel: 'Today' },
  overdue: { label: 'Overdue', rowName: 'invoice', dateLabel: 'Due', scopeLabel: 'Today' },
  pipeline: { label: 'Open pipeline', rowName: 'deal', scopeLabel: 'Today' },
  closed_deals: { label: 'Win rate', rowName: 'closed deal', dateLabel: 'Closed' },
  active_customers: {
    label: 'Active customers',
    rowName: 'customer',
    dateLabel: 'Last sale',
    scopeLabel: 'Last 365 days',
  },
  repeat_deals: { label: 'Repeat deals', rowName: 'deal', dateLabel: 'Won' },
  tickets_done: { label: 'Tickets done', rowName: 'ticket', dateLabel: 'Done' },
  low_stock: { label: 'Low-stock items', rowName: 'item', scopeLabel: 'Today' },
};

export interface FigureChange {
  difference: number;
  /** The size of the change, without its sign. */
  label: string;
}

export function sortDashboardRoles(roles: readonly DashboardRole[]): DashboardRole[] {
  return (Object.keys(DASHBOARD_ICONS) as DashboardRole[]).filter((role) => roles.includes(role));
}

export function describeWins({
  wonCount,
  closedCount,
}: {
  wonCount: number;
  closedCount: number;
}): string {
  return closedCount === 0 ? 'No deals closed' : `Won ${wonCount} of ${closedCount}`;
}

export function getCountChange(count: number, previousCount: number): FigureChange {
  const difference = count - previousCount;
  return { difference, label: Math.abs(difference).toLocaleString() };
}

/** A change from nothing has no percentage. */
export function getAmountChange(amount: string, previousAmount: string): FigureChange | undefined {
  if (Number(previousAmount) === 0) {
    return undefined;
  }
  const { difference, label } = getCountChange(
    Math.round((100 * Number(amount)) / Number(previousAmount)),
    100,
  );
  return { difference, label: `${label}%` };
}

export function getRateChange(
  rate: number | null,
  previousRate: number | null,
): FigureChange | undefined {
  if (rate === null || previousRate === null) {
    return undefined;
  }
  const { difference, label } = getCountChange(
    Math.round(rate * 100),
    Math.round(previousRate * 100),
  );
  return { difference, label: `${label} ${label === '1' ? 'pt' : 'pts'}` };
}

/** Returns "C14" for "Cycle 14", to fit under a bar. */
export function abbreviateCycleName(name: string): string {
  return name.replace(/^(\w)\w*\s+(\d+)$/, '$1$2');
}
