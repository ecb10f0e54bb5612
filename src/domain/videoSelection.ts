// Which videos each batch action applies to.
import type { EffectiveSettings } from "../types/settings";
import type { VideoItem } from "../types/video";
import { getOutputFrameSize } from "./frameSize";
import { EDGE_TOLERANCE_PIXELS } from "./outputValidation";
import { getSavedBytes } from "./savings";
import { areSettingsEqual, hasEdits } from "./settingsComparison";
import { canQueueVideo } from "./videoTransitions";

/** The output's file is gone and no copy is in Photos. */
export function isOutputLost({ output }: VideoItem): boolean {
  return output !== null && output.path === null && !output.isSaved;
}

/** "Compress": readable and not done, or still loading. */
export function isPending(video: VideoItem): boolean {
  return (
    video.state === "loading" ||
    (canQueueVideo(video) && video.state !== "done")
  );
}

/** The same settings give a larger frame once Pro raises the tier's limit. */
function isBelowPlannedFrameSize(
  { metadata, output }: VideoItem,
  settings: EffectiveSettings,
): boolean {
  const canDownscale =
    settings.allowDownscale && settings.targetSizeMB !== null;
  if (metadata === null || output === null || canDownscale) {
    return false;
  }
  const { width } = getOutputFrameSize(metadata, settings, Infinity);
  return width - output.metadata.width >= EDGE_TOLERANCE_PIXELS;
}

/** "Compress again": done, but with other settings, under a lower tier, or without its output. */
export function isOutdated(
  video: VideoItem,
  settings: EffectiveSettings,
): boolean {
  return (
    video.state === "done" &&
    video.output !== null &&
    (isOutputLost(video) ||
      !areSettingsEqual(video.output.settings, settings) ||
      isBelowPlannedFrameSize(video, settings))
  );
}

/** "Retry failed": also a failed re-encode and a lost output. */
export function isRetryable(video: VideoItem): boolean {
  return (
    video.errorCode !== null || (video.state === "done" && isOutputLost(video))
  );
}

/** "Resume": what a killed run left unfinished. */
export function isResumable({ state, errorCode }: VideoItem): boolean {
  return (
    state === "loading" || state === "ready" || errorCode === "interrupted"
  );
}

/** "Save all": not saved yet, and either smaller than its source or edited. */
export function isSavable(video: VideoItem): boolean {
  const { state, output } = video;
  return (
    state === "done" &&
    output !== null &&
    !output.isSaved &&
    (getSavedBytes(video) > 0 || hasEdits(output.settings))
  );
}

/** Removing this video would discard a file that exists nowhere else. */
export function hasUnsavedOutput({ output }: VideoItem): boolean {
  return output !== null && output.path !== null && !output.isSaved;
}
