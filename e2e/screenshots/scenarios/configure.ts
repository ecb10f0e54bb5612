import type { Scenario } from "../createScenarioContext";

export const configure: Record<string, Scenario> = {};
