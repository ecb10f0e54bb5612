import { describe, expect, it } from "vitest";
import { generateVideo, UPRIGHT_CORNERS } from "./support/generateVideo";
import {
  getColorDistance,
  readCenterColor,
  readCornerMarks,
} from "./support/inspectVideo";
import { compressVideo } from "./support/launchMediaApp";

const SOURCE_COLOR = [160, 110, 80];
const FILL_FILTER = "format=rgb24,lutrgb=160:110:80";

function generateSdrVideo({ matrix = "bt709", range = "tv" } = {}) {
  return generateVideo({
    durationSec: 0.2,
    filters: [
      FILL_FILTER,
      `scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`,
      `setparams=colorspace=${matrix}:range=${range}`,
    ],
  });
}

/** SOURCE_COLOR as BT.2020 Y'CbCr with a reference white of 203 nits, computed with zimg. */
const HDR_CODE_VALUES = {
  "arib-std-b67": "y=432:u=454:v=562",
  smpte2084: "y=416:u=478:v=537",
};

function generateHdrVideo(transfer) {
  return generateVideo({
    durationSec: 0.2,
    filters: [
      `format=yuv420p10le,lutyuv=${HDR_CODE_VALUES[transfer]}`,
      `setparams=color_trc=${transfer}:color_primaries=bt2020:colorspace=bt2020nc:range=tv`,
    ],
    outputArguments: ["-c:v", "libx265"],
  });
}

async function measureColorError(path, expectedColor) {
  return getColorDistance(await readCenterColor(path), expectedColor);
}

describe("color adjustment", () => {
  it.for([
    [{}, SOURCE_COLOR],
    [{ brightness: 0.2 }, [211, 161, 131]],
    [{ brightness: -0.2 }, [109, 59, 29]],
    [{ contrast: 2 }, [192, 92, 32]],
    [{ contrast: 0 }, [128, 128, 128]],
    [{ saturation: 0 }, [118, 118, 118]],
    [{ saturation: 2 }, [202, 102, 42]],
    [{ brightness: 0.1, contrast: 2, saturation: 2 }, [255, 101, 0]],
  ])("with %j gives %j", async ([settings, expectedColor]) => {
    const output = await compressVideo(await generateSdrVideo(), settings);

    expect(
      await measureColorError(output.path, expectedColor),
    ).toBeLessThanOrEqual(6);
  });

  it("is applied uncropped when the resolution also changes", async () => {
    const sourcePath = await generateVideo({ size: "640x360" });

    const output = await compressVideo(sourcePath, {
      width: 320,
      height: 180,
      brightness: 0.15,
    });

    const expectedColor = (await readCenterColor(sourcePath)).map(
      (value) => value + 0.15 * 255,
    );
    expect(output.video).toMatchObject({ width: 320, height: 180 });
    expect(await readCornerMarks(output.path)).toEqual(UPRIGHT_CORNERS);
    expect(
      await measureColorError(output.path, expectedColor),
    ).toBeLessThanOrEqual(6);
  });
});

describe("SDR sources", () => {
  it.for([{ range: "pc" }, { matrix: "smpte170m" }])(
    "keep their color with %j",
    async (format) => {
      const output = await compressVideo(await generateSdrVideo(format));

      expect(output.video).toMatchObject({
        pix_fmt: "yuv420p",
        color_range: "tv",
      });
      expect(
        await measureColorError(output.path, SOURCE_COLOR),
      ).toBeLessThanOrEqual(3);
    },
  );

  it("are tagged BT.709 when untagged HD becomes small", async () => {
    const sourcePath = await generateVideo({
      size: "1280x720",
      durationSec: 0.1,
    });

    const { video } = await compressVideo(sourcePath, {
      width: 320,
      height: 180,
    });

    expect(video.color_space).toBe("bt709");
  });
});

describe.for([
  ["HLG", "arib-std-b67"],
  ["PQ", "smpte2084"],
])("a 10-bit %s source", ([, transfer]) => {
  const SDR_FORMAT = {
    pix_fmt: "yuv420p",
    color_space: "bt709",
    color_primaries: "bt709",
    color_transfer: "bt709",
  };

  it("is tone-mapped for H.264 and is not washed out", async () => {
    const output = await compressVideo(await generateHdrVideo(transfer));

    expect(output.video).toMatchObject(SDR_FORMAT);
    expect(
      await measureColorError(output.path, SOURCE_COLOR),
    ).toBeLessThanOrEqual(8);
  });

  it("stays HDR in H.265", async () => {
    const { video } = await compressVideo(await generateHdrVideo(transfer), {
      codec: "hevc",
    });

    expect(video).toMatchObject({
      pix_fmt: "yuv420p10le",
      color_space: "bt2020nc",
      color_primaries: "bt2020",
      color_transfer: transfer,
    });
  });

  it("is tone-mapped before a color adjustment in H.265", async () => {
    const output = await compressVideo(await generateHdrVideo(transfer), {
      codec: "hevc",
      saturation: 0,
    });

    expect(output.video).toMatchObject(SDR_FORMAT);
    expect(
      await measureColorError(output.path, [118, 118, 118]),
    ).toBeLessThanOrEqual(8);
  });
});
