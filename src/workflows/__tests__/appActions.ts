import type { FakeServicesOptions } from "../../../dev/fakes/createFakeServices";
import {
  createVideoNames,
  flushPromises,
  launchTestApp,
  type TestApp,
} from "../../../dev/testing/createTestApp";
import type { ErrorCode } from "../../types/errors";

export async function startRun(
  videoCount: number,
  options: FakeServicesOptions = { isPro: true },
) {
  const app = await launchTestApp(options);
  await app.importVideos(createVideoNames(videoCount));
  await app.startBatch();
  return app;
}

/** One video done, one compressing and one queued. */
export async function startPartialRun() {
  const app = await startRun(3, { isPro: false });
  app.services.encoder.getJob("clip-1.mp4").complete();
  await flushPromises();
  return app;
}

export async function failJob(app: TestApp, name: string, code: ErrorCode) {
  app.services.encoder.getJob(name).fail(code);
  await flushPromises();
}

export function relaunchApp(app: TestApp) {
  return launchTestApp(app.getRelaunchOptions());
}
