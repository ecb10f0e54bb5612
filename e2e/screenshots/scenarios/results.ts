import type { Scenario } from "../createScenarioContext";
import { PHONE_VIDEOS } from "../scenarioVideos";

const launchAllDone: Scenario = async ({ launch, run }) => {
  await launch({ videos: PHONE_VIDEOS });
  await run(async (app) => {
    await app.startBatch();
    await app.completeAllJobs();
  });
};

export const results: Record<string, Scenario> = {
  "all-done": launchAllDone,

  async mixed({ launch, run }) {
    await launch({ isPro: true, videos: PHONE_VIDEOS });
    await run(async (app) => {
      await app.startBatch();
      app.services.encoder.getJob("First snow.mp4").fail("not_enough_storage");
      app.runtime.queue.cancelVideo(app.getVideo("Night sky.mp4").id);
      await app.completeAllJobs();
    });
  },

  async "all-failed"({ launch, run }) {
    await launch({ isPro: true, videos: PHONE_VIDEOS.slice(0, 3) });
    await run(async (app) => {
      await app.startBatch();
      for (const job of app.services.encoder.getActiveJobs()) {
        job.fail("not_enough_storage");
      }
    });
  },

  async "skipped-output"({ launch, run }) {
    await launch({ videos: PHONE_VIDEOS });
    await run(async (app) => {
      await app.startBatch();
      app.services.encoder.getJob("IMG_4021.MOV").complete({ sizeBytes: 6e8 });
      await app.completeAllJobs();
    });
  },

  async saving(context) {
    await launchAllDone(context);
    await context.run(({ services: { photoLibrary }, stores }) => {
      stores.save.subscribe(({ saveAllReport }) => {
        if (saveAllReport?.savedCount === 2) {
          photoLibrary.saveDelay = new Promise(() => {});
        }
      });
    });
    await context.press("results.saveAll");
  },

  async saved(context) {
    await launchAllDone(context);
    await context.press("results.saveAll");
  },

  async "partly-saved"(context) {
    await launchAllDone(context);
    await context.run((app) => {
      const { id, output } = app.getVideo("First snow.mp4");
      return app.services.fileStore.deletePath(output?.path ?? id);
    });
    await context.press("results.saveAll");
  },

  async "access-denied"(context) {
    await launchAllDone(context);
    await context.run((app) => {
      app.services.photoLibrary.failureCode = "access_denied";
    });
    await context.press("results.saveAll");
  },

  async "new-batch-confirmation"(context) {
    await launchAllDone(context);
    await context.press("results.newBatch");
  },
};
