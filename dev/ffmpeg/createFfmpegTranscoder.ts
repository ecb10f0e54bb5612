import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Transcoder, TranscodeRequest } from "../../src/types/encoding";
import { CodedError } from "../../src/types/errors";
import { buildFfmpegArguments, type FfmpegJob } from "./buildFfmpegArguments";
import {
  findDisplayedFrameSec,
  probeMedia,
  type ProbedMedia,
} from "./probeMedia";
import { runTranscode } from "./runTranscode";

/** Software encoding through the ffmpeg and ffprobe on PATH, built with x264 and x265. */
export function createFfmpegTranscoder(): Transcoder {
  const activeJobs = new Map<string, AbortController>();
  // Spares each transcode a second ffprobe run over its source.
  const probesByUri = new Map<string, ProbedMedia>();

  async function createJob(request: TranscodeRequest): Promise<FfmpegJob> {
    const { sourceUri, outputUri, plan } = request;
    const sourcePath = fileURLToPath(sourceUri);
    if (!existsSync(sourcePath)) {
      throw new CodedError("source_missing", `${sourcePath} does not exist`);
    }
    const source = probesByUri.get(sourceUri) ?? (await probeMedia(sourcePath));
    const firstFrameSec = plan.trim?.startSec
      ? await findDisplayedFrameSec(sourcePath, source, plan.trim.startSec)
      : 0;
    const outputPath = fileURLToPath(outputUri);
    return { sourcePath, source, outputPath, plan, firstFrameSec };
  }

  return {
    getCapabilities: async () => ({ canEncodeHevc: true, canEncodeHdr: true }),

    async probeVideo(uri) {
      const media = await probeMedia(fileURLToPath(uri));
      probesByUri.set(uri, media);
      return media.metadata;
    },

    async transcodeVideo(request, onProgress) {
      const { jobId, plan } = request;
      const controller = new AbortController();
      activeJobs.set(jobId, controller);
      try {
        await runTranscode(
          buildFfmpegArguments(await createJob(request)),
          controller.signal,
          // In ffmpeg 5 the time is that of the track that is furthest ahead, usually the audio.
          ({ frameCount, timeSec }) =>
            onProgress(
              Math.min(
                1,
                timeSec / plan.durationSec,
                frameCount / (plan.fps * plan.videoDurationSec),
              ),
            ),
        );
      } catch (cause) {
        throw cause instanceof CodedError
          ? cause
          : new CodedError("encoder_failed", `Job ${jobId}: ${cause}`, {
              cause,
            });
      } finally {
        activeJobs.delete(jobId);
      }
    },

    cancelTranscode(jobId) {
      activeJobs
        .get(jobId)
        ?.abort(new CodedError("cancelled", `Job ${jobId} was cancelled`));
    },
  };
}
