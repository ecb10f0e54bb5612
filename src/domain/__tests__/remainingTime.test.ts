import { expect, it } from "vitest";
import { startTimeEstimate, updateTimeEstimate } from "../remainingTime";

/** Ten seconds at 1% a second. */
function createSteadyEstimate() {
  let estimate = startTimeEstimate(0);
  for (let second = 1; second <= 10; second += 1) {
    estimate = updateTimeEstimate(estimate, second / 100, second * 1000);
  }
  return estimate;
}

it("gives no estimate in the first second", () => {
  expect(updateTimeEstimate(startTimeEstimate(0), 0.1, 500).etaSec).toBeNull();
});

it("is exact at a constant speed", () => {
  expect(createSteadyEstimate().etaSec).toBeCloseTo(90);
});

it("moves only slightly on a burst of progress", () => {
  expect(
    updateTimeEstimate(createSteadyEstimate(), 0.2, 10_250).etaSec,
  ).toBeGreaterThan(85);
});

it("does not count an hour of suspension as work", () => {
  expect(
    updateTimeEstimate(createSteadyEstimate(), 0.11, 3_600_000).etaSec,
  ).toBeLessThan(125);
});
