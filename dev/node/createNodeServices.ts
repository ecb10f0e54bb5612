import { createHash } from "node:crypto";
import { createEncoder } from "../../src/services/createEncoder";
import type { Transcoder } from "../../src/types/encoding";
import type { AppServices } from "../../src/types/services";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFfmpegTranscoder } from "../ffmpeg/createFfmpegTranscoder";
import { createNodeFileStore } from "./createNodeFileStore";

export interface NodeServicesOptions {
  /** An existing directory, for the file store. */
  rootDirectory: string;
  isPro: boolean;
  logError(error: unknown): void;
  transcoder?: Transcoder;
}

/** Real files and real encoding. What only a phone has is a fake. */
export function createNodeServices({
  rootDirectory,
  isPro,
  logError,
  transcoder = createFfmpegTranscoder(),
}: NodeServicesOptions) {
  const fileStore = createNodeFileStore(rootDirectory);

  return {
    ...createFakeServices({ isPro }),
    encoder: createEncoder({ transcoder, fileStore, logError }),
    fileStore,
    mediaProbe: transcoder,
    computeSha256: async (bytes) =>
      createHash("sha256").update(bytes).digest("hex"),
    createThumbnail: async () => null,
    logError,
  } satisfies AppServices;
}
