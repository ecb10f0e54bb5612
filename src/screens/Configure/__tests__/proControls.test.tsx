import { fireEvent, screen } from "@testing-library/react-native";
import { FeColorMatrix } from "react-native-svg";
import { describe, expect, it } from "vitest";

import { createSettings } from "../../../../dev/fixtures";
import {
  fillField,
  getOption,
  selectOption,
} from "../../../../dev/testing/formControls";
import { actAndFlush, renderApp } from "../../../../dev/testing/renderApp";
import { getButton, pressButton } from "../../../../dev/testing/screenQueries";

const START_FIELD = "Trim start in seconds";
const END_FIELD = "Trim end in seconds";
const UHD_VIDEO = { name: "4k.mp4", metadata: { width: 3840, height: 2160 } };

const PRO_SETTINGS = {
  width: 3840,
  height: 2160,
  sampleRateHz: 22_050,
  trimStart: 2,
  trimEnd: 5,
  rotation: 90,
  brightness: 0.2,
  contrast: 1.2,
  saturation: 1.2,
} as const;

const FREE_SETTINGS = {
  width: 1920,
  height: 1080,
  sampleRateHz: null,
  trimStart: null,
  trimEnd: null,
  rotation: 0,
  brightness: 0,
  contrast: 1,
  saturation: 1,
};

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderConfigure(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ videos: ["beach.mp4"], ...options });
  await app.navigate("Configure");
  return app;
}

/** Configure with a Pro preset named "Cinema" selected. */
async function renderProPreset() {
  const app = await renderConfigure({ isPro: true, videos: [UHD_VIDEO] });
  await actAndFlush(() =>
    app.runtime.presets.savePreset("Cinema", createSettings(PRO_SETTINGS)),
  );
  selectOption("Cinema");
  return app;
}

function moveSlider(label: string, stepIndex: number) {
  fireEvent(screen.getByLabelText(label), "valueChange", stepIndex);
}

function getLastJobSettings(app: App) {
  return app.services.encoder.startedJobs.at(-1)?.settings;
}

describe("with Pro", () => {
  it("acceptance check 8: a trim of 2-5 s and 90° give a 3 s portrait output", async () => {
    const app = await renderConfigure({
      isPro: true,
      videos: [{ name: "wide.mp4", metadata: { durationSec: 10 } }],
    });
    fillField(START_FIELD, "2");
    fillField(END_FIELD, "5");
    selectOption("90°");
    await pressButton("Apply");

    await app.startBatch();
    await app.completeAllJobs();

    expect(getLastJobSettings(app)).toMatchObject({
      trimStart: 2,
      trimEnd: 5,
      rotation: 90,
    });
    expect(app.getVideo("wide.mp4").output?.metadata).toMatchObject({
      durationSec: 3,
      width: 720,
      height: 1280,
    });
  });

  it("the color and the sample rate reach the encoder", async () => {
    const app = await renderConfigure({ isPro: true });
    moveSlider("Brightness", 22);
    moveSlider("Contrast", 0);
    moveSlider("Saturation", 25);
    await pressButton("Advanced");
    selectOption("44.1 kHz");
    await pressButton("Apply");

    await app.startBatch();

    expect(getLastJobSettings(app)).toMatchObject({
      brightness: 0.1,
      contrast: 0,
      saturation: 1.25,
      sampleRateHz: 44_100,
    });
  });

  it("a trim that ends before it starts blocks Apply", async () => {
    await renderConfigure({ isPro: true });

    fillField(START_FIELD, "5");
    fillField(END_FIELD, "2");

    expect(
      screen.getByText("The end must come after the start."),
    ).toBeOnTheScreen();
    expect(getButton("Apply")).toBeDisabled();
  });

  it("a trim that starts after a video's end names that video", async () => {
    await renderConfigure({
      isPro: true,
      videos: ["long.mp4", { name: "short.mp4", metadata: { durationSec: 5 } }],
    });

    fillField(START_FIELD, "10");

    expect(
      screen.getByText(/^short.mp4 ends before the trim/),
    ).toBeOnTheScreen();
  });

  it("the preview turns with the rotation", async () => {
    await renderConfigure({ isPro: true, videos: [] });

    selectOption("270°");

    expect(screen.getByTestId("preview-frame")).toHaveStyle({
      transform: [{ rotate: "270deg" }],
    });
  });

  it("the preview uses the color matrix", async () => {
    await renderConfigure({ isPro: true });

    moveSlider("Saturation", 0);

    expect(screen.UNSAFE_getByType(FeColorMatrix).props.values).toMatch(
      /^0.2126 0.7152 0.0722 /,
    );
  });

  it("Reset restores the color", async () => {
    await renderConfigure({ isPro: true });
    moveSlider("Brightness", 30);

    await pressButton("Reset color");

    expect(screen.getByLabelText("Brightness")).toHaveAccessibilityValue({
      text: "0.00",
    });
  });
});

