import { MAX_PAGE_SIZE } from '../config/limits';
import type { Page } from '../types/queries';

/** Loads a short list, such as the members, in full. */
export async function fetchAllPages<Item>(
  fetchPage: (params: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
