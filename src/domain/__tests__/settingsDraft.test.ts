import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createSettings } from "../../../dev/fixtures";
import type { NumberFieldName } from "../numberFields";
import { BUILT_IN_PRESET_IDS, getPresetSettings } from "../presets";
import {
  applyDraftAction,
  createDraft,
  getDraftSettings,
  type DraftAction,
} from "../settingsDraft";
import { parseForm, type FormContext, type FormOptions } from "../settingsForm";
import { compressionSettingsSchema } from "../settingsSchema";

const FREE: FormContext = { language: "en", isPro: false };
const PRO: FormContext = { language: "en", isPro: true };
const END_EDITING: DraftAction = { type: "editingEnded" };

const typeText = (name: NumberFieldName, text: string): DraftAction => ({
  type: "textChanged",
  name,
  text,
});

const changeOptions = (changes: Partial<FormOptions>): DraftAction => ({
  type: "optionsChanged",
  changes,
});

function editDraft(
  context: FormContext,
  actions: DraftAction[],
  initialDraft = createDraft(createSettings(), context),
) {
  const draft = actions.reduce(
    (current, action) => applyDraftAction(current, action, context),
    initialDraft,
  );
  const parsedForm = parseForm(draft.form, context);
  const settings = getDraftSettings(draft, parsedForm, context.isPro);
  return { ...parsedForm, draft, texts: draft.form.texts, settings };
}

describe("a draft", () => {
  it.each(BUILT_IN_PRESET_IDS)("reproduces the %s preset", (id) => {
    const settings = getPresetSettings(id);
    const result = editDraft(FREE, [{ type: "settingsLoaded", settings }]);
    expect(result.settings).toEqual(settings);
  });

  it.each<DraftAction>([
    changeOptions({ twoPass: true }),
    typeText("width", "1000"),
    { type: "colorChanged", changes: { contrast: 1.5 } },
  ])("deselects the preset after $type", (action) => {
    expect(editDraft(PRO, [action]).settings.presetId).toBeNull();
  });

  it("keeps the preset when editing ends without a change", () => {
    expect(editDraft(FREE, [END_EDITING]).settings.presetId).toBe("socialChat");
  });

  it("uses only the field of the selected bitrate mode", () => {
    const { settings } = editDraft(FREE, [
      changeOptions({ bitrateMode: "bitrate" }),
      typeText("bitrateKbps", "900"),
      changeOptions({ bitrateMode: "targetSize" }),
      typeText("targetSizeMB", "10"),
    ]);
    expect(settings).toMatchObject({ bitrateKbps: null, targetSizeMB: 10 });
  });

  it("ignores invalid text in a hidden field", () => {
    const { invalidFields } = editDraft(FREE, [
      typeText("width", "abc"),
      changeOptions({ resolutionMode: "auto" }),
    ]);
    expect(invalidFields).toEqual([]);
  });

  it.each([
    ["5", "5"],
    ["5", "2"],
    ["", "0"],
  ])("rejects a trim from %j to %j", (start, end) => {
    const { fields } = editDraft(PRO, [
      typeText("trimStart", start),
      typeText("trimEnd", end),
    ]);
    expect(fields.trimEnd.issue).toBe("notAfterStart");
  });

  it("gives settings that pass the schema for any typed text", () => {
    const textAction = fc
      .tuple(
        fc.constantFrom<NumberFieldName>(
          "width",
          "height",
          "bitrateKbps",
          "targetSizeMB",
          "trimStart",
          "trimEnd",
        ),
        fc.stringMatching(/^[0-9]{0,7}[., e-]?[0-9]{0,20}$/),
      )
      .map(([name, text]) => typeText(name, text));

    fc.assert(
      fc.property(
        fc.constantFrom(FREE, PRO),
        fc.constantFrom("automatic", "bitrate", "targetSize"),
        fc.array(textAction),
        (context, bitrateMode, actions) => {
          const { settings } = editDraft(context, [
            changeOptions({ bitrateMode }),
            ...actions,
          ]);
          expect(compressionSettingsSchema.parse(settings)).toEqual(settings);
        },
      ),
    );
  });
});

describe("an edge above the tier's limit", () => {
  it("keeps its text until editing ends", () => {
    const { texts, settings } = editDraft(FREE, [typeText("width", "3840")]);
    expect([texts.width, settings.width]).toEqual(["3840", 1920]);
  });

  it.each([
    [FREE, "3840", "2160", "1920", "1080"],
    [FREE, "720", "4000", "720", "1920"],
    [PRO, "7680", "4320", "3840", "2160"],
  ])(
    "is clamped for %j from %s by %s",
    (context, typedWidth, typedHeight, width, height) => {
      const { texts } = editDraft(context, [
        typeText("width", typedWidth),
        END_EDITING,
        typeText("height", typedHeight),
        END_EDITING,
      ]);
      expect(texts).toMatchObject({ width, height });
    },
  );

  it("is no longer reported once an edge is edited again", () => {
    const { isFrameLimited } = editDraft(FREE, [
      typeText("width", "3840"),
      END_EDITING,
      typeText("width", "1000"),
    ]);
    expect(isFrameLimited).toBe(false);
  });
});

describe("losing Pro", () => {
  function revokeAfter(actions: DraftAction[]) {
    const { draft } = editDraft(PRO, actions);
    return editDraft(FREE, [{ type: "tierChanged" }], draft).draft;
  }

  it("removes the Pro values from the draft", () => {
    const draft = revokeAfter([
      typeText("width", "3840"),
      typeText("trimStart", "2"),
      changeOptions({ rotation: 90, sampleRateHz: 22_050 }),
      { type: "colorChanged", changes: { brightness: 0.5 } },
    ]);
    expect(draft).toMatchObject({
      color: { brightness: 0 },
      form: {
        options: { rotation: 0, sampleRateHz: null },
        texts: { width: "1920", trimStart: "" },
      },
    });
  });

  it("keeps the other input, including invalid text", () => {
    const { form } = revokeAfter([
      changeOptions({ bitrateMode: "bitrate" }),
      typeText("bitrateKbps", "5"),
    ]);
    expect(form).toMatchObject({
      options: { bitrateMode: "bitrate" },
      texts: { bitrateKbps: "5" },
    });
  });

  it("deselects a custom preset", () => {
    const draft = revokeAfter([{ type: "presetSaved", presetId: "custom" }]);
    expect(draft.presetId).toBeNull();
  });
});
