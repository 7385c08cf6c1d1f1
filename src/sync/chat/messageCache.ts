import type { QueryClient } from '@tanstack/react-query';

import { getHistoryKey, getMessageKey, type MessageHistory } from './queries';
import { updateCachedData } from './updateCachedData';
import type { MessageResponse } from '../../api/generated';

/** Writes `message` to every query that shows it, unless that query has a later version. */
export function storeMessage(queryClient: QueryClient, message: MessageResponse): void {
  updateCachedData<MessageHistory>(queryClient, getHistoryKey(message), (history) =>
    mergeMessage(history, message),
  );
  updateCachedData<MessageResponse>(
    queryClient,
    getMessageKey(message.channelId, message.id),
    (cachedMessage) => (cachedMessage.version > message.version ? cachedMessage : message),
  );
}

function mergeMessage(history: MessageHistory, message: MessageResponse): MessageHistory {
  const pageIndex = findPageIndex(history, message.number);
  const page = history.pages[pageIndex];
  if (
    !page ||
    page.items.some(({ id, version }) => id === message.id && version > message.version)
  ) {
    return history;
  }
  const items = [message, ...page.items.filter(({ id }) => id !== message.id)].sort(
    (first, second) => second.number - first.number,
  );
  return {
    ...history,
    pages: history.pages.map((otherPage) => (otherPage === page ? { ...page, items } : otherPage)),
  };
}

/** Returns -1 if `messageNumber` is outside the loaded range, where paging will find it. */
function findPageIndex({ pages }: MessageHistory, messageNumber: number): number {
  const [newestPage] = pages;
  if (newestPage?.hasNewer && newestPage.items.every(({ number }) => number < messageNumber)) {
    return -1;
  }
  return pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some(({ number }) => number <= messageNumber),
  );
}
