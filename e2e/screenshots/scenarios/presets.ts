import type { Scenario } from "../createScenarioContext";

export const presets: Record<string, Scenario> = {};
