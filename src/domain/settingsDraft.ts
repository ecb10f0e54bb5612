import type { CompressionSettings } from "../types/settings";
import type { NumberFieldName } from "./numberFields";
import { DEFAULT_COMPRESSION_SETTINGS } from "./presets";
import {
  clampFrameTexts,
  createForm,
  parseForm,
  type ColorName,
  type FormContext,
  type FormOptions,
  type ParsedForm,
  type SettingsForm,
} from "./settingsForm";
import { applyTierLimits, omitTierFrameLimit } from "./tierLimits";

export type ColorSettings = Pick<CompressionSettings, ColorName>;

/** Color is apart from the form, so that a slider drag plans no video again. */
export interface SettingsDraft {
  presetId: string | null;
  form: SettingsForm;
  color: ColorSettings;
}

export type DraftAction =
  | { type: "settingsLoaded"; settings: CompressionSettings }
  | { type: "optionsChanged"; changes: Partial<FormOptions> }
  | { type: "textChanged"; name: NumberFieldName; text: string }
  | { type: "editingEnded" }
  | { type: "colorChanged"; changes: Partial<ColorSettings> }
  | { type: "presetSaved"; presetId: string }
  | { type: "tierChanged" };

function getColor(settings: CompressionSettings): ColorSettings {
  const { brightness, contrast, saturation } = settings;
  return { brightness, contrast, saturation };
}

export const NEUTRAL_COLOR = getColor(DEFAULT_COMPRESSION_SETTINGS);

export function createDraft(
  settings: CompressionSettings,
  { language, isPro }: FormContext,
): SettingsDraft {
  const limitedSettings = applyTierLimits(settings, isPro);
  return {
    presetId: limitedSettings.presetId,
    form: createForm(limitedSettings, language),
    color: getColor(limitedSettings),
  };
}

/** What Apply and Save store. */
export function getDraftSettings(
  { presetId, color }: SettingsDraft,
  { settings }: ParsedForm,
  isPro: boolean,
): CompressionSettings {
  return omitTierFrameLimit(
    applyTierLimits({ ...settings, ...color, presetId }, isPro),
  );
}

/** Removes the values that the tier does not allow, and keeps all other input. */
function limitDraftToTier(
  draft: SettingsDraft,
  context: FormContext,
): SettingsDraft {
  if (context.isPro) {
    return { ...draft, form: { ...draft.form, isFrameClamped: false } };
  }
  const form = clampFrameTexts(draft.form, context);
  const settings = getDraftSettings(draft, parseForm(form, context), false);
  const { rotation, sampleRateHz } = settings;

  return {
    presetId: settings.presetId,
    color: getColor(settings),
    form: {
      ...form,
      options: { ...form.options, rotation, sampleRateHz },
      texts: { ...form.texts, trimStart: "", trimEnd: "" },
    },
  };
}

export function applyDraftAction(
  draft: SettingsDraft,
  action: DraftAction,
  context: FormContext,
): SettingsDraft {
  const { form } = draft;

  switch (action.type) {
    case "settingsLoaded":
      return createDraft(action.settings, context);
    case "optionsChanged":
      return {
        ...draft,
        presetId: null,
        form: { ...form, options: { ...form.options, ...action.changes } },
      };
    case "textChanged": {
      const isFrameEdge = action.name === "width" || action.name === "height";
      return {
        ...draft,
        presetId: null,
        form: {
          ...form,
          texts: { ...form.texts, [action.name]: action.text },
          isFrameClamped: form.isFrameClamped && !isFrameEdge,
        },
      };
    }
    case "editingEnded":
      return { ...draft, form: clampFrameTexts(form, context) };
    case "colorChanged":
      return {
        ...draft,
        presetId: null,
        color: { ...draft.color, ...action.changes },
      };
    case "presetSaved":
      return { ...draft, presetId: action.presetId };
    case "tierChanged":
      return limitDraftToTier(draft, context);
  }
}
