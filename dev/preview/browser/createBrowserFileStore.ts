import { CodedError } from "../../../src/types/errors";
import type { FileStore } from "../../../src/types/files";
import { assertRelativePath } from "../../../src/utils/paths";
import { UNPLAYABLE_URL } from "../mediaUrls";

const CAPACITY = { freeBytes: 41e9, totalBytes: 128e9 };

const getPath = (uri: string) => uri.slice(uri.indexOf("#") + 1);

export type BrowserFileStore = ReturnType<typeof createBrowserFileStore>;

/**
 * In memory, so a reload is like the system clearing the cache. A URI is the
 * file's object URL with its path as the fragment, which lets it name a file
 * that does not exist yet.
 */
export function createBrowserFileStore() {
  const files = new Map<string, { blob: Blob; objectUrl: string }>();
  const temporaryFiles = new Map<string, Blob>();

  function readFile(uri: string): Blob {
    const blob = temporaryFiles.get(uri) ?? files.get(getPath(uri))?.blob;
    if (!blob) {
      throw new CodedError("source_missing", `${uri} does not exist`);
    }
    return blob;
  }

  function writeFile(uri: string, blob: Blob): void {
    const path = getPath(uri);
    assertRelativePath(path);
    files.set(path, { blob, objectUrl: URL.createObjectURL(blob) });
  }

  const getUri = (path: string) =>
    `${files.get(path)?.objectUrl ?? UNPLAYABLE_URL}#${path}`;

  async function deletePath(path: string) {
    assertRelativePath(path);
    for (const [filePath, { objectUrl }] of files) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        URL.revokeObjectURL(objectUrl);
        files.delete(filePath);
      }
    }
  }

  const fileStore: FileStore = {
    getUri,
    deletePath,
    hasFile: async (path) => files.has(path),
    listFiles: async () => [...files.keys()],
    createDirectory: async (path) => assertRelativePath(path),
    async moveFile(sourcePath, destinationPath) {
      writeFile(getUri(destinationPath), readFile(getUri(sourcePath)));
      await deletePath(sourcePath);
    },
    getCapacity: async () => CAPACITY,
    readFileStart: async (uri, byteCount) =>
      new Uint8Array(await readFile(uri).slice(0, byteCount).arrayBuffer()),
    async importFile(uri, path) {
      writeFile(getUri(path), readFile(uri));
      temporaryFiles.delete(uri);
    },
    async discardTemporaryCopy(uri) {
      temporaryFiles.delete(uri);
    },
    // No temporary file outlives the page.
    async clearTemporaryCopies() {},
  };

  return {
    ...fileStore,
    readFile,
    writeFile,
    /** Returns a URI for `importFile`. */
    addTemporaryFile(blob: Blob): string {
      const uri = `temporary:${crypto.randomUUID()}`;
      temporaryFiles.set(uri, blob);
      return uri;
    },
  };
}
