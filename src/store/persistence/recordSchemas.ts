// Stored format version 1. A change here needs a new version and a migration.
import { z } from "zod";
import { compressionSettingsSchema } from "../../domain/settingsSchema";
import type { Entitlement } from "../../types/billing";
import { VIDEO_ERROR_CODES } from "../../types/errors";
import type { VideoMetadata } from "../../types/media";
import { LANGUAGES, type AppPrefs } from "../../types/preferences";
import type { CustomPreset } from "../../types/settings";
import type { Stats } from "../../types/stats";
import type { Batch, VideoItem } from "../../types/video";

export const RECORD_VERSION = 1;

export const PERSISTENCE_KEYS = {
  batch: "slimreel/batch",
  entitlement: "slimreel/entitlement",
  preferences: "slimreel/preferences",
  stats: "slimreel/stats",
  presetPrefix: "slimreel/preset/",
  videoPrefix: "slimreel/video/",
} as const;

const countSchema = z.int().nonnegative();

const metadataSchema: z.ZodType<VideoMetadata> = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  sizeBytes: z.number().nonnegative(),
  durationSec: z.number(),
  videoDurationSec: z.number(),
  fps: z.number().nullable(),
  videoCodec: z.string(),
  videoBitrateKbps: z.number().nullable(),
  hdrTransfer: z.enum(["hlg", "pq"]).nullable(),
  audio: z
    .object({
      channelCount: z.number(),
      sampleRateHz: z.number(),
      durationSec: z.number(),
    })
    .nullable(),
  captureDate: z.string().nullable(),
  hasLocation: z.boolean(),
});

export const videoSchema: z.ZodType<VideoItem> = z.object({
  id: z.string().min(1),
  sortIndex: countSchema,
  name: z.string(),
  fingerprint: z.string(),
  sourceKind: z.enum(["photos", "files"]),
  assetId: z.string().nullable(),
  addedAt: z.string(),
  sourcePath: z.string(),
  thumbnailPath: z.string().nullable(),
  state: z.enum([
    "loading",
    "ready",
    "queued",
    "compressing",
    "done",
    "failed",
    "cancelled",
  ]),
  metadata: metadataSchema.nullable(),
  settings: compressionSettingsSchema.nullable(),
  attempts: countSchema,
  output: z
    .object({
      path: z.string().nullable(),
      metadata: metadataSchema,
      settings: compressionSettingsSchema,
      passCount: countSchema,
      isSaved: z.boolean(),
      statsPeriod: countSchema,
    })
    .nullable(),
  errorCode: z.enum(VIDEO_ERROR_CODES).nullable(),
});

export const batchSchema: z.ZodType<Batch> = z.object({
  state: z.enum(["idle", "running", "finished", "interrupted"]),
  settings: compressionSettingsSchema,
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
});

export const presetSchema: z.ZodType<CustomPreset> = z.object({
  id: z.string(),
  name: z.string(),
  settings: compressionSettingsSchema,
  createdAt: z.string(),
});

export const statsSchema: z.ZodType<Stats> = z.object({
  totalVideos: countSchema,
  totalBytesSaved: z.number().nonnegative(),
  period: countSchema,
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  purchaseId: z.string().nullable(),
  verifiedAt: z.string().nullable(),
});

export const preferencesSchema: z.ZodType<AppPrefs> = z.object({
  language: z.enum(LANGUAGES).nullable(),
  deleteOutputAfterSave: z.boolean(),
});
