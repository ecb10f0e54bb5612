import { getStreamBytes } from "../../src/domain/units";
import type { Transcoder, TranscodeRequest } from "../../src/types/encoding";
import { CodedError } from "../../src/types/errors";
import type { VideoMetadata } from "../../src/types/media";
import { createOutputMetadata } from "../fixtures";
import type { FakeFileStore } from "./fakeFileStore";
import { createFakeMediaProbe } from "./fakeMediaProbe";

/** Resolves with changes to the planned output, or with null for an unreadable one. */
export type PassScript = (
  request: TranscodeRequest,
  onProgress: (fraction: number) => void,
) => Promise<Partial<VideoMetadata> | null>;

/** For testing `createEncoder`. An output's size follows its `videoBitrateKbps`. */
export function createFakeTranscoder(
  fileStore: FakeFileStore,
  runScript: PassScript,
) {
  const requests: TranscodeRequest[] = [];
  const cancelledJobIds: string[] = [];
  const rejectersByJobId = new Map<string, (error: Error) => void>();

  const transcoder: Transcoder = {
    ...createFakeMediaProbe(fileStore),

    async transcodeVideo(request, onProgress) {
      const { jobId, plan } = request;
      const path = fileStore.getPath(request.outputUri);
      requests.push(request);
      fileStore.writeFile(path, { content: "partial", metadata: null });
      const overrides = await new Promise<Partial<VideoMetadata> | null>(
        (resolve, reject) => {
          rejectersByJobId.set(jobId, reject);
          runScript(request, onProgress).then(resolve, reject);
        },
      );
      if (overrides) {
        const totalKbps =
          (overrides.videoBitrateKbps ?? plan.videoBitrateKbps) +
          (plan.audio?.bitrateKbps ?? 0);
        const sizeBytes = getStreamBytes(totalKbps, plan.durationSec);
        const metadata = createOutputMetadata(plan, {
          sizeBytes,
          ...overrides,
        });
        fileStore.writeFile(path, { content: jobId, metadata });
      }
    },

    cancelTranscode(jobId) {
      cancelledJobIds.push(jobId);
      rejectersByJobId.get(jobId)?.(
        new CodedError("cancelled", `Job ${jobId} was cancelled`),
      );
    },
  };

  return { ...transcoder, requests, cancelledJobIds };
}
