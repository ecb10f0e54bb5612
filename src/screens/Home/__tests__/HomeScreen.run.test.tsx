import { screen } from "@testing-library/react-native";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import {
  createTestApp,
  createVideoNames,
  launchTestApp,
} from "../../../../dev/testing/createTestApp";
import { mockListLayout } from "../../../../dev/testing/mockListLayout";
import {
  actAndFlush,
  renderApp,
  renderTestApp,
} from "../../../../dev/testing/renderApp";
import {
  getRow,
  pressButton,
  withinRow,
} from "../../../../dev/testing/screenQueries";

beforeAll(mockListLayout);

const getSummary = () => screen.getByTestId("batch-summary");

async function renderRunningBatch(videoCount, options = {}) {
  const videos = createVideoNames(videoCount);
  const app = await renderApp({ videos, ...options });
  await pressButton("Compress");
  return app;
}

const reportProgress = (app, name, ...progress) =>
  actAndFlush(() =>
    app.services.encoder.getJob(name).reportProgress(...progress),
  );

describe("Compress", () => {
  it.each([
    [3, 3],
    [6, 4],
  ])(
    "acceptance check 5: with %i videos and Pro, %i compress and each bar advances",
    async (videoCount, expectedActiveCount) => {
      const app = await renderRunningBatch(videoCount, { isPro: true });
      expect(screen.getAllByText("Compressing")).toHaveLength(
        expectedActiveCount,
      );

      for (const name of createVideoNames(expectedActiveCount)) {
        for (const percent of [20, 70]) {
          await reportProgress(app, name, percent / 100);
          expect(
            withinRow(name).getByRole("progressbar"),
          ).toHaveAccessibilityValue({ now: percent });
        }
      }
    },
  );

  it("acceptance check 7: finishes in the background and sends one notification", async () => {
    const app = await renderRunningBatch(3);

    await actAndFlush(() => app.services.device.setForeground(false));
    await app.completeAllJobs();

    expect(app.getStates()).toEqual(["done", "done", "done"]);
    expect(app.services.notifications.sent).toEqual([
      { title: "Compression finished", message: "3 done" },
    ]);
  });

  it("disables Configure during the run", async () => {
    await renderRunningBatch(1);

    expect(screen.getByRole("button", { name: "Configure" })).toBeDisabled();
  });

  it("stays disabled when the only video is unreadable", async () => {
    await renderApp({ videos: [{ name: "notes.mp4", metadata: null }] });

    expect(screen.getByRole("button", { name: "Compress" })).toBeDisabled();
  });
});

describe("progress", () => {
  it("shows the percentage and the time left in the row", async () => {
    const app = await renderRunningBatch(1);
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => vi.useRealTimers());
    await reportProgress(app, "clip-1.mp4", 0);

    vi.setSystemTime(Date.now() + 4000);
    await reportProgress(app, "clip-1.mp4", 0.25);

    expect(getRow("clip-1.mp4")).toHaveTextContent(/25%12 s left/);
  });

  it("names the second pass", async () => {
    const app = await renderRunningBatch(1);

    await reportProgress(app, "clip-1.mp4", 0.1, 2);

    expect(getRow("clip-1.mp4")).toHaveTextContent(/Second pass/);
  });

  it("counts the done videos and their saving in the summary", async () => {
    const app = await renderRunningBatch(2);

    await actAndFlush(() =>
      app.services.encoder.getJob("clip-1.mp4").complete({ sizeBytes: 20e6 }),
    );

    expect(getSummary()).toHaveTextContent(/1 of 2 done.*80 MB saved so far/);
  });

  it("leaves an earlier run's saving out of the summary", async () => {
    const app = await renderRunningBatch(1);
    await app.completeAllJobs();
    await pressButton("Close");
    await app.importVideos(["beach.mp4"]);

    await pressButton("Compress");

    expect(getSummary()).not.toHaveTextContent(/saved so far/);
  });

  it("renders only the video's own row and the summary again", async () => {
    const app = await renderRunningBatch(6, { isPro: true });
    await reportProgress(app, "clip-1.mp4", 0.1);
    const getHostElements = (root) =>
      root.findAll(({ type }) => typeof type === "string");
    // An element gets a new props object whenever its parent renders.
    const previousProps = new Set(
      getHostElements(screen.root).map(({ props }) => props),
    );

    await reportProgress(app, "clip-2.mp4", 0.5);

    const countRendered = (root) =>
      getHostElements(root).filter(({ props }) => !previousProps.has(props))
        .length;
    const rowCount = countRendered(getRow("clip-2.mp4"));
    expect(rowCount).toBeGreaterThan(0);
    expect(countRendered(screen.root)).toBe(
      rowCount + countRendered(getSummary()),
    );
  });

  it.each([
    ["continuous", "granted", "We'll tell you when it's done."],
    ["continuous", "denied", "Compression keeps going."],
    ["bestEffort", "granted", "it may pause until you're back."],
    ["foregroundOnly", "granted", "Keep Slimreel open until it's done."],
  ])(
    "with %s background time and notifications %s, says: %s",
    async (backgroundMode, permission, expectedHint) => {
      const app = await renderApp({ videos: ["beach.mp4"] });
      app.services.backgroundTask.grantedMode = backgroundMode;
      app.services.notifications.promptAnswer = permission;

      await pressButton("Compress");

      expect(getSummary()).toHaveTextContent(expectedHint, { exact: false });
    },
  );
});

