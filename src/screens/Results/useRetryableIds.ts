import { useEffect, useState } from "react";

import { isRetryable } from "../../domain/videoSelection";
import { useRuntime } from "../../hooks/useRuntime";
import type { AppStores } from "../../store/createStores";

function findRetryableIds(stores: AppStores): string[] {
  return stores.videos
    .getState()
    .getVideos()
    .filter(isRetryable)
    .map(({ id }) => id);
}

/** Scans the list only when `retryableCount` changes; a selector would scan it for every saved video. */
export function useRetryableIds(): string[] {
  const { stores } = useRuntime();
  const [videoIds, setVideoIds] = useState(() => findRetryableIds(stores));

  useEffect(
    () =>
      stores.summary.subscribe(({ summary }, previous) => {
        if (summary.retryableCount !== previous.summary.retryableCount) {
          setVideoIds(findRetryableIds(stores));
        }
      }),
    [stores],
  );

  return videoIds;
}
