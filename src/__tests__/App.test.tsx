import { screen, userEvent } from "@testing-library/react-native";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { setColorScheme } from "vitest-native/helpers";

import { createTestApp, launchTestApp } from "../../dev/testing/createTestApp";
import {
  actAndFlush,
  renderApp,
  renderTestApp,
} from "../../dev/testing/renderApp";
import { darkPalette, lightPalette } from "../theme/palettes";

function pressTryAgain() {
  return userEvent.press(screen.getByRole("button", { name: "Try again" }));
}

describe("launch", () => {
  it("keeps the splash screen until the stored state is read", async () => {
    const app = createTestApp();
    app.services.storage.readAll = () => new Promise(() => {});

    await renderTestApp(app);

    expect(app.services.device.isSplashVisible).toBe(true);
  });

  it("replaces the splash screen with Home", async () => {
    const app = await renderApp();

    expect(app.services.device.isSplashVisible).toBe(false);
    expect(screen.getByText("Slimreel")).toBeOnTheScreen();
  });

  it.each([
    ["dark", darkPalette],
    ["light", lightPalette],
  ])("follows the system's %s theme", async (colorScheme, palette) => {
    setColorScheme(colorScheme);

    await renderApp();

    expect(screen.getByText("Slimreel")).toHaveStyle({ color: palette.text });
  });
});

describe("a rejected launch", () => {
  async function renderRejectedLaunch() {
    const previousApp = await launchTestApp();
    await previousApp.importVideos(["beach.mp4"]);
    const app = createTestApp(previousApp.getRelaunchOptions());
    app.services.storage.isRejectingReads = true;
    return renderTestApp(app);
  }

  it("replaces the splash screen with the error screen", async () => {
    const app = await renderRejectedLaunch();

    expect(app.services.device.isSplashVisible).toBe(false);
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  it("restores the list on Try again", async () => {
    const app = await renderRejectedLaunch();
    app.services.storage.isRejectingReads = false;

    await pressTryAgain();
    await actAndFlush();

    expect(app.getRouteName()).toBe("Home");
    expect(app.getStates()).toEqual(["ready"]);
  });
});

describe("a rendering error", () => {
  async function renderBrokenApp() {
    // React reports a caught error to the console.
    const consoleError = vi
      .spyOn(console, "error")
      .mockImplementation(() => {});
    onTestFinished(() => consoleError.mockRestore());
    const app = await renderApp({ videos: ["beach.mp4"] });
    // A null notice list makes the toast host throw.
    await actAndFlush(() => app.stores.notices.setState({ notices: null }));
    return app;
  }

  it("shows the error screen", async () => {
    await renderBrokenApp();

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  it("is logged", async () => {
    const app = await renderBrokenApp();

    expect(app.services.loggedErrors).toEqual([expect.any(TypeError)]);
  });

  it("returns to Home with the list on Try again", async () => {
    const app = await renderBrokenApp();
    app.stores.notices.setState({ notices: [] });

    await pressTryAgain();

    expect(app.getRouteName()).toBe("Home");
    expect(app.getStates()).toEqual(["ready"]);
  });
});
