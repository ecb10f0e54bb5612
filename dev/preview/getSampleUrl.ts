/** Expo serves dev/public/ at the root. */
export function getSampleUrl(fileName: string): string {
  return `${location.origin}/samples/${fileName}`;
}
