import {
  useCallback,
  useDeferredValue,
  useMemo,
  useReducer,
  useState,
} from "react";

import { estimateBatch, type BatchEstimate } from "../../domain/batchEstimate";
import type { NumberFieldName } from "../../domain/numberFields";
import { isBuiltInPresetId } from "../../domain/presets";
import { areSettingsEqual } from "../../domain/settingsComparison";
import {
  applyDraftAction,
  createDraft,
  getDraftSettings,
  type DraftAction,
  type SettingsDraft,
} from "../../domain/settingsDraft";
import {
  parseForm,
  type FormOptions,
  type ParsedForm,
  type SettingsForm,
} from "../../domain/settingsForm";
import {
  useBatch,
  useDevice,
  useIsPro,
  usePresets,
  useVideos,
} from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { RouteParams } from "../../types/routes";

/** What the form's sections read and call. It keeps its identity while only the color changes. */
export interface FormController extends SettingsForm, ParsedForm {
  estimate: BatchEstimate;
  focusedField: NumberFieldName | null;
  /** Never changes identity, so a memoized group renders only for its own values. */
  changeOptions(changes: Partial<FormOptions>): void;
  changeText(name: NumberFieldName, text: string): void;
  startEditing(name: NumberFieldName): void;
  endEditing(name: NumberFieldName): void;
}

/** Calls `onChange` during the render in which `value` changes, so no outdated frame is shown. */
function useChangeHandler<Value>(value: Value, onChange: () => void) {
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    onChange();
  }
}

export function useSettingsDraft(params: RouteParams["Configure"]) {
  const { language } = useTranslator();
  const isPro = useIsPro();
  const batchSettings = useBatch((state) => state.batch.settings);
  const presets = usePresets((state) => state.presets);
  const capabilities = useDevice((state) => state.capabilities);
  // Deferred, since a large import updates the list once per video.
  const videosState = useDeferredValue(useVideos((state) => state));
  const videos = useMemo(() => videosState.getVideos(), [videosState]);
  const context = useMemo(() => ({ language, isPro }), [language, isPro]);
  const requestedPreset = presets.find(({ id }) => id === params?.presetId);

  const [focusedField, setFocusedField] = useState<NumberFieldName | null>(
    null,
  );
  const [draft, dispatch] = useReducer(
    (current: SettingsDraft, action: DraftAction) =>
      applyDraftAction(current, action, context),
    requestedPreset?.settings ?? batchSettings,
    (settings) => createDraft(settings, context),
  );

  useChangeHandler(isPro, () => dispatch({ type: "tierChanged" }));
  useChangeHandler(params, () => {
    if (requestedPreset) {
      dispatch({ type: "settingsLoaded", settings: requestedPreset.settings });
    }
  });

  const { form } = draft;
  const parsedForm = useMemo(() => parseForm(form, context), [form, context]);
  const estimate = useMemo(
    () => estimateBatch(videos, parsedForm.settings, capabilities),
    [videos, parsedForm, capabilities],
  );
  const changeOptions = useCallback(
    (changes: Partial<FormOptions>) =>
      dispatch({ type: "optionsChanged", changes }),
    [],
  );
  const controller = useMemo<FormController>(
    () => ({
      ...form,
      ...parsedForm,
      estimate,
      focusedField,
      changeOptions,
      changeText: (name, text) => dispatch({ type: "textChanged", name, text }),
      startEditing: setFocusedField,
      endEditing(name) {
        // The next field's focus event can precede this field's blur event.
        setFocusedField((current) => (current === name ? null : current));
        dispatch({ type: "editingEnded" });
      },
    }),
    [form, parsedForm, estimate, focusedField, changeOptions],
  );
  const previewVideo = useMemo(
    () => videos.find((video) => video.metadata && video.thumbnailPath),
    [videos],
  );

  // Presets can delete the selected preset while this screen is below it.
  const isPresetAvailable =
    isBuiltInPresetId(draft.presetId) ||
    presets.some(({ id }) => id === draft.presetId);
  const settings = getDraftSettings(
    { ...draft, presetId: isPresetAvailable ? draft.presetId : null },
    parsedForm,
    isPro,
  );
  // Parsed like the draft, so that a value without effect is not a change.
  const appliedSettings = useMemo(() => {
    const applied = createDraft(batchSettings, context);
    const appliedForm = parseForm(applied.form, context);
    return getDraftSettings(applied, appliedForm, context.isPro);
  }, [batchSettings, context]);

  return {
    controller,
    color: draft.color,
    settings,
    previewVideo,
    hasChanges:
      parsedForm.invalidFields.length > 0 ||
      !areSettingsEqual(settings, appliedSettings),
    dispatch,
  };
}
