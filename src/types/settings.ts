export type OutputCodec = "h264" | "hevc";
export type ResolutionMode = "original" | "auto" | "custom";
export type QualityLevel = "low" | "standard" | "high";
/** Degrees, clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export type BuiltInPresetId =
  | "socialChat"
  | "messaging"
  | "email"
  | "photoSharing"
  | "spaceSaving"
  | "hdArchive";

export interface CompressionSettings {
  /** A built-in or custom preset's id; null once any value was changed. */
  presetId: string | null;
  codec: OutputCodec;
  resolutionMode: ResolutionMode;
  /** With `height`, the bounding box of the "custom" mode, in either orientation. */
  width: number | null;
  height: number | null;
  /** Applies when `bitrateKbps` and `targetSizeMB` are both null. */
  qualityLevel: QualityLevel;
  bitrateKbps: number | null;
  targetSizeMB: number | null;
  /** Lets a low `targetSizeMB` reduce the frame size. */
  allowDownscale: boolean;
  /** A cap; null keeps the source's frame rate. */
  fps: number | null;
  twoPass: boolean;
  removeAudio: boolean;
  audioKbps: number;
  sampleRateHz: number | null;
  keepLocation: boolean;
  /** Seconds. */
  trimStart: number | null;
  trimEnd: number | null;
  rotation: Rotation;
  /** -1 to 1; 0 is unchanged. */
  brightness: number;
  /** 0 to 2; 1 is unchanged. */
  contrast: number;
  /** 0 to 2; 1 is unchanged. */
  saturation: number;
}

export interface FrameLimit {
  longEdge: number;
  shortEdge: number;
}

/** The result of `applyTierLimits`. Planning accepts nothing else, so no caller can skip the tier. */
export interface EffectiveSettings extends CompressionSettings {
  tierFrameLimit: FrameLimit;
}

export interface CustomPreset {
  id: string;
  name: string;
  settings: CompressionSettings;
  createdAt: string;
}
