import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { useSessionStore } from './sessionStore';
import { readStoredItems } from '../services/jsonStorage';
import type { OutboxEntry, OutboxKind, OutboxPayloads } from '../types/outbox';
import { UserFacingError } from '../utils/errors';

// One key an entry, so that a damaged value loses no other entry.
const KEY_PREFIX = 'outbox:';
const DAMAGED_KEY_PREFIX = 'damaged-';

interface OutboxState {
  /** The entries of every user and workspace on this phone, in `position` order. */
  entries: OutboxEntry[];
}

export const useOutboxStore = create<OutboxState>(() => ({ entries: [] }));

let lastPosition = 0;

/** Returns the number of damaged entries, which are kept under another key. */
export async function loadOutbox(): Promise<number> {
  const items = await readStoredItems<OutboxEntry>(KEY_PREFIX);
  const entries = items
    .flatMap(({ value }) => value ?? [])
    .sort((first, second) => first.position - second.position);
  lastPosition = entries.at(-1)?.position ?? 0;
  useOutboxStore.setState({ entries });
  const damagedItems = items.filter(({ value }) => value === null);
  for (const { key } of damagedItems) {
    await AsyncStorage.setItem(DAMAGED_KEY_PREFIX + key, (await AsyncStorage.getItem(key)) ?? '');
    await AsyncStorage.removeItem(key);
  }
  return damagedItems.length;
}

/** Stores an entry for the open workspace, then shows it. On a rejection, keep what was typed. */
export async function enqueueEntry<Kind extends OutboxKind>(
  kind: Kind,
  queueId: string,
  payload: OutboxPayloads[Kind],
  clientId: string = randomUUID(),
): Promise<void> {
  const { user, workspaceId } = useSessionStore.getState();
  if (!user || !workspaceId) {
    throw new Error(`kind=${kind} was enqueued without an open workspace`);
  }
  lastPosition += 1;
  const entry = {
    formatVersion: 1,
    kind,
    payload,
    clientId,
    userId: user.id,
    workspaceId,
    queueId,
    position: lastPosition,
    createdAt: new Date().toISOString(),
    failureMessage: null,
  } as OutboxEntry;
  try {
    await storeEntry(entry);
  } catch (cause) {
    throw new UserFacingError('Your phone’s storage is full. Free up space and try again.', {
      cause,
    });
  }
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

export function findEntry(clientId: string): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.clientId === clientId);
}

export async function updateEntry<Kind extends OutboxKind>(
  { clientId }: OutboxEntry<Kind>,
  changes: { payload?: OutboxPayloads[Kind]; failureMessage?: string | null },
): Promise<void> {
  const currentEntry = findEntry(clientId);
  if (!currentEntry) {
    return;
  }
  const updatedEntry = { ...currentEntry, ...changes } as OutboxEntry;
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry === currentEntry ? updatedEntry : entry)),
  }));
  await storeEntry(updatedEntry);
}

export async function removeEntry(clientId: string): Promise<void> {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.clientId !== clientId),
  }));
  await AsyncStorage.removeItem(KEY_PREFIX + clientId);
}

function storeEntry(entry: OutboxEntry): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + entry.clientId, JSON.stringify(entry));
}
