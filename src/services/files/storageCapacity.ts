// `Paths.availableDiskSpace` omits purgeable space on iOS and counts reserved blocks on Android.
import {
  getFreeDiskStorageAsync,
  getTotalDiskCapacityAsync,
} from "expo-file-system/legacy";
import type { StorageCapacity } from "../../types/files";

const DISK_FULL_PATTERN = /ENOSPC|No space left|enough space/i;
const NEARLY_FULL_BYTES = 100_000_000;

export async function getStorageCapacity(): Promise<StorageCapacity> {
  const [freeBytes, totalBytes] = await Promise.all([
    getFreeDiskStorageAsync(),
    getTotalDiskCapacityAsync(),
  ]);
  return { freeBytes, totalBytes };
}

/**
 * Whether a full disk explains a failed write of `requiredBytes`. The libraries
 * have no code for it and iOS localizes the message, so free space decides too.
 */
export async function isDiskFullError(
  error: unknown,
  requiredBytes = 0,
): Promise<boolean> {
  return (
    DISK_FULL_PATTERN.test(String(error)) ||
    (await getFreeDiskStorageAsync()) < requiredBytes + NEARLY_FULL_BYTES
  );
}
