import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useRuntime } from "../hooks/useRuntime";
import { useBatch } from "../hooks/useStores";
import type { RouteParams } from "../types/routes";

/**
 * Opens Results for the batch store's request. The end of a run interrupts no
 * other screen: its request waits for Home, or is dropped on a screen that
 * already shows the outcome.
 */
export function useResultsRequest(
  container: NavigationContainerRef<RouteParams>,
  focusedRouteName: string | undefined,
): void {
  const { stores } = useRuntime();
  const request = useBatch((state) => state.resultsRequest);

  useEffect(() => {
    if (request === null || focusedRouteName === undefined) {
      return;
    }
    const { batch, setResultsRequest } = stores.batch.getState();
    // A notification can outlive its run, and so can a request that waits.
    const isObsolete = batch.state !== "finished";

    if (isObsolete || focusedRouteName === "Results") {
      setResultsRequest(null);
    } else if (
      request === "notificationOpened" ||
      focusedRouteName === "Home"
    ) {
      setResultsRequest(null);
      container.navigate("Results", undefined, { pop: true });
    } else if (focusedRouteName === "VideoDetail") {
      setResultsRequest(null);
    }
  }, [container, focusedRouteName, request, stores]);
}
