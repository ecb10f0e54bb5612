import type { KeyValueStorage } from "../../../src/types/files";

/** Other projects that were served on the same port share this origin's storage. */
const KEY_PREFIX = "slimreel-preview:";

export function createLocalStorage(): KeyValueStorage {
  return {
    readAll: async () =>
      new Map(
        Object.entries<string>(localStorage)
          .filter(([key]) => key.startsWith(KEY_PREFIX))
          .map(([key, value]) => [key.slice(KEY_PREFIX.length), value]),
      ),
    async write(entries) {
      for (const [key, value] of entries) {
        if (value === null) {
          localStorage.removeItem(KEY_PREFIX + key);
        } else {
          localStorage.setItem(KEY_PREFIX + key, value);
        }
      }
    },
  };
}
