import type { Scenario } from "../createScenarioContext";

export const videoDetail: Record<string, Scenario> = {};
