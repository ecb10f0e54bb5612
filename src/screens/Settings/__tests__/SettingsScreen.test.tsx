import { screen, userEvent } from "@testing-library/react-native";
import { describe, expect, it } from "vitest";

import { createTestApp } from "../../../../dev/testing/createTestApp";
import { selectOption } from "../../../../dev/testing/formControls";
import { actAndFlush, renderTestApp } from "../../../../dev/testing/renderApp";
import { pressButton } from "../../../../dev/testing/screenQueries";

async function renderSettings({
  isPro = false,
  permission = "undetermined",
} = {}) {
  const testApp = createTestApp({ isPro });
  testApp.services.notifications.permission = permission;
  const app = await renderTestApp(testApp);
  await app.navigate("Settings");
  return app;
}

const getPreferences = (app) => app.stores.preferences.getState().preferences;

describe("Pro", () => {
  it("opens Upgrade from the card", async () => {
    const app = await renderSettings();

    await pressButton("Get Slimreel Pro");

    expect(app.getRouteName()).toBe("Upgrade");
  });

  it("is shown as active once bought", async () => {
    await renderSettings({ isPro: true });

    expect(screen.getByText(/Unlocked for life/)).toBeOnTheScreen();
  });

  it.each([
    ["Upgrade", false],
    ["Presets", true],
  ])("makes My presets open %s when isPro is %s", async (routeName, isPro) => {
    const app = await renderSettings({ isPro });

    await pressButton("My presets");

    expect(app.getRouteName()).toBe(routeName);
  });
});

describe("the language list", () => {
  it("has the system default and 8 languages", async () => {
    await renderSettings();

    await pressButton("Language");

    expect(screen.getAllByRole("radio")).toHaveLength(9);
    expect(screen.getByRole("radio", { name: "System default" })).toBeChecked();
  });

  it("translates the open screen at once", async () => {
    await renderSettings();
    await pressButton("Language");

    selectOption("Română");

    expect(screen.getByText("Setări")).toBeOnTheScreen();
  });

  it("formats numbers in the chosen language", async () => {
    const app = await renderSettings();
    await actAndFlush(() =>
      app.stores.stats.setState({
        stats: { totalVideos: 2, totalBytesSaved: 1.5e9, period: 0 },
      }),
    );

    await pressButton("Language");
    selectOption("Français");
    await app.navigate("Stats");

    expect(screen.getByTestId("total-saved")).toHaveTextContent(/^1,5/);
  });

  it("returns to the system default", async () => {
    const app = await renderSettings();
    await pressButton("Language");
    selectOption("English");

    await pressButton("Language");
    selectOption("System default");

    expect(getPreferences(app).language).toBeNull();
  });
});

describe("notifications", () => {
  it("prompt when the user was not asked yet", async () => {
    await renderSettings();

    await pressButton("Not asked yet");

    expect(screen.getByText("Allowed")).toBeOnTheScreen();
  });

  it.each(["granted", "denied"])(
    "open the system settings once %s",
    async (permission) => {
      const app = await renderSettings({ permission });

      await pressButton("Notifications");

      expect(app.services.device.openedSettingsCount).toBe(1);
    },
  );

  it("show a change made in the system settings", async () => {
    const { services } = await renderSettings({ permission: "granted" });
    services.notifications.permission = "denied";

    await actAndFlush(() => services.device.setForeground(true));

    expect(screen.getByText("Off")).toBeOnTheScreen();
  });
});

describe("storage and About", () => {
  it("turns on deleting outputs after saving", async () => {
    const app = await renderSettings();

    await userEvent.press(
      screen.getByRole("switch", { name: "Delete outputs after saving" }),
    );

    expect(getPreferences(app).deleteOutputAfterSave).toBe(true);
  });

  it("explains privacy", async () => {
    await renderSettings();

    await pressButton("Privacy");

    expect(screen.getByText("Videos stay on your phone")).toBeOnTheScreen();
  });

  it("shows the version", async () => {
    await renderSettings();

    expect(screen.getByText("1.0.0")).toBeOnTheScreen();
  });
});
