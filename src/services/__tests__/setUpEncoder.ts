import { vi } from "vitest";
import { createFakeFileStore } from "../../../dev/fakes/fakeFileStore";
import {
  createFakeTranscoder,
  type PassScript,
} from "../../../dev/fakes/fakeTranscoder";
import {
  createMetadata,
  createSettings,
  createVideo,
} from "../../../dev/fixtures";
import { applyTierLimits } from "../../domain/tierLimits";
import type { EncodingProgress } from "../../types/encoding";
import { createEncoder } from "../createEncoder";

export const SOURCE_PATH = "video-1/source.mov";
export const OUTPUT_PATH = "video-1/1/IMG_4021_slim.mp4";

export function setUpEncoder(runScript: PassScript) {
  const fileStore = createFakeFileStore();
  const transcoder = createFakeTranscoder(fileStore, runScript);
  const encoder = createEncoder({ transcoder, fileStore, logError: vi.fn() });
  const progressEvents: EncodingProgress[] = [];
  fileStore.writeFile(SOURCE_PATH, { content: "source", metadata: null });

  const encodeVideo = (settings = {}, video = {}) =>
    encoder.start(
      { ...createVideo({ attempts: 1, ...video }), metadata: createMetadata() },
      applyTierLimits(createSettings(settings), true),
      (progress) => progressEvents.push(progress),
    );
  const getFailureCode = (settings = {}, video = {}) =>
    encodeVideo(settings, video).then(
      () => null,
      (error) => error.code,
    );
  const getRequestedKbps = () =>
    transcoder.requests.map(({ plan }) => plan.videoBitrateKbps);

  return {
    fileStore,
    transcoder,
    encoder,
    progressEvents,
    encodeVideo,
    getFailureCode,
    getRequestedKbps,
  };
}
