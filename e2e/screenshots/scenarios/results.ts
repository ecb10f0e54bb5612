import type { Scenario } from "../createScenarioContext";

export const results: Record<string, Scenario> = {};
