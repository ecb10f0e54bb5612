import { getConcurrencyLimit, getVideoLimit } from "../../domain/tierLimits";
import { canQueueVideo } from "../../domain/videoTransitions";
import type { EncodingProgress } from "../../types/encoding";
import {
  getErrorCode,
  hasErrorCode,
  VIDEO_ERROR_CODES,
} from "../../types/errors";
import type { VideoItem } from "../../types/video";
import { deleteFilesIfRemoved, type WorkflowContext } from "../workflowContext";
import { runAttempt } from "./runAttempt";
import { createRunTracker } from "./runTracker";

/** What happened around an attempt, which decides whether its failure is the video's own. */
interface AttemptConditions {
  hasSharedCodecs: boolean;
  hasBeenInBackground: boolean;
}

export type CompressionRun = ReturnType<typeof createCompressionRun>;

/** One run, from its first queued video until `onEnd`. It advances on promises and events only. */
export function createCompressionRun(
  context: WorkflowContext,
  onEnd: (wasCancelled: boolean) => void,
) {
  const { services, stores } = context;
  const { getVideo, applyEvent } = stores.videos.getState();
  const tracker = createRunTracker(context);
  /** Requested videos that are queued once loading ends. */
  const awaitedIds = new Set<string>();
  const queuedIds = new Set<string>();
  /** An attempt holds its slot until the encoder settles, also after a cancel. */
  const activeAttempts = new Map<string, AttemptConditions>();
  let codecSessionLimit = Infinity;
  let isPausedUntilForeground = false;
  let wasCancelled = false;

  function hasFreeSlot() {
    const tierLimit = getConcurrencyLimit(
      stores.purchase.getState().entitlement.isPro,
      stores.device.getState().isLowPowerMode,
    );
    return (
      !isPausedUntilForeground &&
      activeAttempts.size < Math.min(tierLimit, codecSessionLimit)
    );
  }

  function advanceQueue() {
    for (const id of queuedIds) {
      if (!hasFreeSlot()) {
        break;
      }
      if (!activeAttempts.has(id)) {
        queuedIds.delete(id);
        const video = applyEvent(id, { type: "started" });
        if (video) {
          void compressVideo(video);
        }
      }
    }
    if (awaitedIds.size + queuedIds.size + activeAttempts.size === 0) {
      onEnd(wasCancelled);
    }
  }

  function handleFailure(
    { id, attempts: attempt }: VideoItem,
    error: unknown,
    conditions: AttemptConditions,
  ) {
    const wasRefusedCodec =
      hasErrorCode(error, "codec_unavailable") && conditions.hasSharedCodecs;
    const wasSuspended =
      hasErrorCode(error, "interrupted") && conditions.hasBeenInBackground;

    if (wasRefusedCodec || wasSuspended) {
      const video = applyEvent(id, { type: "requeued", attempt });
      if (video) {
        queuedIds.add(id);
        tracker.addVideos([video]);
      }
      if (wasRefusedCodec) {
        codecSessionLimit = Math.max(1, activeAttempts.size - 1);
      } else {
        isPausedUntilForeground = !services.device.isForeground();
      }
      return;
    }
    const errorCode = getErrorCode(error, VIDEO_ERROR_CODES, "encoder_failed");
    if (applyEvent(id, { type: "failed", attempt, errorCode })) {
      services.logError(error);
      tracker.finishVideo(id, false);
    }
  }

  async function compressVideo(video: VideoItem) {
    const { id } = video;
    const conditions = {
      hasSharedCodecs: false,
      hasBeenInBackground: !services.device.isForeground(),
    };
    activeAttempts.set(id, conditions);
    for (const activeConditions of activeAttempts.values()) {
      activeConditions.hasSharedCodecs ||= activeAttempts.size > 1;
    }

    function handleProgress(progress: EncodingProgress) {
      const current = getVideo(id);
      if (
        current?.state === "compressing" &&
        current.attempts === video.attempts
      ) {
        tracker.reportProgress(id, progress);
      }
    }

    await runAttempt(context, video, handleProgress, () =>
      tracker.finishVideo(id, true),
    ).catch((error) => handleFailure(video, error, conditions));
    await deleteFilesIfRemoved(context, id);
    activeAttempts.delete(id);
    advanceQueue();
  }

  function queueVideos(videoIds: readonly string[]) {
    const { settings } = stores.batch.getState().batch;
    const { isPro } = stores.purchase.getState().entitlement;
    const videos = videoIds
      .flatMap((id) => getVideo(id) ?? [])
      .filter(canQueueVideo);
    // A video that this run already counts can be retried at the limit.
    const excessVideos = videos
      .filter(({ id }) => !tracker.hasVideo(id))
      .slice(Math.max(0, getVideoLimit(isPro) - tracker.getVideoCount()));
    const excessIds = new Set(excessVideos.map(({ id }) => id));
    if (excessIds.size > 0) {
      stores.notices.getState().showNotice({ kind: "runLimited" });
    }

    const queuedVideos = videos
      .filter(({ id }) => !excessIds.has(id))
      .flatMap(({ id }) => applyEvent(id, { type: "queued", settings }) ?? []);
    queuedVideos.forEach(({ id }) => queuedIds.add(id));
    tracker.addVideos(queuedVideos);
  }

  function cancelWithoutAdvancing(id: string) {
    if (applyEvent(id, { type: "cancelled" })) {
      queuedIds.delete(id);
      tracker.finishVideo(id, false);
      services.encoder.cancel(id);
    }
  }

  return {
    /** Queues the readable ones of `videoIds` once `loading` resolves. The run stays active meanwhile. */
    async addVideos(videoIds: readonly string[], loading: Promise<void>) {
      wasCancelled = false;
      videoIds.forEach((id) => awaitedIds.add(id));
      await loading;
      // Excludes videos that were cancelled meanwhile, or queued by a retry.
      const remainingIds = videoIds.filter((id) => awaitedIds.delete(id));
      if (remainingIds.length > 0) {
        queueVideos(remainingIds);
        advanceQueue();
      }
    },

    cancelVideo(id: string) {
      cancelWithoutAdvancing(id);
      advanceQueue();
    },

    cancelAll() {
      wasCancelled = true;
      awaitedIds.clear();
      [...queuedIds, ...activeAttempts.keys()].forEach(cancelWithoutAdvancing);
      advanceQueue();
    },

    handleForegroundChange(isForeground: boolean) {
      for (const conditions of activeAttempts.values()) {
        conditions.hasBeenInBackground ||= !isForeground;
      }
      isPausedUntilForeground &&= !isForeground;
      advanceQueue();
    },

    handleConcurrencyChange: advanceQueue,
  };
}
