import fc from "fast-check";
import { expect, it } from "vitest";
import { createMetadata, createSettings } from "../../../dev/fixtures";
import { createEncodingPlan } from "../encodingPlan";
import { applyTierLimits } from "../tierLimits";

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const edgeArbitrary = fc.integer({ min: 16, max: 8192 });
const customEdgeArbitrary = fc.option(fc.integer({ min: 64, max: 5000 }));

const caseArbitrary = fc.record({
  isPro: fc.boolean(),
  capabilities: fc.record({
    canEncodeHevc: fc.boolean(),
    canEncodeHdr: fc.boolean(),
  }),
  source: fc
    .record({
      width: edgeArbitrary,
      height: edgeArbitrary,
      durationSec: fc
        .integer({ min: 1, max: 72_000 })
        .map((tenths) => tenths / 10),
      fps: fc.option(createNumber(0.5, 240)),
      videoBitrateKbps: fc.option(createNumber(1, 200_000)),
    })
    .map(createMetadata),
  settings: fc
    .record({
      codec: fc.constantFrom("h264", "hevc"),
      resolutionMode: fc.constantFrom("original", "auto", "custom"),
      width: customEdgeArbitrary,
      height: customEdgeArbitrary,
      qualityLevel: fc.constantFrom("low", "standard", "high"),
      targetSizeMB: fc.option(
        fc.integer({ min: 1, max: 5000 }).map((tenths) => tenths / 10),
        { freq: 2 },
      ),
      allowDownscale: fc.boolean(),
      fps: fc.constantFrom(null, 24, 25, 30, 60),
      removeAudio: fc.boolean(),
      audioKbps: fc.integer({ min: 64, max: 320 }),
      sampleRateHz: fc.constantFrom(null, 22_050, 44_100, 48_000),
      trimStart: fc.option(fc.integer({ min: 0, max: 100 }), { freq: 2 }),
      trimEnd: fc.option(fc.integer({ min: 101, max: 9000 }), { freq: 2 }),
      rotation: fc.constantFrom(0, 90, 180, 270),
    })
    .map(createSettings),
});

function getPlanResult({ source, settings, isPro, capabilities }) {
  return createEncodingPlan(
    source,
    applyTierLimits(settings, isPro),
    capabilities,
  );
}

function assertProperty(check) {
  fc.assert(fc.property(caseArbitrary, check), {
    seed: 20_270_110,
    numRuns: 1000,
  });
}

/** `check` receives the plan's size in the source's orientation. */
function assertForEveryPlan(check) {
  assertProperty((input) => {
    const { plan } = getPlanResult(input);
    fc.pre(plan !== null);
    const [width, height] =
      plan.rotation % 180 === 0
        ? [plan.width, plan.height]
        : [plan.height, plan.width];
    check({ ...input, plan, width, height });
  });
}

it("gives even, positive dimensions", () => {
  assertForEveryPlan(({ width, height }) => {
    expect([width % 2, height % 2, Math.min(width, height) > 0]).toEqual([
      0,
      0,
      true,
    ]);
  });
});

it("never upscales", () => {
  assertForEveryPlan(({ source, width, height }) => {
    expect(width).toBeLessThanOrEqual(source.width);
    expect(height).toBeLessThanOrEqual(source.height);
  });
});

it("stays within the tier's cap", () => {
  assertForEveryPlan(({ isPro, width, height }) => {
    expect(Math.max(width, height)).toBeLessThanOrEqual(isPro ? 3840 : 1920);
    expect(Math.min(width, height)).toBeLessThanOrEqual(isPro ? 2160 : 1080);
  });
});

it("keeps the aspect ratio, to within 2 pixels on each edge", () => {
  assertForEveryPlan(({ source, width, height }) => {
    expect(width / (height + 2)).toBeLessThanOrEqual(
      (source.width / source.height) * (width === 2 ? Infinity : 1),
    );
    expect(height / (width + 2)).toBeLessThanOrEqual(
      (source.height / source.width) * (height === 2 ? Infinity : 1),
    );
  });
});

it("requests no more bytes than the limit", () => {
  assertForEveryPlan(({ plan }) => {
    const totalKbps = plan.videoBitrateKbps + (plan.audio?.bitrateKbps ?? 0);
    expect(totalKbps * 125 * plan.durationSec).toBeLessThanOrEqual(
      plan.limitBytes ?? Infinity,
    );
  });
});

it("states a minimum target that gives a plan", () => {
  assertProperty((input) => {
    const { errorCode, minimumTargetMB } = getPlanResult(input);
    fc.pre(errorCode === "target_too_small");
    const settings = { ...input.settings, targetSizeMB: minimumTargetMB };
    expect(getPlanResult({ ...input, settings }).errorCode).toBeNull();
  });
});
