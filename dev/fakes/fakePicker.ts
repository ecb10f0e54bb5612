import { CodedError, type PickerErrorCode } from "../../src/types/errors";
import type { PickedVideo, VideoPicker } from "../../src/types/files";

export function createFakePicker() {
  const controls = {
    /** What the next picker returns. A promise keeps the picker open until it resolves. */
    nextSelection: [] as PickedVideo[] | Promise<PickedVideo[]>,
    pendingVideos: [] as PickedVideo[],
    failureCode: null as PickerErrorCode | null,
    openCount: 0,
  };

  const picker: VideoPicker = {
    async pickVideos(sourceKind) {
      const selection = controls.nextSelection;
      controls.nextSelection = [];
      controls.openCount += 1;
      if (controls.failureCode) {
        throw new CodedError(controls.failureCode, "Scripted picker failure");
      }
      return (await selection).map((video) => ({ ...video, sourceKind }));
    },
    getPendingVideos: async () => controls.pendingVideos.splice(0),
  };

  return Object.assign(controls, picker);
}
