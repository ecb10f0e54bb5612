import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import {
  BUILT_IN_PRESET_IDS,
  getPresetSettings,
  isBuiltInPresetId,
} from "../../src/domain/presets";
import { compressionSettingsSchema } from "../../src/domain/settingsSchema";
import type { CompressionSettings } from "../../src/types/settings";

export interface BatchOptions {
  outputDirectory: string;
  sourcePaths: string[];
  settings: CompressionSettings;
  isPro: boolean;
}

function parseOverrides(json: string): Record<string, unknown> {
  try {
    return z.looseObject({}).parse(JSON.parse(json));
  } catch (cause) {
    throw new Error(`--settings must be a JSON object, got ${json}`, { cause });
  }
}

function parseSettings(presetId: string, json: string): CompressionSettings {
  if (!isBuiltInPresetId(presetId)) {
    throw new Error(
      `--preset must be one of ${BUILT_IN_PRESET_IDS.join(", ")}, got "${presetId}"`,
    );
  }
  const overrides = parseOverrides(json);
  const result = compressionSettingsSchema.strict().safeParse({
    ...getPresetSettings(presetId),
    // The two exclude each other, so setting one clears the preset's other.
    ...(overrides.bitrateKbps ? { targetSizeMB: null } : {}),
    ...(overrides.targetSizeMB ? { bitrateKbps: null } : {}),
    ...overrides,
  });
  if (!result.success) {
    const causes = result.error.issues.map(({ path, message }) =>
      [...path, message].join(": "),
    );
    throw new Error(`--settings is invalid: ${causes.join("; ")}`);
  }
  return result.data;
}

/** Relative paths are resolved against `workingDirectory`. */
export function parseBatchArguments(
  commandArguments: string[],
  workingDirectory: string,
): BatchOptions {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      "output-directory": { type: "string" },
      preset: { type: "string", default: "socialChat" },
      settings: { type: "string", default: "{}" },
      pro: { type: "boolean", default: false },
    },
  });
  const outputDirectory = values["output-directory"];
  if (!outputDirectory) {
    throw new Error("--output-directory is required");
  }
  if (positionals.length === 0) {
    throw new Error("at least one FILE is required");
  }
  return {
    outputDirectory: resolve(workingDirectory, outputDirectory),
    sourcePaths: positionals.map((path) => resolve(workingDirectory, path)),
    settings: parseSettings(values.preset, values.settings),
    isPro: values.pro,
  };
}
