import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";

import { createSettings } from "../../dev/fixtures";
import { getSamplePath } from "../../dev/samples/getSamplePath";
import { SAMPLES, TRUNCATED_FILE_NAME } from "../../dev/samples/sampleVideos";
import { launchPreview } from "../harness/launchPreview";

async function launchWithFile(fileName) {
  const { page, find } = await launchPreview({ mode: "app" });
  // A file dialog needs a user gesture.
  await find("common.appName").click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.evaluate(() => {
      void window.browserApp.runtime.importer.pickAndImportVideos("files");
    }),
  ]);
  await fileChooser.setFiles(getSamplePath(fileName));
  await waitForState(page, ["ready", "failed"]);
  return page;
}

async function waitForState(page, states) {
  await page.waitForFunction(
    (states) => {
      const videos = window.browserApp?.runtime.stores.videos.getState();
      return states.includes(videos?.getVideos()[0]?.state);
    },
    states,
    { timeout: 0 },
  );
}

const getVideo = (page) =>
  page.evaluate(
    () => window.browserApp.runtime.stores.videos.getState().getVideos()[0],
  );

async function compressVideo(page, overrides = {}) {
  await page.evaluate((settings) => {
    const { stores, queue } = window.browserApp.runtime;
    stores.batch.getState().applySettings(settings);
    void queue.startBatch();
  }, createSettings(overrides));
  await waitForState(page, ["done", "failed"]);
  return getVideo(page);
}

test("compresses a picked H.264 file to a smaller MP4 download", async () => {
  const page = await launchWithFile(SAMPLES.beach.fileName);
  const video = await compressVideo(page);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.evaluate(({ path }) => {
      const { photoLibrary, fileStore } = window.browserApp.runtime.services;
      return photoLibrary.saveVideo(fileStore.getUri(path));
    }, video.output),
  ]);

  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe("beach_slim.mp4");
  expect(bytes.toString("ascii", 4, 8)).toBe("ftyp");
  expect(bytes.length).toBe(video.output.metadata.sizeBytes);
  expect(bytes.length).toBeLessThan(video.metadata.sizeBytes);
});

test("reports progress while it encodes", async () => {
  const page = await launchWithFile(SAMPLES.sunset.fileName);
  const fractionsHandle = await page.evaluateHandle(() => {
    const { progress, videos } = window.browserApp.runtime.stores;
    const [videoId] = videos.getState().videoIds;
    const fractions = [];
    progress.subscribe((state) =>
      fractions.push(state.progressByVideoId[videoId]?.fraction),
    );
    return fractions;
  });

  await compressVideo(page);

  const fractions = await fractionsHandle.jsonValue();
  expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
});

test("trims and rotates in one pass", async () => {
  const page = await launchWithFile(SAMPLES.sunset.fileName);
  await page.evaluate(() => window.browserApp.fakes.billing.grant());

  const { output } = await compressVideo(page, {
    trimStart: 2,
    trimEnd: 5,
    rotation: 90,
  });

  expect(output.metadata).toMatchObject({ width: 720, height: 1280 });
  expect(output.metadata.videoDurationSec).toBeCloseTo(3, 1);
});

test.each([true, false])("follows keepLocation %s", async (keepLocation) => {
  const page = await launchWithFile(SAMPLES.trail.fileName);

  const { output } = await compressVideo(page, { keepLocation });

  expect(output.metadata.hasLocation).toBe(keepLocation);
});

test("fails a truncated file as unreadable", async () => {
  const page = await launchWithFile(TRUNCATED_FILE_NAME);

  expect((await getVideo(page)).errorCode).toBe("unreadable_file");
});

test("treats a reload as a cleared cache", async () => {
  const page = await launchWithFile(SAMPLES.night.fileName);

  await page.reload();
  await waitForState(page, ["ready"]);

  expect((await compressVideo(page)).errorCode).toBe("source_missing");
});
