import type { CompressionSettings } from "../types/settings";
import { createColorMatrix } from "./colorMatrix";
import { DEFAULT_COMPRESSION_SETTINGS } from "./presets";

const COMPARED_KEYS = (
  Object.keys(DEFAULT_COMPRESSION_SETTINGS) as (keyof CompressionSettings)[]
).filter((key) => key !== "presetId");

/** Ignores `presetId`, which does not affect the output. */
export function areSettingsEqual(
  first: CompressionSettings,
  second: CompressionSettings,
): boolean {
  return COMPARED_KEYS.every((key) => first[key] === second[key]);
}

export function hasTrim({ trimStart, trimEnd }: CompressionSettings): boolean {
  return (trimStart ?? 0) > 0 || trimEnd !== null;
}

/** True when the output differs from its source in content, not only in size. */
export function hasEdits(settings: CompressionSettings): boolean {
  return (
    hasTrim(settings) ||
    settings.rotation !== 0 ||
    settings.removeAudio ||
    createColorMatrix(settings) !== null
  );
}
