import type {
  CompressionSettings,
  EffectiveSettings,
  FrameLimit,
} from "../types/settings";
import { isBuiltInPresetId } from "./presets";
import { areSettingsEqual } from "./settingsComparison";

export const FREE_VIDEO_LIMIT = 5;

const RESOLUTION_LIMITS = {
  free: { longEdge: 1920, shortEdge: 1080 },
  pro: { longEdge: 3840, shortEdge: 2160 },
} satisfies Record<string, FrameLimit>;

const PRO_FIELD_DEFAULTS = {
  sampleRateHz: null,
  trimStart: null,
  trimEnd: null,
  rotation: 0,
  brightness: 0,
  contrast: 1,
  saturation: 1,
} satisfies Partial<CompressionSettings>;

export function getTierFrameLimit(isPro: boolean): FrameLimit {
  return RESOLUTION_LIMITS[isPro ? "pro" : "free"];
}

export function getVideoLimit(isPro: boolean): number {
  return isPro ? Infinity : FREE_VIDEO_LIMIT;
}

export function getConcurrencyLimit(
  isPro: boolean,
  isLowPowerMode: boolean,
): number {
  if (!isPro) {
    return 1;
  }
  return isLowPowerMode ? 3 : 4;
}

function clampBoundingBox(
  { width, height }: CompressionSettings,
  { longEdge, shortEdge }: FrameLimit,
) {
  const isLandscape = (width ?? 0) >= (height ?? 0);
  return {
    width: width && Math.min(width, isLandscape ? longEdge : shortEdge),
    height: height && Math.min(height, isLandscape ? shortEdge : longEdge),
  };
}

/** Clamps the frame size to the tier and, without Pro, resets the Pro fields. */
export function applyTierLimits(
  settings: CompressionSettings,
  isPro: boolean,
): EffectiveSettings {
  const tierFrameLimit = getTierFrameLimit(isPro);
  const limitedSettings = {
    ...settings,
    ...(isPro ? {} : PRO_FIELD_DEFAULTS),
    ...clampBoundingBox(settings, tierFrameLimit),
  };
  const isPresetUnchanged =
    (isPro || isBuiltInPresetId(settings.presetId)) &&
    areSettingsEqual(settings, limitedSettings);

  return {
    ...limitedSettings,
    presetId: isPresetUnchanged ? settings.presetId : null,
    tierFrameLimit,
  };
}

/** The form in which settings are stored. */
export function omitTierFrameLimit({
  tierFrameLimit: _tierFrameLimit,
  ...settings
}: EffectiveSettings): CompressionSettings {
  return settings;
}
