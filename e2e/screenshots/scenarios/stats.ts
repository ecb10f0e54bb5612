import type { Scenario } from "../createScenarioContext";

export const stats: Record<string, Scenario> = {};
