import type { TestVideo } from "../../../dev/testing/createTestApp";
import { VIDEO_ERROR_CODES } from "../../../src/types/errors";
import type { Scenario } from "../createScenarioContext";
import { LONG_NAME_VIDEOS, PHONE_VIDEOS } from "../scenarioVideos";

type Context = Parameters<Scenario>[0];

const FOUR_VIDEOS = PHONE_VIDEOS.slice(0, 4);
const THREE_VIDEOS = PHONE_VIDEOS.slice(0, 3);

const SMALL_VIDEO: TestVideo = {
  name: "Forwarded clip.mp4",
  metadata: {
    width: 848,
    height: 480,
    sizeBytes: 4_200_000,
    videoBitrateKbps: 430,
  },
};

/** Reports each job's fraction twice, far enough apart for a remaining time. */
async function reportProgress({ run, page }: Context, fractions: number[]) {
  for (const scale of [0, 1]) {
    await run(
      (app, fractions) =>
        app.services.encoder
          .getActiveJobs()
          .forEach((job, index) => job.reportProgress(fractions[index] ?? 0)),
      fractions.map((fraction) => fraction * scale),
    );
    await page.waitForTimeout(scale === 0 ? 3000 : 0);
  }
}

/** Finishes the run, and closes the Results screen that its end opens. */
async function finishRun({ run, press }: Context) {
  await run((app) => app.completeAllJobs());
  await press("common.close");
}

async function launchFinishedBatch(context: Context) {
  await context.launch({ videos: FOUR_VIDEOS });
  await context.run((app) => app.startBatch());
  await finishRun(context);
}

/** Presses the mouse on the row and drags it left, without releasing it. */
async function dragRow({ page, findText }: Context, name: string) {
  await findText(name).hover();
  const { x = 0, y = 0 } = (await findText(name).boundingBox()) ?? {};
  await page.mouse.move(x + 80, y + 8);
  await page.mouse.down();
  await page.mouse.move(x - 70, y + 8, { steps: 10 });
}

function createFailureScenario(startIndex: number): Scenario {
  const errorCodes = VIDEO_ERROR_CODES.slice(startIndex, startIndex + 3);

  return async ({ launch, run, press }) => {
    await launch({
      isPro: true,
      videos: PHONE_VIDEOS.slice(0, errorCodes.length),
    });
    await run(async (app, errorCodes) => {
      await app.startBatch();
      const jobs = app.services.encoder.getActiveJobs();
      errorCodes.forEach((errorCode, index) => jobs[index]?.fail(errorCode));
    }, errorCodes);
    await press("common.close");
  };
}

