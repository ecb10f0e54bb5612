import { findOutputMismatch } from "../../domain/outputValidation";
import type { EncodingProgress, Transcoder } from "../../types/encoding";
import { CodedError } from "../../types/errors";
import type { FileStore } from "../../types/files";
import type { EncodingPlan, VideoMetadata } from "../../types/media";
import { runWithWatchdog } from "../../utils/watchdog";

const STALL_TIMEOUT_SEC = 60;

export interface EncodingJob {
  transcoder: Transcoder;
  fileStore: FileStore;
  sourceUri: string;
  source: VideoMetadata;
  directory: string;
  plan: EncodingPlan;
  signal: AbortSignal;
  onProgress(progress: EncodingProgress): void;
}

function throwIfCancelled({ signal, directory }: EncodingJob) {
  if (signal.aborted) {
    throw new CodedError("cancelled", `Job ${directory} was cancelled`);
  }
}

async function readValidOutput(job: EncodingJob, outputUri: string) {
  const metadata = await job.transcoder.probeVideo(outputUri).catch((cause) => {
    throw new CodedError("invalid_output", `Cannot probe ${outputUri}`, {
      cause,
    });
  });
  const mismatch = findOutputMismatch(job.plan, metadata);
  if (mismatch !== null) {
    throw new CodedError("invalid_output", `${outputUri}: ${mismatch}`);
  }
  return metadata;
}

/** Transcodes once, to a temporary name, and reads the result back. */
export async function runPass(
  job: EncodingJob,
  passNumber: number,
  videoBitrateKbps: number,
): Promise<{ path: string; metadata: VideoMetadata }> {
  const { transcoder, signal } = job;
  const path = `${job.directory}/pass-${passNumber}.mp4`;
  const request = {
    jobId: path,
    sourceUri: job.sourceUri,
    source: job.source,
    outputUri: job.fileStore.getUri(path),
    plan: { ...job.plan, videoBitrateKbps },
  };
  const cancelTranscode = () => transcoder.cancelTranscode(request.jobId);

  async function transcodeAndRead(resetTimeout: () => void) {
    let highestFraction = 0;
    job.onProgress({ fraction: 0, passNumber });
    await transcoder.transcodeVideo(request, (fraction) => {
      // Only an increase resets the timeout: a stalled encoder keeps reporting 100%.
      if (Math.min(1, fraction) > highestFraction) {
        highestFraction = Math.min(1, fraction);
        resetTimeout();
        job.onProgress({ fraction: highestFraction, passNumber });
      }
    });
    resetTimeout();
    return readValidOutput(job, request.outputUri);
  }

  function stopStalledJob() {
    cancelTranscode();
    return new CodedError(
      "encoder_stalled",
      `Job ${request.jobId} made no progress for ${STALL_TIMEOUT_SEC} s`,
    );
  }

  throwIfCancelled(job);
  signal.addEventListener("abort", cancelTranscode);
  try {
    const metadata = await runWithWatchdog(
      transcodeAndRead,
      STALL_TIMEOUT_SEC,
      stopStalledJob,
    );
    throwIfCancelled(job);
    return { path, metadata };
  } finally {
    signal.removeEventListener("abort", cancelTranscode);
  }
}
