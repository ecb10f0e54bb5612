import type { MediaProbe } from "../../src/types/encoding";
import { CodedError } from "../../src/types/errors";
import { FULL_CAPABILITIES } from "../fixtures";
import type { FakeFileStore } from "./fakeFileStore";

export function createFakeMediaProbe(
  fileStore: FakeFileStore,
  capabilities = FULL_CAPABILITIES,
) {
  let heldProbes: (() => void)[] | null = null;

  const mediaProbe: MediaProbe = {
    getCapabilities: async () => capabilities,
    async probeVideo(uri) {
      if (heldProbes) {
        await new Promise<void>((release) => heldProbes?.push(release));
      }
      const { metadata } = fileStore.readFile(uri);
      if (metadata === null) {
        throw new CodedError("unreadable_file", `${uri} has no video track`);
      }
      return metadata;
    },
  };

  return {
    ...mediaProbe,
    /** Keeps later videos loading until `releaseProbes`. */
    holdProbes() {
      heldProbes ??= [];
    },
    releaseProbes() {
      heldProbes?.forEach((release) => release());
      heldProbes = null;
    },
    getHeldProbeCount: () => heldProbes?.length ?? 0,
  };
}
