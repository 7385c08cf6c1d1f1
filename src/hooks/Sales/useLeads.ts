import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { type Pipeline, type PipelineSource, usePipeline } from './usePipeline';
import {
  convertLead,
  createLead,
  deleteLead,
  getLead,
  getLeadPipeline,
  type LeadPipeline,
  type LeadResponse,
  type LeadSummary,
  type LeadUpdate,
  listLeads,
  updateLead,
} from '../../api/generated';
import { createDealBody, createLeadBody } from '../../api/generated/requestSchemas';
import type { SalesRoutes } from '../../types/routes/sales';
import { pickChangedFields } from '../../utils/changedFields';
import { amountSchema, formatDecimalInput } from '../../utils/decimalInput';
import { allowBlank } from '../../utils/formSchemas';
import { LEAD_STAGE_BADGES } from '../../utils/salesLabels';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useIdempotentCreate } from '../Common/useIdempotentCreate';
import { useCurrentUser } from '../Common/useSession';

const leadSchema = createLeadBody
  .omit({ clientId: true, stage: true, sourceMessageId: true })
  .extend({ email: allowBlank(z.email()), ownerId: z.string() });
const conversionSchema = createDealBody.pick({ title: true }).extend({ value: amountSchema });

const leadPipelineSource: PipelineSource<LeadSummary, LeadPipeline> = {
  name: 'leads',
  stageBadges: LEAD_STAGE_BADGES,
  refreshOn: ['lead.changed'],
  fetchPipeline: getLeadPipeline,
  fetchCards: listLeads,
  updateCard: updateLead,
};

export function useLeadPipeline(): Pipeline<LeadSummary, LeadPipeline> {
  return usePipeline(leadPipelineSource);
}

export function useLead(leadId: string): UseQueryResult<LeadResponse> {
  return useQuery({
    queryKey: ['lead', leadId],
    queryFn: ({ signal }) => getLead(leadId, { signal }),
    meta: { refreshOn: ['lead.changed'], recordId: leadId },
  });
}

export function useLeadForm({ lead, sourceMessage }: SalesRoutes['LeadForm'] = {}): SchemaForm<
  typeof leadSchema
> {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const createLeadOnce = useIdempotentCreate(createLead, updateLead);
  const { name = '', company = '', email, phone = '', ownerId = user.id } = lead ?? {};
  return useApiForm({
    schema: leadSchema,
    defaultValues: {
      name,
      company,
      email: email ?? '',
      phone,
      ownerId,
      source: lead?.source ?? (sourceMessage ? 'Chat' : ''),
      notes: lead?.notes ?? sourceMessage?.body ?? '',
    },
    mutationFn: (values) =>
      lead
        ? updateLead(lead.id, pickChangedFields(values, lead))
        : createLeadOnce({ ...values, sourceMessageId: sourceMessage?.id }),
    changes: ['lead.changed'],
    successMessage: lead ? 'Lead saved' : 'Lead added',
    onSaved: ({ id }) =>
      sourceMessage ? navigation.replace('LeadDetail', { leadId: id }) : navigation.goBack(),
  });
}

export function useLeadConversionForm(leadId: string): SchemaForm<typeof conversionSchema> {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: conversionSchema,
    defaultValues: { title: '', value: formatDecimalInput('0', 2) },
    mutationFn: (values) => convertLead(leadId, values),
    changes: ['lead.changed', 'deal.changed', 'customer.changed'],
    successMessage: 'Deal created',
    onSaved: ({ id }) => navigation.replace('DealDetail', { dealId: id }),
  });
}

export function useUpdateLead(leadId: string): ApiMutation<LeadUpdate, LeadResponse> {
  return useApiMutation({
    mutationFn: (values: LeadUpdate) => updateLead(leadId, values),
    changes: ['lead.changed'],
  });
}

export function useDeleteLead(leadId: string): ApiMutation {
  const navigation = useAppNavigation();
  return useApiMutation({
    mutationFn: () => deleteLead(leadId),
    changes: ['lead.changed', 'deal.changed'],
    successMessage: 'Lead deleted',
    onSuccess: navigation.goBack,
  });
}
