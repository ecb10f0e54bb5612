import { fileURLToPath } from "node:url";

export function getSamplePath(fileName: string): string {
  return fileURLToPath(
    new URL(`../public/samples/${fileName}`, import.meta.url).href,
  );
}
