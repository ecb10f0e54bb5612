import type { Scenario } from "../createScenarioContext";

const openFilledStats: Scenario = async ({ launch, navigate, run }) => {
  await launch();
  await run((app) =>
    app.stores.stats.setState({
      stats: { totalVideos: 142, totalBytesSaved: 18.6e9, period: 0 },
    }),
  );
  await navigate("Stats");
};

export const stats: Record<string, Scenario> = {
  async zero({ launch, navigate }) {
    await launch();
    await navigate("Stats");
  },

  filled: openFilledStats,

  async resetConfirmation(context) {
    await openFilledStats(context);
    await context.press("stats.reset");
  },
};
