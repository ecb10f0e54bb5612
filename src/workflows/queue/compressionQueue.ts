import { hasBatchResults } from "../../domain/batchAction";
import {
  isOutdated,
  isPending,
  isResumable,
  isRetryable,
} from "../../domain/videoSelection";
import { canQueueVideo } from "../../domain/videoTransitions";
import type { VideoItem } from "../../types/video";
import type { VideoLoader } from "../import/videoLoader";
import type { WorkflowContext } from "../workflowContext";
import { createCompressionRun, type CompressionRun } from "./compressionRun";
import type { RunEffects } from "./runEffects";

export type CompressionQueue = ReturnType<typeof createCompressionQueue>;

/** The user's actions on the queue. Each promise resolves once its videos are queued. */
export function createCompressionQueue(
  context: WorkflowContext,
  loader: VideoLoader,
  effects: RunEffects,
) {
  const { services, stores } = context;
  const { getVideo, getVideos, applyEvent } = stores.videos.getState();
  const { updateBatch, setResultsRequest } = stores.batch.getState();
  let activeRun: CompressionRun | null = null;

  services.device.addForegroundListener((isForeground) =>
    activeRun?.handleForegroundChange(isForeground),
  );
  stores.device.subscribe(() => activeRun?.handleConcurrencyChange());
  stores.purchase.subscribe(() => activeRun?.handleConcurrencyChange());

  function endRun(wasCancelled: boolean) {
    const hasResults = hasBatchResults(
      stores.batch.getState().batch.state,
      stores.summary.getState().summary,
    );
    activeRun = null;
    updateBatch({
      state: hasResults ? "finished" : "idle",
      finishedAt: new Date().toISOString(),
    });
    setResultsRequest(hasResults ? "runEnded" : null);
    effects.handleRunEnd({ shouldNotify: hasResults && !wasCancelled });
  }

  function startRun(): CompressionRun {
    const run = createCompressionRun(context, endRun);
    updateBatch({
      state: "running",
      startedAt: new Date().toISOString(),
      finishedAt: null,
    });
    setResultsRequest(null);
    stores.save.setState({ saveAllReport: null });
    effects.handleRunStart();
    return run;
  }

  async function compressVideos(videos: readonly VideoItem[]) {
    if (videos.length > 0) {
      const videoIds = videos.map(({ id }) => id);
      activeRun ??= startRun();
      await activeRun.addVideos(videoIds, loader.waitForVideos(videoIds));
    }
  }

  /** Unreadable videos are probed again first; no run starts if they all stay unreadable. */
  async function retryVideos(videos: readonly VideoItem[]) {
    for (const video of videos.filter(({ metadata }) => metadata === null)) {
      if (applyEvent(video.id, { type: "reloadRequested" })) {
        loader.loadVideo(video, null);
      }
    }
    if (activeRun || videos.some(canQueueVideo)) {
      // The run waits for the probes, so that it shows and "Cancel all" applies.
      await compressVideos(videos);
      return;
    }
    const videoIds = videos.map(({ id }) => id);
    await loader.waitForVideos(videoIds);
    const probedVideos = videoIds.flatMap((id) => getVideo(id) ?? []);
    const failedCount = probedVideos.filter(
      ({ state }) => state === "failed",
    ).length;
    if (failedCount > 0) {
      stores.notices
        .getState()
        .showNotice({ kind: "stillUnreadable", count: failedCount });
    }
    await compressVideos(probedVideos.filter(canQueueVideo));
  }

  return {
    /** Compresses what is not done or, when nothing is left, what was done with other settings. */
    async startBatch() {
      const { summary, effectiveSettings } = stores.summary.getState();
      if (activeRun === null) {
        await compressVideos(
          getVideos().filter((video) =>
            summary.pendingCount > 0
              ? isPending(video)
              : isOutdated(video, effectiveSettings),
          ),
        );
      }
    },
    resumeBatch: () => compressVideos(getVideos().filter(isResumable)),
    retryFailed: () => retryVideos(getVideos().filter(isRetryable)),
    async retryVideo(videoId: string) {
      const video = getVideo(videoId);
      await retryVideos(video ? [video] : []);
    },
    cancelVideo: (videoId: string) => activeRun?.cancelVideo(videoId),
    cancelAll: () => activeRun?.cancelAll(),
  };
}
