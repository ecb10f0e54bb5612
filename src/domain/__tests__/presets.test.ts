import { expect, it } from "vitest";
import { createPlan } from "../../../dev/fixtures";
import { findPresetNameIssue } from "../presetName";
import { getPresetSettings } from "../presets";

const SOURCE_4K_60 = {
  width: 3840,
  height: 2160,
  fps: 60,
  videoBitrateKbps: 60_000,
};

it.each([
  ["socialChat", ["h264", 720, 30, 2200, null, 128, false]],
  ["messaging", ["h264", 720, 30, 1952, 16e6, 96, false]],
  ["email", ["h264", 720, 30, 1696, 14e6, 96, false]],
  ["photoSharing", ["h264", 1080, 30, 9185, null, 128, false]],
  ["spaceSaving", ["hevc", 720, 30, 845, null, 64, true]],
  ["hdArchive", ["hevc", 2160, 60, 23_882, null, 192, true]],
])("plans a minute of 4K at 60 fps with the %s preset", (id, expected) => {
  const plan = createPlan(getPresetSettings(id), SOURCE_4K_60);
  expect([
    plan.codec,
    plan.height,
    plan.fps,
    plan.videoBitrateKbps,
    plan.limitBytes,
    plan.audio.bitrateKbps,
    plan.keepLocation,
  ]).toEqual(expected);
});

it.each([
  ["", "empty"],
  ["x".repeat(30), null],
  ["x".repeat(31), "tooLong"],
  ["🎬".repeat(30), null],
  ["Holiday", "duplicate"],
])("finds the issue of the preset name %j", (name, issue) => {
  expect(findPresetNameIssue(name, ["Holiday"])).toBe(issue);
});
