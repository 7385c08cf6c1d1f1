export type SalesRoutes = {
  CustomerDetail: { customerId: string };
  LeadDetail: { leadId: string };
  DealDetail: { dealId: string };
  QuotationDetail: { quotationId: string };
  InvoiceDetail: { invoiceId: string };
};
