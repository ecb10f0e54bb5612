import { expect, it } from "vitest";
import { createMetadata, createPlan } from "../../../dev/fixtures";
import { canUseCompressorLibrary } from "../compressorLibrary";

function canUseLibrary(settings, source, activeJobCount = 0) {
  return canUseCompressorLibrary(
    createPlan(settings, source),
    createMetadata(source),
    activeJobCount,
  );
}

it.each([
  ["the default preset on a 1080p SDR video", {}, {}],
  ["a portrait video", {}, { width: 1080, height: 1920 }],
  ["60 fps capped at 30", {}, { fps: 60 }],
  ["29.97 fps", {}, { fps: 29.97 }],
  ["removed audio", { removeAudio: true, audioKbps: 64 }, {}],
  ["a required sample rate of 44.1 kHz", { sampleRateHz: 44_100 }, {}],
  ["a location that is kept", { keepLocation: true }, { hasLocation: true }],
])("accepts %s", (_, settings, source) => {
  expect(canUseLibrary(settings, source)).toBe(true);
});

it.each([
  ["H.265", { codec: "hevc" }, {}],
  ["two-pass", { twoPass: true }, {}],
  ["a trim", { trimStart: 2 }, {}],
  ["a rotation", { rotation: 180 }, {}],
  ["a color change", { saturation: 0 }, {}],
  ["an HDR source", {}, { hdrTransfer: "hlg" }],
  ["a location that must be removed", {}, { hasLocation: true }],
  ["an output at 60 fps", { fps: null }, { fps: 60 }],
  ["a source at 24 fps", {}, { fps: 24 }],
  ["an unknown frame rate", {}, { fps: null }],
  ["another audio bitrate", { audioKbps: 96 }, {}],
  ["a required sample rate of 48 kHz", { sampleRateHz: 48_000 }, {}],
  [
    "mono audio",
    {},
    { audio: { channelCount: 1, sampleRateHz: 48_000, durationSec: 60 } },
  ],
  ["audio that outlasts the video", {}, { videoDurationSec: 55 }],
  ["a video longer than 30 minutes", {}, { durationSec: 1801 }],
])("refuses %s", (_, settings, source) => {
  expect(canUseLibrary(settings, source)).toBe(false);
});

it("refuses a frame size that the library would round differently", () => {
  const plan = { ...createPlan(), width: 1280, height: 718 };

  expect(canUseCompressorLibrary(plan, createMetadata(), 0)).toBe(false);
});

it("refuses while another job runs", () => {
  expect(canUseLibrary({}, {}, 1)).toBe(false);
});