describe("without Pro", () => {
  it.each([
    "Trim, requires Pro",
    "Rotation, requires Pro",
    "Color, requires Pro",
    "Sample rate, requires Pro",
    "Save as preset",
  ])("%s opens Upgrade", async (name) => {
    const app = await renderConfigure();
    await pressButton("Advanced");

    await pressButton(name);

    expect(app.getRouteName()).toBe("Upgrade");
  });

  it("a purchase returns to the same draft, unlocked", async () => {
    const app = await renderConfigure();
    fillField("Width", "1000");
    await pressButton("Rotation, requires Pro");

    await actAndFlush(app.runtime.purchases.buyPro);
    await app.goBack();

    expect(screen.getByLabelText("Width")).toHaveDisplayValue("1000");
    expect(getOption("90°")).toBeEnabled();
  });

  it("a 4K source at Original becomes 1080p, with the lock hint", async () => {
    const app = await renderConfigure({ videos: [UHD_VIDEO] });
    selectOption("HD archive");
    expect(getButton("Above 1920×1080 needs Pro")).toBeOnTheScreen();
    await pressButton("Apply");

    await app.startBatch();
    await app.completeAllJobs();

    expect(app.getVideo("4k.mp4").output?.metadata).toMatchObject({
      width: 1920,
      height: 1080,
    });
  });

  it("stored Pro settings do not reach the encoder", async () => {
    const app = await renderApp({ videos: [UHD_VIDEO] });
    await app.applySettings(PRO_SETTINGS);

    await app.startBatch();

    expect(getLastJobSettings(app)).toMatchObject(FREE_SETTINGS);
  });
});

describe("when Pro is revoked", () => {
  it("acceptance check 12: the controls lock and the next batch has default Pro fields", async () => {
    const app = await renderProPreset();
    await pressButton("Apply");

    await actAndFlush(app.services.billing.revoke);
    await app.navigate("Configure");
    expect(getButton("Trim, requires Pro")).toBeOnTheScreen();
    expect(getButton("My presets, requires Pro")).toBeOnTheScreen();
    await pressButton("Close");
    await app.startBatch();

    expect(getLastJobSettings(app)).toMatchObject(FREE_SETTINGS);
  });

  it("an open draft loses the Pro values of its preset", async () => {
    const app = await renderProPreset();

    await actAndFlush(app.services.billing.revoke);
    await pressButton("Apply");

    expect(app.stores.batch.getState().batch.settings).toMatchObject({
      ...FREE_SETTINGS,
      presetId: null,
    });
  });

  it("a retry has default Pro fields", async () => {
    const app = await renderProPreset();
    await pressButton("Apply");
    await app.startBatch();
    await actAndFlush(() =>
      app.services.encoder.getJob("4k.mp4").fail("encoder_failed"),
    );
    await actAndFlush(app.services.billing.revoke);

    await actAndFlush(() => {
      void app.runtime.queue.retryVideo(app.getVideo("4k.mp4").id);
    });

    expect(getLastJobSettings(app)).toMatchObject(FREE_SETTINGS);
  });
});
