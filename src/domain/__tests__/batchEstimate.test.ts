import { describe, expect, it } from "vitest";

import {
  createMetadata,
  createPlan,
  createSettings,
  FULL_CAPABILITIES,
} from "../../../dev/fixtures";
import type { VideoMetadata } from "../../types/media";
import type { CompressionSettings } from "../../types/settings";
import { estimateBatch, isTargetUnreachable } from "../batchEstimate";
import { applyTierLimits } from "../tierLimits";

function estimateVideos(
  sources: (Partial<VideoMetadata> | null)[],
  settings: Partial<CompressionSettings> = {},
) {
  return estimateBatch(
    sources.map((source, index) => ({
      name: `clip-${index + 1}`,
      metadata: source && createMetadata(source),
    })),
    applyTierLimits(createSettings(settings), true),
    FULL_CAPABILITIES,
  );
}

const MIXED_DURATIONS = [10, 300, 600].map((durationSec) => ({ durationSec }));

describe("estimateBatch", () => {
  it("sums the plans of the videos that have metadata", () => {
    expect(estimateVideos([{}, null, {}])).toMatchObject({
      plannedCount: 2,
      sourceBytes: 200_000_000,
      estimatedBytes: 2 * createPlan().estimatedBytes,
    });
  });

  it("lists each output size once", () => {
    const { frameSizes } = estimateVideos([
      {},
      { width: 1080, height: 1920 },
      {},
    ]);
    expect(frameSizes).toEqual([
      { width: 1280, height: 720 },
      { width: 720, height: 1280 },
    ]);
  });

  it("names the videos that the target is too small for", () => {
    const estimate = estimateVideos(MIXED_DURATIONS, { targetSizeMB: 2 });
    expect(estimate.targetTooSmallNames).toEqual(["clip-2", "clip-3"]);
  });

  it("gives a minimum target that fits every video", () => {
    const { minimumTargetMB: targetSizeMB } = estimateVideos(MIXED_DURATIONS, {
      targetSizeMB: 2,
    });
    expect(estimateVideos(MIXED_DURATIONS, { targetSizeMB }).plannedCount).toBe(
      3,
    );
  });

  it("names the videos that end before the trim starts", () => {
    const estimate = estimateVideos(MIXED_DURATIONS, { trimStart: 20 });
    expect(estimate.outsideTrimNames).toEqual(["clip-1"]);
  });

  it("sums the limits when the target sets every bitrate", () => {
    expect(estimateVideos([{}, {}], { targetSizeMB: 10 }).limitBytes).toBe(2e7);
  });

  it("has no limit when a video stays far below the target", () => {
    const estimate = estimateVideos([{ durationSec: 2 }, {}], {
      targetSizeMB: 10,
    });
    expect(estimate.limitBytes).toBeNull();
  });

  it("counts the videos that are already small", () => {
    const smallSource = { videoBitrateKbps: 500, sizeBytes: 4_700_000 };
    expect(estimateVideos([smallSource, {}]).alreadySmallCount).toBe(1);
  });
});

describe("isTargetUnreachable", () => {
  it.each([
    [true, "no video fits", MIXED_DURATIONS, 0.1],
    [false, "one video fits", MIXED_DURATIONS, 2],
    [false, "the list is empty", [], 0.1],
  ])("is %s when %s", (expected, _condition, sources, targetSizeMB) => {
    expect(isTargetUnreachable(estimateVideos(sources, { targetSizeMB }))).toBe(
      expected,
    );
  });
});
