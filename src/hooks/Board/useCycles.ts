import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type CarryOverResponse,
  carryOverTickets,
  createCycle,
  type CycleProgress,
  type CycleResponse,
  deleteCycle,
  getCycleProgress,
  listCycles,
  updateCycle,
} from '../../api/generated';
import { createCycleBody } from '../../api/generated/requestSchemas';
import { fetchAllPages } from '../../api/pagination';
import { showToast } from '../../services/feedback';
import type { BoardRoutes } from '../../types/routes/board';
import { pickChangedFields } from '../../utils/changedFields';
import { suggestNextCycle } from '../../utils/cycles';
import { formatCount } from '../../utils/text';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useWorkspaceToday } from '../Common/useSession';

/** Returns the project's cycles, latest first. */
export function useCycles(projectId: string): UseQueryResult<CycleResponse[]> {
  return useQuery({
    queryKey: ['cycles', projectId],
    queryFn: ({ signal }) => fetchAllPages((params) => listCycles(projectId, params, { signal })),
    meta: { refreshOn: ['cycle.changed'], recordId: projectId },
  });
}

export function useCycleProgress({ id, projectId }: CycleResponse): UseQueryResult<CycleProgress> {
  return useQuery({
    queryKey: ['cycleProgress', id],
    queryFn: ({ signal }) => getCycleProgress(id, { signal }),
    meta: { refreshOn: ['ticket.changed', 'cycle.changed'], recordId: projectId },
  });
}

export function useCycleForm({
  projectId,
  cycle,
}: BoardRoutes['CycleForm']): SchemaForm<typeof createCycleBody> {
  const navigation = useAppNavigation();
  const cycles = useCycles(projectId).data ?? [];
  const today = useWorkspaceToday();
  return useApiForm({
    schema: createCycleBody,
    defaultValues: cycle ?? suggestNextCycle(cycles, today),
    mutationFn: (values) =>
      cycle
        ? updateCycle(cycle.id, pickChangedFields(values, cycle))
        : createCycle(projectId, values),
    changes: ['cycle.changed'],
    onSaved: () => navigation.goBack(),
  });
}

export function useDeleteCycle(): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: deleteCycle,
    changes: ['cycle.changed'],
    successMessage: 'Cycle deleted',
  });
}

/** The variable is the receiving cycle's id, or null for no cycle. */
export function useCarryOverTickets(
  cycle: CycleResponse,
): ApiMutation<string | null, CarryOverResponse> {
  return useApiMutation({
    mutationFn: (cycleId) => carryOverTickets(cycle.id, { cycleId }),
    changes: ['ticket.changed'],
    onSuccess: ({ ticketCount }) =>
      showToast('success', `${formatCount(ticketCount, 'ticket')} moved`),
  });
}
