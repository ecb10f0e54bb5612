import type { StatusChangeEventPayload, VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useState } from "react";

const LOAD_TIMEOUT_MS = 15_000;

/**
 * True once the player has been ready. It stays true, since a player reports
 * "loading" again during a seek and, on Android, "idle" at the end.
 */
export function usePlayerLoad(
  player: VideoPlayer,
  onError: (error: Error) => void,
): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const reportError = useEffectEvent((message: string) =>
    onError(new Error(message)),
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => reportError(`The player was not ready in ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );

    function handleStatus({ status, error }: StatusChangeEventPayload) {
      if (status === "readyToPlay") {
        clearTimeout(timeout);
        setIsLoaded(true);
      } else if (status === "error") {
        reportError(error?.message ?? 'The player has the status "error"');
      }
    }

    const subscription = player.addListener("statusChange", handleStatus);
    // The player starts loading during the render, before this subscription.
    handleStatus({ status: player.status });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [player]);

  return isLoaded;
}
