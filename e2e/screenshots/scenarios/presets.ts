import type { Scenario } from "../createScenarioContext";
import { addCustomPresets, PRESET_NAME } from "../scenarioPresets";

const openList: Scenario = async (context) => {
  await context.launch({ isPro: true });
  await addCustomPresets(context);
  await context.navigate("Presets");
};

export const presets: Record<string, Scenario> = {
  async empty({ launch, navigate }) {
    await launch({ isPro: true });
    await navigate("Presets");
  },

  async emptyFree({ launch, navigate }) {
    await launch();
    await navigate("Presets");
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
