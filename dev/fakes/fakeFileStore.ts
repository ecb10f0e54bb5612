import { getVideoIdFromPath } from "../../src/domain/videoPaths";
import { CodedError } from "../../src/types/errors";
import type { FileStore } from "../../src/types/files";
import type { VideoMetadata } from "../../src/types/media";
import { assertRelativePath } from "../../src/utils/paths";

const ROOT_URI = "file:///cache/videos/";
const TEMPORARY_URI_PREFIX = "file:///cache/temporary/";

export interface FakeFile {
  /** What a fingerprint reads. */
  content: string;
  /** What a probe reports; null makes the file unreadable. */
  metadata: VideoMetadata | null;
}

export type FakeFileStore = ReturnType<typeof createFakeFileStore>;

/** In memory. It has no empty directories. */
export function createFakeFileStore() {
  // Grouped by top-level directory, so that no operation scans every file.
  const directories = new Map<string, Map<string, FakeFile>>();
  const externalFiles = new Map<string, FakeFile>();
  let temporaryFileCount = 0;

  const findFile = (path: string) =>
    directories.get(getVideoIdFromPath(path))?.get(path);

  function writeFile(path: string, file: FakeFile): void {
    assertRelativePath(path);
    const name = getVideoIdFromPath(path);
    directories.set(name, (directories.get(name) ?? new Map()).set(path, file));
  }

  function readFile(uri: string): FakeFile {
    const file = uri.startsWith(ROOT_URI)
      ? findFile(uri.slice(ROOT_URI.length))
      : externalFiles.get(uri);
    if (!file) {
      throw new CodedError("source_missing", `${uri} does not exist`);
    }
    return file;
  }

  const controls = {
    capacity: { freeBytes: 41e9, totalBytes: 128e9 },
    externalFiles,
    findFile,
    readFile,
    writeFile,
    getPath: (uri: string) => uri.slice(ROOT_URI.length),
    /** Returns the URI of a file like the pickers' copies. */
    addTemporaryFile(file: FakeFile): string {
      const uri = TEMPORARY_URI_PREFIX + ++temporaryFileCount;
      externalFiles.set(uri, file);
      return uri;
    },
    getTemporaryUris: () =>
      [...externalFiles.keys()].filter((uri) =>
        uri.startsWith(TEMPORARY_URI_PREFIX),
      ),
    /** As the system does when storage is low. */
    clearCache: () => directories.clear(),
  };

  const fileStore: FileStore = {
    getUri: (path) => ROOT_URI + path,
    hasFile: async (path) => findFile(path) !== undefined,
    listFiles: async () =>
      [...directories.values()].flatMap((files) => [...files.keys()]),
    createDirectory: async (path) => assertRelativePath(path),
    async moveFile(sourcePath, destinationPath) {
      writeFile(destinationPath, readFile(ROOT_URI + sourcePath));
      await fileStore.deletePath(sourcePath);
    },
    async deletePath(path) {
      assertRelativePath(path);
      const files = directories.get(getVideoIdFromPath(path));
      for (const filePath of files?.keys() ?? []) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files?.delete(filePath);
        }
      }
    },
    getCapacity: async () => controls.capacity,
    readFileStart: async (uri, byteCount) =>
      new TextEncoder().encode(readFile(uri).content).slice(0, byteCount),
    async importFile(uri, path) {
      writeFile(path, readFile(uri));
      await fileStore.discardTemporaryCopy(uri);
    },
    async discardTemporaryCopy(uri) {
      if (uri.startsWith(TEMPORARY_URI_PREFIX)) {
        externalFiles.delete(uri);
      }
    },
    clearTemporaryCopies: async () =>
      controls.getTemporaryUris().forEach((uri) => externalFiles.delete(uri)),
  };

  return Object.assign(controls, fileStore);
}
