import { fireEvent, screen } from "@testing-library/react-native";
import { describe, expect, it } from "vitest";

import { createVideoNames } from "../../../../dev/testing/createTestApp";
import {
  fillField,
  getOption,
  selectOption,
  typeText,
} from "../../../../dev/testing/formControls";
import { renderApp } from "../../../../dev/testing/renderApp";
import { getButton, pressButton } from "../../../../dev/testing/screenQueries";

const TARGET_FIELD = "Target size in MB";

async function renderConfigure(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ videos: ["beach.mp4"], ...options });
  await app.navigate("Configure");
  return {
    ...app,
    getSettings: () => app.stores.batch.getState().batch.settings,
  };
}

async function fillTargetSize(text: string) {
  await pressButton("Advanced");
  selectOption("Target size");
  fillField(TARGET_FIELD, text);
}

describe("Apply", () => {
  it("stores the draft and returns to Home", async () => {
    const app = await renderConfigure();
    selectOption("Email");
    expect(app.getSettings().presetId).toBe("socialChat");

    await pressButton("Apply");

    expect(app.getSettings()).toMatchObject({
      presetId: "email",
      targetSizeMB: 14,
    });
    expect(app.getRouteName()).toBe("Home");
  });

  it("gives the first and the last video every changed setting", async () => {
    const app = await renderConfigure({ videos: createVideoNames(3) });
    selectOption("H.265", "Codec");
    selectOption("Auto Reduce");
    await pressButton("Advanced");
    selectOption("High");
    selectOption("24");
    fireEvent.press(screen.getByLabelText("Two-pass encoding"));
    fireEvent(screen.getByLabelText("Audio bitrate"), "valueChange", 2);
    fireEvent.press(screen.getByLabelText("Remove audio"));
    fireEvent.press(screen.getByLabelText("Keep location"));
    await pressButton("Apply");

    await app.startBatch();
    await app.completeAllJobs();

    const [first, , last] = app.services.encoder.startedJobs;
    expect(first?.settings).toMatchObject({
      codec: "hevc",
      resolutionMode: "auto",
      qualityLevel: "high",
      fps: 24,
      twoPass: true,
      audioKbps: 96,
      removeAudio: true,
      keepLocation: true,
    });
    expect(last?.settings).toEqual(first?.settings);
  });

  it("is remembered after a relaunch", async () => {
    const app = await renderConfigure();
    await fillTargetSize("7,5");
    await pressButton("Apply");
    screen.unmount();

    await renderConfigure({ ...app.getRelaunchOptions(), videos: [] });
    await pressButton("Advanced");

    expect(screen.getByLabelText(TARGET_FIELD)).toHaveDisplayValue("7.5");
  });

  it("is unavailable while a batch runs", async () => {
    const app = await renderConfigure();

    await app.startBatch();

    expect(screen.getByText("Compressing now")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
  });
});

describe("built-in presets", () => {
  it("are deselected by a changed value", async () => {
    await renderConfigure();

    selectOption("H.265", "Codec");

    expect(getOption("Social chat")).not.toBeChecked();
  });

  it("play a haptic when selected", async () => {
    const app = await renderConfigure();

    selectOption("Email");

    expect(app.services.device.playedHaptics).toContain("selection");
  });

  it("use H.264 and say so without an H.265 encoder", async () => {
    await renderConfigure({
      capabilities: { canEncodeHevc: false, canEncodeHdr: false },
    });

    selectOption("Space saving");

    expect(screen.getByText("Smallest · H.264")).toBeOnTheScreen();
    expect(screen.getByText(/can't make H.265 videos/)).toBeOnTheScreen();
    expect(getOption("H.265", "Codec")).toBeDisabled();
  });
});

describe("number fields", () => {
  it("acceptance check 3: a free width of 3840 becomes 1920, with the lock hint", async () => {
    await renderConfigure();

    fillField("Width", "3840");

    expect(screen.getByLabelText("Width")).toHaveDisplayValue("1920");
    expect(getButton("Above 1920×1080 needs Pro")).toBeOnTheScreen();
  });

  it("keep the typed text while focused", async () => {
    await renderConfigure();

    typeText("Width", "3 840");

    expect(screen.getByLabelText("Width")).toHaveDisplayValue("3 840");
  });

  it("are clamped by Apply while still focused", async () => {
    const app = await renderConfigure();
    typeText("Width", "3840");

    await pressButton("Apply");

    expect(app.getSettings().width).toBe(1920);
  });

  it.each([
    ["", "Enter a number."],
    ["1e9", "Use digits only, without letters or signs."],
  ])("block Apply with an error for %j", async (text, message) => {
    await renderConfigure();

    fillField("Height", text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton("Apply")).toBeDisabled();
  });

  it("say how an ambiguous number was read", async () => {
    await renderConfigure();

    await fillTargetSize("2,500");

    expect(screen.getByText("Read as 2500")).toBeOnTheScreen();
  });

  it("show their error while Advanced is collapsed", async () => {
    await renderConfigure();
    await fillTargetSize("0");

    await pressButton("Advanced");

    expect(screen.getByText("Enter 0.01 or more.")).toBeOnTheScreen();
  });

  it("are revealed by the footer's error", async () => {
    await renderConfigure();
    await fillTargetSize("abc");
    await pressButton("Advanced");

    await pressButton("Check this field: Target size in MB");

    expect(screen.getByLabelText(TARGET_FIELD)).toHaveDisplayValue("abc");
  });
});

describe("the estimate", () => {
  it("follows a change before Apply", async () => {
    await renderConfigure();
    await pressButton("Advanced");
    selectOption("Bitrate");

    typeText("Bitrate in kbps", "1,000");

    expect(screen.getByText("≈ 8.52 MB after")).toBeOnTheScreen();
  });

  it("shows the resulting dimensions", async () => {
    await renderConfigure();

    selectOption("Auto Reduce");

    expect(screen.getByText("Result: 960×540")).toBeOnTheScreen();
  });

  it("acceptance check 4: 10 MB for 60 s with 128 kbps audio is 1,237 kbps", async () => {
    const app = await renderConfigure();
    await fillTargetSize("10");
    await pressButton("Apply");

    await app.navigate("Configure");
    await pressButton("Advanced");

    expect(screen.getByText("Video bitrate ≈ 1,237 kbps")).toBeOnTheScreen();
    expect(screen.getByText("10 MB at most")).toBeOnTheScreen();
  });
});

describe("a target that is too small", () => {
  it("blocks Apply when no video fits, naming a few and counting the rest", async () => {
    await renderConfigure({ videos: createVideoNames(5) });

    await fillTargetSize("1");

    expect(
      screen.getByText(
        "It takes 1.8 MB to fit all of these videos: clip-1.mp4, clip-2.mp4, clip-3.mp4 and 2 more",
      ),
    ).toBeOnTheScreen();
    expect(getButton("Apply")).toBeDisabled();
  });

  it("truncates a long file name in the middle", async () => {
    await renderConfigure({ videos: [`${"🎉".repeat(200)}.mp4`] });

    await fillTargetSize("1");

    expect(screen.getByText(/^🎉{24}…🎉{11}\.mp4 needs/u)).toBeOnTheScreen();
  });

  it("allows Apply when one video fits", async () => {
    await renderConfigure({
      videos: ["long.mp4", { name: "short.mp4", metadata: { durationSec: 5 } }],
    });

    await fillTargetSize("1");

    expect(
      screen.getByText("long.mp4 needs at least 1.8 MB."),
    ).toBeOnTheScreen();
    expect(getButton("Apply")).toBeEnabled();
  });

  it("is resolved by the offered minimum", async () => {
    await renderConfigure();
    await fillTargetSize("1");

    await pressButton("Use 1.8 MB");

    expect(screen.queryByText("Target too small")).toBeNull();
  });
});

describe("leaving", () => {
  it("needs no confirmation after a change is undone", async () => {
    const app = await renderConfigure();
    selectOption("H.265", "Codec");
    selectOption("H.264", "Codec");

    await pressButton("Close");

    expect(app.getRouteName()).toBe("Home");
  });

  it("keeps the draft when a system gesture is not confirmed", async () => {
    const app = await renderConfigure();
    selectOption("Email");
    await app.goBack();

    await pressButton("Keep editing");

    expect(app.getRouteName()).toBe("Configure");
    expect(getOption("Email")).toBeChecked();
  });

  it("discards the draft once confirmed", async () => {
    const app = await renderConfigure();
    selectOption("Email");
    await pressButton("Close");

    await pressButton("Discard");

    expect(app.getRouteName()).toBe("Home");
    expect(app.getSettings().presetId).toBe("socialChat");
  });
});
