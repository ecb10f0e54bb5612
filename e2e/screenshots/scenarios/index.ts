import { app } from "./app";
import { configure } from "./configure";
import { home } from "./home";
import { presets } from "./presets";
import { results } from "./results";
import { settings } from "./settings";
import { stats } from "./stats";
import { upgrade } from "./upgrade";
import { videoDetail } from "./videoDetail";

const SCENARIOS_BY_SCREEN = {
  app,
  configure,
  home,
  presets,
  results,
  settings,
  stats,
  upgrade,
  videoDetail,
};

/** Each is named "<screen>-<state>", such as "home-empty". */
export const SCENARIOS = Object.entries(SCENARIOS_BY_SCREEN).flatMap(
  ([screen, scenarios]) =>
    Object.entries(scenarios).map(([state, run]) => ({
      name: `${screen}-${state}`,
      run,
    })),
);
