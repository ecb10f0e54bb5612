import type { Scenario } from "../createScenarioContext";

const openFilledStats: Scenario = async ({ launch, press, run }) => {
  await launch();
  await run((app) =>
    app.stores.stats.setState({
      stats: { totalVideos: 142, totalBytesSaved: 18.6e9, period: 0 },
    }),
  );
  await press("home.openStats");
};

export const stats: Record<string, Scenario> = {
  async zero({ launch, press }) {
    await launch();
    await press("home.openStats");
  },

  filled: openFilledStats,

  async resetConfirmation(context) {
    await openFilledStats(context);
    await context.press("stats.reset");
  },
};
