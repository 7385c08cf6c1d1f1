import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  CommentPage,
  CommentResponse,
  FileAssetResponse,
  TicketDetails,
  TicketResponse,
} from '../api/generated';
import type { TicketCardData, TicketColumn, TicketFilter } from '../types/board';
import {
  findTicketCard,
  placeTicket,
  removeTicket,
  type TicketPlacement,
} from '../utils/ticketColumns';

type BoardQueryKey = readonly ['board', string, TicketFilter];

export const boardKeys = {
  getBoardKey: (projectId: string, filter: TicketFilter): BoardQueryKey => [
    'board',
    projectId,
    filter,
  ],
  getTicketKey: (ticketId: string): QueryKey => ['ticket', ticketId],
  getCommentsKey: (ticketId: string): QueryKey => ['comments', ticketId],
};

export function findCachedCard(
  queryClient: QueryClient,
  ticketId: string,
): TicketCardData | undefined {
  const boards = queryClient.getQueriesData<TicketColumn[]>({ queryKey: ['board'] });
  return findTicketCard(
    boards.flatMap(([, columns]) => columns ?? []),
    ticketId,
  );
}

export async function cacheTicket(
  queryClient: QueryClient,
  placement: TicketPlacement & { after: TicketResponse },
): Promise<void> {
  const { before, after } = placement;
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: ['board', after.projectId] })) {
    const [, , filter] = queryKey as BoardQueryKey;
    await updateCachedData<TicketColumn[]>(queryClient, queryKey, (columns) =>
      placeTicket(columns, filter, placement),
    );
  }
  const ticketKey = boardKeys.getTicketKey(after.id);
  if (before) {
    await updateCachedData<TicketDetails>(queryClient, ticketKey, (ticket) => ({
      ...ticket,
      ...after,
    }));
  } else {
    queryClient.setQueryData<TicketDetails>(ticketKey, {
      ...after,
      attachments: [],
      commentCount: 0,
      sourceMessage: null,
    });
    void queryClient.invalidateQueries({ queryKey: ticketKey });
  }
}

export async function cacheTicketDeletion(
  queryClient: QueryClient,
  projectId: string,
  ticketId: string,
): Promise<void> {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: ['board', projectId] })) {
    await updateCachedData<TicketColumn[]>(queryClient, queryKey, (columns) =>
      removeTicket(columns, ticketId),
    );
  }
}

export function cacheComment(queryClient: QueryClient, comment: CommentResponse): Promise<void> {
  return updateCachedData<InfiniteData<CommentPage>>(
    queryClient,
    boardKeys.getCommentsKey(comment.ticketId),
    (data) => ({
      ...data,
      pages: data.pages.map((page, index) => ({
        ...page,
        items: [
          ...(index === 0 ? [comment] : []),
          ...page.items.filter(({ id }) => id !== comment.id),
        ],
      })),
    }),
  );
}

export function cacheAttachment(
  queryClient: QueryClient,
  ticketId: string,
  file: FileAssetResponse,
): Promise<void> {
  return updateCachedData<TicketDetails>(
    queryClient,
    boardKeys.getTicketKey(ticketId),
    (ticket) => ({
      ...ticket,
      attachments: [...ticket.attachments.filter(({ id }) => id !== file.id), file],
    }),
  );
}

/** Shows a sent change until the refetch arrives, so that nothing jumps back meanwhile. */
async function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  // A response in flight may predate the change.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  void queryClient.invalidateQueries({ queryKey, exact: true });
}
