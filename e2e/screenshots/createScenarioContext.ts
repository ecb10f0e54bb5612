import type { JSHandle, Page } from "playwright-core";

import type { FakeServicesOptions } from "../../dev/fakes/createFakeServices";
import type { ScriptedApp } from "../../dev/preview/scripted/createScriptedApp";
import { toDeviceLocale } from "../../dev/preview/toDeviceLocale";
import type { TestVideo } from "../../dev/testing/createTestApp";
import type { Language } from "../../src/types/preferences";
import { createControls } from "../harness/createControls";

interface LaunchOptions extends Pick<
  FakeServicesOptions,
  "isPro" | "capabilities"
> {
  /** Imported after the launch. */
  videos?: TestVideo[];
  /** Runs in the page, to prepare the fakes. */
  beforeLaunch?: (app: ScriptedApp) => unknown;
}

type ScenarioContext = ReturnType<typeof createScenarioContext>;

/** Brings the app into one state. The screenshot is taken when it resolves. */
export type Scenario = (context: ScenarioContext) => Promise<unknown>;

export function createScenarioContext(page: Page, language: Language) {
  let appHandle: JSHandle<ScriptedApp> | undefined;

  function getAppHandle(): JSHandle<ScriptedApp> {
    if (!appHandle) {
      throw new Error("The scenario has not called launch()");
    }
    return appHandle;
  }

  /** Runs `action` in the page. It cannot read outer variables: pass them as `argument`. */
  const run: JSHandle<ScriptedApp>["evaluate"] = (
    action: string,
    argument?: unknown,
  ) => getAppHandle().evaluate(action, argument);

  async function renderApp() {
    await run((app) => window.scriptedPreview.renderApp(app));
    await page.waitForFunction(
      (app) => !app.services.device.isSplashVisible,
      getAppHandle(),
    );
  }

  const importVideos = (videos: TestVideo[]) =>
    run((app, videos) => app.importVideos(videos), videos);

  return {
    ...createControls(page, language),
    run,
    importVideos,

    async launch({ videos, beforeLaunch, ...options }: LaunchOptions = {}) {
      await page.waitForFunction(() => "scriptedPreview" in window);
      appHandle = await page.evaluateHandle(
        (options) => window.scriptedPreview.createApp(options),
        { ...options, locales: [toDeviceLocale(language)] },
      );
      if (beforeLaunch) {
        await run(beforeLaunch);
      }
      await renderApp();
      if (videos) {
        await importVideos(videos);
      }
    },

    /** Kills the app and launches it again over the same storage. */
    async relaunch() {
      appHandle = await getAppHandle().evaluateHandle((app) =>
        window.scriptedPreview.createApp(app.getRelaunchOptions()),
      );
      await renderApp();
    },
  };
}
