import { File, FileMode } from "expo-file-system";
import type { FileStore } from "../../types/files";
import { assertRelativePath } from "../../utils/paths";
import { wrapNativeError } from "../nativeErrors";
import {
  deleteAppFile,
  encodePath,
  ensureDirectory,
  ensureParentDirectory,
  getStoreDirectoryUri,
  getTemporaryDirectoryUris,
  isTemporaryCopy,
  listFilePaths,
  listFileUris,
  moveAppFile,
} from "./appDirectories";
import { getStorageCapacity, isDiskFullError } from "./storageCapacity";

export function createFileStore(): FileStore {
  const rootUri = getStoreDirectoryUri();
  // Listed before this process writes any, so clearing never deletes a copy in use.
  const orphanedUris = getTemporaryDirectoryUris().flatMap(listFileUris);

  function getUri(path: string): string {
    assertRelativePath(path);
    return rootUri + encodePath(path);
  }

  return {
    getUri,
    getCapacity: getStorageCapacity,
    hasFile: async (path) => new File(getUri(path)).exists,
    listFiles: async () => listFilePaths(rootUri),
    createDirectory: async (path) => ensureDirectory(getUri(path)),
    moveFile: async (sourcePath, destinationPath) =>
      moveAppFile(getUri(sourcePath), getUri(destinationPath)),
    deletePath: async (path) => deleteAppFile(getUri(path)),

    async readFileStart(externalUri, byteCount) {
      // `slice()` reads the whole file, and the default mode opens it for writing.
      const handle = new File(externalUri).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    async importFile(externalUri, path) {
      const destinationUri = getUri(path);
      try {
        if (isTemporaryCopy(externalUri)) {
          await moveAppFile(externalUri, destinationUri);
        } else {
          await copyOriginal(externalUri, destinationUri);
        }
      } catch (error) {
        throw (await isDiskFullError(error))
          ? wrapNativeError("not_enough_storage", error)
          : error;
      }
    },

    async discardTemporaryCopy(externalUri) {
      if (isTemporaryCopy(externalUri)) deleteAppFile(externalUri);
    },

    async clearTemporaryCopies() {
      orphanedUris.splice(0).forEach(deleteAppFile);
    },
  };
}

async function copyOriginal(
  originalUri: string,
  destinationUri: string,
): Promise<void> {
  const partialUri = `${destinationUri}.partial`;
  ensureParentDirectory(destinationUri);
  try {
    await new File(originalUri).copy(new File(partialUri), { overwrite: true });
    await moveAppFile(partialUri, destinationUri);
  } finally {
    deleteAppFile(partialUri);
  }
}
