import pLimit from "p-limit";
import { getThumbnailPath } from "../../domain/videoPaths";
import { CodedError, getErrorCode } from "../../types/errors";
import type { VideoItem } from "../../types/video";
import { runWithWatchdog } from "../../utils/watchdog";
import { deleteFilesIfRemoved, type WorkflowContext } from "../workflowContext";

const COPY_CONCURRENCY = 2;
const PROBE_CONCURRENCY = 4;
const PROBE_TIMEOUT_SEC = 60;
/** Later than the first frame, which is often black. */
const THUMBNAIL_TIME_SEC = 1;

export type VideoLoader = ReturnType<typeof createVideoLoader>;

/** Takes videos from "loading" to "ready" or "failed", a few at a time. */
export function createVideoLoader(context: WorkflowContext) {
  const { services, stores } = context;
  const { fileStore, logError } = services;
  const { getVideo, applyEvent } = stores.videos.getState();
  const limitCopies = pLimit(COPY_CONCURRENCY);
  const limitProbes = pLimit(PROBE_CONCURRENCY);
  const limitThumbnails = pLimit(1);
  const activeLoads = new Map<string, Promise<void>>();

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
    const metadata = await runWithWatchdog(
      () => services.mediaProbe.probeVideo(fileStore.getUri(sourcePath)),
      PROBE_TIMEOUT_SEC,
      () => new Error(`Probing ${sourcePath} exceeded ${PROBE_TIMEOUT_SEC} s`),
    );
    applyEvent(id, { type: "loaded", metadata });
  }

  async function createThumbnail(videoId: string) {
    const video = getVideo(videoId);
    if (!video?.metadata) {
      return;
    }
    const uri = await services.createThumbnail(
      fileStore.getUri(video.sourcePath),
      Math.min(THUMBNAIL_TIME_SEC, video.metadata.videoDurationSec / 2),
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

  async function runLoad(video: VideoItem, externalUri: string | null) {
    try {
      if (externalUri !== null) {
        await limitCopies(copySource, video, externalUri);
      }
      await limitProbes(probeSource, video);
      requestThumbnail(video.id);
    } catch (error) {
      logError(error);
      const errorCode = getErrorCode(
        error,
        ["not_enough_storage", "source_missing", "unsupported_format"],
        "unreadable_file",
      );
      applyEvent(video.id, { type: "loadFailed", errorCode });
    } finally {
      activeLoads.delete(video.id);
    }
  }

  return {
    /** `externalUri` is the picked file, or null when the app already has its copy. */
    loadVideo(video: VideoItem, externalUri: string | null): void {
      activeLoads.set(video.id, runLoad(video, externalUri));
    },
    requestThumbnail,
    isLoading: (videoId: string) => activeLoads.has(videoId),
    async waitForVideos(videoIds: readonly string[]): Promise<void> {
      await Promise.all(videoIds.flatMap((id) => activeLoads.get(id) ?? []));
    },
  };
}
