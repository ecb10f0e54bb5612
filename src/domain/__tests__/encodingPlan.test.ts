import { describe, expect, it } from "vitest";
import {
  createMetadata,
  createPlan,
  createSettings,
  FULL_CAPABILITIES,
} from "../../../dev/fixtures";
import { createEncodingPlan, getDisplayedVideoKbps } from "../encodingPlan";
import { isAlreadySmall } from "../sizeEstimate";
import { applyTierLimits } from "../tierLimits";

function getPlanResult(settings, source = {}) {
  return createEncodingPlan(
    createMetadata(source),
    applyTierLimits(createSettings(settings), true),
    FULL_CAPABILITIES,
  );
}

describe("automatic bitrate", () => {
  it.each([
    [{ qualityLevel: "low" }, 1300],
    [{ qualityLevel: "standard" }, 2200],
    [{ qualityLevel: "high" }, 5000],
    [{ codec: "hevc" }, 1430],
    [{ resolutionMode: "original" }, 4041],
    [{ fps: 24 }, 1967],
  ])("is right for %j", (settings, expectedKbps) => {
    expect(createPlan(settings).videoBitrateKbps).toBe(expectedKbps);
  });

  it("is at most 70% of the source's", () => {
    expect(createPlan({}, { videoBitrateKbps: 300 }).videoBitrateKbps).toBe(
      210,
    );
  });

  it("is at least 100 kbps", () => {
    expect(createPlan({}, { videoBitrateKbps: 9 }).videoBitrateKbps).toBe(100);
  });

  it("follows the formula when the source's bitrate is unknown", () => {
    expect(createPlan({}, { videoBitrateKbps: null }).videoBitrateKbps).toBe(
      2200,
    );
  });
});

it("uses a typed bitrate as typed, even above the source's", () => {
  expect(createPlan({ bitrateKbps: 20_000 }).videoBitrateKbps).toBe(20_000);
});

describe("target size", () => {
  it("shows the nominal bitrate", () => {
    expect(getDisplayedVideoKbps(createPlan({ targetSizeMB: 10 }))).toBe(1237);
  });

  it("requests 96% of the decimal limit", () => {
    expect(createPlan({ targetSizeMB: 10 })).toMatchObject({
      videoBitrateKbps: 1152,
      limitBytes: 10_000_000,
    });
  });

  it("gives the audio's share to video when audio is removed", () => {
    expect(
      createPlan({ targetSizeMB: 10, removeAudio: true }).videoBitrateKbps,
    ).toBe(1280);
  });

  it("gives no share to audio when the source has none", () => {
    expect(
      createPlan({ targetSizeMB: 10 }, { audio: null }).videoBitrateKbps,
    ).toBe(1280);
  });

  it("spreads the budget over the trimmed duration", () => {
    expect(createPlan({ targetSizeMB: 10, trimEnd: 30 }).videoBitrateKbps).toBe(
      2432,
    );
  });

  it("shows the high automatic bitrate when that is lower", () => {
    expect(getDisplayedVideoKbps(createPlan({ targetSizeMB: 500 }))).toBe(5000);
  });

  it("shows the source's bitrate when that is lower", () => {
    expect(
      getDisplayedVideoKbps(
        createPlan({ targetSizeMB: 10 }, { videoBitrateKbps: 800 }),
      ),
    ).toBe(800);
  });

  it("is too small when 96% of it leaves under 100 kbps", () => {
    expect(getPlanResult({ targetSizeMB: 1.7 })).toEqual({
      plan: null,
      errorCode: "target_too_small",
      minimumTargetMB: 1.8,
    });
  });
});

describe("trim", () => {
  it("sets the output's duration", () => {
    expect(createPlan({ trimStart: 2, trimEnd: 5 })).toMatchObject({
      trim: { startSec: 2, endSec: 5 },
      durationSec: 3,
    });
  });

  it("clamps an end past the video's end", () => {
    expect(createPlan({ trimStart: 50, trimEnd: 90 }).trim).toEqual({
      startSec: 50,
      endSec: 60,
    });
  });

  it("is dropped when it covers the whole video", () => {
    expect(createPlan({ trimStart: 0, trimEnd: 90 }).trim).toBeNull();
  });

  it.each([60, 61])("fails when it starts at %i s of 60", (trimStart) => {
    expect(getPlanResult({ trimStart }).errorCode).toBe("outside_trim_range");
  });

  it("fails when only audio remains after its start", () => {
    expect(
      getPlanResult({ trimStart: 50 }, { videoDurationSec: 40 }).errorCode,
    ).toBe("outside_trim_range");
  });

  it("plans no audio when the audio ends before its start", () => {
    const audio = { channelCount: 2, sampleRateHz: 48_000, durationSec: 10 };
    expect(createPlan({ trimStart: 20 }, { audio }).audio).toBeNull();
  });
});

