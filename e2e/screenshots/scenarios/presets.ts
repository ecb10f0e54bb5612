import type { Scenario } from "../createScenarioContext";
import { addCustomPresets, PRESET_NAME } from "../scenarioPresets";

const openPresets: Scenario = async ({ press }) => {
  await press("home.openSettings");
  await press("presets.title");
};

const openEmptyList: Scenario = async (context) => {
  await context.launch({ isPro: true });
  await openPresets(context);
};

const openList: Scenario = async (context) => {
  await context.launch({ isPro: true });
  await addCustomPresets(context);
  await openPresets(context);
};

export const presets: Record<string, Scenario> = {
  empty: openEmptyList,

  async emptyFree(context) {
    await openEmptyList(context);
    await context.run((app) => app.services.billing.revoke());
  },

  list: openList,

  async locked(context) {
    await openList(context);
    await context.run((app) => app.services.billing.revoke());
  },

  async rename(context) {
    await openList(context);
    await context.press("presets.renameLabel", { name: PRESET_NAME });
  },

  async deleteConfirmation(context) {
    await openList(context);
    await context.press("presets.deleteLabel", { name: PRESET_NAME });
  },
};
