import type { OutputCodec, Rotation } from "./settings";

export type HdrTransfer = "hlg" | "pq";

export interface FrameSize {
  width: number;
  height: number;
}

export interface AudioTrackMetadata {
  channelCount: number;
  sampleRateHz: number;
  /** The time at which the track ends. */
  durationSec: number;
}

/** `width` and `height` are display dimensions: rotation and pixel aspect ratio are applied. */
export interface VideoMetadata extends FrameSize {
  sizeBytes: number;
  /** The time at which the longest track ends. */
  durationSec: number;
  /** The time at which the last frame ends. */
  videoDurationSec: number;
  /** The average frame rate; null when the file does not allow computing it. */
  fps: number | null;
  /** "h264", "hevc", or another lowercase codec name such as "vp9" or "av1". */
  videoCodec: string;
  videoBitrateKbps: number | null;
  /** Null for SDR. */
  hdrTransfer: HdrTransfer | null;
  /** The track that a transcode would use; null when there is none. */
  audio: AudioTrackMetadata | null;
  /** ISO 8601. */
  captureDate: string | null;
  hasLocation: boolean;
}

export interface EncoderCapabilities {
  canEncodeHevc: boolean;
  /** 10-bit H.265. */
  canEncodeHdr: boolean;
}

export interface TimeRange {
  startSec: number;
  endSec: number;
}

/** Gains for red, green and blue, then an offset, on gamma-encoded values from 0 to 1. */
export type ColorMatrixRow = [number, number, number, number];
/** The rows that produce red, green and blue. */
export type ColorMatrix = [ColorMatrixRow, ColorMatrixRow, ColorMatrixRow];

/** One AAC-LC track. */
export interface AudioPlan {
  bitrateKbps: number;
  sampleRateHz: number;
  /** False when `sampleRateHz` follows the source instead of a setting. */
  isSampleRateRequired: boolean;
  channelCount: 1 | 2;
}

/** The rule that set the video bitrate: "quality" is the automatic formula, "source" the cap at the source's bitrate. */
type BitrateOrigin = "quality" | "source" | "typed" | "targetSize";

/** Final values for one MP4 output. `width` and `height` are display dimensions, after `rotation`. */
export interface EncodingPlan extends FrameSize {
  codec: OutputCodec;
  videoBitrateKbps: number;
  bitrateOrigin: BitrateOrigin;
  /** Frames above this rate are dropped; null keeps every frame. Frames are never added. */
  maxFps: number | null;
  /** The expected average frame rate, for the encoder's rate control. */
  fps: number;
  /** In source time, within the source's duration; null keeps everything. */
  trim: TimeRange | null;
  /** The expected durations of the output and of its video track. */
  durationSec: number;
  videoDurationSec: number;
  /** Applied in addition to the source's own rotation. */
  rotation: Rotation;
  colorMatrix: ColorMatrix | null;
  /** Null means 8-bit SDR: an HDR source is tone-mapped and tagged BT.709. */
  hdrTransfer: HdrTransfer | null;
  audio: AudioPlan | null;
  captureDate: string | null;
  keepLocation: boolean;
  limitBytes: number | null;
  twoPass: boolean;
  estimatedBytes: number;
}
