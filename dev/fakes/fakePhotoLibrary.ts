import { CodedError, type SaveErrorCode } from "../../src/types/errors";
import type { PhotoLibrary } from "../../src/types/files";

export function createFakePhotoLibrary() {
  const controls = {
    savedUris: [] as string[],
    /** Every save rejects with this code. */
    failureCode: null as SaveErrorCode | null,
    /** Every save waits for this promise first. */
    saveDelay: Promise.resolve(),
  };

  const photoLibrary: PhotoLibrary = {
    async saveVideo(uri) {
      await controls.saveDelay;
      if (controls.failureCode) {
        throw new CodedError(
          controls.failureCode,
          `Scripted failure of ${uri}`,
        );
      }
      controls.savedUris.push(uri);
    },
  };

  return Object.assign(controls, photoLibrary);
}
