/** Stands for a missing file: it fails to load without a network error in the console. */
export const UNPLAYABLE_URL = "data:video/mp4,";

/** Expo serves dev/public/ at the root. */
export function getSampleUrl(fileName: string): string {
  return `${location.origin}/samples/${fileName}`;
}
