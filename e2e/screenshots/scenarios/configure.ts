import type { NumberFieldName } from "../../../src/domain/numberFields";
import type { CompressionSettings } from "../../../src/types/settings";
import type { Scenario } from "../createScenarioContext";
import { addCustomPresets } from "../scenarioPresets";
import { PHONE_VIDEOS } from "../scenarioVideos";

type Context = Parameters<Scenario>[0];

async function openConfigure(
  { launch, run, press }: Context,
  options: Parameters<Context["launch"]>[0] = {},
  settings?: Partial<CompressionSettings>,
) {
  await launch({ videos: PHONE_VIDEOS, ...options });
  if (settings) {
    await run((app, settings) => app.applySettings(settings), settings);
  }
  await press("home.actions.configure");
}

async function fillField(
  { findField }: Context,
  name: NumberFieldName,
  text: string,
) {
  const field = findField(`configure.fieldNames.${name}`);
  await field.fill(text);
  await field.blur();
}

async function openAdvanced({ press, scrollTo }: Context) {
  await press("configure.advanced.label");
  await scrollTo("configure.advanced.label");
}

async function enterTargetSize(context: Context, text: string) {
  await openConfigure(context);
  await openAdvanced(context);
  await context.press("configure.size.modes.targetSize");
  await fillField(context, "targetSizeMB", text);
}

const EDITS = {
  presetId: null,
  trimStart: 2,
  trimEnd: 30,
  rotation: 90,
  brightness: 0.1,
  saturation: 1.25,
} as const;

export const configure: Record<string, Scenario> = {
  free: (context) => openConfigure(context),

  async freeLocks(context) {
    await openConfigure(context);
    await context.scrollTo("configure.advanced.label");
  },

  async pro(context) {
    await openConfigure(context, { isPro: true }, EDITS);
    await context.scrollTo("configure.advanced.label");
  },

  async advanced(context) {
    await openConfigure(context);
    await openAdvanced(context);
  },

  targetSize: (context) => enterTargetSize(context, "10"),

  targetTooSmall: (context) => enterTargetSize(context, "1"),

  async targetTooSmallForSome(context) {
    await enterTargetSize(context, "3");
    await context.press("configure.advanced.label");
    await context.scrollTo("configure.resolution.label");
  },

  async clampHint(context) {
    await openConfigure(context);
    await fillField(context, "width", "3840");
    await fillField(context, "height", "2160");
  },

  async invalidTrim(context) {
    await openConfigure(context, { isPro: true });
    await fillField(context, "trimStart", "12");
    await fillField(context, "trimEnd", "5");
    await context.scrollTo("configure.advanced.label");
  },

  async outsideTrim(context) {
    await openConfigure(context, { isPro: true });
    await fillField(context, "trimStart", "50");
    await context.scrollTo("configure.advanced.label");
  },

  async noHevc(context) {
    await openConfigure(context, {
      capabilities: { canEncodeHevc: false, canEncodeHdr: false },
    });
    await context.press("presets.names.hdArchive");
  },

  async savePreset(context) {
    await openConfigure(context, { isPro: true }, EDITS);
    await context.press("configure.saveAsPreset");
    await context.findField("presets.nameDialog.field").fill("Short stories");
  },

  async customPresets(context) {
    await context.launch({ isPro: true, videos: PHONE_VIDEOS });
    await addCustomPresets(context);
    await context.press("home.actions.configure");
  },

  async emptyList(context) {
    await openConfigure(context, { isPro: true, videos: [] });
    await context.scrollTo("configure.advanced.label");
  },

  async discardConfirmation(context) {
    await openConfigure(context);
    await context.press("presets.names.email");
    await context.press("common.close");
  },

  async running(context) {
    await openConfigure(context);
    await context.run((app) => app.startBatch());
  },
};
