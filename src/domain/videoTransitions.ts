import type { VideoErrorCode } from "../types/errors";
import type { VideoMetadata } from "../types/media";
import type { CompressionSettings } from "../types/settings";
import type { VideoItem, VideoOutput } from "../types/video";

export type VideoEvent =
  | { type: "loaded"; metadata: VideoMetadata }
  | { type: "loadFailed"; errorCode: VideoErrorCode }
  | { type: "reloadRequested" }
  | { type: "thumbnailCreated"; path: string }
  | { type: "queued"; settings: CompressionSettings }
  | { type: "started" }
  | { type: "completed"; attempt: number; output: VideoOutput }
  | { type: "failed"; attempt: number; errorCode: VideoErrorCode }
  | { type: "requeued"; attempt: number }
  | { type: "cancelled" }
  | { type: "relaunched" }
  | { type: "outputSaved"; path: string }
  | { type: "outputRemoved"; path: string };

export function isInQueue({ state }: VideoItem): boolean {
  return state === "queued" || state === "compressing";
}

export function canQueueVideo(video: VideoItem): boolean {
  return video.metadata !== null && !isInQueue(video);
}

/** A video with an earlier output returns to "done", so a re-encode never loses it. */
function leaveQueue(
  video: VideoItem,
  state: "ready" | "failed" | "cancelled",
  errorCode: VideoErrorCode | null,
): VideoItem {
  return {
    ...video,
    state: video.output ? "done" : state,
    settings: null,
    errorCode,
  };
}

function updateOutput(
  video: VideoItem,
  path: string,
  changes: Partial<VideoOutput>,
): VideoItem {
  return video.output?.path === path
    ? { ...video, output: { ...video.output, ...changes } }
    : video;
}

/** The only function that changes a video. It returns `video` itself for an event that does not apply. */
export function applyVideoEvent(
  video: VideoItem,
  event: VideoEvent,
): VideoItem {
  const { state } = video;
  const isStaleAttempt =
    "attempt" in event &&
    (state !== "compressing" || event.attempt !== video.attempts);
  if (isStaleAttempt) {
    return video;
  }

  switch (event.type) {
    case "loaded":
      return state === "loading"
        ? { ...video, state: "ready", metadata: event.metadata }
        : video;
    case "loadFailed":
      return state === "loading"
        ? { ...video, state: "failed", errorCode: event.errorCode }
        : video;
    case "reloadRequested":
      if (state === "done" && video.errorCode === "source_missing") {
        return { ...video, errorCode: null };
      }
      return state === "failed"
        ? { ...video, state: "loading", metadata: null, errorCode: null }
        : video;
    case "thumbnailCreated":
      return { ...video, thumbnailPath: event.path };
    case "queued":
      return canQueueVideo(video)
        ? {
            ...video,
            state: "queued",
            settings: event.settings,
            errorCode: null,
          }
        : video;
    case "started":
      return state === "queued"
        ? { ...video, state: "compressing", attempts: video.attempts + 1 }
        : video;
    case "completed":
      return { ...video, state: "done", settings: null, output: event.output };
    case "failed":
      return leaveQueue(video, "failed", event.errorCode);
    case "requeued":
      return { ...video, state: "queued" };
    case "cancelled":
      return isInQueue(video) ? leaveQueue(video, "cancelled", null) : video;
    case "relaunched":
      if (state === "queued" && video.output === null) {
        return leaveQueue(video, "ready", null);
      }
      return isInQueue(video)
        ? leaveQueue(video, "failed", "interrupted")
        : video;
    case "outputSaved":
      return updateOutput(video, event.path, { isSaved: true });
    case "outputRemoved":
      return updateOutput(video, event.path, { path: null });
  }
}
