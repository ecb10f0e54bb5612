import type { Language } from "../types/preferences";
import type { CompressionSettings, EffectiveSettings } from "../types/settings";
import {
  parseNumberField,
  type NumberFieldName,
  type NumberFieldResult,
} from "./numberFields";
import { DEFAULT_COMPRESSION_SETTINGS } from "./presets";
import { applyTierLimits, getTierFrameLimit } from "./tierLimits";
import { formatTypedNumber } from "./typedNumber";

export type BitrateMode = "automatic" | "bitrate" | "targetSize";
export type ColorName = "brightness" | "contrast" | "saturation";

/** The settings that are selected, not typed. */
export type FormOptions = Omit<
  CompressionSettings,
  NumberFieldName | ColorName | "presetId"
> & { bitrateMode: BitrateMode };

/** Everything that affects an output's size, as the controls hold it. */
export interface SettingsForm {
  options: FormOptions;
  /** As typed. A field that its mode hides keeps its text. */
  texts: Record<NumberFieldName, string>;
  /** True from clamping the width or height until either is edited again. */
  isFrameClamped: boolean;
}

export interface FormContext {
  language: Language;
  isPro: boolean;
}

export interface ParsedForm {
  /** With unchanged color and no preset. A field with an issue counts as unset. */
  settings: EffectiveSettings;
  fields: Record<NumberFieldName, NumberFieldResult>;
  /** In the order of the controls. */
  invalidFields: NumberFieldName[];
  /** The typed width and height are, or were, above the tier's limit. */
  isFrameLimited: boolean;
}

/** What a field offers when its mode is selected and the settings have no value for it. */
const SUGGESTED_VALUES = {
  width: 1920,
  height: 1080,
  bitrateKbps: 2500,
  targetSizeMB: 25,
};

const FIELD_ORDER: NumberFieldName[] = [
  "width",
  "height",
  "bitrateKbps",
  "targetSizeMB",
  "trimStart",
  "trimEnd",
];

const UNSET_FIELD: NumberFieldResult = { value: null, issue: null };

function getBitrateMode(settings: CompressionSettings): BitrateMode {
  if (settings.targetSizeMB !== null) {
    return "targetSize";
  }
  return settings.bitrateKbps === null ? "automatic" : "bitrate";
}

export function createForm(
  settings: CompressionSettings,
  language: Language,
): SettingsForm {
  const formatValue = (value: number | null) =>
    value === null ? "" : formatTypedNumber(value, language);

  return {
    options: {
      codec: settings.codec,
      resolutionMode: settings.resolutionMode,
      bitrateMode: getBitrateMode(settings),
      qualityLevel: settings.qualityLevel,
      allowDownscale: settings.allowDownscale,
      fps: settings.fps,
      twoPass: settings.twoPass,
      removeAudio: settings.removeAudio,
      audioKbps: settings.audioKbps,
      sampleRateHz: settings.sampleRateHz,
      keepLocation: settings.keepLocation,
      rotation: settings.rotation,
    },
    texts: {
      width: formatValue(settings.width ?? SUGGESTED_VALUES.width),
      height: formatValue(settings.height ?? SUGGESTED_VALUES.height),
      bitrateKbps: formatValue(
        settings.bitrateKbps ?? SUGGESTED_VALUES.bitrateKbps,
      ),
      targetSizeMB: formatValue(
        settings.targetSizeMB ?? SUGGESTED_VALUES.targetSizeMB,
      ),
      trimStart: formatValue(settings.trimStart),
      trimEnd: formatValue(settings.trimEnd),
    },
    isFrameClamped: false,
  };
}

function parseFields(
  { options, texts }: SettingsForm,
  { language, isPro }: FormContext,
): ParsedForm["fields"] {
  const parseField = (name: NumberFieldName, isActive: boolean) =>
    isActive ? parseNumberField(name, texts[name], language) : UNSET_FIELD;
  const trimStart = parseField("trimStart", isPro);
  const trimEnd = parseField("trimEnd", isPro);
  const isTrimOrdered = (trimStart.value ?? 0) < (trimEnd.value ?? Infinity);

  return {
    width: parseField("width", options.resolutionMode === "custom"),
    height: parseField("height", options.resolutionMode === "custom"),
    bitrateKbps: parseField("bitrateKbps", options.bitrateMode === "bitrate"),
    targetSizeMB: parseField(
      "targetSizeMB",
      options.bitrateMode === "targetSize",
    ),
    trimStart,
    trimEnd: isTrimOrdered ? trimEnd : { value: null, issue: "notAfterStart" },
  };
}

export function parseForm(
  form: SettingsForm,
  context: FormContext,
): ParsedForm {
  const { bitrateMode, ...options } = form.options;
  const fields = parseFields(form, context);
  const { width, height } = fields;
  // Without this first clamp, 1920 by 2160 would become a portrait 1080 by 1920.
  const { longEdge } = getTierFrameLimit(context.isPro);
  const settings = applyTierLimits(
    {
      ...DEFAULT_COMPRESSION_SETTINGS,
      ...options,
      presetId: null,
      width: width.value && Math.min(width.value, longEdge),
      height: height.value && Math.min(height.value, longEdge),
      bitrateKbps: fields.bitrateKbps.value,
      targetSizeMB: fields.targetSizeMB.value,
      allowDownscale: options.allowDownscale && bitrateMode === "targetSize",
      trimStart: fields.trimStart.value,
      trimEnd: fields.trimEnd.value,
    },
    context.isPro,
  );
  const isAboveLimit =
    settings.width !== width.value || settings.height !== height.value;

  return {
    settings,
    fields,
    invalidFields: FIELD_ORDER.filter((name) => fields[name].issue !== null),
    isFrameLimited:
      options.resolutionMode === "custom" &&
      (isAboveLimit || form.isFrameClamped),
  };
}

/** Replaces a width or height above the tier's limit with the value that is used. */
export function clampFrameTexts(
  form: SettingsForm,
  context: FormContext,
): SettingsForm {
  const { settings, fields, isFrameLimited } = parseForm(form, context);
  const getText = (name: "width" | "height") =>
    settings[name] === fields[name].value
      ? form.texts[name]
      : String(settings[name]);

  return isFrameLimited
    ? {
        ...form,
        texts: {
          ...form.texts,
          width: getText("width"),
          height: getText("height"),
        },
        isFrameClamped: true,
      }
    : form;
}
