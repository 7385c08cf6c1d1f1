import type { DashboardRole } from '../api/generated';

const MAX_LISTED_ROLE_COUNT = 3;

export const ROLE_LABELS: Record<DashboardRole, string> = {
  finance: 'Finance',
  sales: 'Sales',
  retention: 'Retention',
  product: 'Product',
  operations: 'Operations',
  management: 'Management',
};

export const ROLE_DESCRIPTIONS: Record<DashboardRole, string> = {
  finance: 'Manages invoices and payments',
  sales: 'Manages leads, deals, quotes and invoices',
  retention: 'Views customers, leads and deals',
  product: 'Manages projects, cycles and modules',
  operations: 'Manages inventory',
  management: 'Views sales, invoices and key figures',
};

export function formatRoles(member: {
  isAdmin?: boolean;
  dashboardRoles: DashboardRole[];
}): string {
  if (member.isAdmin) {
    return 'Admin';
  }
  return summarizeRoles(member.dashboardRoles) || 'Member';
}

/** Returns "Sales, Finance", or "Sales and 4 more" for a list that would not fit in a row. */
export function summarizeRoles(roles: readonly DashboardRole[]): string {
  const labels = roles.map((role) => ROLE_LABELS[role]);
  return labels.length > MAX_LISTED_ROLE_COUNT
    ? `${labels[0]} and ${labels.length - 1} more`
    : labels.join(', ');
}
