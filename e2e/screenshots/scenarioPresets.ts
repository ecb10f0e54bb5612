import { createSettings } from "../../dev/fixtures";
import type { CompressionSettings } from "../../src/types/settings";
import type { Scenario } from "./createScenarioContext";

export const PRESET_NAME = "Family group";

const PRESET_SETTINGS: Record<string, Partial<CompressionSettings>> = {
  [PRESET_NAME]: { targetSizeMB: 25, allowDownscale: true },
  "Drone 4K": { codec: "hevc", width: 3840, height: 2160, bitrateKbps: 18_000 },
  "Silent clips for the shop page": {
    width: 1080,
    height: 1080,
    removeAudio: true,
    trimEnd: 15,
    saturation: 1.2,
  },
};

/** Saves three custom presets and applies the first. */
export function addCustomPresets({ run }: Parameters<Scenario>[0]) {
  const presets = Object.entries(PRESET_SETTINGS).map(([name, overrides]) => ({
    name,
    settings: createSettings(overrides),
  }));
  return run((app, presets) => {
    for (const { name, settings } of presets) {
      app.runtime.presets.savePreset(name, settings);
    }
    app.applySettings(app.stores.presets.getState().presets[0]?.settings ?? {});
  }, presets);
}
