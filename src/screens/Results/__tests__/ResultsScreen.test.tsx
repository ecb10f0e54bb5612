import { screen } from "@testing-library/react-native";
import { beforeAll, describe, expect, it } from "vitest";

import {
  createVideoNames,
  launchTestApp,
} from "../../../../dev/testing/createTestApp";
import { mockListLayout } from "../../../../dev/testing/mockListLayout";
import {
  actAndFlush,
  renderApp,
  renderTestApp,
} from "../../../../dev/testing/renderApp";
import { pressButton } from "../../../../dev/testing/screenQueries";

beforeAll(mockListLayout);

/** Runs videos of 100 MB, each to an output size in bytes or to an error code. */
async function renderResults(outcomes) {
  const videos = createVideoNames(outcomes.length);
  const app = await renderApp({ isPro: true, videos });
  await app.startBatch();
  for (const [index, outcome] of outcomes.entries()) {
    const name = videos[index];
    await actAndFlush(() => {
      const job = app.services.encoder.getJob(name);
      if (outcome === "cancelled") {
        app.runtime.queue.cancelVideo(app.getVideo(name).id);
      } else if (typeof outcome === "string") {
        job.fail(outcome);
      } else {
        job.complete({ sizeBytes: outcome });
      }
    });
  }
  return app;
}

const pressSaveAll = () => pressButton("Save all to Photos");

describe("the outcome", () => {
  it("appears at the end of a run, with the space saved", async () => {
    await renderResults([20e6, 30e6]);

    expect(screen.getByText("150 MB")).toBeOnTheScreen();
    expect(screen.getByText("75% smaller")).toBeOnTheScreen();
  });

  it("appears when the notification is opened", async () => {
    const app = await renderResults([20e6]);
    await pressButton("Close");

    await actAndFlush(app.services.notifications.openNotification);

    expect(screen.getByLabelText("Done: 1")).toBeOnTheScreen();
  });

  it("counts done, failed and cancelled videos", async () => {
    await renderResults([20e6, 20e6, "encoder_failed", "cancelled"]);

    expect(screen.getByLabelText("Done: 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Failed: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Cancelled: 1")).toBeOnTheScreen();
  });

  it("lists a failed video first, with its cause", async () => {
    await renderResults([20e6, "not_enough_storage"]);

    expect(screen.getAllByTestId("queue-row")[0]).toHaveTextContent(
      /clip-2.mp4.*Not enough storage/,
    );
  });

  it("opens Video Detail from a done video's row", async () => {
    const app = await renderResults([20e6]);

    await pressButton("clip-1.mp4");

    expect(app.getRouteName()).toBe("VideoDetail");
  });

  it("offers nothing to save when every video failed", async () => {
    await renderResults(["encoder_failed"]);

    expect(screen.getByText("No videos compressed")).toBeOnTheScreen();
    expect(screen.queryByText("Save all to Photos")).toBeNull();
  });

  it("mounts fewer than 30 rows for 2,000 failures", async () => {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos(createVideoNames(2000));
    app.applySettings({ trimStart: 90 });
    await app.startBatch();

    await renderTestApp(app);

    expect(screen.getByLabelText("Failed: 2,000")).toBeOnTheScreen();
    expect(screen.getAllByTestId("queue-row").length).toBeLessThan(30);
  });
});

