import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type BillingForm, billingSchema, useBillingForm } from './useBillingForm';
import {
  convertQuotation,
  createInvoice,
  createPaymentLink,
  deleteInvoice,
  deletePaymentLink,
  deliverInvoice,
  getInvoice,
  getReceivables,
  type InvoiceResponse,
  type InvoiceSummary,
  issueInvoice,
  listInvoices,
  type ListInvoicesParams,
  type Receivables,
  undoInvoiceDelivery,
  updateInvoice,
  voidInvoice,
} from '../../api/generated';
import { createInvoiceBody } from '../../api/generated/requestSchemas';
import type { SalesRoutes } from '../../types/routes/sales';
import { getDefaultDeadline } from '../../utils/deadlines';
import { createLineInputs } from '../../utils/lineInputs';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useIdempotentCreate } from '../Common/useIdempotentCreate';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import { useWorkspaceToday } from '../Common/useSession';

const invoiceSchema = billingSchema.extend(
  createInvoiceBody.pick({ issueDate: true, dueDate: true }).shape,
);

type InvoiceMutation = ApiMutation<void, InvoiceResponse>;

export function useInvoices(params: ListInvoicesParams): PagedQuery<InvoiceSummary> {
  return usePagedQuery({
    queryKey: ['invoices', params],
    fetchPage: (cursor, options) => listInvoices({ ...params, cursor }, options),
    meta: { refreshOn: ['invoice.changed'], isPersisted: !params.query },
    keepsPreviousData: Boolean(params.query),
  });
}

export function useReceivables(customerId?: string): UseQueryResult<Receivables> {
  return useQuery({
    queryKey: ['receivables', { customerId }],
    queryFn: ({ signal }) => getReceivables({ customerId }, { signal }),
    meta: { refreshOn: ['invoice.changed'] },
  });
}

export function useInvoice(invoiceId: string): UseQueryResult<InvoiceResponse> {
  return useQuery({
    queryKey: ['invoice', invoiceId],
    queryFn: ({ signal }) => getInvoice(invoiceId, { signal }),
    meta: { refreshOn: ['invoice.changed', 'customer.changed'] },
  });
}

export function useInvoiceForm({
  invoiceId,
  source = {},
}: SalesRoutes['InvoiceForm'] = {}): BillingForm<typeof invoiceSchema> {
  const navigation = useAppNavigation();
  const cacheInvoice = useCacheInvoice();
  const createInvoiceOnce = useIdempotentCreate(createInvoice, updateInvoice);
  const today = useWorkspaceToday();
  const { customerId = null, customerName = '', terms = '' } = source;
  const { issueDate = today, dueDate = getDefaultDeadline(today) } = invoiceId ? source : {};
  return useBillingForm({
    schema: invoiceSchema,
    defaultValues: {
      customerId,
      customerName,
      issueDate,
      dueDate,
      terms,
      lines: createLineInputs(source.lines),
    },
    recordId: invoiceId,
    changes: ['invoice.changed', 'customer.changed', 'inventory.changed'],
    saveRecord: (values, draftId) =>
      draftId ? updateInvoice(draftId, values) : createInvoiceOnce(values),
    finalizeRecord: issueInvoice,
    onSaved(invoice) {
      cacheInvoice(invoice);
      if (invoiceId) {
        navigation.goBack();
      } else {
        navigation.replace('InvoiceDetail', { invoiceId: invoice.id });
      }
    },
  });
}

export function useConvertQuotation(quotationId: string): InvoiceMutation {
  const navigation = useAppNavigation();
  const cacheInvoice = useCacheInvoice();
  return useApiMutation({
    mutationFn: () => convertQuotation(quotationId),
    changes: ['quotation.changed', 'invoice.changed'],
    onSuccess(invoice) {
      cacheInvoice(invoice);
      navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
    },
  });
}

export function useIssueInvoice(invoiceId: string): InvoiceMutation {
  return useInvoiceAction(() => issueInvoice(invoiceId), 'Invoice issued');
}

export function useVoidInvoice(invoiceId: string): InvoiceMutation {
  return useInvoiceAction(() => voidInvoice(invoiceId), 'Invoice voided');
}

export function useDeliverInvoice(
  invoiceId: string,
  onError: (error: Error) => void,
): InvoiceMutation {
  return useInvoiceAction(() => deliverInvoice(invoiceId), 'Marked as delivered', onError);
}

export function useUndoInvoiceDelivery(invoiceId: string): InvoiceMutation {
  return useInvoiceAction(() => undoInvoiceDelivery(invoiceId), 'Stock is back in inventory');
}

export function useCreatePaymentLink(invoiceId: string): InvoiceMutation {
  return useInvoiceAction(() => createPaymentLink(invoiceId));
}

export function useDeletePaymentLink(invoiceId: string): ApiMutation {
  return useApiMutation({
    mutationFn: () => deletePaymentLink(invoiceId),
    changes: ['invoice.changed'],
    successMessage: 'Payment link turned off',
  });
}

export function useDeleteInvoice(invoiceId: string): ApiMutation {
  const navigation = useAppNavigation();
  return useApiMutation({
    mutationFn: () => deleteInvoice(invoiceId),
    changes: ['invoice.changed', 'quotation.changed', 'inventory.changed'],
    successMessage: 'Draft deleted',
    onSuccess: navigation.goBack,
  });
}

function useInvoiceAction(
  mutationFn: () => Promise<InvoiceResponse>,
  successMessage?: string,
  onError?: (error: Error) => void,
): InvoiceMutation {
  return useApiMutation({
    mutationFn,
    successMessage,
    onError,
    changes: ['invoice.changed', 'inventory.changed'],
    onSuccess: useCacheInvoice(),
  });
}

function useCacheInvoice(): (invoice: InvoiceResponse) => void {
  const queryClient = useQueryClient();
  return (invoice) => queryClient.setQueryData(['invoice', invoice.id], invoice);
}
