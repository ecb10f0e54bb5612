import { common } from "./common";
import { configure } from "./configure";
import { detail } from "./detail";
import { errors } from "./errors";
import { home } from "./home";
import { notices } from "./notices";
import { notifications } from "./notifications";
import { presets } from "./presets";
import { results } from "./results";
import { settings } from "./settings";
import { states } from "./states";
import { stats } from "./stats";
import { units } from "./units";
import { upgrade } from "./upgrade";

export const en = {
  common,
  configure,
  detail,
  errors,
  home,
  notices,
  notifications,
  presets,
  results,
  settings,
  states,
  stats,
  units,
  upgrade,
};