describe("Save all", () => {
  it("saves each output and is not offered again", async () => {
    const app = await renderResults([20e6, 20e6]);

    await pressSaveAll();

    expect(app.services.photoLibrary.savedUris).toHaveLength(2);
    expect(screen.getByText("2 videos saved to Photos")).toBeOnTheScreen();
    expect(screen.queryByText("Save all to Photos")).toBeNull();
  });

  it("shows its progress and blocks New batch", async () => {
    const app = await renderResults([20e6, 20e6]);
    app.services.photoLibrary.saveDelay = new Promise(() => {});

    await pressSaveAll();

    expect(screen.getByText("Saving 1 of 2")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New batch" })).toBeDisabled();
  });

  it("acceptance check 10: reports Saved 4 of 5 and lists the missing output", async () => {
    const app = await renderResults(Array(5).fill(20e6));
    const { path } = app.getVideo("clip-3.mp4").output;
    await app.services.fileStore.deletePath(path);

    await pressSaveAll();

    expect(screen.getByText("Saved 4 of 5")).toBeOnTheScreen();
    expect(screen.getByTestId("save-failure")).toHaveTextContent(
      /clip-3.mp4.*no longer on this phone/,
    );
  });

  it("is not offered again when the only unsaved output is lost", async () => {
    const app = await renderResults([20e6, 20e6]);
    const { path } = app.getVideo("clip-2.mp4").output;
    await app.services.fileStore.deletePath(path);

    await pressSaveAll();

    expect(screen.queryByText("Save all to Photos")).toBeNull();
    expect(screen.getByText("Retry failed")).toBeOnTheScreen();
  });

  it("lists many failures a page at a time", async () => {
    const app = await renderResults(Array(12).fill(20e6));
    app.services.photoLibrary.failureCode = "not_enough_storage";

    await pressSaveAll();
    expect(screen.getAllByTestId("save-failure")).toHaveLength(10);

    await pressButton("Show more");
    expect(screen.getAllByTestId("save-failure")).toHaveLength(12);
  });

  it("explains that it skips an output that is not smaller", async () => {
    await renderResults([20e6, 120e6]);

    expect(screen.getByText("1 video didn't get smaller")).toBeOnTheScreen();
  });

  it("offers the system settings when access is denied", async () => {
    const app = await renderResults([20e6]);
    app.services.photoLibrary.failureCode = "access_denied";
    await pressSaveAll();

    await pressButton("Open Settings");

    expect(app.services.device.openedSettingsCount).toBe(1);
  });
});

describe("the note on originals", () => {
  it("does not mention deleting before anything is saved", async () => {
    await renderResults([20e6]);

    expect(screen.getByText("Your originals are untouched.")).toBeTruthy();
    expect(screen.queryByText(/delete/)).toBeNull();
  });

  it("does not count a saved output that is larger than its original", async () => {
    const app = await renderResults([20e6, 120e6]);
    await pressSaveAll();

    await actAndFlush(() =>
      app.runtime.outputs.saveVideo(app.getVideo("clip-2.mp4").id),
    );

    expect(screen.getByText(/original of the 1 video/)).toBeOnTheScreen();
  });

  it("warns that a trimmed copy does not replace its original", async () => {
    const app = await renderApp({ isPro: true, videos: ["beach.mp4"] });
    await app.applySettings({ trimEnd: 5 });
    await app.startBatch();
    await app.completeAllJobs();

    await pressSaveAll();

    expect(screen.getByText(/A trimmed copy has only part/)).toBeOnTheScreen();
  });

  it("mentions deleting only for the saved videos", async () => {
    await renderResults([20e6, 20e6, "encoder_failed"]);

    await pressSaveAll();

    expect(
      screen.getByText(/delete the originals of the 2 videos saved to Photos/),
    ).toBeOnTheScreen();
  });
});

describe("retry", () => {
  it("returns to Home and runs every failed video", async () => {
    const app = await renderResults([20e6, "interrupted", "interrupted"]);

    await pressButton("Retry failed");

    expect(app.getRouteName()).toBe("Home");
    expect(app.getStates()).toEqual(["done", "compressing", "compressing"]);
  });

  it("returns to Home and runs one video from its row", async () => {
    const app = await renderResults(["interrupted", "interrupted"]);

    await pressButton("Retry clip-2.mp4");

    expect(app.getRouteName()).toBe("Home");
    expect(app.getStates()).toEqual(["failed", "compressing"]);
  });
});

describe("New batch", () => {
  it("waits for confirmation while an output is unsaved", async () => {
    const app = await renderResults([20e6]);

    await pressButton("New batch");
    expect(app.getStates()).toEqual(["done"]);

    await pressButton("Clear and start");
    expect(app.getStates()).toEqual([]);
  });

  it("returns to an empty Home once everything is saved", async () => {
    await renderResults([20e6]);
    await pressSaveAll();

    await pressButton("New batch");

    expect(screen.getByText("Add videos to start")).toBeOnTheScreen();
  });
});
