import {
  type CommentResponse,
  deleteComment,
  listComments,
  updateComment,
} from '../../api/generated';
import { enqueueEntry } from '../../stores/outboxStore';
import { boardKeys } from '../../sync/boardCache';
import type { TicketData } from '../../types/board';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useOutboxEntries } from '../Common/useOutbox';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

export type CommentData = CommentResponse & { isPending?: boolean };

/** `comments` are the loaded and the unsent ones, oldest first. */
export function useComments(ticket: TicketData): {
  query: PagedQuery<CommentResponse>;
  comments: CommentData[];
} {
  const query = usePagedQuery({
    queryKey: boardKeys.getCommentsKey(ticket.id),
    fetchPage: (cursor, options) => listComments(ticket.id, { cursor }, options),
    enabled: ticket.number !== null,
    meta: { refreshOn: ['comment.changed'], recordId: ticket.id },
  });
  const sentComments = [...(query.data ?? [])].reverse();
  const pendingComments = useOutboxEntries(['ticket.comment'], ticket.id)
    .filter(
      ({ clientId, failureMessage }) =>
        failureMessage === null && sentComments.every(({ id }) => id !== clientId),
    )
    .map(({ clientId, userId, createdAt, payload }) => ({
      id: clientId,
      ticketId: ticket.id,
      authorId: userId,
      body: payload.body,
      createdAt,
      editedAt: null,
      isPending: true,
    }));
  return { query, comments: [...sentComments, ...pendingComments] };
}

/** Queues a new comment, or saves `editedComment`, which needs a connection. */
export function useSaveComment(
  ticket: TicketData,
  editedComment: CommentData | null,
): ApiMutation<string> {
  return useApiMutation<string, unknown>({
    mutationFn: (body) =>
      editedComment
        ? updateComment(editedComment.id, { body })
        : enqueueEntry('ticket.comment', ticket.id, { ticketTitle: ticket.title, body }),
    changes: editedComment ? ['comment.changed'] : [],
  });
}

export function useDeleteComment(): ApiMutation<string, void> {
  return useApiMutation({ mutationFn: deleteComment, changes: ['comment.changed'] });
}
