import { screen } from "@testing-library/react-native";
import { describe, expect, it } from "vitest";

import { createSettings } from "../../../../dev/fixtures";
import {
  getOption,
  selectOption,
  typeText,
} from "../../../../dev/testing/formControls";
import { actAndFlush, renderApp } from "../../../../dev/testing/renderApp";
import { getButton, pressButton } from "../../../../dev/testing/screenQueries";

/** A Pro app with the presets "Family" (25 MB) and "Work" (8 MB). */
async function renderWithPresets(routeName: "Configure" | "Presets") {
  const app = await renderApp({ isPro: true });
  await actAndFlush(() => {
    app.runtime.presets.savePreset(
      "Family",
      createSettings({ targetSizeMB: 25 }),
    );
    app.runtime.presets.savePreset("Work", createSettings({ targetSizeMB: 8 }));
  });
  await app.navigate(routeName);
  return {
    ...app,
    getNames: () =>
      app.stores.presets.getState().presets.map(({ name }) => name),
    getSettings: () => app.stores.batch.getState().batch.settings,
  };
}

async function submitName(name: string) {
  typeText("Preset name", name);
  await pressButton("Save");
}

async function deletePreset(name: string) {
  await pressButton(`Delete ${name}`);
  await pressButton("Delete");
}

describe("saving a preset", () => {
  it("selects it under its trimmed name", async () => {
    await renderWithPresets("Configure");
    await pressButton("Save as preset");

    await submitName("  Travel ");

    expect(getOption("Travel")).toBeChecked();
  });

  it("keeps the draft's values after a relaunch", async () => {
    const app = await renderWithPresets("Configure");
    selectOption("90°");
    await pressButton("Save as preset");
    await submitName("Travel");
    screen.unmount();

    const relaunchedApp = await renderApp(app.getRelaunchOptions());
    await relaunchedApp.navigate("Presets");

    expect(
      screen.getByText("H.264 · up to 720p · rotated 90°"),
    ).toBeOnTheScreen();
  });

  it.each([
    [" ", "Enter a name."],
    ["x".repeat(31), "Use 30 characters or fewer."],
    ["Work", "You already have a preset with this name."],
  ])("rejects the name %j", async (name, message) => {
    const app = await renderWithPresets("Configure");
    await pressButton("Save as preset");

    await submitName(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.getNames()).toEqual(["Family", "Work"]);
  });
});

describe("using a preset", () => {
  it("opens Configure with it selected, ready to apply", async () => {
    const app = await renderWithPresets("Presets");

    await pressButton("Work");
    await pressButton("Apply");

    expect(app.getSettings().targetSizeMB).toBe(8);
    expect(app.getRouteName()).toBe("Home");
  });

  it("selects it in an open draft, also for a second time", async () => {
    await renderWithPresets("Configure");
    await pressButton("My presets");
    await pressButton("Work");
    selectOption("Email");

    await pressButton("My presets");
    await pressButton("Work");

    expect(getOption("Work")).toBeChecked();
  });
});

describe("renaming a preset", () => {
  it("changes only that preset", async () => {
    const app = await renderWithPresets("Presets");
    await pressButton("Rename Family");

    await submitName("Friends");

    expect(app.getNames()).toEqual(["Friends", "Work"]);
  });

  it("accepts its current name", async () => {
    await renderWithPresets("Presets");
    await pressButton("Rename Family");

    await submitName("Family");

    expect(screen.queryByText(/already have a preset/)).toBeNull();
  });
});

describe("deleting a preset", () => {
  it("does nothing when cancelled", async () => {
    const app = await renderWithPresets("Presets");
    await pressButton("Delete Work");

    await pressButton("Cancel");

    expect(app.getNames()).toEqual(["Family", "Work"]);
  });

  it("removes it once confirmed", async () => {
    const app = await renderWithPresets("Presets");

    await deletePreset("Work");

    expect(app.getNames()).toEqual(["Family"]);
  });

  it("deselects it in the batch, which keeps its values", async () => {
    const app = await renderWithPresets("Configure");
    selectOption("Work");
    await pressButton("Apply");
    await app.navigate("Presets");

    await deletePreset("Work");

    expect(app.getSettings()).toMatchObject({
      presetId: null,
      targetSizeMB: 8,
    });
  });

  it("deselects it in an open draft", async () => {
    const app = await renderWithPresets("Configure");
    selectOption("Work");
    await pressButton("My presets");
    await deletePreset("Work");
    await app.goBack();

    await pressButton("Apply");

    expect(app.getSettings()).toMatchObject({
      presetId: null,
      targetSizeMB: 8,
    });
  });
});

describe("without Pro", () => {
  it("a preset stays listed and opens Upgrade", async () => {
    const app = await renderWithPresets("Presets");
    await actAndFlush(app.services.billing.revoke);

    await pressButton("Work, requires Pro");

    expect(app.getRouteName()).toBe("Upgrade");
  });

  it("Configure's link to the list opens Upgrade", async () => {
    const app = await renderApp();
    await app.navigate("Configure");

    await pressButton("My presets");

    expect(app.getRouteName()).toBe("Upgrade");
  });

  it("the empty list offers Pro", async () => {
    const app = await renderApp();

    await app.navigate("Presets");

    expect(screen.getByText("No presets yet")).toBeOnTheScreen();
    expect(getButton("Go Pro")).toBeOnTheScreen();
  });
});
