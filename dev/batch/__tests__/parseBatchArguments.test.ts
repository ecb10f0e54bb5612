import { describe, expect, it } from "vitest";
import { getPresetSettings } from "../../../src/domain/presets";
import { parseBatchArguments } from "../parseBatchArguments";

function parseOptions(...options) {
  return parseBatchArguments(
    ["--output-directory", "out", ...options, "clip.mp4"],
    "/videos",
  );
}

describe("parseBatchArguments", () => {
  it("defaults to the social chat preset without Pro", () => {
    expect(parseOptions()).toMatchObject({
      settings: getPresetSettings("socialChat"),
      isPro: false,
    });
  });

  it("resolves paths against the working directory", () => {
    expect(parseOptions()).toMatchObject({
      outputDirectory: "/videos/out",
      sourcePaths: ["/videos/clip.mp4"],
    });
  });

  it("overrides only the given fields of the preset", () => {
    const { settings } = parseOptions(
      "--preset",
      "email",
      "--settings",
      '{"fps":24}',
    );

    expect(settings).toEqual({ ...getPresetSettings("email"), fps: 24 });
  });

  it("clears the preset's target size for a bitrate", () => {
    const { settings } = parseOptions(
      "--preset",
      "email",
      "--settings",
      '{"bitrateKbps":800}',
    );

    expect(settings).toMatchObject({ bitrateKbps: 800, targetSizeMB: null });
  });

  it.for([
    [["--preset", "tiny"], /--preset must be one of socialChat, .*got "tiny"/],
    [["--settings", "{fps:24}"], /--settings must be a JSON object/],
    [["--settings", "[]"], /--settings must be a JSON object/],
    [["--settings", '{"rotation":45}'], /rotation/],
    [["--settings", '{"bitrate":800}'], /Unrecognized key: "bitrate"/],
    [
      ["--settings", '{"bitrateKbps":800,"targetSizeMB":5}'],
      /exclude each other/,
    ],
    [["--fast"], /--fast/],
  ])("names the cause for %j", ([options, expectedMessage]) => {
    expect(() => parseOptions(...options)).toThrow(expectedMessage);
  });

  it("requires an output directory", () => {
    expect(() => parseBatchArguments(["clip.mp4"], "/")).toThrow(
      "--output-directory is required",
    );
  });

  it("requires a file", () => {
    expect(() =>
      parseBatchArguments(["--output-directory", "out"], "/"),
    ).toThrow("at least one FILE is required");
  });
});
