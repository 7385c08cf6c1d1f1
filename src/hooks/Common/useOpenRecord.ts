import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';
import type { RecordType } from '../../api/generated';

export interface RecordReference {
  recordType: RecordType;
  recordId: string;
  /** The channel of a message. */
  parentId?: string | null;
}

export function useOpenRecord(): (reference: RecordReference) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ recordType, recordId, parentId }) => {
      const openers: Record<RecordType, () => void> = {
        message: () =>
          navigation.push('Channel', { channelId: parentId ?? '', messageId: recordId }),
        ticket: () => navigation.push('TicketDetail', { ticketId: recordId }),
        meeting: () => navigation.push('MeetingDetail', { meetingId: recordId }),
        customer: () => navigation.push('CustomerDetail', { customerId: recordId }),
        lead: () => navigation.push('LeadDetail', { leadId: recordId }),
        deal: () => navigation.push('DealDetail', { dealId: recordId }),
        quotation: () => navigation.push('QuotationDetail', { quotationId: recordId }),
        invoice: () => navigation.push('InvoiceDetail', { invoiceId: recordId }),
        inventory_item: () => navigation.push('InventoryItemDetail', { itemId: recordId }),
        document: () => navigation.push('DocumentDetail', { documentId: recordId }),
      };
      openers[recordType]();
    },
    [navigation],
  );
}
