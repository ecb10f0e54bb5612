import type { BuiltInPresetId, CompressionSettings } from "../types/settings";

export const DEFAULT_COMPRESSION_SETTINGS: CompressionSettings = {
  presetId: "socialChat",
  codec: "h264",
  resolutionMode: "custom",
  width: 1280,
  height: 720,
  qualityLevel: "standard",
  bitrateKbps: null,
  targetSizeMB: null,
  allowDownscale: false,
  fps: 30,
  twoPass: false,
  removeAudio: false,
  audioKbps: 128,
  sampleRateHz: null,
  keepLocation: false,
  trimStart: null,
  trimEnd: null,
  rotation: 0,
  brightness: 0,
  contrast: 1,
  saturation: 1,
};

const PRESET_OVERRIDES: Record<
  BuiltInPresetId,
  Partial<CompressionSettings>
> = {
  socialChat: {},
  messaging: { targetSizeMB: 16, allowDownscale: true, audioKbps: 96 },
  // Base64 grows an attachment of 14 MB to just under the common 20 MB limit.
  email: { targetSizeMB: 14, allowDownscale: true, audioKbps: 96 },
  photoSharing: { width: 1920, height: 1080, qualityLevel: "high" },
  spaceSaving: {
    codec: "hevc",
    qualityLevel: "low",
    audioKbps: 64,
    keepLocation: true,
  },
  hdArchive: {
    codec: "hevc",
    resolutionMode: "original",
    width: null,
    height: null,
    qualityLevel: "high",
    fps: null,
    audioKbps: 192,
    keepLocation: true,
  },
};

export function isBuiltInPresetId(id: string | null): id is BuiltInPresetId {
  return id !== null && Object.hasOwn(PRESET_OVERRIDES, id);
}

export const BUILT_IN_PRESET_IDS =
  Object.keys(PRESET_OVERRIDES).filter(isBuiltInPresetId);

export function getPresetSettings(id: BuiltInPresetId): CompressionSettings {
  return {
    ...DEFAULT_COMPRESSION_SETTINGS,
    ...PRESET_OVERRIDES[id],
    presetId: id,
  };
}
