import {
  type ActionItemCreate,
  type ActionItemResponse,
  convertActionItem,
  createActionItem,
  deleteActionItem,
  updateActionItem,
} from '../../api/generated';
import { createActionItemBody } from '../../api/generated/requestSchemas';
import type { MeetingRoutes } from '../../types/routes/meetings';
import { pickChangedFields } from '../../utils/changedFields';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useIdempotentCreate } from '../Common/useIdempotentCreate';

export function useActionItemForm({
  meetingId,
  item,
}: MeetingRoutes['ActionItemForm']): SchemaForm<typeof createActionItemBody> {
  const navigation = useAppNavigation();
  const createItemOnce = useIdempotentCreate(
    (values: ActionItemCreate) => createActionItem(meetingId, values),
    updateActionItem,
  );
  return useApiForm({
    schema: createActionItemBody,
    defaultValues: { title: item?.title ?? '', assigneeId: item?.assigneeId ?? null },
    mutationFn: (values) =>
      item ? updateActionItem(item.id, pickChangedFields(values, item)) : createItemOnce(values),
    changes: ['meeting.changed'],
    onSaved: () => navigation.goBack(),
  });
}

export function useSetActionItemDone(itemId: string): ApiMutation<boolean, ActionItemResponse> {
  return useApiMutation({
    mutationFn: (isDone) => updateActionItem(itemId, { isDone }),
    changes: ['meeting.changed'],
  });
}

export function useDeleteActionItem(itemId: string): ApiMutation<void, void> {
  return useApiMutation({
    mutationFn: () => deleteActionItem(itemId),
    changes: ['meeting.changed'],
  });
}

/** The variable is the id of the project that receives the ticket. */
export function useConvertActionItem(itemId: string): ApiMutation<string, ActionItemResponse> {
  return useApiMutation({
    mutationFn: (projectId) => convertActionItem(itemId, { projectId }),
    changes: ['meeting.changed', 'ticket.changed'],
    successMessage: 'Ticket created',
  });
}
