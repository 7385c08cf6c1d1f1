import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type BillingForm, billingSchema, useBillingForm } from './useBillingForm';
import {
  createQuotation,
  type DealResponse,
  type DealSummary,
  deleteQuotation,
  getQuotation,
  listQuotations,
  type ListQuotationsParams,
  type QuotationResponse,
  type QuotationSummary,
  sendQuotation,
  updateQuotation,
} from '../../api/generated';
import { createQuotationBody } from '../../api/generated/requestSchemas';
import type { SalesRoutes } from '../../types/routes/sales';
import { getDefaultDeadline } from '../../utils/deadlines';
import { createLineInputs } from '../../utils/lineInputs';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useIdempotentCreate } from '../Common/useIdempotentCreate';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import { useWorkspaceToday } from '../Common/useSession';

const quotationSchema = billingSchema.extend({ validUntil: createQuotationBody.shape.validUntil });

export function useQuotations(params: ListQuotationsParams): PagedQuery<QuotationSummary> {
  return usePagedQuery({
    queryKey: ['quotations', params],
    fetchPage: (cursor, options) => listQuotations({ ...params, cursor }, options),
    meta: { refreshOn: ['quotation.changed'], isPersisted: !params.query },
    keepsPreviousData: Boolean(params.query),
  });
}

export function useQuotation(quotationId: string): UseQueryResult<QuotationResponse> {
  return useQuery({
    queryKey: ['quotation', quotationId],
    queryFn: ({ signal }) => getQuotation(quotationId, { signal }),
    meta: { refreshOn: ['quotation.changed', 'customer.changed', 'deal.changed'] },
  });
}

export function createQuotationFormParams({
  id,
  title,
  customerId,
  customerName,
}: DealSummary | DealResponse): SalesRoutes['QuotationForm'] {
  return { source: { dealId: id, dealTitle: title, customerId, customerName } };
}

export function useQuotationForm({
  quotationId,
  source,
}: SalesRoutes['QuotationForm']): BillingForm<typeof quotationSchema> {
  const navigation = useAppNavigation();
  const cacheQuotation = useCacheQuotation();
  const createQuotationOnce = useIdempotentCreate(createQuotation, updateQuotation);
  const today = useWorkspaceToday();
  const { dealId, customerId, customerName, terms = '' } = source;
  const { validUntil = getDefaultDeadline(today) } = quotationId ? source : {};
  return useBillingForm({
    schema: quotationSchema,
    defaultValues: {
      customerId,
      customerName,
      validUntil,
      terms,
      lines: createLineInputs(source.lines),
    },
    recordId: quotationId,
    changes: ['quotation.changed', 'customer.changed'],
    saveRecord: (values, draftId) =>
      draftId ? updateQuotation(draftId, values) : createQuotationOnce({ ...values, dealId }),
    finalizeRecord: sendQuotation,
    onSaved(quotation) {
      cacheQuotation(quotation);
      const params = { quotationId: quotation.id, isLinkSheetOpen: quotation.status === 'sent' };
      if (quotationId) {
        navigation.popTo('QuotationDetail', params);
      } else {
        navigation.replace('QuotationDetail', params);
      }
    },
  });
}

export function useSendQuotation(quotationId: string): ApiMutation<void, QuotationResponse> {
  return useApiMutation({
    mutationFn: () => sendQuotation(quotationId),
    changes: ['quotation.changed'],
    onSuccess: useCacheQuotation(),
  });
}

export function useDeleteQuotation(quotationId: string): ApiMutation {
  const navigation = useAppNavigation();
  return useApiMutation({
    mutationFn: () => deleteQuotation(quotationId),
    changes: ['quotation.changed'],
    successMessage: 'Quotation deleted',
    onSuccess: navigation.goBack,
  });
}

function useCacheQuotation(): (quotation: QuotationResponse) => void {
  const queryClient = useQueryClient();
  return (quotation) => queryClient.setQueryData(['quotation', quotation.id], quotation);
}
