// Every file of a video is under the directory named by its id:
//   <id>/source.<extension>
//   <id>/thumbnail.jpg
//   <id>/<attempt>/<name>_slim.mp4
import type { VideoItem } from "../types/video";

/** File systems allow 255 bytes; the rest is for the suffix and a gallery's " (1)". */
const MAX_BASE_NAME_BYTES = 200;
const EXTENSION_PATTERN = /\.([a-z0-9]{1,5})$/i;
/** Path separators, control characters, and what FAT-style shared storage rejects. */
const UNSAFE_CHARACTER_PATTERN = /[\u0000-\u001f\u007f/\\:*?"<>|]/g;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxByteCount);
  while (encoder.encode(characters.join("")).length > maxByteCount) {
    characters.pop();
  }
  return characters.join("");
}

export function getOutputFileName(sourceName: string): string {
  const baseName = sourceName
    .replace(EXTENSION_PATTERN, "")
    .replace(UNSAFE_CHARACTER_PATTERN, "_")
    // A leading dot would hide the file from the gallery.
    .replace(/^[.\s]+/, "");
  return `${truncateToBytes(baseName, MAX_BASE_NAME_BYTES) || "video"}_slim.mp4`;
}

/** AVFoundation selects its parser by extension, so an unusual one becomes "mp4". */
export function getSourcePath(videoId: string, sourceName: string): string {
  const extension = /\.(mov|m4v|3gp|3g2|webm|mkv|avi|ts|mts|mpg)$/i.exec(
    sourceName,
  )?.[1];
  return `${videoId}/source.${extension?.toLowerCase() ?? "mp4"}`;
}

export function getThumbnailPath(videoId: string): string {
  return `${videoId}/thumbnail.jpg`;
}

export function getAttemptDirectory(videoId: string, attempt: number): string {
  return `${videoId}/${attempt}`;
}

export function getOutputPath({ id, attempts, name }: VideoItem): string {
  return `${getAttemptDirectory(id, attempts)}/${getOutputFileName(name)}`;
}

export function getVideoIdFromPath(path: string): string {
  return path.replace(/\/.*/s, "");
}
