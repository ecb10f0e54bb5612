import pLimit from "p-limit";
import { getThumbnailPath } from "../../domain/videoPaths";
import { CodedError, getErrorCode } from "../../types/errors";
import type { VideoItem } from "../../types/video";
import { runWithWatchdog } from "../../utils/watchdog";
import { deleteFilesIfRemoved, type WorkflowContext } from "../workflowContext";
import { showImportFailure } from "./showImportFailure";

const COPY_CONCURRENCY = 2;
const PROBE_CONCURRENCY = 4;
const DECODER_TIMEOUT_SEC = 60;
/** Later than the first frame, which is often black. */
const THUMBNAIL_TIME_SEC = 1;

interface ActiveLoad {
  promise: Promise<void>;
  resolve(): void;
}

function createActiveLoad(): ActiveLoad {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** A damaged file can block a native decoder forever. */
function runWithTimeout<Result>(
  operation: string,
  task: () => Promise<Result>,
) {
  return runWithWatchdog(
    task,
    DECODER_TIMEOUT_SEC,
    () => new Error(`${operation} exceeded ${DECODER_TIMEOUT_SEC} s`),
  );
}

export type VideoLoader = ReturnType<typeof createVideoLoader>;

/** Takes videos from "loading" to "ready" or "failed", a few at a time. */
export function createVideoLoader(context: WorkflowContext) {
  const { services, stores } = context;
  const { fileStore, logError } = services;
  const { getVideo, applyEvent } = stores.videos.getState();
  const limitCopies = pLimit(COPY_CONCURRENCY);
  const limitProbes = pLimit(PROBE_CONCURRENCY);
  // A decoded 4K frame takes 33 MB, and Android runs every call in parallel.
  const limitThumbnails = pLimit(1);
  const activeLoads = new Map<string, ActiveLoad>();

  function endLoad(videoId: string) {
    activeLoads.get(videoId)?.resolve();
    activeLoads.delete(videoId);
  }

  // A copy or a probe cannot be aborted, but nothing waits for a removed video's.
  stores.videos.subscribe(({ changes }) => {
    changes
      .filter(({ next }) => next === null)
      .forEach(({ id }) => endLoad(id));
  });

  async function copySource(video: VideoItem, externalUri: string) {
    try {
      if (getVideo(video.id)) {
        await fileStore.importFile(externalUri, video.sourcePath);
      }
    } finally {
      await fileStore.discardTemporaryCopy(externalUri).catch(logError);
      await deleteFilesIfRemoved(context, video.id);
    }
  }

  async function probeSource({ id, sourcePath }: VideoItem) {
    if (getVideo(id)?.state !== "loading") {
      return;
    }
    if (!(await fileStore.hasFile(sourcePath))) {
      throw new CodedError("source_missing", `${sourcePath} is missing`);
    }
    const metadata = await runWithTimeout(`Probing ${sourcePath}`, () =>
      services.mediaProbe.probeVideo(fileStore.getUri(sourcePath)),
    );
    applyEvent(id, { type: "loaded", metadata });
  }

  async function createThumbnail(videoId: string) {
    const video = getVideo(videoId);
    if (!video?.metadata) {
      return;
    }
    const { sourcePath, metadata } = video;
    const timeSec = Math.min(THUMBNAIL_TIME_SEC, metadata.videoDurationSec / 2);
    const uri = await runWithTimeout(`Decoding a frame of ${sourcePath}`, () =>
      services.createThumbnail(fileStore.getUri(sourcePath), timeSec),
    );
    if (uri === null) {
      return;
    }
    const path = getThumbnailPath(videoId);
    await fileStore.deletePath(path);
    await fileStore.importFile(uri, path);
    applyEvent(videoId, { type: "thumbnailCreated", path });
    await deleteFilesIfRemoved(context, videoId);
  }

  /** A video works without its thumbnail, so nothing waits for it. */
  function requestThumbnail(videoId: string) {
    limitThumbnails(createThumbnail, videoId).catch(logError);
  }

  function reportLoadFailure(videoId: string, error: unknown) {
    const errorCode = getErrorCode(
      error,
      ["not_enough_storage", "source_missing", "unsupported_format"],
      "unreadable_file",
    );
    const failedVideo = applyEvent(videoId, { type: "loadFailed", errorCode });
    // A video whose source is being replaced keeps its state, so its row shows no failure.
    if (failedVideo === null && getVideo(videoId)) {
      showImportFailure(context, error);
    }
  }

  async function runLoad(video: VideoItem, externalUri: string | null) {
    try {
      if (externalUri !== null) {
        await limitCopies(copySource, video, externalUri);
      }
      await limitProbes(probeSource, video);
      requestThumbnail(video.id);
    } catch (error) {
      logError(error);
      reportLoadFailure(video.id, error);
    } finally {
      endLoad(video.id);
    }
  }

  return {
    /** `externalUri` is the picked file, or null when the app already has its copy. */
    loadVideo(video: VideoItem, externalUri: string | null): void {
      activeLoads.set(
        video.id,
        activeLoads.get(video.id) ?? createActiveLoad(),
      );
      void runLoad(video, externalUri);
    },
    requestThumbnail,
    isLoading: (videoId: string) => activeLoads.has(videoId),
    async waitForVideos(videoIds: readonly string[]): Promise<void> {
      await Promise.all(
        videoIds.flatMap((id) => activeLoads.get(id)?.promise ?? []),
      );
    },
  };
}
