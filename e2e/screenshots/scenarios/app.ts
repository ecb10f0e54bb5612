import type { Scenario } from "../createScenarioContext";

export const app: Record<string, Scenario> = {
  async launchError({ launch }) {
    await launch({
      beforeLaunch: (app) => {
        app.services.storage.isRejectingReads = true;
      },
    });
  },
};
