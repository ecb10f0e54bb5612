import { fireEvent, screen, within } from "@testing-library/react-native";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createVideoNames } from "../../../dev/testing/createTestApp";
import { actAndFlush, renderApp } from "../../../dev/testing/renderApp";
import { getButton, pressButton } from "../../../dev/testing/screenQueries";

beforeEach(() => {
  vi.useFakeTimers({ shouldAdvanceTime: true });
});

afterEach(() => {
  vi.useRealTimers();
});

async function waitForToastTimeout() {
  await actAndFlush(() => vi.advanceTimersByTimeAsync(8000));
  // The fade-out starts after the render that the timeout caused.
  await actAndFlush(() => vi.advanceTimersByTimeAsync(500));
}

describe("ToastHost", () => {
  it("removes a toast after its timeout", async () => {
    const app = await renderApp({ videos: ["beach.mp4"] });
    await app.importVideos(["beach.mp4"]);
    expect(screen.getByText("1 already in list")).toBeOnTheScreen();

    await waitForToastTimeout();

    expect(screen.queryByText("1 already in list")).toBeNull();
  });

  it("dismisses a notice with its close button", async () => {
    const app = await renderApp({ videos: createVideoNames(7) });

    await pressButton("Dismiss");

    expect(app.stores.notices.getState().notices).toEqual([]);
  });

  it("dismisses a notice when the user opens another screen", async () => {
    const app = await renderApp({ videos: createVideoNames(7) });
    await actAndFlush(() => vi.advanceTimersByTimeAsync(1000));

    await app.navigate("Stats");

    expect(app.stores.notices.getState().notices).toEqual([]);
  });

  it("keeps a notice that appears together with a change of screen", async () => {
    const app = await renderApp();
    const { showNotice } = app.stores.notices.getState();

    await actAndFlush(() => {
      showNotice({ kind: "stillUnreadable", count: 1 });
      fireEvent.press(getButton("Stats"));
    });

    expect(app.stores.notices.getState().notices).toHaveLength(1);
  });

  it("shows a second notice after the first", async () => {
    const app = await renderApp();
    const { showNotice } = app.stores.notices.getState();
    await actAndFlush(() => {
      showNotice({ kind: "duplicatesSkipped", count: 2 });
      showNotice({ kind: "sourcesRestored", count: 1 });
    });

    await waitForToastTimeout();

    expect(screen.getByTestId("toast")).toHaveTextContent(
      "1 video is available again",
    );
  });

  it("selects the plural form from the notice's count", async () => {
    await renderApp({ videos: createVideoNames(7) });

    expect(
      screen.getByText("The free plan holds 5 videos, so 2 weren't added."),
    ).toBeOnTheScreen();
  });

  it("says that Pro was revoked", async () => {
    const app = await renderApp({ isPro: true });

    await actAndFlush(app.services.billing.revoke);

    expect(screen.getByText(/Pro is no longer active/)).toBeOnTheScreen();
  });

  it("opens Upgrade from the free limit's toast", async () => {
    const app = await renderApp({ videos: createVideoNames(7) });

    await pressButton("Go Pro", within(screen.getByTestId("toast")));

    expect(app.getRouteName()).toBe("Upgrade");
  });
});
