import type { VideoErrorCode } from "./errors";
import type { VideoMetadata } from "./media";
import type { CompressionSettings } from "./settings";

export type SourceKind = "photos" | "files";

export type VideoState =
  | "loading"
  | "ready"
  | "queued"
  | "compressing"
  | "done"
  | "failed"
  | "cancelled";

export interface VideoOutput {
  /** Null once the file was deleted after saving, or found missing. */
  path: string | null;
  metadata: VideoMetadata;
  /** The settings that produced it, after tier limits. */
  settings: CompressionSettings;
  passCount: number;
  isSaved: boolean;
  /** The `Stats.period` in which it was counted. */
  statsPeriod: number;
}

/**
 * One row of the list. Paths are relative to the `FileStore`, since iOS moves
 * the app's container on updates. Progress is kept apart, in `VideoProgress`.
 */
export interface VideoItem {
  id: string;
  /** Orders the list; increases with each import. */
  sortIndex: number;
  name: string;
  fingerprint: string;
  sourceKind: SourceKind;
  assetId: string | null;
  addedAt: string;
  /** The app's own copy of the original. */
  sourcePath: string;
  thumbnailPath: string | null;
  state: VideoState;
  /** Null while loading, and for an unreadable file. */
  metadata: VideoMetadata | null;
  /** Copied from the batch; non-null only while queued or compressing. */
  settings: CompressionSettings | null;
  attempts: number;
  /** The last valid output. It stays during a re-encode. */
  output: VideoOutput | null;
  /** Why the video failed or, when it is done, why its last re-encode failed. */
  errorCode: VideoErrorCode | null;
}

export interface VideoProgress {
  /** 0 to 1, within the current pass. */
  fraction: number;
  passNumber: number;
  /** Null until there is enough progress for a steady estimate. */
  etaSec: number | null;
}

export interface Batch {
  /** "interrupted" is a run that the system killed; Home offers to resume it. */
  state: "idle" | "running" | "finished" | "interrupted";
  settings: CompressionSettings;
  startedAt: string | null;
  finishedAt: string | null;
}
