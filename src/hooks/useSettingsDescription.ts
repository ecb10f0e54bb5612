import { getCodecName } from "../domain/codecName";
import { createColorMatrix } from "../domain/colorMatrix";
import { getOutputCodec } from "../domain/encodingPlan";
import { getCustomFrameLimit } from "../domain/frameSize";
import { isBuiltInPresetId } from "../domain/presets";
import { applyTierLimits } from "../domain/tierLimits";
import type { Translator } from "../i18n/translator";
import type { CompressionSettings } from "../types/settings";
import { useDevice, useIsPro, usePresets } from "./useStores";
import { useTranslator } from "./useTranslator";

function describeResolution(
  settings: CompressionSettings,
  { translate, formatFrameSize }: Translator,
): string {
  const { longEdge, shortEdge } = getCustomFrameLimit(settings);
  if (settings.resolutionMode === "auto") {
    return translate("presets.summary.autoResolution");
  }
  if (settings.resolutionMode === "original" || longEdge === Infinity) {
    return translate("presets.summary.originalResolution");
  }
  if (longEdge * 9 === shortEdge * 16) {
    return translate("presets.summary.maxShortEdge", {
      shortEdge: String(shortEdge),
    });
  }
  return translate("presets.summary.maxFrameSize", {
    frameSize: formatFrameSize({
      width: longEdge,
      height: Math.min(longEdge, shortEdge),
    }),
  });
}

/** The codec, the size limits and the edits, as in "H.264 · up to 720p". */
export function useSettingsDetails(settings: CompressionSettings): string {
  const translator = useTranslator();
  const capabilities = useDevice((state) => state.capabilities);
  const { translate } = translator;
  const { targetSizeMB, bitrateKbps, trimStart, trimEnd, rotation } = settings;

  return [
    getCodecName(getOutputCodec(settings, capabilities)),
    describeResolution(settings, translator),
    targetSizeMB !== null &&
      translate("presets.summary.targetSize", {
        size: translate("units.megabytes", { value: targetSizeMB }),
      }),
    bitrateKbps !== null &&
      translate("presets.summary.bitrate", { bitrate: bitrateKbps }),
    ((trimStart ?? 0) > 0 || trimEnd !== null) &&
      translate("presets.summary.trimmed"),
    rotation !== 0 &&
      translate("presets.summary.rotated", { degrees: rotation }),
    createColorMatrix(settings) !== null &&
      translate("presets.summary.colorAdjusted"),
    settings.removeAudio && translate("presets.summary.audioRemoved"),
  ]
    .filter((part) => part !== false)
    .join(translate("common.separator"));
}

/** What a run would use on the current tier, as in "Social chat · H.264 · up to 720p". */
export function useSettingsDescription(settings: CompressionSettings): string {
  const { translate } = useTranslator();
  const effectiveSettings = applyTierLimits(settings, useIsPro());
  const { presetId } = effectiveSettings;
  const details = useSettingsDetails(effectiveSettings);
  const customName = usePresets(
    (state) => state.presets.find(({ id }) => id === presetId)?.name,
  );
  const name = isBuiltInPresetId(presetId)
    ? translate(`presets.names.${presetId}`)
    : (customName ?? translate("presets.summary.custom"));

  return [name, details].join(translate("common.separator"));
}
