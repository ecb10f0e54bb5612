import { createEncodingPlan, type PlanResult } from "../../domain/encodingPlan";
import { isOutdated } from "../../domain/videoSelection";
import { useSummary } from "../../hooks/useStores";
import type { VideoItem } from "../../types/video";

/** What the current settings would do to `video`; null unless it is waiting for them. */
export function usePlanResult(video: VideoItem): PlanResult | null {
  const settings = useSummary((state) => state.effectiveSettings);
  const capabilities = useSummary((state) => state.capabilities);
  const isWaiting =
    video.state === "ready" ||
    video.state === "cancelled" ||
    isOutdated(video, settings);

  return isWaiting && video.metadata
    ? createEncodingPlan(video.metadata, settings, capabilities)
    : null;
}
