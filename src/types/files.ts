import type { SourceKind } from "./video";

export interface StorageCapacity {
  freeBytes: number;
  totalBytes: number;
}

/**
 * The app's own files. A `path` is relative to one root directory in the cache
 * and is separated by "/"; a path that leaves the root is refused. An
 * `externalUri` comes from a picker or another library, and may be an original.
 */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** The path of every file, at any depth. */
  listFiles(): Promise<string[]>;
  /** Also creates missing parent directories. */
  createDirectory(path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getCapacity(): Promise<StorageCapacity>;

  readFileStart(externalUri: string, byteCount: number): Promise<Uint8Array>;
  /**
   * Moves a temporary copy to `path`, or copies an original there, and creates
   * the parent directory. `path` never holds a partial file. Rejects with
   * `not_enough_storage` when the disk is full.
   */
  importFile(externalUri: string, path: string): Promise<void>;
  /** Deletes the file if it is a temporary copy. An original is left alone. */
  discardTemporaryCopy(externalUri: string): Promise<void>;
  /** Deletes the temporary copies that an earlier process left. */
  clearTemporaryCopies(): Promise<void>;
}

export interface PickedVideo {
  uri: string;
  name: string;
  sizeBytes: number;
  sourceKind: SourceKind;
  assetId: string | null;
}

export interface VideoPicker {
  /** Resolves with no videos when cancelled. Rejects with a `PickerErrorCode`. */
  pickVideos(sourceKind: SourceKind): Promise<PickedVideo[]>;
  /** A selection that finished after Android destroyed the activity. */
  getPendingVideos(): Promise<PickedVideo[]>;
}

export interface PhotoLibrary {
  /** Asks for add-only access where the system needs it. Rejects with a `SaveErrorCode`. */
  saveVideo(uri: string): Promise<void>;
}

export interface KeyValueStorage {
  readAll(): Promise<Map<string, string>>;
  /** A null value removes its key. */
  write(entries: ReadonlyMap<string, string | null>): Promise<void>;
}
