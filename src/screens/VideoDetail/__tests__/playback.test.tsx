import { fireEvent, screen } from "@testing-library/react-native";
import { afterEach, describe, expect, it, vi } from "vitest";

import { getVideoPlayers } from "../../../../dev/testing/expoVideoMock";
import { actAndFlush } from "../../../../dev/testing/renderApp";
import { pressButton } from "../../../../dev/testing/screenQueries";
import { getPane, NAME, renderDetail, renderDoneDetail } from "./renderDetail";

const PORTRAIT = { width: 1080, height: 1920 };

/** The output is seconds 10 to 40 of the original. */
async function renderPlayers() {
  const app = await renderDoneDetail({
    settings: { trimStart: 10, trimEnd: 40 },
  });
  await app.settlePlayers();
  const [original, output] = getVideoPlayers();
  return { app, original, output };
}

async function renderPlayingPlayers() {
  const players = await renderPlayers();
  await pressButton("Play");
  return players;
}

const getStates = (property) =>
  getVideoPlayers().map((player) => player[property]);

function fireSliderEvent(name, value) {
  return actAndFlush(() =>
    fireEvent(screen.getByLabelText("Playback position"), name, {
      nativeEvent: { value },
    }),
  );
}

afterEach(() => {
  vi.useRealTimers();
});

describe("synchronization", () => {
  it("starts the original at the output's trim start", async () => {
    await renderPlayers();

    expect(getStates("currentTime")).toEqual([10, 0]);
  });

  it("plays both with one button", async () => {
    await renderPlayingPlayers();

    expect(getStates("playing")).toEqual([true, true]);
  });

  it("makes only the output audible", async () => {
    await renderPlayingPlayers();

    expect(getStates("muted")).toEqual([true, false]);
  });

  it("pauses both on the same moment", async () => {
    const { output } = await renderPlayingPlayers();
    output.currentTime = 0.5;

    await pressButton("Pause");

    expect(getStates("playing")).toEqual([false, false]);
    expect(getStates("currentTime")).toEqual([10.5, 0.5]);
  });

  it("seeks both with the scrubber", async () => {
    await renderPlayers();

    await fireSliderEvent("RNCSliderValueChange", 12);

    expect(getStates("currentTime")).toEqual([22, 12]);
  });

  it("pauses for a drag and resumes after it", async () => {
    await renderPlayingPlayers();

    await fireSliderEvent("RNCSliderSlidingStart", 0);
    expect(getStates("playing")).toEqual([false, false]);

    await fireSliderEvent("RNCSliderSlidingComplete", 12);
    expect(getStates("playing")).toEqual([true, true]);
  });

  it("shows the output's time", async () => {
    const { output } = await renderPlayingPlayers();

    await actAndFlush(() => output.simulateTimeUpdate(13));

    expect(screen.getByLabelText("Playback position")).toHaveAccessibilityValue(
      { text: "0:13 of 0:30" },
    );
  });

  it.each([
    ["corrects a drift of 0.5 s", 14.5, 15],
    ["tolerates a drift of 0.05 s", 14.95, 14.95],
  ])("%s", async (_title, originalTime, expectedTime) => {
    const { original, output } = await renderPlayingPlayers();
    original.currentTime = originalTime;

    await actAndFlush(() => output.simulateTimeUpdate(5));

    expect(original.currentTime).toBe(expectedTime);
  });

  it("stops the original when the output ends", async () => {
    const { original, output } = await renderPlayingPlayers();

    await actAndFlush(() => output.simulatePlayToEnd());

    expect(original).toMatchObject({ playing: false, currentTime: 40 });
  });

  it("plays from the start after the end", async () => {
    const { output } = await renderPlayingPlayers();
    await actAndFlush(() => output.simulatePlayToEnd());

    await pressButton("Play");

    expect(getStates("currentTime")).toEqual([10, 0]);
  });

  it("stops the original when the system pauses the output", async () => {
    const { original, output } = await renderPlayingPlayers();

    await actAndFlush(() => output.pause());

    expect(original.playing).toBe(false);
  });

  it("pauses when another screen opens", async () => {
    const { app } = await renderPlayingPlayers();

    await app.navigate("Upgrade");

    expect(getStates("playing")).toEqual([false, false]);
  });

  it("uses no released player when the screen closes", async () => {
    const { app } = await renderPlayingPlayers();

    await app.goBack();

    expect(getVideoPlayers()).toEqual([]);
    expect(app.services.loggedErrors).toEqual([]);
  });

  it("follows a re-encode's file and trim", async () => {
    const { app } = await renderPlayingPlayers();
    await app.applySettings({ trimStart: 3 });

    await pressButton("Retry");
    await app.completeAllJobs();
    await app.settlePlayers();

    expect(getStates("uri")[1]).toContain(app.getVideo(NAME).output.path);
    expect(getStates("currentTime")).toEqual([3, 0]);
  });
});

describe("full screen", () => {
  it("plays only the opened video, with its sound", async () => {
    const { original, output } = await renderPlayingPlayers();

    await pressButton("Show the original in full screen");

    expect(original).toMatchObject({ isFullscreen: true, muted: false });
    expect(output).toMatchObject({ playing: false, muted: true });
  });

  it("has the system's controls", async () => {
    await renderPlayers();

    await pressButton("Show the compressed video in full screen");

    expect(getPane("output").getByTestId("video-view")).toHaveProp(
      "nativeControls",
      true,
    );
  });

  it("returns both to the moment at which it was closed", async () => {
    const { original } = await renderPlayingPlayers();
    await pressButton("Show the original in full screen");
    original.currentTime = 25;

    await actAndFlush(() =>
      fireEvent(
        getPane("original").getByTestId("video-view"),
        "fullscreenExit",
      ),
    );

    expect(getStates("currentTime")).toEqual([25, 15]);
  });
});

describe("a player that cannot load", () => {
  it("acceptance check 11: a removed source shows Can't load this video with Retry", async () => {
    const app = await renderDetail();
    await app.services.fileStore.deletePath(app.getVideo(NAME).sourcePath);

    await app.settlePlayers();

    expect(screen.getByText("Can't load this video")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("fails after 15 s without an answer", async () => {
    vi.useFakeTimers({ shouldAdvanceTime: true });
    await renderDetail();

    await actAndFlush(() => vi.advanceTimersByTime(15_000));

    expect(screen.getByText("Can't load this video")).toBeOnTheScreen();
  });

  it("leaves the other one playable and audible", async () => {
    const { original, output } = await renderPlayers();
    await actAndFlush(() => output.simulateError());

    await pressButton("Play");

    expect(original).toMatchObject({ playing: true, muted: false });
  });

  it("joins the other one's playback after its own Retry", async () => {
    const { app, original, output } = await renderPlayingPlayers();
    await actAndFlush(() => original.simulateError());
    await actAndFlush(() => output.simulateTimeUpdate(5));

    await pressButton("Retry", getPane("original"));
    await app.settlePlayers();

    expect(getVideoPlayers().at(-1)).toMatchObject({
      playing: true,
      currentTime: 15,
    });
  });
});

describe("the layout", () => {
  it("puts portrait footage side by side", async () => {
    await renderDoneDetail({ source: PORTRAIT });

    expect(screen.getByTestId("panes")).toHaveStyle({ flexDirection: "row" });
  });

  it.each([
    ["landscape footage", {}],
    ["a rotated output", { source: PORTRAIT, settings: { rotation: 90 } }],
  ])("stacks %s", async (_title, options) => {
    await renderDoneDetail(options);

    expect(screen.getByTestId("panes")).not.toHaveStyle({
      flexDirection: "row",
    });
  });
});
