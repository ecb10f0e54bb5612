import type { SaveErrorCode } from "../../../src/types/errors";
import type { VideoMetadata } from "../../../src/types/media";
import type { CompressionSettings } from "../../../src/types/settings";
import type { Scenario } from "../createScenarioContext";
import { LONG_NAME_VIDEOS } from "../scenarioVideos";

const NAME = "IMG_4107.MOV";

const PORTRAIT_SOURCE: Partial<VideoMetadata> = {
  width: 2160,
  height: 3840,
  durationSec: 46,
  videoCodec: "hevc",
  hasLocation: true,
};
const LANDSCAPE_SOURCE = { ...PORTRAIT_SOURCE, width: 3840, height: 2160 };

interface DetailOptions {
  source?: Partial<VideoMetadata> | null;
  settings?: Partial<CompressionSettings>;
  /** How far the compression gets. A number is the size of its output. */
  stage: "ready" | "compressing" | number;
}

function createDetailScenario({
  source = PORTRAIT_SOURCE,
  settings = {},
  stage,
}: DetailOptions): Scenario {
  return async ({ launch, pressRow, run }) => {
    await launch({ isPro: true, videos: [{ name: NAME, metadata: source }] });
    await run((app, settings) => app.applySettings(settings), settings);
    await pressRow(NAME);
    if (stage !== "ready") {
      await run((app) => app.startBatch());
    }
    if (typeof stage === "number") {
      await run((app, sizeBytes) => app.completeAllJobs({ sizeBytes }), stage);
    }
  };
}

const openCompressing = createDetailScenario({ stage: "compressing" });
const openDone = createDetailScenario({ stage: 20e6 });

function createSaveScenario(failureCode: SaveErrorCode | null): Scenario {
  return async (context) => {
    await openDone(context);
    await context.run((app, code) => {
      app.services.photoLibrary.failureCode = code;
    }, failureCode);
    await context.press("detail.save");
  };
}

const reopenDetail: Scenario = async ({ press, pressRow }) => {
  await press("common.back");
  await pressRow(NAME);
};

export const videoDetail: Record<string, Scenario> = {
  beforeCompression: createDetailScenario({ stage: "ready" }),
  beforeCompressionLandscape: createDetailScenario({
    source: LANDSCAPE_SOURCE,
    stage: "ready",
  }),
  unreadable: createDetailScenario({ source: null, stage: "ready" }),
  donePortrait: openDone,
  doneLandscape: createDetailScenario({
    source: { ...LANDSCAPE_SOURCE, hdrTransfer: "hlg" },
    stage: 20e6,
  }),
  noSaving: createDetailScenario({ stage: 108e6 }),
  saved: createSaveScenario(null),
  saveFailed: createSaveScenario("not_enough_storage"),
  accessDenied: createSaveScenario("access_denied"),

  async longName({ launch, pressRow }) {
    const [name] = LONG_NAME_VIDEOS;
    await launch({ videos: [name] });
    await pressRow(name);
  },

  async compressing(context) {
    await openCompressing(context);
    await context.run(
      (app, name) => app.services.encoder.getJob(name).reportProgress(0.38),
      NAME,
    );
  },

  async failed(context) {
    await openCompressing(context);
    await context.run(
      (app, name) =>
        app.services.encoder.getJob(name).fail("not_enough_storage"),
      NAME,
    );
  },

  async failedReencode(context) {
    await openDone(context);
    await context.press("common.retry");
    await context.find("common.cancel").waitFor();
    await context.run(
      (app, name) => app.services.encoder.getJob(name).fail("encoder_failed"),
      NAME,
    );
  },

  async cannotLoad(context) {
    await openDone(context);
    await context.run(
      (app, name) =>
        app.services.fileStore.deletePath(app.getVideo(name).sourcePath),
      NAME,
    );
    await reopenDetail(context);
  },

  async outputRemoved(context) {
    await openDone(context);
    await context.run((app) =>
      app.stores.preferences
        .getState()
        .updatePreferences({ deleteOutputAfterSave: true }),
    );
    await context.press("detail.save");
  },

  async outputLost(context) {
    await openDone(context);
    await context.run(
      (app, name) =>
        app.services.fileStore.deletePath(`${app.getVideo(name).output?.path}`),
      NAME,
    );
    await reopenDetail(context);
  },

  async saving(context) {
    await openDone(context);
    await context.run((app) => {
      app.services.photoLibrary.saveDelay = new Promise(() => {});
    });
    await context.press("detail.save");
  },
};
