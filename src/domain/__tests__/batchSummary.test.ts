import { expect, it } from "vitest";
import {
  createOutput,
  createSettings,
  createVideo,
  FULL_CAPABILITIES,
} from "../../../dev/fixtures";
import { summarizeVideo } from "../batchSummary";
import { applyTierLimits } from "../tierLimits";

function summarizeOutput(overrides) {
  return summarizeVideo(
    createVideo({ state: "done", output: createOutput(overrides) }),
    applyTierLimits(createSettings(), true),
    FULL_CAPABILITIES,
  );
}

it.each([
  [{ isSaved: false }, 1],
  [{ isSaved: true }, 0],
  [{ isSaved: false, path: null }, 0],
])("gives an output with %j an unsavedCount of %i", (output, expectedCount) => {
  expect(summarizeOutput(output).unsavedCount).toBe(expectedCount);
});

it.each([
  [{ isSaved: false }, 0],
  [{ isSaved: true }, 1],
])(
  "gives a smaller output with %j a replaceableCount of %i",
  (output, expectedCount) => {
    expect(summarizeOutput(output).replaceableCount).toBe(expectedCount);
  },
);
