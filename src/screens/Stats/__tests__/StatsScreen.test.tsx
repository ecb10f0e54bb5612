import { screen } from "@testing-library/react-native";
import { describe, expect, it } from "vitest";

import { renderApp } from "../../../../dev/testing/renderApp";
import {
  getButton,
  pressButton,
  withinDialog,
} from "../../../../dev/testing/screenQueries";

/** Each video saves 80 MB. */
async function renderStats(videos = ["beach.mp4", "trail.mp4"]) {
  const app = await renderApp({ videos });
  await app.navigate("Stats");
  await app.startBatch();
  await app.completeAllJobs({ sizeBytes: 20_000_000 });
}

async function answerResetDialog(name) {
  await pressButton("Reset");
  await pressButton(name, withinDialog());
}

describe("Stats", () => {
  it("shows the total, the count and the average", async () => {
    await renderStats();

    for (const text of ["160 MB", "2", "80 MB"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows the phone's storage", async () => {
    await renderStats();

    expect(screen.getByText("41 GB free of 128 GB")).toBeOnTheScreen();
  });

  it("disables Reset before the first video", async () => {
    await renderStats([]);

    expect(getButton("Reset")).toBeDisabled();
  });

  it("hides the totals from screen readers while the confirmation is open", async () => {
    await renderStats();

    await pressButton("Reset");

    expect(screen.queryByTestId("total-saved")).toBeNull();
  });

  it("resets the totals after a confirmation", async () => {
    await renderStats();

    await answerResetDialog("Reset");

    expect(screen.getByTestId("total-saved")).toHaveTextContent("0 MB");
  });

  it("keeps the totals when the confirmation is cancelled", async () => {
    await renderStats();

    await answerResetDialog("Cancel");

    expect(screen.getByTestId("total-saved")).toHaveTextContent("160 MB");
  });
});
