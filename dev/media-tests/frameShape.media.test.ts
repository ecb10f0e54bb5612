import { describe, expect, it } from "vitest";
import { writeRotationMatrix } from "../samples/writeRotationMatrix";
import {
  generateVideo,
  TONE_SOURCE,
  UPRIGHT_CORNERS,
} from "./support/generateVideo";
import { readClockTimesSec, readCornerMarks } from "./support/inspectVideo";
import { compressVideo } from "./support/launchMediaApp";

const ROTATED_CORNERS = {
  90: {
    topLeft: "blue",
    topRight: "red",
    bottomLeft: "yellow",
    bottomRight: "lime",
  },
  180: {
    topLeft: "yellow",
    topRight: "blue",
    bottomLeft: "lime",
    bottomRight: "red",
  },
  270: {
    topLeft: "lime",
    topRight: "yellow",
    bottomLeft: "red",
    bottomRight: "blue",
  },
};

async function compressFrameOfSize(size, settings) {
  const sourcePath = await generateVideo({ size, durationSec: 0.1 });
  const { video } = await compressVideo(sourcePath, settings);
  return `${video.width}x${video.height}`;
}

describe("resolution", () => {
  it.for([
    ["1080x1920", "720x1280"],
    ["1080x1080", "720x720"],
    ["2560x320", "1280x160"],
    ["320x180", "320x180"],
  ])("fits %s into the 720p limit as %s", async ([size, expectedSize]) => {
    expect(await compressFrameOfSize(size)).toBe(expectedSize);
  });

  it("keeps 4K at Original with Pro", async () => {
    expect(
      await compressFrameOfSize("3840x2160", { resolutionMode: "original" }),
    ).toBe("3840x2160");
  });

  it("halves 1080p with Auto Reduce", async () => {
    expect(
      await compressFrameOfSize("1920x1080", { resolutionMode: "auto" }),
    ).toBe("960x540");
  });

  it("fits a custom box of another shape without cropping or padding", async () => {
    const output = await compressVideo(await generateVideo(), {
      width: 160,
      height: 160,
    });

    expect(output.video).toMatchObject({ width: 160, height: 90 });
    expect(await readCornerMarks(output.path)).toEqual(UPRIGHT_CORNERS);
  });

  it("makes odd dimensions even", async () => {
    const sourcePath = await generateVideo({
      filters: ["scale=321:181,setsar=1,format=yuv444p"],
    });

    const { video } = await compressVideo(sourcePath);

    expect(video).toMatchObject({
      width: 320,
      height: 180,
      pix_fmt: "yuv420p",
    });
  });

  it("stretches non-square pixels to the same display aspect ratio", async () => {
    const sourcePath = await generateVideo({
      size: "240x180",
      filters: ["setsar=4/3"],
    });

    const { video } = await compressVideo(sourcePath);

    expect(video).toMatchObject({
      width: 320,
      height: 180,
      sample_aspect_ratio: "1:1",
    });
  });
});

describe.for([
  [90, { width: 180, height: 320 }],
  [180, { width: 320, height: 180 }],
  [270, { width: 180, height: 320 }],
])("a rotation of %i degrees", ([rotation, expectedSize]) => {
  it("in the source's metadata gives an upright output", async () => {
    const sourcePath = await generateVideo();
    await writeRotationMatrix(sourcePath, rotation);

    const output = await compressVideo(sourcePath);

    expect(output.item.metadata).toMatchObject(expectedSize);
    expect(output.video).toMatchObject(expectedSize);
    expect(await readCornerMarks(output.path)).toEqual(
      ROTATED_CORNERS[rotation],
    );
  });

  it("in the settings turns the picture clockwise", async () => {
    const output = await compressVideo(await generateVideo(), { rotation });

    expect(output.video).toMatchObject(expectedSize);
    expect(await readCornerMarks(output.path)).toEqual(
      ROTATED_CORNERS[rotation],
    );
  });
});

it("adds the user's rotation to the source's", async () => {
  const sourcePath = await generateVideo();
  await writeRotationMatrix(sourcePath, 90);

  const output = await compressVideo(sourcePath, { rotation: 90 });

  expect(await readCornerMarks(output.path)).toEqual(ROTATED_CORNERS[180]);
});

it("acceptance check 8: a trim of 2-5 s and 90 degrees give 3 s, portrait and uncropped", async () => {
  const sourcePath = await generateVideo({
    durationSec: 10,
    audioSources: [TONE_SOURCE],
  });

  const output = await compressVideo(sourcePath, {
    trimStart: 2,
    trimEnd: 5,
    rotation: 90,
  });

  const clockTimesSec = await readClockTimesSec(output.path);
  expect(output.durationSec).toBeCloseTo(3, 1);
  expect(Math.abs(clockTimesSec[0] - 2)).toBeLessThan(0.15);
  expect(Math.abs(clockTimesSec.at(-1) - 5)).toBeLessThan(0.15);
  expect(output.video).toMatchObject({ width: 180, height: 320 });
  expect(await readCornerMarks(output.path)).toEqual(ROTATED_CORNERS[90]);
});
