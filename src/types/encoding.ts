import type { EncoderCapabilities, EncodingPlan, VideoMetadata } from "./media";
import type { EffectiveSettings } from "./settings";
import type { VideoItem } from "./video";

export interface MediaProbe {
  getCapabilities(): Promise<EncoderCapabilities>;
  /** Rejects with `unreadable_file` for an empty, truncated or non-video file. */
  probeVideo(uri: string): Promise<VideoMetadata>;
}

export interface TranscodeRequest {
  /** Unique for each call. */
  jobId: string;
  sourceUri: string;
  source: VideoMetadata;
  /** Its directory exists and the file does not. The caller deletes it after a failure. */
  outputUri: string;
  plan: EncodingPlan;
}

/** Executes a plan in one pass. It holds no product rule. */
export interface Transcoder extends MediaProbe {
  /**
   * Settles once, after its resources are released, and rejects with a
   * `CodedError`. Only the resolved promise means completion.
   */
  transcodeVideo(
    request: TranscodeRequest,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** Makes the job reject with `cancelled`. Harmless after the job has settled. */
  cancelTranscode(jobId: string): void;
}

export interface EncodingProgress {
  fraction: number;
  passNumber: number;
}

export interface EncodedOutput {
  path: string;
  metadata: VideoMetadata;
  passCount: number;
}

export interface Encoder {
  /** Resolves with a validated output, or rejects with a `CodedError` and leaves no file. */
  start(
    item: VideoItem & { metadata: VideoMetadata },
    settings: EffectiveSettings,
    onProgress: (progress: EncodingProgress) => void,
  ): Promise<EncodedOutput>;
  /** Makes the video's `start` reject with `cancelled`. */
  cancel(id: string): void;
}
