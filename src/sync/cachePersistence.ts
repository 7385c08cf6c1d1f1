import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { isAccessError } from '../api/errors';
import { environment } from '../config/environment';
import { MAX_CACHE_CHARACTERS, MAX_CACHE_ENTRY_CHARACTERS } from '../config/limits';
import { listStoredKeys, readStoredItems, removeStoredKeys } from '../services/jsonStorage';

const KEY_PREFIX = 'cache:';
const WRITE_DELAY_MS = 300;

interface StoredQuery {
  /** An entry from another version is ignored, since a query's data can change shape. */
  appVersion: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export function getCacheScope(userId: string, workspaceId: string): string {
  return `${KEY_PREFIX}${userId}:${workspaceId}:`;
}

export async function clearCachesExcept(scopes: string[]): Promise<void> {
  const keys = await listStoredKeys(KEY_PREFIX);
  await removeStoredKeys(keys.filter((key) => !scopes.some((scope) => key.startsWith(scope))));
}

/** Mirrors a query client to AsyncStorage, one key a query, within a budget for all scopes. */
export class CachePersister {
  /** The size of every stored entry, least recently written first. */
  private readonly characterCounts = new Map<string, number>();
  private readonly changedQueries = new Set<Query>();
  private writeTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly scope: string,
  ) {}

  async restoreQueries(): Promise<void> {
    const items = await readStoredItems<StoredQuery>(KEY_PREFIX);
    items.sort((first, second) => (first.value?.updatedAt ?? 0) - (second.value?.updatedAt ?? 0));
    for (const { key, characterCount, value } of items) {
      this.characterCounts.set(key, characterCount);
      if (key.startsWith(this.scope) && value?.appVersion === environment.appVersion) {
        this.queryClient.setQueryData(value.queryKey, value.data, { updatedAt: value.updatedAt });
      }
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  /** Returns a function that stops the writes. */
  persistChanges(onError: (error: unknown) => void): () => void {
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const hasSettled =
        event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if ((hasSettled || event.type === 'removed') && event.query.meta?.isPersisted !== false) {
        this.changedQueries.add(event.query);
        this.writeTimer ??= setTimeout(() => this.writeChanges().catch(onError), WRITE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(this.writeTimer);
      this.changedQueries.clear();
    };
  }

  private async writeChanges(): Promise<void> {
    this.writeTimer = undefined;
    for (const query of this.changedQueries) {
      this.changedQueries.delete(query);
      const key = this.scope + query.queryHash;
      const text = this.serializeQuery(query.queryKey);
      this.characterCounts.delete(key);
      if (text === null || text.length > MAX_CACHE_ENTRY_CHARACTERS) {
        await AsyncStorage.removeItem(key);
      } else {
        this.characterCounts.set(key, text.length);
        await AsyncStorage.setItem(key, text);
        await this.evictOldestEntries();
      }
    }
  }

  private serializeQuery(queryKey: QueryKey): string | null {
    const state = this.queryClient.getQueryState(queryKey);
    if (state?.data === undefined || isAccessError(state.error)) {
      return null;
    }
    const storedQuery: StoredQuery = {
      appVersion: environment.appVersion,
      queryKey,
      data: isInfiniteData(state.data) ? keepFirstPage(state.data) : state.data,
      updatedAt: state.dataUpdatedAt,
    };
    return JSON.stringify(storedQuery);
  }

  private async evictOldestEntries(): Promise<void> {
    let totalCount = [...this.characterCounts.values()].reduce((sum, count) => sum + count, 0);
    for (const [key, characterCount] of this.characterCounts) {
      if (totalCount <= MAX_CACHE_CHARACTERS) {
        return;
      }
      totalCount -= characterCount;
      this.characterCounts.delete(key);
      await AsyncStorage.removeItem(key);
    }
  }
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
