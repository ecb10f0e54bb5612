import { createReadStream, existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, statfs, symlink } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { buffer } from "node:stream/consumers";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { FileStore } from "../../src/types/files";
import { assertRelativePath } from "../../src/utils/paths";

/** Every external file is an original here: no picker makes temporary copies. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  function resolvePath(path: string): string {
    assertRelativePath(path);
    return join(rootDirectory, path);
  }

  async function prepareDestination(path: string): Promise<string> {
    const destination = resolvePath(path);
    await mkdir(dirname(destination), { recursive: true });
    return destination;
  }

  async function deletePath(path: string) {
    await rm(resolvePath(path), { recursive: true, force: true });
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    hasFile: async (path) => existsSync(resolvePath(path)),
    deletePath,

    async listFiles() {
      const entries = await readdir(rootDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter((entry) => !entry.isDirectory())
        .map(({ parentPath, name }) =>
          relative(rootDirectory, join(parentPath, name)),
        );
    },

    async createDirectory(path) {
      await mkdir(resolvePath(path), { recursive: true });
    },

    async moveFile(sourcePath, destinationPath) {
      await rename(
        resolvePath(sourcePath),
        await prepareDestination(destinationPath),
      );
    },

    async getCapacity() {
      const { bavail, blocks, bsize } = await statfs(rootDirectory);
      return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
    },

    readFileStart: (externalUri, byteCount) =>
      buffer(
        createReadStream(fileURLToPath(externalUri), { end: byteCount - 1 }),
      ),

    // A link takes no time or space, and deleting it leaves the original alone.
    async importFile(externalUri, path) {
      await deletePath(path);
      await symlink(fileURLToPath(externalUri), await prepareDestination(path));
    },

    async discardTemporaryCopy() {},
    async clearTemporaryCopies() {},
  };
}
