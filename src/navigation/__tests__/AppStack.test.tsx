import { describe, expect, it } from "vitest";

import { launchTestApp } from "../../../dev/testing/createTestApp";
import {
  actAndFlush,
  renderApp,
  renderTestApp,
} from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/screenQueries";

async function renderRunningBatch() {
  const app = await renderApp({ videos: ["beach.mp4"] });
  await app.startBatch();
  return app;
}

describe("the header", () => {
  it.each([
    ["Stats", "Back"],
    ["Upgrade", "Close"],
  ])("leaves %s with %s", async (routeName, buttonName) => {
    const app = await renderApp();
    await app.navigate(routeName);

    await pressButton(buttonName);

    expect(app.getRouteName()).toBe("Home");
  });
});

describe("the end of a run", () => {
  it("opens Results over Home", async () => {
    const app = await renderRunningBatch();

    await app.completeAllJobs();

    expect(app.getRouteName()).toBe("Results");
  });

  it("opens Results only once", async () => {
    const app = await renderRunningBatch();
    await app.completeAllJobs();

    await app.goBack();

    expect(app.getRouteName()).toBe("Home");
  });

  it("waits on another screen until the user returns to Home", async () => {
    const app = await renderRunningBatch();
    await app.navigate("Settings");

    await app.completeAllJobs();
    expect(app.getRouteName()).toBe("Settings");

    await app.goBack();
    expect(app.getRouteName()).toBe("Results");
  });

  it("does not open Results after Video Detail showed the outcome", async () => {
    const app = await renderRunningBatch();
    await app.navigate("VideoDetail", {
      videoId: app.getVideo("beach.mp4").id,
    });
    await app.completeAllJobs();

    await app.goBack();

    expect(app.getRouteName()).toBe("Home");
  });

  it("opens Results when the interface mounts afterwards", async () => {
    const unmountedApp = await launchTestApp();
    await unmountedApp.importVideos(["beach.mp4"]);
    await unmountedApp.startBatch();
    await unmountedApp.completeAllJobs();

    const app = await renderTestApp(unmountedApp);

    expect(app.getRouteName()).toBe("Results");
  });
});

describe("an opened notification", () => {
  it("opens Results over any screen", async () => {
    const app = await renderRunningBatch();
    await app.navigate("Settings");
    await app.completeAllJobs();

    await actAndFlush(app.services.notifications.openNotification);

    expect(app.getRouteName()).toBe("Results");
  });

  it("stays on Home when no finished batch exists", async () => {
    const app = await renderApp();

    await actAndFlush(app.services.notifications.openNotification);

    expect(app.getRouteName()).toBe("Home");
  });
});