it("lasts as long as the video track when longer audio is removed", () => {
  expect(
    createPlan({ removeAudio: true }, { videoDurationSec: 40 }).durationSec,
  ).toBe(40);
});

it.each([
  [120, 30, 30],
  [30, 24, 24],
  [null, 30, 30],
  [30.02, 30, null],
  [24, 60, null],
  [120, null, null],
])(
  "gives %s fps under a cap of %s a maxFps of %s",
  (sourceFps, fps, maxFps) => {
    expect(createPlan({ fps }, { fps: sourceFps }).maxFps).toBe(maxFps);
  },
);

describe("audio", () => {
  it.each([
    ["downmixes 5.1", [6, 48_000], {}, [2, 48_000, 128]],
    ["keeps mono", [1, 44_100], {}, [1, 44_100, 128]],
    ["lowers 96 kHz", [2, 96_000], {}, [2, 48_000, 128]],
    ["raises 12 kHz", [2, 12_000], {}, [2, 22_050, 128]],
    [
      "clamps the bitrate for mono",
      [1, 48_000],
      { audioKbps: 320 },
      [1, 48_000, 256],
    ],
    [
      "clamps the bitrate for 22.05 kHz",
      [1, 48_000],
      { sampleRateHz: 22_050 },
      [1, 22_050, 64],
    ],
  ])("%s", (_title, [channelCount, sampleRateHz], settings, expected) => {
    const { audio } = createPlan(settings, {
      audio: { channelCount, sampleRateHz, durationSec: 60 },
    });
    expect([audio.channelCount, audio.sampleRateHz, audio.bitrateKbps]).toEqual(
      expected,
    );
  });
});

describe("an HDR source", () => {
  const source = { hdrTransfer: "hlg" };

  it("stays HDR in H.265", () => {
    expect(createPlan({ codec: "hevc" }, source).hdrTransfer).toBe("hlg");
  });

  it("is tone-mapped in H.264", () => {
    expect(createPlan({ codec: "h264" }, source).hdrTransfer).toBeNull();
  });

  it("is tone-mapped when its color is adjusted", () => {
    expect(
      createPlan({ codec: "hevc", contrast: 1.1 }, source).hdrTransfer,
    ).toBeNull();
  });

  it("is tone-mapped when the device cannot encode HDR", () => {
    const capabilities = { canEncodeHevc: true, canEncodeHdr: false };
    expect(
      createPlan({ codec: "hevc" }, source, capabilities).hdrTransfer,
    ).toBeNull();
  });
});

it("uses H.264, at its bitrate, on a device without an H.265 encoder", () => {
  const capabilities = { canEncodeHevc: false, canEncodeHdr: false };
  expect(createPlan({ codec: "hevc" }, {}, capabilities)).toMatchObject({
    codec: "h264",
    videoBitrateKbps: 2200,
  });
});

it("keeps the capture date", () => {
  const captureDate = "2020-02-03T04:05:06.000Z";
  expect(createPlan({}, { captureDate }).captureDate).toBe(captureDate);
});

describe("color", () => {
  it("has no matrix when unchanged", () => {
    expect(createPlan().colorMatrix).toBeNull();
  });

  it("turns every channel into BT.709 luma at saturation 0", () => {
    const lumaRow = [0.2126, 0.7152, 0.0722, 0];
    expect(createPlan({ saturation: 0 }).colorMatrix).toEqual([
      lumaRow,
      lumaRow,
      lumaRow,
    ]);
  });

  it("pivots contrast on middle gray, then adds brightness", () => {
    expect(
      createPlan({ contrast: 2, brightness: 0.25 }).colorMatrix[0],
    ).toEqual([2, 0, 0, -0.25]);
  });
});

describe("estimate", () => {
  it("adds the container to both streams", () => {
    expect(createPlan().estimatedBytes).toBe(17_516_850);
  });

  it("is exact for a source over 4 GB", () => {
    const source = { sizeBytes: 60e9, durationSec: 3600, audio: null };
    expect(createPlan({ bitrateKbps: 20_000 }, source).estimatedBytes).toBe(
      9_001_297_500,
    );
  });

  it("flags 5 s of 720p at 300 kbps as already small", () => {
    const source = {
      width: 1280,
      height: 720,
      durationSec: 5,
      videoBitrateKbps: 300,
      sizeBytes: 190_000,
      audio: null,
    };
    expect(isAlreadySmall(createMetadata(source), createPlan({}, source))).toBe(
      true,
    );
  });

  it("does not flag a camera's clip as already small", () => {
    expect(isAlreadySmall(createMetadata(), createPlan())).toBe(false);
  });
});
