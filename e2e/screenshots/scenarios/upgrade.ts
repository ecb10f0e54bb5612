import type { Scenario } from "../createScenarioContext";

export const upgrade: Record<string, Scenario> = {};
