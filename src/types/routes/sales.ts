import type {
  CustomerResponse,
  DealResponse,
  InvoiceResponse,
  InvoiceSummary,
  LeadResponse,
  QuotationResponse,
} from '../../api/generated';

export type MailKind = 'signingLink' | 'invoice' | 'reminder';

export type SalesRoutes = {
  BillingProfile: undefined;
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customer?: CustomerResponse } | undefined;
  CustomerMail: { kind: MailKind; recordId: string; subtitle: string; email: string | null };
  CustomerPaymentForm: { customerId: string; customerName: string };
  LeadDetail: { leadId: string };
  LeadForm:
    | { lead?: LeadResponse; sourceMessage?: { id: string; channelId: string; body: string } }
    | undefined;
  LeadConversion: { lead: LeadResponse };
  DealDetail: { dealId: string };
  DealForm: { deal?: DealResponse; customer?: CustomerResponse } | undefined;
  QuotationDetail: { quotationId: string; isLinkSheetOpen?: boolean };
  /** Edits `quotationId`, or else creates a quotation. The form starts with `source`. */
  QuotationForm: {
    quotationId?: string;
    source: Pick<QuotationResponse, 'dealId' | 'dealTitle' | 'customerId' | 'customerName'> &
      Partial<QuotationResponse>;
  };
  InvoiceDetail: { invoiceId: string };
  /** Edits `invoiceId`, or else creates an invoice. The form starts with `source`. */
  InvoiceForm: { invoiceId?: string; source?: Partial<InvoiceResponse> } | undefined;
  PaymentForm: { invoice: InvoiceSummary };
  Signature: { signingRequestId: string };
};
