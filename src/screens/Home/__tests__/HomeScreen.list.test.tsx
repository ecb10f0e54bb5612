import { fireEvent, screen } from "@testing-library/react-native";
import { beforeAll, describe, expect, it } from "vitest";

import {
  createVideoNames,
  launchTestApp,
} from "../../../../dev/testing/createTestApp";
import {
  mockListLayout,
  ROW_HEIGHT,
} from "../../../../dev/testing/mockListLayout";
import {
  actAndFlush,
  renderApp,
  renderTestApp,
} from "../../../../dev/testing/renderApp";
import {
  getRow,
  pressButton,
  withinDialog,
  withinRow,
} from "../../../../dev/testing/screenQueries";

beforeAll(mockListLayout);

async function addFromPhotos(app, videos) {
  app.services.picker.nextSelection = videos.map(app.createPick);
  await pressButton("Add");
  await pressButton("Photos");
}

async function renderDoneVideos(videos) {
  const app = await renderApp({ videos });
  await app.startBatch();
  await app.completeAllJobs();
  await app.goBack();
  return app;
}

const swipeRow = (name) =>
  actAndFlush(() => fireEvent(getRow(name), "swipeLeft"));

const getRowButton = (name) =>
  withinRow(name).getByHintText("Opens this video's details");

describe("the empty list", () => {
  it("asks for videos and disables Compress", async () => {
    await renderApp();

    expect(screen.getByText("Add videos to start")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Compress" })).toBeDisabled();
  });

  it.each([
    ["Choose from Photos", "photos"],
    ["Browse Files", "files"],
  ])("imports with %s", async (buttonName, sourceKind) => {
    const app = await renderApp();
    app.services.picker.nextSelection = [app.createPick("beach.mp4")];

    await pressButton(buttonName);

    expect(app.getVideo("beach.mp4").sourceKind).toBe(sourceKind);
  });
});

describe("the links", () => {
  it.each([
    ["Go Pro", "Upgrade"],
    ["Stats", "Stats"],
    ["Settings", "Settings"],
    ["Configure", "Configure"],
  ])("%s opens %s", async (buttonName, routeName) => {
    const app = await renderApp();

    await pressButton(buttonName);

    expect(app.getRouteName()).toBe(routeName);
  });

  it("omit Go Pro for a Pro user", async () => {
    await renderApp({ isPro: true });

    expect(screen.queryByRole("button", { name: "Go Pro" })).toBeNull();
  });

  it("include each row, which opens Video Detail", async () => {
    const app = await renderApp({ videos: ["beach.mp4"] });

    await actAndFlush(() => fireEvent.press(getRowButton("beach.mp4")));

    expect(app.getRouteName()).toBe("VideoDetail");
  });
});

describe("Add", () => {
  it("acceptance check 1: adds 5 of 7 videos on the free plan and shows the upsell", async () => {
    const app = await renderApp();

    await addFromPhotos(app, createVideoNames(7));

    expect(screen.getAllByTestId("queue-row")).toHaveLength(5);
    expect(screen.getByTestId("toast")).toHaveTextContent(
      /The free plan holds 5 videos, so 2 weren't added.*Go Pro/,
    );
  });

  it("acceptance check 2: skips a video that is already in the list", async () => {
    const video = { name: "beach.mp4", assetId: "asset-1" };
    const app = await renderApp({ videos: [video] });

    await addFromPhotos(app, [video]);

    expect(screen.getAllByTestId("queue-row")).toHaveLength(1);
    expect(screen.getByTestId("toast")).toHaveTextContent("1 already in list");
  });

  it("shows the importing state while the picker copies", async () => {
    const app = await renderApp({ videos: ["beach.mp4"] });
    app.services.picker.nextSelection = new Promise(() => {});

    await pressButton("Add");
    await pressButton("Files");

    expect(screen.getByText("Adding videos…")).toBeOnTheScreen();
  });

  it("shows a row at once and fills in its details later", async () => {
    const app = await renderApp();
    app.services.mediaProbe.holdProbes();

    await addFromPhotos(app, ["beach.mp4"]);
    expect(getRow("beach.mp4")).toHaveTextContent(/Loading/);

    await actAndFlush(app.services.mediaProbe.releaseProbes);
    expect(getRow("beach.mp4")).toHaveTextContent(/Ready1920×1080 · 100 MB/);
  });

  it("offers the system settings when access is denied", async () => {
    const app = await renderApp();
    app.services.picker.failureCode = "access_denied";
    await pressButton("Choose from Photos");

    await pressButton("Open Settings");

    expect(app.services.device.openedSettingsCount).toBe(1);
  });
});

describe("Add with a full free list", () => {
  it("offers Pro without opening a picker", async () => {
    const app = await renderApp({ videos: createVideoNames(5) });
    await pressButton("Add");

    await pressButton("Go Pro", withinDialog());

    expect(app.getRouteName()).toBe("Upgrade");
    expect(app.services.picker.openCount).toBe(0);
  });

  it("empties the list and opens the menu on New batch", async () => {
    const app = await renderApp({ videos: createVideoNames(5) });
    await pressButton("Add");

    await pressButton("New batch");

    expect(app.getStates()).toEqual([]);
    expect(screen.getByRole("button", { name: "Photos" })).toBeOnTheScreen();
  });

  it("confirms before New batch discards unsaved outputs", async () => {
    const app = await renderDoneVideos(createVideoNames(5));
    await pressButton("Add");

    await pressButton("New batch");

    expect(screen.getByText(/5 compressed videos aren't saved/)).toBeTruthy();
    expect(app.getStates()).toHaveLength(5);
  });

  it("offers no new batch during a run", async () => {
    const app = await renderApp({ videos: createVideoNames(5) });
    await app.startBatch();

    await pressButton("Add");

    expect(screen.getByText("Your list is full")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "New batch" })).toBeNull();
  });
});

describe("removal", () => {
  it("removes a swiped row", async () => {
    await renderApp({ videos: ["beach.mp4", "snow.mp4"] });

    await swipeRow("beach.mp4");

    expect(screen.queryByText("beach.mp4")).toBeNull();
    expect(screen.getByText("snow.mp4")).toBeOnTheScreen();
  });

  it("is available as an accessibility action", async () => {
    const app = await renderApp({ videos: ["beach.mp4"] });

    await actAndFlush(() =>
      fireEvent(getRowButton("beach.mp4"), "accessibilityAction", {
        nativeEvent: { actionName: "remove" },
      }),
    );

    expect(app.getStates()).toEqual([]);
  });

  it("is unavailable for a video that is compressing", async () => {
    const app = await renderApp({ videos: ["beach.mp4"] });
    await app.startBatch();

    await swipeRow("beach.mp4");

    expect(app.getStates()).toEqual(["compressing"]);
    expect(getRowButton("beach.mp4")).toHaveProp("accessibilityActions", []);
  });

  it("waits for confirmation when the output is unsaved", async () => {
    const app = await renderDoneVideos(["beach.mp4"]);

    await swipeRow("beach.mp4");
    expect(app.getStates()).toEqual(["done"]);

    await pressButton("Remove", withinDialog());
    expect(app.getStates()).toEqual([]);
  });

  it("needs no confirmation when the output is saved", async () => {
    const app = await renderDoneVideos(["beach.mp4"]);
    await actAndFlush(app.runtime.outputs.saveAllVideos);

    await swipeRow("beach.mp4");

    expect(app.getStates()).toEqual([]);
  });

  it("clears the list after a confirmation that counts unsaved outputs", async () => {
    await renderDoneVideos(["beach.mp4"]);

    await pressButton("Clear");
    expect(screen.getByText(/1 compressed video isn't saved/)).toBeTruthy();

    await pressButton("Clear list");
    expect(screen.getByText("Add videos to start")).toBeOnTheScreen();
  });
});

describe("a list of 5,000 videos", () => {
  it("mounts fewer than 30 rows, also after scrolling", async () => {
    const app = await launchTestApp({ isPro: true });
    await app.importVideos(createVideoNames(5000));
    await renderTestApp(app);
    expect(screen.getAllByTestId("queue-row").length).toBeLessThan(30);

    await actAndFlush(() =>
      fireEvent.scroll(getRow("clip-1.mp4"), {
        nativeEvent: { contentOffset: { x: 0, y: 2500 * ROW_HEIGHT } },
      }),
    );

    expect(screen.queryByText("clip-1.mp4")).toBeNull();
    expect(screen.getAllByTestId("queue-row").length).toBeLessThan(30);
  });
});
