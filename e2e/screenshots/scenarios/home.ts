import type { Scenario } from "../createScenarioContext";
import { PHONE_VIDEOS } from "../scenarioVideos";

export const home: Record<string, Scenario> = {
  async empty({ launch }) {
    await launch();
  },

  async ready({ launch }) {
    await launch({ videos: PHONE_VIDEOS });
  },
};
