import { useEffect, useState } from "react";

import { isRetryable } from "../../domain/videoSelection";
import { useRuntime } from "../../hooks/useRuntime";
import type { AppStores } from "../../store/createStores";

const LISTED_COUNTS = [
  "retryableCount",
  "doneCount",
  "cancelledCount",
] as const;

function findResultVideoIds(stores: AppStores): string[] {
  const videos = stores.videos.getState().getVideos();

  return [
    ...videos.filter(isRetryable),
    ...videos.filter((video) => video.state === "done" && !isRetryable(video)),
    ...videos.filter((video) => video.state === "cancelled"),
  ].map(({ id }) => id);
}

/**
 * Failed videos first, then done and cancelled ones. It scans the list only
 * when a count changes; a selector would scan it for every saved video.
 */
export function useResultVideoIds(): string[] {
  const { stores } = useRuntime();
  const [videoIds, setVideoIds] = useState(() => findResultVideoIds(stores));

  useEffect(
    () =>
      stores.summary.subscribe(({ summary }, { summary: previousSummary }) => {
        if (
          LISTED_COUNTS.some((key) => summary[key] !== previousSummary[key])
        ) {
          setVideoIds(findResultVideoIds(stores));
        }
      }),
    [stores],
  );

  return videoIds;
}