export const home: Record<string, Scenario> = {
  async empty({ launch }) {
    await launch();
  },

  async "add-menu"({ launch, press }) {
    await launch({ videos: THREE_VIDEOS });
    await press("home.actions.add");
  },

  async importing({ launch, run, press }) {
    await launch();
    await run((app) => {
      app.services.picker.nextSelection = new Promise(() => {});
    });
    await press("home.empty.photos");
  },

  async "loading-row"({ launch, run, importVideos }) {
    await launch({ videos: THREE_VIDEOS });
    await run((app) => app.services.mediaProbe.holdProbes());
    await importVideos(["IMG_4110.MOV"]);
  },

  async ready({ launch }) {
    await launch({ videos: PHONE_VIDEOS });
  },

  async "long-names"(context) {
    await context.launch({ isPro: true, videos: [...LONG_NAME_VIDEOS] });
    await context.run(async (app) => {
      await app.startBatch();
      const [firstJob, secondJob] = app.services.encoder.getActiveJobs();
      firstJob?.complete();
      secondJob?.fail("not_enough_storage");
    });
  },

  async "already-small"({ launch }) {
    await launch({ videos: [SMALL_VIDEO, ...THREE_VIDEOS] });
  },

  async "no-plan"({ launch, run }) {
    await launch({ videos: THREE_VIDEOS });
    await run((app) => app.applySettings({ presetId: null, targetSizeMB: 3 }));
  },

  async "no-hevc"({ launch, run }) {
    await launch({
      videos: THREE_VIDEOS,
      capabilities: { canEncodeHevc: false, canEncodeHdr: false },
    });
    await run((app) => app.applySettings({ presetId: null, codec: "hevc" }));
  },

  async running(context) {
    await context.launch({
      isPro: true,
      videos: [...PHONE_VIDEOS, "Concert.mov", "Birthday.mp4"],
    });
    await context.run(async (app) => {
      await app.startBatch();
      app.services.encoder.getJob("IMG_4021.MOV").complete();
    });
    await reportProgress(context, [0.18, 0.72, 0.31, 0.05]);
  },

  async "second-pass"({ launch, run }) {
    await launch({ videos: THREE_VIDEOS });
    await run(async (app) => {
      app.applySettings({ presetId: null, twoPass: true });
      await app.startBatch();
      app.services.encoder.getJob("IMG_4021.MOV").reportProgress(0.4, 2);
    });
  },

  "failures-1": createFailureScenario(0),
  "failures-2": createFailureScenario(3),
  "failures-3": createFailureScenario(6),
  "failures-4": createFailureScenario(9),

  async cancelled({ launch, press }) {
    await launch({ videos: THREE_VIDEOS });
    await press("home.actions.compress");
    await press("home.actions.cancelAll");
    await press("common.close");
  },

  done: launchFinishedBatch,

  async "compress-again"(context) {
    await launchFinishedBatch(context);
    await context.run((app) =>
      app.applySettings({ presetId: null, qualityLevel: "low" }),
    );
  },

  async "no-saving"(context) {
    await context.launch({ videos: [SMALL_VIDEO, ...THREE_VIDEOS] });
    await context.run(async (app) => {
      await app.startBatch();
      app.services.encoder.getActiveJobs()[0]?.complete({ sizeBytes: 4.4e6 });
    });
    await finishRun(context);
  },

  async saved(context) {
    await launchFinishedBatch(context);
    await context.run((app) => app.runtime.outputs.saveAllVideos());
  },

  async "lost-output-and-failed-reencode"(context) {
    await launchFinishedBatch(context);
    await context.run(async (app) => {
      const { id, output } = app.getVideo("IMG_4021.MOV");
      await app.services.fileStore.deletePath(output?.path ?? id);
      await app.runtime.outputs.saveVideo(id);
      await app.runtime.queue.retryVideo(app.getVideo("Mountain trail.mp4").id);
      app.services.encoder.getActiveJobs()[0]?.fail("not_enough_storage");
    });
    await context.press("common.close");
  },

  async swipe(context) {
    await context.launch({ videos: FOUR_VIDEOS });
    await dragRow(context, "Mountain trail.mp4");
  },

  async "remove-confirmation"(context) {
    await launchFinishedBatch(context);
    await dragRow(context, "Mountain trail.mp4");
    await context.page.mouse.up();
    await context.find("home.removeDialog.title").waitFor();
  },

  async interrupted({ launch, run, relaunch }) {
    await launch({ videos: THREE_VIDEOS });
    await run((app) => app.startBatch());
    await relaunch();
  },

  async "duplicate-toast"({ launch, importVideos }) {
    await launch({ videos: FOUR_VIDEOS });
    await importVideos(FOUR_VIDEOS.slice(0, 1));
  },

  async "limit-toast"({ launch }) {
    await launch({ videos: [...PHONE_VIDEOS, "Concert.mov", "Birthday.mp4"] });
  },

  async "full-list"({ launch, press }) {
    await launch({ videos: PHONE_VIDEOS });
    await press("home.actions.add");
  },

  async "access-denied"({ launch, run, press }) {
    await launch();
    await run((app) => {
      app.services.picker.failureCode = "access_denied";
    });
    await press("home.empty.photos");
  },

  async "clear-confirmation"(context) {
    await launchFinishedBatch(context);
    await context.press("home.list.clear");
  },
};
