import {
  type Badge,
  DEAL_STAGE_BADGES,
  getInvoiceBadge,
  LEAD_STAGE_BADGES,
  QUOTATION_STATUS_BADGES,
  SIGNING_STATUS_BADGES,
} from './salesLabels';
import type {
  InvoiceStatus,
  Permission,
  RecordType,
  SearchPage,
  SearchResult,
} from '../api/generated';

export interface SearchGroup {
  label: string;
  recordTypes: RecordType[];
  permission?: Permission;
}

export const SEARCH_GROUPS: SearchGroup[] = [
  { label: 'Messages', recordTypes: ['message'] },
  {
    label: 'Sales',
    recordTypes: ['customer', 'lead', 'deal', 'quotation', 'invoice'],
    permission: 'read_sales',
  },
  { label: 'Tickets', recordTypes: ['ticket'] },
  { label: 'Files', recordTypes: ['document'] },
  { label: 'Meetings', recordTypes: ['meeting'] },
  { label: 'Inventory', recordTypes: ['inventory_item'] },
];

export type SearchRow = { key: string } & (
  | { type: 'header'; group: SearchGroup; countLabel: string }
  | { type: 'result'; result: SearchResult }
  | { type: 'more'; group: SearchGroup }
);

const BADGES: Partial<Record<RecordType, Record<string, Badge>>> = {
  lead: LEAD_STAGE_BADGES,
  deal: DEAL_STAGE_BADGES,
  quotation: { ...QUOTATION_STATUS_BADGES, expired: SIGNING_STATUS_BADGES.expired },
  meeting: { cancelled: { label: 'Cancelled', variant: 'neutral' } },
  inventory_item: { archived: { label: 'Archived', variant: 'neutral' } },
};

export function buildResultRows(results: readonly SearchResult[]): SearchRow[] {
  return results.map((result) => ({ key: result.id, type: 'result', result }));
}

export function buildGroupedRows({ items, truncatedTypes }: SearchPage): SearchRow[] {
  return SEARCH_GROUPS.flatMap((group): SearchRow[] => {
    const results = items.filter(({ recordType }) => group.recordTypes.includes(recordType));
    const isTruncated = truncatedTypes.some((recordType) => group.recordTypes.includes(recordType));
    if (results.length === 0) {
      return [];
    }
    return [
      {
        key: group.label,
        type: 'header',
        group,
        countLabel: `${results.length}${isTruncated ? '+' : ''}`,
      },
      ...buildResultRows(results),
      ...(isTruncated ? [{ key: `more-${group.label}`, type: 'more' as const, group }] : []),
    ];
  });
}

export function getResultBadge({ recordType, status }: SearchResult): Badge | undefined {
  if (recordType === 'invoice') {
    return getInvoiceBadge({ status: status as InvoiceStatus, isOverdue: status === 'overdue' });
  }
  return BADGES[recordType]?.[status ?? ''];
}
