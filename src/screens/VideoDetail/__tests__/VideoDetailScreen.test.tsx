import { screen } from "@testing-library/react-native";
import { describe, expect, it } from "vitest";

import { actAndFlush } from "../../../../dev/testing/renderApp";
import { pressButton } from "../../../../dev/testing/screenQueries";
import { getPane, NAME, renderDetail, renderDoneDetail } from "./renderDetail";

describe("the figures", () => {
  it("acceptance check 9: 100 MB compressed to 20 MB shows 5.0:1 and 80 MB saved, and adds 80 MB to Stats", async () => {
    const app = await renderDoneDetail();

    expect(screen.getByText("5.0:1")).toBeOnTheScreen();
    expect(screen.getByText("80 MB")).toBeOnTheScreen();

    await app.navigate("Stats");
    expect(screen.getByTestId("total-saved")).toHaveTextContent("80 MB");
  });

  it.each(["1920×1080 · H.265", "100 MB", "1280×720 · H.264", "20 MB"])(
    "include %s for the two files",
    async (text) => {
      await renderDoneDetail({ source: { videoCodec: "hevc" } });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it("advise keeping the original when the output is larger", async () => {
    await renderDoneDetail({ output: { sizeBytes: 120_000_000 } });

    expect(screen.getByText("No saving — keep original")).toBeOnTheScreen();
    expect(screen.queryByText("Ratio")).toBeNull();
  });

  it.each([
    ["Date kept", {}, {}],
    ["Date not kept", {}, { captureDate: "2026-07-01T08:00:00.000Z" }],
    ["Location kept", { hasLocation: true }, { hasLocation: true }],
    ["Location removed", { hasLocation: true }, { hasLocation: false }],
    ["HDR kept", { hdrTransfer: "hlg" }, { hdrTransfer: "hlg" }],
    ["HDR converted to standard color", { hdrTransfer: "pq" }, {}],
  ])("report %s from the probed output", async (text, source, output) => {
    await renderDoneDetail({ source, output });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("claim nothing about metadata that the source never had", async () => {
    await renderDoneDetail({ source: { captureDate: null } });

    expect(screen.queryByText(/^(Date|Location|HDR) /)).toBeNull();
  });
});

describe("before compression", () => {
  it("shows the planned result", async () => {
    await renderDetail();

    expect(screen.getByText("1280×720 · H.264")).toBeOnTheScreen();
    expect(screen.getByText("Expected saving")).toBeOnTheScreen();
  });

  it("warns when the settings cannot compress the video", async () => {
    await renderDetail({ settings: { trimStart: 90 } });

    expect(screen.getByText("Outside trim range")).toBeOnTheScreen();
  });

  it("starts the video with Compress", async () => {
    const app = await renderDetail();

    await pressButton("Compress");

    expect(app.getStates()).toEqual(["compressing"]);
  });

  it("explains an unreadable file instead of showing players", async () => {
    await renderDetail({ source: null });

    expect(screen.getByText("Unreadable file")).toBeOnTheScreen();
    expect(screen.queryByTestId("video-view")).toBeNull();
  });

  it("removes an unreadable file and returns to the list", async () => {
    const app = await renderDetail({ source: null });

    await pressButton("Remove");

    expect(app.getStates()).toEqual([]);
    expect(app.getRouteName()).toBe("Home");
  });
});

describe("during compression", () => {
  async function renderCompressingDetail() {
    const app = await renderDetail();
    await app.startBatch();
    return { app, job: app.services.encoder.getJob(NAME) };
  }

  it("shows the progress", async () => {
    const { job } = await renderCompressingDetail();

    await actAndFlush(() => job.reportProgress(0.38));

    expect(screen.getByText(/^38%/)).toBeOnTheScreen();
  });

  it("stops the video with Cancel", async () => {
    const { app } = await renderCompressingDetail();

    await pressButton("Cancel");

    expect(app.getStates()).toEqual(["cancelled"]);
  });

  it("shows a failure's title and what to do next", async () => {
    const { job } = await renderCompressingDetail();

    await actAndFlush(() => job.fail("not_enough_storage"));

    expect(screen.getByText("Not enough storage")).toBeOnTheScreen();
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  it("shows a failed re-encode above the earlier result", async () => {
    const app = await renderDoneDetail();
    await pressButton("Retry");

    await actAndFlush(() =>
      app.services.encoder.getJob(NAME).fail("encoder_failed"),
    );

    expect(screen.getByText("Compression failed")).toBeOnTheScreen();
    expect(screen.getByText("5.0:1")).toBeOnTheScreen();
  });
});

describe("the output's actions", () => {
  it("replace Save to Photos with a confirmation after a save", async () => {
    const app = await renderDoneDetail();

    await pressButton("Save to Photos");

    expect(app.services.photoLibrary.savedUris).toHaveLength(1);
    expect(screen.getByText("Saved to Photos")).toBeOnTheScreen();
    expect(screen.queryByText("Save to Photos")).toBeNull();
  });

  it("show a save in progress", async () => {
    const app = await renderDoneDetail();
    app.services.photoLibrary.saveDelay = new Promise(() => {});

    await pressButton("Save to Photos");

    expect(screen.getByRole("button", { name: "Saving…" })).toBeDisabled();
  });

  it("name the cause of a failed save", async () => {
    const app = await renderDoneDetail();
    app.services.photoLibrary.failureCode = "not_enough_storage";

    await pressButton("Save to Photos");

    expect(screen.getByText(/Not enough storage to save/)).toBeOnTheScreen();
  });

  it("offer the system settings when access is denied", async () => {
    const app = await renderDoneDetail();
    app.services.photoLibrary.failureCode = "access_denied";

    await pressButton("Save to Photos");
    await pressButton("Open Settings");

    expect(app.services.device.openedSettingsCount).toBe(1);
  });

  it("share the output", async () => {
    const app = await renderDoneDetail();

    await pressButton("Share");

    expect(app.services.sharedUris).toEqual([
      expect.stringMatching(/beach_slim\.mp4$/),
    ]);
  });
});

describe("a removed file or video", () => {
  async function renderSavedAndDeletedOutput() {
    const app = await renderDoneDetail();
    await app.settlePlayers();
    await actAndFlush(() =>
      app.stores.preferences
        .getState()
        .updatePreferences({ deleteOutputAfterSave: true }),
    );
    await pressButton("Save to Photos");
    return app;
  }

  it("shows Saved to Photos in place of the output's player", async () => {
    await renderSavedAndDeletedOutput();

    expect(getPane("output").getByText("Saved to Photos")).toBeOnTheScreen();
  });

  it("offers Compress again in place of Save and Share", async () => {
    const app = await renderSavedAndDeletedOutput();
    expect(screen.queryByText(/^(Share|Save to Photos)$/)).toBeNull();

    await pressButton("Compress again");

    expect(app.getStates()).toEqual(["compressing"]);
  });

  it("says that an output that the system cleared is gone", async () => {
    const app = await renderDoneDetail();
    await app.services.fileStore.deletePath(app.getVideo(NAME).output.path);

    await app.settlePlayers();

    expect(screen.getByText("No longer on this phone")).toBeOnTheScreen();
  });

  it("says that a video is no longer in the list", async () => {
    const app = await renderDoneDetail();
    await app.settlePlayers();
    await pressButton("Play");

    await actAndFlush(app.runtime.list.clearBatch);

    expect(screen.getByText(/no longer in the list/)).toBeOnTheScreen();
    expect(app.services.loggedErrors).toEqual([]);
  });
});
