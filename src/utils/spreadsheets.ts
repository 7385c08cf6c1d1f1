import {
  type ExportRecordType,
  ImportRecordType,
  type ImportResponse,
  type ImportSettings,
  type Permission,
} from '../api/generated';

interface ListDescription {
  noun: string;
  readPermission?: Permission;
  writePermission?: Permission;
}

export const SPREADSHEET_LISTS: Record<ExportRecordType, ListDescription> = {
  customer: { noun: 'customer', readPermission: 'read_sales', writePermission: 'write_sales' },
  lead: { noun: 'lead', readPermission: 'read_sales', writePermission: 'write_sales' },
  deal: { noun: 'deal', readPermission: 'read_sales', writePermission: 'write_sales' },
  inventory_item: { noun: 'item', writePermission: 'write_inventory' },
  ticket: { noun: 'ticket' },
  invoice: { noun: 'invoice', readPermission: 'read_invoices' },
  payment: { noun: 'payment', readPermission: 'read_invoices' },
};

export function isImportable(recordType: ExportRecordType): recordType is ImportRecordType {
  return recordType in ImportRecordType;
}

/** Maps `fieldName` to another column, and forgets the answers given about the previous one. */
export function buildColumnChange(
  job: ImportResponse,
  fieldName: string,
  columnName: string | null,
): ImportSettings {
  const { [fieldName]: previousFormat, ...columnFormats } = job.columnFormats;
  const { [fieldName]: previousValues, ...valueMapping } = job.valueMapping;
  return {
    columnMapping: { ...job.columnMapping, [fieldName]: columnName },
    columnFormats,
    valueMapping,
  };
}
