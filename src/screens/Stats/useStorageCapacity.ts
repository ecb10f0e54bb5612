import { useEffect, useState } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { useStats } from "../../hooks/useStores";
import type { StorageCapacity } from "../../types/files";

/** Null until the system has answered. It is read again when a video finishes. */
export function useStorageCapacity(): StorageCapacity | null {
  const { fileStore, logError } = useRuntime().services;
  const stats = useStats((state) => state.stats);
  const [capacity, setCapacity] = useState<StorageCapacity | null>(null);

  useEffect(() => {
    fileStore.getCapacity().then(setCapacity, logError);
  }, [fileStore, logError, stats]);

  return capacity;
}
