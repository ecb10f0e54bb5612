import { screen, userEvent } from "@testing-library/react-native";
import { describe, expect, it } from "vitest";

import { createTestApp } from "../../../../dev/testing/createTestApp";
import { actAndFlush, renderTestApp } from "../../../../dev/testing/renderApp";

describe("choosing a language", () => {
  it("translates the open screen at once", async () => {
    const app = await renderTestApp(createTestApp());
    await app.navigate("Settings");

    await userEvent.press(screen.getByRole("button", { name: "Language" }));
    await userEvent.press(screen.getByRole("radio", { name: "Română" }));
    await actAndFlush();

    expect(screen.getByText("Setări")).toBeOnTheScreen();
    expect(screen.queryByText("Settings")).not.toBeOnTheScreen();
  });
});
