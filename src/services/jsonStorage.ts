import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredItem<Value> {
  key: string;
  characterCount: number;
  /** Null if the stored text is damaged. */
  value: Value | null;
}

export async function listStoredKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function readStoredItems<Value>(keyPrefix: string): Promise<StoredItem<Value>[]> {
  const pairs = await AsyncStorage.multiGet(await listStoredKeys(keyPrefix));
  return pairs.map(([key, text]) => ({
    key,
    characterCount: text?.length ?? 0,
    value: parseStoredJson<Value>(text),
  }));
}

export async function removeStoredKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

export function parseStoredJson<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
