import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import type { KeyValueStorage } from "../types/files";

// `multiGet` removes duplicate keys in quadratic time.
const KEYS_PER_READ = 500;

export function createKeyValueStorage(): KeyValueStorage {
  // A write is up to two calls, and a later write must not land between them.
  const runSerially = pLimit(1);
  return {
    readAll: () => runSerially(readAllEntries),
    write: (entries) => runSerially(writeEntries, [...entries]),
  };
}

async function readAllEntries(): Promise<Map<string, string>> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = new Map<string, string>();
  for (let index = 0; index < keys.length; index += KEYS_PER_READ) {
    const pairs = await AsyncStorage.multiGet(
      keys.slice(index, index + KEYS_PER_READ),
    );
    for (const [key, value] of pairs) {
      if (typeof value === "string") entries.set(key, value);
    }
  }
  return entries;
}

async function writeEntries(entries: [string, string | null][]): Promise<void> {
  const pairs: [string, string][] = [];
  const removedKeys: string[] = [];
  for (const [key, value] of entries) {
    if (value === null) removedKeys.push(key);
    else pairs.push([key, value]);
  }
  // Both calls fail on an empty list. Removal is first, since it frees a full database.
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
}
