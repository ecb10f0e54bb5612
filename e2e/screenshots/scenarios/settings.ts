import type { Scenario } from "../createScenarioContext";

export const settings: Record<string, Scenario> = {};
