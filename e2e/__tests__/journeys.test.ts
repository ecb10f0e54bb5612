import { stat } from "node:fs/promises";
import { expect, test } from "vitest";

import { getSamplePath } from "../../dev/samples/getSamplePath";
import { SAMPLES, TRUNCATED_FILE_NAME } from "../../dev/samples/sampleVideos";
import { downloadVideo, selectFiles } from "../harness/fileTransfers";
import { launchPreview } from "../harness/launchPreview";

async function launchWithFiles(...fileNames) {
  const app = await launchPreview({ mode: "app" });
  await selectFiles(app.find("home.empty.files"), fileNames.map(getSamplePath));
  await app.find("states.ready").waitFor();
  return app;
}

async function applyPreset({ press }, presetId) {
  await press("home.actions.configure");
  await press(`presets.names.${presetId}`);
  await press("configure.apply");
}

/** Resolves when Results opens. */
async function compressBatch({ find, press }) {
  await press("home.actions.compress");
  await find("results.newBatch").waitFor();
}

/** Collects every value that a row's bar shows, since polling can miss a fast encode. */
function recordRowPercentages({ page }) {
  return page.evaluateHandle(() => {
    const percentages = [];
    new MutationObserver(() => {
      const bar = document.querySelector(
        "[data-testid=queue-row] [role=progressbar]",
      );
      percentages.push(Number(bar?.getAttribute("aria-valuenow") ?? 0));
    }).observe(document.body, {
      subtree: true,
      attributeFilter: ["aria-valuenow"],
    });
    return percentages;
  });
}

test("compresses a picked H.264 file to a smaller MP4, with live progress", async () => {
  const { fileName } = SAMPLES.sunset;
  const source = await stat(getSamplePath(fileName));
  const app = await launchWithFiles(fileName);
  const percentagesHandle = await recordRowPercentages(app);

  await compressBatch(app);
  const output = await downloadVideo(app.find("results.saveAll"));

  const percentages = await percentagesHandle.jsonValue();
  expect(percentages.some((value) => value > 0 && value < 100)).toBe(true);
  expect(output).toMatchObject({ fileName: "sunset_slim.mp4", codec: "avc" });
  expect(output.sizeBytes).toBeLessThan(source.size);
});

test("loads both players after Configure, Compress and Results, without console problems", async () => {
  const app = await launchWithFiles(SAMPLES.beach.fileName);

  await applyPreset(app, "email");
  await compressBatch(app);
  await app.pressRow(SAMPLES.beach.fileName);

  // A player shows its full screen button once it has loaded.
  await app.find("detail.fullscreen.original").waitFor();
  await app.find("detail.fullscreen.output").waitFor();
  expect(app.consoleProblems).toEqual([]);
});

test("trims and rotates after a purchase from a locked control", async () => {
  const app = await launchWithFiles(SAMPLES.sunset.fileName);
  await app.press("home.actions.configure");
  await app.press("configure.lockedControl", {
    name: app.translate("configure.trim.label"),
  });
  await app.press("upgrade.buy", { price: "$4.99" });
  await app.press("upgrade.continue");

  await app.findField("configure.fieldNames.trimStart").fill("2");
  await app.findField("configure.fieldNames.trimEnd").fill("5");
  await app.press("configure.rotation.degrees", { value: 90 });
  await app.press("configure.apply");
  await compressBatch(app);

  expect(await downloadVideo(app.find("results.saveAll"))).toMatchObject({
    width: 720,
    height: 1280,
    durationSec: expect.closeTo(3, 1),
  });
});

test.each([
  ["email", "Location removed"],
  ["spaceSaving", "Location kept"],
])("reports for the %s preset: %s", async (presetId, expectedText) => {
  const app = await launchWithFiles(SAMPLES.trail.fileName);
  await applyPreset(app, presetId);
  await compressBatch(app);

  await app.pressRow(SAMPLES.trail.fileName);

  expect(await app.page.getByText(/^Location /).textContent()).toBe(
    expectedText,
  );
});

test("fails only the row of a truncated file", async () => {
  const app = await launchWithFiles(
    TRUNCATED_FILE_NAME,
    SAMPLES.night.fileName,
  );

  await compressBatch(app);

  const rows = app.page.getByTestId("queue-row").filter({ visible: true });
  await rows.nth(1).waitFor();
  expect(await rows.allTextContents()).toEqual([
    expect.stringMatching(/truncated\.mp4.*Unreadable file/),
    expect.stringMatching(/night\.mp4.*Done/),
  ]);
});
