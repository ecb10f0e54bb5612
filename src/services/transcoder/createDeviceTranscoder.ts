import { Platform } from "react-native";
import type { videoTranscoderModule } from "../../../modules/video-transcoder";
import { NATIVE_ERROR_CODES } from "../../../modules/video-transcoder/types";
import { canUseCompressorLibrary } from "../../domain/compressorLibrary";
import type { Transcoder, TranscodeRequest } from "../../types/encoding";
import { CodedError, type ErrorCode } from "../../types/errors";
import { getNativeErrorCode, wrapNativeError } from "../nativeErrors";
import { toTranscodeOptions, toVideoMetadata } from "./nativeRecords";
import { transcodeWithLibrary } from "./transcodeWithLibrary";

type ProgressListener = (fraction: number) => void;

const MAX_LIBRARY_FRACTION = 0.99;

export function createDeviceTranscoder(
  nativeModule: typeof videoTranscoderModule,
  logError: (error: unknown) => void,
): Transcoder {
  const activeJobs = new Map<string, AbortController>();

  async function transcodeWithModule(
    request: TranscodeRequest,
    onProgress: ProgressListener,
    signal: AbortSignal,
  ): Promise<void> {
    const { jobId } = request;
    const subscription = nativeModule.addListener("onProgress", (event) => {
      if (event.jobId === jobId) onProgress(event.fraction);
    });
    signal.addEventListener("abort", () => nativeModule.cancelTranscode(jobId));
    try {
      await nativeModule.transcodeVideo(toTranscodeOptions(request));
    } catch (error) {
      throw toCodedError(error, "encoder_failed");
    } finally {
      subscription.remove();
    }
  }

  async function transcodeWithLibraryOrModule(
    request: TranscodeRequest,
    onProgress: ProgressListener,
    signal: AbortSignal,
  ): Promise<void> {
    let libraryFraction = 0;
    function handleLibraryProgress(fraction: number) {
      libraryFraction = Math.min(fraction, MAX_LIBRARY_FRACTION);
      onProgress(libraryFraction);
    }
    // A second attempt continues the bar, since progress that does not rise counts as a stall.
    function handleModuleProgress(fraction: number) {
      onProgress(libraryFraction + (1 - libraryFraction) * fraction);
    }

    try {
      await transcodeWithLibrary(request, handleLibraryProgress, signal);
    } catch (error) {
      if (signal.aborted) throw wrapNativeError("cancelled", error);
      if (error instanceof CodedError) throw error;
      // The library's errors have no codes, and its compositor needs the GPU,
      // which iOS denies in the background. The module succeeds or names the cause.
      logError(error);
      await transcodeWithModule(request, handleModuleProgress, signal);
    }
  }

  return {
    getCapabilities: () => nativeModule.getCapabilities(),

    async probeVideo(uri) {
      try {
        return toVideoMetadata(await nativeModule.probeVideo(uri));
      } catch (error) {
        throw toCodedError(error, "unreadable_file");
      }
    },

    async transcodeVideo(request, onProgress) {
      const runJob =
        Platform.OS === "ios" &&
        canUseCompressorLibrary(request.plan, request.source, activeJobs.size)
          ? transcodeWithLibraryOrModule
          : transcodeWithModule;
      const controller = new AbortController();
      activeJobs.set(request.jobId, controller);
      try {
        await runJob(request, onProgress, controller.signal);
      } finally {
        activeJobs.delete(request.jobId);
      }
    },

    cancelTranscode: (jobId) => activeJobs.get(jobId)?.abort(),
  };
}

function toCodedError(error: unknown, defaultCode: ErrorCode): CodedError {
  const nativeCode = getNativeErrorCode(error);
  const code = NATIVE_ERROR_CODES.find((known) => known === nativeCode);
  return wrapNativeError(code ?? defaultCode, error);
}
