import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  BufferTarget,
  canEncodeVideo,
  Conversion,
  Mp4OutputFormat,
  Output,
  Quality,
  type ConversionOptions,
} from "mediabunny";

import type { TranscodeRequest, Transcoder } from "../../../src/types/encoding";
import { CodedError } from "../../../src/types/errors";
import type { BrowserFileStore } from "./createBrowserFileStore";
import { createColorFilter } from "./createColorFilter";
import { getLocationTags, probeBlob, withInput } from "./readMedia";

/** The native modules' interval. One event per frame would restart the bars' animation before it moves. */
const PROGRESS_INTERVAL_MS = 250;
/** A step this large is reported at once, so that a fast encode shows progress too. */
const PROGRESS_STEP = 0.25;

function throttleProgress(onProgress: (fraction: number) => void) {
  let reported = { fraction: 0, timeMs: 0 };
  return (fraction: number) => {
    const timeMs = Date.now();
    if (
      timeMs - reported.timeMs >= PROGRESS_INTERVAL_MS ||
      fraction - reported.fraction >= PROGRESS_STEP
    ) {
      reported = { fraction, timeMs };
      onProgress(fraction);
    }
  };
}

const createQuality = (kbps: number) =>
  new Quality({ bitrate: Math.round(kbps * 1000) });

function getConversionOptions({
  plan,
  source,
}: TranscodeRequest): Omit<ConversionOptions, "input" | "output"> {
  const { audio, captureDate, colorMatrix, maxFps, trim } = plan;
  // Mediabunny also duplicates frames to reach `frameRate`.
  const isDroppingFrames = maxFps !== null && maxFps < (source.fps ?? 0);

  return {
    tracks: "primary",
    copy: false,
    showWarnings: false,
    trim: { start: trim?.startSec ?? 0, end: trim?.endSec },
    video: {
      codec: plan.codec === "h264" ? "avc" : "hevc",
      width: plan.width,
      height: plan.height,
      fit: "fill",
      rotate: plan.rotation,
      allowTransformationMetadata: false,
      frameRate: isDroppingFrames ? maxFps : undefined,
      quality: createQuality(plan.videoBitrateKbps),
      process: colorMatrix ? createColorFilter(colorMatrix, plan) : undefined,
    },
    audio: audio
      ? {
          codec: "aac",
          numberOfChannels: audio.channelCount,
          sampleRate: audio.sampleRateHz,
          quality: createQuality(audio.bitrateKbps),
        }
      : { discard: true },
    tags: (sourceTags) => ({
      creationTime: captureDate === null ? null : new Date(captureDate),
      raw: Object.fromEntries(
        plan.keepLocation ? getLocationTags(sourceTags) : [],
      ),
    }),
  };
}

/** Mediabunny leaves out a track that it cannot convert, without throwing. */
function assertTracksKept({ discardedTracks }: Conversion) {
  for (const { track, reason } of discardedTracks) {
    if (reason !== "discarded_by_user") {
      throw new CodedError(
        "unsupported_format",
        `The ${track.type} track was discarded: ${reason}`,
      );
    }
  }
}

export function createWebCodecsTranscoder(
  fileStore: BrowserFileStore,
): Transcoder {
  const abortControllers = new Map<string, AbortController>();
  // Chromium on Linux has no AAC encoder.
  registerAacEncoder();

  async function convertVideo(
    request: TranscodeRequest,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ) {
    const target = new BufferTarget();
    // Players read the location from the udta box.
    const format = new Mp4OutputFormat({ metadataFormat: "udta" });
    await withInput(fileStore.readFile(request.sourceUri), async (input) => {
      const conversion = await Conversion.init({
        ...getConversionOptions(request),
        input,
        output: new Output({ format, target }),
      });
      assertTracksKept(conversion);
      signal.throwIfAborted();
      signal.addEventListener("abort", () => conversion.cancel());
      conversion.onProgress = throttleProgress(onProgress);
      await conversion.execute();
    });
    return new Blob([target.buffer ?? ""], { type: "video/mp4" });
  }

  return {
    getCapabilities: async () => ({
      canEncodeHevc: await canEncodeVideo("hevc"),
      canEncodeHdr: false,
    }),

    probeVideo: async (uri) => probeBlob(fileStore.readFile(uri)),

    async transcodeVideo(request, onProgress) {
      const abortController = new AbortController();
      const { signal } = abortController;
      abortControllers.set(request.jobId, abortController);
      try {
        const blob = await convertVideo(request, onProgress, signal);
        fileStore.writeFile(request.outputUri, blob);
      } catch (cause) {
        if (cause instanceof CodedError) {
          throw cause;
        }
        const code = signal.aborted ? "cancelled" : "encoder_failed";
        throw new CodedError(code, `Job ${request.jobId}: ${cause}`, { cause });
      } finally {
        abortControllers.delete(request.jobId);
      }
    },

    cancelTranscode: (jobId) => abortControllers.get(jobId)?.abort(),
  };
}
