import type { KeyValueStorage } from "../../src/types/files";

export function createFakeStorage(records = new Map<string, string>()) {
  const controls = {
    records,
    isRejectingReads: false,
    isRejectingWrites: false,
    writeCount: 0,
    writtenCharacterCount: 0,
  };

  const storage: KeyValueStorage = {
    async readAll() {
      if (controls.isRejectingReads) {
        throw new Error("isRejectingReads is true");
      }
      return new Map(records);
    },
    async write(entries) {
      if (controls.isRejectingWrites) {
        throw new Error("isRejectingWrites is true");
      }
      controls.writeCount += 1;
      for (const [key, value] of entries) {
        controls.writtenCharacterCount += key.length + (value?.length ?? 0);
        if (value === null) {
          records.delete(key);
        } else {
          records.set(key, value);
        }
      }
    },
  };

  return Object.assign(controls, storage);
}
