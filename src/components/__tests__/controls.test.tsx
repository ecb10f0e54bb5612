import {
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { describe, expect, it, vi } from "vitest";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { actAndFlush } from "../../../dev/testing/renderApp";
import { RuntimeContext } from "../../hooks/useRuntime";
import { darkTheme } from "../../theme/themes";
import { AccessDeniedDialog } from "../AccessDeniedDialog";
import { ActionButton } from "../ActionButton";
import { ProgressBar } from "../ProgressBar";
import { SwitchRow } from "../SwitchRow";
import { TranslatorProvider } from "../TranslatorProvider";
import { VideoThumbnail } from "../VideoThumbnail";

async function renderComponent(element) {
  const app = createTestApp();
  render(element, {
    wrapper: ({ children }) => (
      <RuntimeContext value={app.runtime}>
        <TranslatorProvider>
          <PaperProvider theme={darkTheme}>{children}</PaperProvider>
        </TranslatorProvider>
      </RuntimeContext>
    ),
  });
  await actAndFlush();
  return app;
}

describe("ActionButton", () => {
  it.each(["isDisabled", "isLoading"])(
    "ignores a press with %s",
    async (propName) => {
      const onPress = vi.fn();
      await renderComponent(
        <ActionButton
          label="Apply"
          onPress={onPress}
          {...{ [propName]: true }}
        />,
      );

      await userEvent.press(screen.getByRole("button", { name: "Apply" }));

      expect(onPress).not.toHaveBeenCalled();
    },
  );
});

describe("SwitchRow", () => {
  it("reports the opposite value when pressed", async () => {
    const onChange = vi.fn();
    await renderComponent(
      <SwitchRow label="Two-pass" isOn onChange={onChange} />,
    );

    await userEvent.press(
      screen.getByRole("switch", { name: "Two-pass", checked: true }),
    );

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe("ProgressBar", () => {
  it.each([
    [0.384, 38],
    [1.2, 100],
  ])("exposes a fraction of %d as %d percent", async (fraction, expected) => {
    await renderComponent(
      <ProgressBar fraction={fraction} accessibilityLabel="Batch" />,
    );

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({
      now: expected,
    });
  });
});

describe("VideoThumbnail", () => {
  function createThumbnail(thumbnailPath) {
    return <VideoThumbnail video={{ thumbnailPath, metadata: null }} />;
  }

  it("removes an image that fails to load", async () => {
    await renderComponent(createThumbnail("first/thumbnail.jpg"));

    fireEvent(screen.getByTestId("thumbnail-image"), "error");

    expect(screen.queryByTestId("thumbnail-image")).toBeNull();
  });

  it("loads a replaced image at the same path after a failure", async () => {
    await renderComponent(createThumbnail("first/thumbnail.jpg"));
    fireEvent(screen.getByTestId("thumbnail-image"), "error");

    screen.rerender(createThumbnail("first/thumbnail.jpg"));

    expect(screen.getByTestId("thumbnail-image")).toBeOnTheScreen();
  });

  it("shows the next video's image when recycled after a failure", async () => {
    await renderComponent(createThumbnail("first/thumbnail.jpg"));
    fireEvent(screen.getByTestId("thumbnail-image"), "error");

    screen.rerender(createThumbnail("second/thumbnail.jpg"));

    expect(screen.getByTestId("thumbnail-image")).toBeOnTheScreen();
  });
});

describe("AccessDeniedDialog", () => {
  it("opens the system settings", async () => {
    const app = await renderComponent(
      <AccessDeniedDialog isVisible operation="save" onDismiss={() => {}} />,
    );

    await userEvent.press(
      screen.getByRole("button", { name: "Open Settings" }),
    );

    expect(app.services.device.openedSettingsCount).toBe(1);
  });
});
