import type { DashboardRole } from '../api/generated';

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
  return member.dashboardRoles.map((role) => ROLE_LABELS[role]).join(', ') || 'Member';
}
