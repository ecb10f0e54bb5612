import { describe, expect, it } from "vitest";
import { createPlan, createSettings } from "../../../dev/fixtures";
import { getOutputFrameSize } from "../frameSize";
import { applyTierLimits } from "../tierLimits";

function getSize([width, height], overrides, isPro = true) {
  const settings = applyTierLimits(createSettings(overrides), isPro);
  const size = getOutputFrameSize({ width, height }, settings, Infinity);
  return [size.width, size.height];
}

describe("a custom bounding box of 1280x720", () => {
  it.each([
    ["landscape", [1920, 1080], [1280, 720]],
    ["portrait", [1080, 1920], [720, 1280]],
    ["square", [1080, 1080], [720, 720]],
    ["very wide", [3840, 400], [1280, 132]],
    ["4:3", [1440, 1920], [720, 960]],
    ["smaller", [640, 360], [640, 360]],
    ["odd", [161, 121], [160, 120]],
  ])("fits a %s source", (_shape, source, expected) => {
    expect(getSize(source, {})).toEqual(expected);
  });

  it("means the same when typed as 720x1280", () => {
    expect(getSize([1920, 1080], { width: 720, height: 1280 })).toEqual([
      1280, 720,
    ]);
  });
});

it("limits the long edge when only one custom value is set", () => {
  expect(getSize([1080, 1920], { width: 640, height: null })).toEqual([
    360, 640,
  ]);
});

describe("Auto Reduce", () => {
  it.each([
    [
      [3840, 2160],
      [960, 540],
    ],
    [
      [1920, 1080],
      [960, 540],
    ],
    [
      [2560, 1440],
      [1280, 720],
    ],
    [
      [720, 1280],
      [720, 1280],
    ],
  ])("halves %j to %j", (source, expected) => {
    expect(getSize(source, { resolutionMode: "auto" })).toEqual(expected);
  });
});

describe("Original", () => {
  const original = { resolutionMode: "original" };

  it("caps a 4K source at 1080p without Pro", () => {
    expect(getSize([2160, 3840], original, false)).toEqual([1080, 1920]);
  });

  it("caps an 8K source at 4K with Pro", () => {
    expect(getSize([7680, 4320], original)).toEqual([3840, 2160]);
  });
});

it.each([
  [90, [720, 1280]],
  [180, [1280, 720]],
  [270, [720, 1280]],
])("applies a rotation of %i degrees", (rotation, expected) => {
  expect(getSize([1920, 1080], { rotation })).toEqual(expected);
});

describe("allowDownscale", () => {
  it.each([
    [60, 720],
    [120, 540],
    [170, 480],
    [240, 360],
    [400, 240],
  ])("gives %i s in 14 MB a short edge of %i", (durationSec, shortEdge) => {
    const settings = { targetSizeMB: 14, audioKbps: 96, allowDownscale: true };
    expect(createPlan(settings, { durationSec }).height).toBe(shortEdge);
  });

  it("lets H.265 keep a larger frame on the same budget", () => {
    const settings = {
      targetSizeMB: 14,
      audioKbps: 96,
      allowDownscale: true,
      codec: "hevc",
    };
    expect(createPlan(settings, { durationSec: 120 }).height).toBe(720);
  });

  it("keeps the frame size when it is off", () => {
    expect(createPlan({ targetSizeMB: 14 }, { durationSec: 400 }).height).toBe(
      720,
    );
  });
});
