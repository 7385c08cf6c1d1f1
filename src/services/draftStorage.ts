import AsyncStorage from '@react-native-async-storage/async-storage';

import { listStoredKeys, parseStoredJson, removeStoredKeys } from './jsonStorage';
import type { Draft } from '../types/chat';

const KEY_PREFIX = 'draft:';

export function getDraftKey(userId: string, workspaceId: string, conversationId: string): string {
  return `${KEY_PREFIX}${userId}:${workspaceId}:${conversationId}`;
}

export async function loadDraft(key: string): Promise<Draft | null> {
  return parseStoredJson<Draft>(await AsyncStorage.getItem(key));
}

export function saveDraft(key: string, draft: Draft): Promise<void> {
  return draft.text === ''
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(draft));
}

/** Deletes the user's drafts in every workspace but `keptWorkspaceIds`. */
export async function deleteDrafts(
  userId: string,
  keptWorkspaceIds: readonly string[] = [],
): Promise<void> {
  const keys = await listStoredKeys(`${KEY_PREFIX}${userId}:`);
  await removeStoredKeys(
    keys.filter(
      (key) =>
        !keptWorkspaceIds.some((workspaceId) =>
          key.startsWith(getDraftKey(userId, workspaceId, '')),
        ),
    ),
  );
}
