import { describe, expect, it } from "vitest";

import { createTranslator } from "../translator";

describe("translate", () => {
  const { translate } = createTranslator("en");

  it("returns the message of a nested key", () => {
    expect(translate("errors.video.unreadable_file.title")).toBe(
      "Unreadable file",
    );
  });

  it.each([
    [1, "1 done"],
    [0, "0 done"],
    [1200, "1,200 done"],
  ])("shows a count of %d in the local number format", (count, expected) => {
    expect(translate("notifications.doneCount", { count })).toBe(expected);
  });

  it.each(["%{height}", "{{height}}", "$&", "$1", "_#$#_"])(
    "inserts the parameter %s verbatim",
    (text) => {
      expect(translate("units.frameSize", { width: text, height: "9" })).toBe(
        `${text}×9`,
      );
    },
  );

  it("uses the other form for a French count of one million", () => {
    const message = createTranslator("fr").translate(
      "notifications.doneCount",
      { count: 1_000_000 },
    );

    expect(message).toMatch(/^1\s000\s000\s/);
  });
});
