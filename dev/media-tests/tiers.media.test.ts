import { describe, expect, it } from "vitest";
import { waitForRunEnd } from "../node/runtimeActions";
import {
  generateVideo,
  TONE_SOURCE,
  UPRIGHT_CORNERS,
} from "./support/generateVideo";
import { readCenterColor, readCornerMarks } from "./support/inspectVideo";
import { compressVideo, launchMediaApp } from "./support/launchMediaApp";

const PRO_SETTINGS = {
  trimStart: 0.5,
  trimEnd: 1.5,
  rotation: 90,
  brightness: 0.2,
  contrast: 0.9,
  saturation: 0.8,
  sampleRateHz: 22_050,
};

function generateSource(name) {
  return generateVideo({ name, durationSec: 2, audioSources: [TONE_SOURCE] });
}

/** Everything that a Pro setting changes. */
async function describeOutput({ path, video, audioTracks }) {
  const [red] = await readCenterColor(path);
  return {
    size: `${video.width}x${video.height}`,
    durationSec: Math.round(video.duration),
    sampleRateHz: audioTracks[0].sample_rate,
    corners: await readCornerMarks(path),
    isBrightened: red > 50,
  };
}

const UNEDITED_OUTPUT = {
  size: "320x180",
  durationSec: 2,
  sampleRateHz: 48_000,
  corners: UPRIGHT_CORNERS,
  isBrightened: false,
};

it("gives the first and the last video of a batch the same settings", async () => {
  const app = await launchMediaApp();
  const paths = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((number) => generateSource(`clip-${number}.mp4`)),
  );

  const videos = await app.compressFiles(paths, PRO_SETTINGS);

  const first = await describeOutput(await app.inspectOutput(videos[0]));
  const last = await describeOutput(await app.inspectOutput(videos[5]));
  expect(first).toMatchObject({
    size: "180x320",
    durationSec: 1,
    sampleRateHz: 22_050,
    isBrightened: true,
  });
  expect(last).toEqual(first);
});

describe("a free user", () => {
  it("gets no trim, rotation, color or sample rate from stored settings", async () => {
    const output = await compressVideo(await generateSource(), PRO_SETTINGS, {
      isPro: false,
    });

    expect(await describeOutput(output)).toEqual(UNEDITED_OUTPUT);
  });

  it("gets no Pro result from a retry after Pro was revoked", async () => {
    const app = await launchMediaApp();
    const [{ id }] = await app.compressFiles(
      [await generateSource()],
      PRO_SETTINGS,
    );
    app.services.billing.revoke();

    await app.runtime.queue.retryVideo(id);
    await waitForRunEnd(app.runtime);

    const output = await app.inspectOutput(app.getVideos()[0]);
    expect(await describeOutput(output)).toEqual(UNEDITED_OUTPUT);
  });

  it.for([
    ["Original", { resolutionMode: "original" }],
    ["a custom 4K size", { width: 3840, height: 2160 }],
  ])("gets 1080p from a 4K source at %s", async ([, settings]) => {
    const sourcePath = await generateVideo({
      size: "2160x3840",
      durationSec: 0.1,
    });

    const { video } = await compressVideo(sourcePath, settings, {
      isPro: false,
    });

    expect(video).toMatchObject({ width: 1080, height: 1920 });
  });
});
