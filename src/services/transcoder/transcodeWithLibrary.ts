import type { TranscodeRequest } from "../../types/encoding";
import { CodedError } from "../../types/errors";
import { moveAppFile } from "../files/appDirectories";
import { toBitsPerSecond } from "./nativeRecords";

/** Runs a plan that `canUseCompressorLibrary` accepts. iOS only. */
export async function transcodeWithLibrary(
  { sourceUri, outputUri, plan }: TranscodeRequest,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  // Importing the library throws on Android, where it is not linked.
  const { Video } = await import("react-native-compressor");
  if (signal.aborted) {
    throw new CodedError(
      "cancelled",
      "Cancelled while the library was loading",
    );
  }

  const resultUri = await Video.compress(
    sourceUri,
    {
      compressionMethod: "manual",
      maxSize: Math.max(plan.width, plan.height),
      bitrate: toBitsPerSecond(plan.videoBitrateKbps),
      stripAudio: plan.audio === null,
      // One event per percent. The default is one per frame.
      progressDivider: 1,
      getCancellationId(cancellationId) {
        signal.addEventListener("abort", () =>
          Video.cancelCompression(cancellationId),
        );
      },
    },
    onProgress,
  );

  // This is how the library answers for a missing or empty source.
  if (resultUri === sourceUri) {
    throw new CodedError(
      "invalid_output",
      `react-native-compressor returned its source, ${sourceUri}`,
    );
  }
  await moveAppFile(resultUri, outputUri);
}