describe("cancel and retry", () => {
  it("cancels one video and continues with the next", async () => {
    const app = await renderRunningBatch(2);

    await pressButton("Cancel clip-1.mp4");

    expect(app.getStates()).toEqual(["cancelled", "compressing"]);
  });

  it("cancels every video with Cancel all", async () => {
    const app = await renderRunningBatch(2);

    await pressButton("Cancel all");

    expect(app.getStates()).toEqual(["cancelled", "cancelled"]);
  });

  it("queues a cancelled video again on Retry", async () => {
    const app = await renderRunningBatch(2);
    await pressButton("Cancel clip-1.mp4");

    await pressButton("Retry clip-1.mp4");

    expect(app.getStates()).toEqual(["queued", "compressing"]);
  });

  it("acceptance check 6: Retry encodes only the failed video", async () => {
    const app = await renderRunningBatch(3);
    const { encoder } = app.services;
    await actAndFlush(() => encoder.getJob("clip-1.mp4").fail("interrupted"));
    await app.completeAllJobs();
    await app.goBack();
    const getDoneOutputs = () =>
      ["clip-2.mp4", "clip-3.mp4"].map((name) => app.getVideo(name).output);
    const expectedOutputs = getDoneOutputs();

    await pressButton("Retry clip-1.mp4");
    await app.completeAllJobs();

    expect(encoder.startedJobs.slice(3)).toMatchObject([
      { name: "clip-1.mp4" },
    ]);
    expect(app.getStates()).toEqual(["done", "done", "done"]);
    expect(getDoneOutputs()).toEqual(expectedOutputs);
  });

  it("says that a retried file is still unreadable", async () => {
    await renderApp({ videos: [{ name: "broken.mp4", metadata: null }] });

    await pressButton("Retry broken.mp4");

    expect(screen.getByText("1 video still can't be read")).toBeOnTheScreen();
  });

  it("resumes a run that the system killed", async () => {
    const killedApp = await launchTestApp();
    await killedApp.importVideos(createVideoNames(2));
    await killedApp.startBatch();
    const app = await renderTestApp(
      createTestApp(killedApp.getRelaunchOptions()),
    );
    expect(screen.getByText(/closed with 2 videos left/)).toBeOnTheScreen();

    await pressButton("Resume");

    expect(app.getStates()).toEqual(["compressing", "queued"]);
  });
});

describe("after a run", () => {
  async function renderFinishedBatch() {
    const app = await renderRunningBatch(1);
    await app.completeAllJobs();
    await app.goBack();
    return app;
  }

  it("opens Results from the main button", async () => {
    const app = await renderFinishedBatch();

    await pressButton("Results");

    expect(app.getRouteName()).toBe("Results");
  });

  it("opens Results from the summary", async () => {
    const app = await renderFinishedBatch();

    await pressButton("See results");

    expect(app.getRouteName()).toBe("Results");
  });

  it("offers Compress again once the settings differ", async () => {
    const app = await renderFinishedBatch();
    await app.applySettings({ qualityLevel: "low" });

    await pressButton("Compress again");

    expect(app.getStates()).toEqual(["compressing"]);
  });
});
