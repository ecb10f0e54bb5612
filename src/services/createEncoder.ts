import { createEncodingPlan } from "../domain/encodingPlan";
import { BYTES_PER_MB } from "../domain/units";
import { getAttemptDirectory, getOutputPath } from "../domain/videoPaths";
import type { Encoder, Transcoder } from "../types/encoding";
import { CodedError } from "../types/errors";
import type { FileStore } from "../types/files";
import { runPasses } from "./encoder/runPasses";

const STORAGE_RESERVE_BYTES = 100 * BYTES_PER_MB;

interface EncoderDependencies {
  transcoder: Transcoder;
  fileStore: FileStore;
  logError(error: unknown): void;
}

interface ActiveJob {
  abortController: AbortController;
  reservedBytes: number;
}

export function createEncoder({
  transcoder,
  fileStore,
  logError,
}: EncoderDependencies): Encoder {
  const activeJobs = new Map<string, ActiveJob>();

  async function reserveStorage(job: ActiveJob, byteCount: number) {
    const { freeBytes } = await fileStore.getCapacity();
    let requiredBytes = byteCount + STORAGE_RESERVE_BYTES;
    for (const { reservedBytes } of activeJobs.values()) {
      requiredBytes += reservedBytes;
    }
    if (freeBytes < requiredBytes) {
      throw new CodedError(
        "not_enough_storage",
        `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
      );
    }
    job.reservedBytes = byteCount;
  }

  return {
    async start(item, settings, onProgress) {
      const job = { abortController: new AbortController(), reservedBytes: 0 };
      const directory = getAttemptDirectory(item.id, item.attempts);
      activeJobs.set(item.id, job);
      try {
        const capabilities = await transcoder.getCapabilities();
        const { plan, errorCode } = createEncodingPlan(
          item.metadata,
          settings,
          capabilities,
        );
        if (plan === null) {
          throw new CodedError(errorCode, `No plan fits video ${item.id}`);
        }
        if (!(await fileStore.hasFile(item.sourcePath))) {
          throw new CodedError(
            "source_missing",
            `${item.sourcePath} is missing`,
          );
        }
        await reserveStorage(job, plan.estimatedBytes);
        // A killed process can leave files under an attempt number that it never stored.
        await fileStore.deletePath(directory);
        await fileStore.createDirectory(directory);

        const output = await runPasses({
          transcoder,
          fileStore,
          sourceUri: fileStore.getUri(item.sourcePath),
          source: item.metadata,
          directory,
          plan,
          signal: job.abortController.signal,
          onProgress,
        });
        const path = getOutputPath(item);
        await fileStore.moveFile(output.path, path);
        return { ...output, path };
      } catch (error) {
        await fileStore.deletePath(directory).catch(logError);
        throw error;
      } finally {
        activeJobs.delete(item.id);
      }
    },

    cancel(id) {
      activeJobs.get(id)?.abortController.abort();
    },
  };
}
