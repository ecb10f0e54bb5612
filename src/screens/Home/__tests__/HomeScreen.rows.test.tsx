import { screen } from "@testing-library/react-native";
import { beforeAll, describe, expect, it } from "vitest";

import { mockListLayout } from "../../../../dev/testing/mockListLayout";
import { actAndFlush, renderApp } from "../../../../dev/testing/renderApp";
import { getRow, withinRow } from "../../../../dev/testing/screenQueries";
import { en } from "../../../i18n/catalogs/en";
import { VIDEO_ERROR_CODES } from "../../../types/errors";

beforeAll(mockListLayout);

const NAME = "beach.mp4";

const getSummary = () => screen.getByTestId("batch-summary");

/** Ends the only job with `settleJob`, and returns from Results. */
async function finishRun(app, settleJob) {
  await actAndFlush(() => settleJob(app.services.encoder.getJob(NAME)));
  await app.goBack();
}

async function renderFinishedVideo(settleJob) {
  const app = await renderApp({ videos: [NAME] });
  await app.startBatch();
  await finishRun(app, settleJob);
  return app;
}

const renderDoneVideo = (sizeBytes = 20e6) =>
  renderFinishedVideo((job) => job.complete({ sizeBytes }));

describe("before a run", () => {
  it("estimates each video and the batch", async () => {
    await renderApp({ videos: [NAME, "snow.mp4"] });

    expect(getRow(NAME)).toHaveTextContent(/≈ 17.5 MB after/);
    expect(getSummary()).toHaveTextContent(
      /2 of 5 videos≈ 82% smaller200 MB≈ 35 MB/,
    );
  });

  it("updates the estimate when the settings change", async () => {
    const app = await renderApp({ videos: [NAME] });

    await app.applySettings({ bitrateKbps: 1000, removeAudio: true });

    expect(getRow(NAME)).toHaveTextContent(/≈ 7.52 MB after/);
  });

  it("marks a video that is already small", async () => {
    const metadata = { sizeBytes: 4e6, videoBitrateKbps: 400 };

    await renderApp({ videos: [{ name: NAME, metadata }] });

    expect(getRow(NAME)).toHaveTextContent(/Already small/);
  });

  it.each([
    [{ targetSizeMB: 1 }, /Target too small.*needs at least [\d.]+ MB/],
    [{ trimStart: 90 }, /Outside trim range.*earlier start/],
  ])("warns when %o gives no plan", async (settings, expectedText) => {
    const app = await renderApp({ isPro: true, videos: [NAME] });

    await app.applySettings(settings);

    expect(getRow(NAME)).toHaveTextContent(expectedText);
  });

  it("describes the settings", async () => {
    await renderApp({ videos: [NAME] });

    expect(getSummary()).toHaveTextContent(/Social chat · H.264 · up to 720p/);
  });

  it("says that H.264 replaces H.265 on a device without its encoder", async () => {
    const capabilities = { canEncodeHevc: false, canEncodeHdr: false };
    const app = await renderApp({ capabilities, videos: [NAME] });

    await app.applySettings({ codec: "hevc" });

    expect(getSummary()).toHaveTextContent(/· H.264 ·.*can't make H.265/);
  });
});

describe("a failed row", () => {
  it.each(VIDEO_ERROR_CODES)("explains %s", async (errorCode) => {
    await renderFinishedVideo((job) => job.fail(errorCode));

    const { title, hint } = en.errors.video[errorCode];
    expect(withinRow(NAME).getByText(title)).toBeOnTheScreen();
    expect(withinRow(NAME).getByText(hint)).toBeOnTheScreen();
  });
});

describe("a done row", () => {
  it("shows the size, the ratio and the saving", async () => {
    await renderDoneVideo();

    expect(getRow(NAME)).toHaveTextContent(/20 MB · 5.0:1 · 80 MB saved/);
  });

  it("replaces the summary's estimate with the measured size", async () => {
    await renderDoneVideo();

    expect(screen.getByLabelText("From 100 MB to 20 MB")).toBeOnTheScreen();
  });

  it("recommends the original when the output is larger", async () => {
    await renderDoneVideo(120e6);

    expect(getRow(NAME)).toHaveTextContent(/No saving — keep original/);
  });

  it("shows that the output is in Photos", async () => {
    const app = await renderDoneVideo();

    await actAndFlush(app.runtime.outputs.saveAllVideos);

    expect(getRow(NAME)).toHaveTextContent(/Saved to Photos/);
  });

  it("offers Retry for a lost output", async () => {
    const app = await renderDoneVideo();
    await app.services.fileStore.deletePath(app.getVideo(NAME).output.path);

    await actAndFlush(app.runtime.outputs.saveAllVideos);

    expect(getRow(NAME)).toHaveTextContent(/Compressed copy is gone/);
    expect(withinRow(NAME).getByLabelText(`Retry ${NAME}`)).toBeOnTheScreen();
  });

  it("stops asking for a missing source once it is added again", async () => {
    const app = await renderDoneVideo();
    const { id, sourcePath } = app.getVideo(NAME);
    await app.services.fileStore.deletePath(sourcePath);
    await actAndFlush(() => app.runtime.queue.retryVideo(id));
    await finishRun(app, (job) => job.fail("source_missing"));

    await app.importVideos([NAME]);

    expect(getRow(NAME)).not.toHaveTextContent(/Add the video again/);
  });

  it("keeps its figures beside the cause of a failed re-encode", async () => {
    const app = await renderDoneVideo();
    await actAndFlush(() =>
      app.runtime.queue.retryVideo(app.getVideo(NAME).id),
    );

    await finishRun(app, (job) => job.fail("not_enough_storage"));

    expect(getRow(NAME)).toHaveTextContent(
      /80 MB saved.*Couldn't compress again: Not enough storage/,
    );
  });
});
