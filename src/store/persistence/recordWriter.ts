import type { KeyValueStorage } from "../../types/files";
import { RECORD_VERSION } from "./recordSchemas";

export interface RecordWriter {
  /** Schedules a write; null `data` removes the record. */
  putRecord(key: string, data: object | null): void;
  /** Resolves with whether every scheduled record is stored. */
  flushRecords(): Promise<boolean>;
}

/**
 * Records put in one synchronous step go into one write, so a finished video
 * and its Stats are stored together. A rejected write is retried with the next.
 */
export function createRecordWriter(
  storage: KeyValueStorage,
  onWriteFailure: (error: unknown) => void,
): RecordWriter {
  let pendingRecords = new Map<string, string | null>();
  let latestWrite = Promise.resolve(true);
  let isWriteScheduled = false;

  async function writePendingRecords(didPreviousWriteSucceed: boolean) {
    const records = pendingRecords;
    pendingRecords = new Map();
    isWriteScheduled = false;
    try {
      await storage.write(records);
      return true;
    } catch (error) {
      pendingRecords = new Map([...records, ...pendingRecords]);
      if (didPreviousWriteSucceed) {
        onWriteFailure(error);
      }
      return false;
    }
  }

  function flushRecords() {
    if (pendingRecords.size > 0 && !isWriteScheduled) {
      isWriteScheduled = true;
      latestWrite = latestWrite.then(writePendingRecords);
    }
    return latestWrite;
  }

  return {
    putRecord(key, data) {
      pendingRecords.set(
        key,
        data && JSON.stringify({ version: RECORD_VERSION, data }),
      );
      void flushRecords();
    },
    flushRecords,
  };
}
