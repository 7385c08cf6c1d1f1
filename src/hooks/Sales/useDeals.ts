import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { customerChoiceSchema } from './useCustomers';
import { type Pipeline, type PipelineSource, usePipeline } from './usePipeline';
import {
  createDeal,
  type DealPipeline,
  type DealResponse,
  type DealSummary,
  type DealUpdate,
  deleteDeal,
  getDeal,
  getDealPipeline,
  listDeals,
  type ListDealsParams,
  updateDeal,
} from '../../api/generated';
import { createDealBody, updateDealBody } from '../../api/generated/requestSchemas';
import type { SalesRoutes } from '../../types/routes/sales';
import { pickChangedFields } from '../../utils/changedFields';
import { amountSchema, formatDecimalInput } from '../../utils/decimalInput';
import { normalizeAmount } from '../../utils/money';
import { DEAL_STAGE_BADGES } from '../../utils/salesLabels';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useIdempotentCreate } from '../Common/useIdempotentCreate';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import type { PromptSubmission } from '../Common/usePromptForm';
import { useCurrentUser } from '../Common/useSession';

const dealSchema = createDealBody
  .omit({ clientId: true, stage: true })
  .extend({ ...customerChoiceSchema.shape, value: amountSchema, ownerId: z.string() });

const dealPipelineSource: PipelineSource<DealSummary, DealPipeline> = {
  name: 'deals',
  stageBadges: DEAL_STAGE_BADGES,
  refreshOn: ['deal.changed', 'quotation.changed'],
  fetchPipeline: getDealPipeline,
  fetchCards: listDeals,
  updateCard: updateDeal,
};

export function useDealPipeline(): Pipeline<DealSummary, DealPipeline> {
  return usePipeline(dealPipelineSource);
}

export function useDeals(params: ListDealsParams): PagedQuery<DealSummary> {
  return usePagedQuery({
    queryKey: ['deals', params],
    fetchPage: (cursor, options) => listDeals({ ...params, cursor }, options),
    meta: { refreshOn: dealPipelineSource.refreshOn, isPersisted: !params.query },
    keepsPreviousData: Boolean(params.query),
  });
}

export function useDeal(dealId: string): UseQueryResult<DealResponse> {
  return useQuery({
    queryKey: ['deal', dealId],
    queryFn: ({ signal }) => getDeal(dealId, { signal }),
    meta: { refreshOn: ['deal.changed'], recordId: dealId },
  });
}

export function useDealForm({ deal, customer }: SalesRoutes['DealForm'] = {}): SchemaForm<
  typeof dealSchema
> {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const createDealOnce = useIdempotentCreate(createDeal, updateDeal);
  const {
    title = '',
    ownerId = user.id,
    expectedCloseDate = null,
    followUpDate = null,
    channelId = null,
  } = deal ?? {};
  return useApiForm({
    schema: dealSchema,
    defaultValues: {
      title,
      ownerId,
      expectedCloseDate,
      followUpDate,
      channelId,
      customerId: deal?.customerId ?? customer?.id ?? null,
      customerName: deal?.customerName ?? customer?.name ?? '',
      value: deal ? formatDecimalInput(deal.value, 2) : '',
    },
    mutationFn: (values) =>
      deal
        ? updateDeal(
            deal.id,
            pickChangedFields({ ...values, value: normalizeAmount(values.value) }, deal),
          )
        : createDealOnce(values),
    changes: ['deal.changed', 'customer.changed', 'quotation.changed'],
    successMessage: deal ? 'Deal saved' : 'Deal created',
    onSaved: ({ id }) =>
      deal ? navigation.goBack() : navigation.replace('DealDetail', { dealId: id }),
  });
}

export function useUpdateDeal(dealId: string): ApiMutation<DealUpdate, DealResponse> {
  return useApiMutation({
    mutationFn: (values: DealUpdate) => updateDeal(dealId, values),
    changes: ['deal.changed'],
  });
}

export function getLossReasonSubmission(dealId: string): PromptSubmission {
  return {
    schema: updateDealBody.shape.lossReason.unwrap(),
    mutationFn: (lossReason) => updateDeal(dealId, { lossReason }),
    changes: ['deal.changed'],
  };
}

export function useDeleteDeal(dealId: string): ApiMutation {
  const navigation = useAppNavigation();
  return useApiMutation({
    mutationFn: () => deleteDeal(dealId),
    changes: ['deal.changed', 'lead.changed'],
    successMessage: 'Deal deleted',
    onSuccess: navigation.goBack,
  });
}
