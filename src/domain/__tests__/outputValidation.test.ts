import { expect, it } from "vitest";
import { createOutputMetadata, createPlan } from "../../../dev/fixtures";
import { findOutputMismatch } from "../outputValidation";

function findMismatch(overrides, plan = createPlan()) {
  return findOutputMismatch(plan, createOutputMetadata(plan, overrides));
}

it.each([
  ["an exact output", {}],
  ["an edge aligned to 16 pixels", { height: 734 }],
  ["AAC padding at the end", { durationSec: 60.1 }],
])("accepts %s", (_title, overrides) => {
  expect(findMismatch(overrides)).toBeNull();
});

it("accepts audio that outlasts the video, as in its source", () => {
  const plan = createPlan({}, { videoDurationSec: 20 });
  expect(
    findMismatch({ durationSec: 60, videoDurationSec: 20 }, plan),
  ).toBeNull();
});

it.each([
  ["another codec", { videoCodec: "hevc" }, /videoCodec/],
  ["a missing audio track", { audio: null }, /audio/],
  ["a smaller frame", { width: 640, height: 360 }, /width/],
  ["swapped dimensions", { width: 720, height: 1280 }, /width/],
  [
    "half the duration",
    { durationSec: 30, videoDurationSec: 30 },
    /durationSec/,
  ],
  [
    "half the video under whole audio",
    { videoDurationSec: 30 },
    /videoDurationSec/,
  ],
  ["a location that should be removed", { hasLocation: true }, /hasLocation/],
])("rejects %s", (_title, overrides, expected) => {
  expect(findMismatch(overrides)).toMatch(expected);
});

it("rejects audio that should be removed", () => {
  const audio = { channelCount: 2, sampleRateHz: 48_000, durationSec: 60 };
  expect(findMismatch({ audio }, createPlan({ removeAudio: true }))).toMatch(
    /audio/,
  );
});
