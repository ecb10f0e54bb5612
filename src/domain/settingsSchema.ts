import { z } from "zod";
import type { CompressionSettings } from "../types/settings";

export const SETTING_RANGES = {
  frameEdge: { min: 64, max: 3840 },
  bitrateKbps: { min: 100, max: 100_000 },
  targetSizeMB: { min: 0.01, max: 100_000 },
  audioKbps: { min: 64, max: 320 },
  trimSec: { min: 0, max: 86_400 },
  brightness: { min: -1, max: 1 },
  contrast: { min: 0, max: 2 },
  saturation: { min: 0, max: 2 },
} as const;

export const FRAME_RATE_OPTIONS = [24, 25, 30, 60] as const;
export const SAMPLE_RATE_OPTIONS = [22_050, 44_100, 48_000] as const;
export const ROTATION_OPTIONS = [0, 90, 180, 270] as const;

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max);
}

// No maximum: applyTierLimits clamps an edge instead of rejecting it.
const frameEdgeSchema = z.int().min(SETTING_RANGES.frameEdge.min).nullable();
const trimSchema = createRangeSchema(SETTING_RANGES.trimSec).nullable();

export const compressionSettingsSchema = z
  .object({
    presetId: z.string().nullable(),
    codec: z.enum(["h264", "hevc"]),
    resolutionMode: z.enum(["original", "auto", "custom"]),
    width: frameEdgeSchema,
    height: frameEdgeSchema,
    qualityLevel: z.enum(["low", "standard", "high"]),
    bitrateKbps: createRangeSchema(SETTING_RANGES.bitrateKbps).nullable(),
    targetSizeMB: createRangeSchema(SETTING_RANGES.targetSizeMB).nullable(),
    allowDownscale: z.boolean(),
    fps: z.literal(FRAME_RATE_OPTIONS).nullable(),
    twoPass: z.boolean(),
    removeAudio: z.boolean(),
    audioKbps: createRangeSchema(SETTING_RANGES.audioKbps),
    sampleRateHz: z.literal(SAMPLE_RATE_OPTIONS).nullable(),
    keepLocation: z.boolean(),
    trimStart: trimSchema,
    trimEnd: trimSchema,
    rotation: z.literal(ROTATION_OPTIONS),
    brightness: createRangeSchema(SETTING_RANGES.brightness),
    contrast: createRangeSchema(SETTING_RANGES.contrast),
    saturation: createRangeSchema(SETTING_RANGES.saturation),
  })
  .refine(
    ({ trimStart, trimEnd }) => (trimStart ?? 0) < (trimEnd ?? Infinity),
    {
      path: ["trimEnd"],
      error: "trimEnd must be greater than trimStart",
    },
  )
  .refine(
    ({ bitrateKbps, targetSizeMB }) =>
      bitrateKbps === null || targetSizeMB === null,
    {
      path: ["targetSizeMB"],
      error: "bitrateKbps and targetSizeMB exclude each other",
    },
  ) satisfies z.ZodType<CompressionSettings>;
