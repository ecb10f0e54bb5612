import { expect, it } from "vitest";
import { getOutputFileName, getSourcePath } from "../videoPaths";

it.each([
  ["IMG_4021.MOV", "IMG_4021_slim.mp4"],
  ["Trip v1.2 final.mp4", "Trip v1.2 final_slim.mp4"],
  ["100% #1 it's 旅行 🎬.mov", "100% #1 it's 旅行 🎬_slim.mp4"],
  ['../a/b:"c"?.mp4', "_a_b__c___slim.mp4"],
  ["no extension", "no extension_slim.mp4"],
  [".mp4", "video_slim.mp4"],
])("names the output of %j", (sourceName, expected) => {
  expect(getOutputFileName(sourceName)).toBe(expected);
});

it("shortens a long name to whole characters that fit a file system's limit", () => {
  expect(getOutputFileName(`${"🎬".repeat(200)}.mp4`)).toBe(
    `${"🎬".repeat(50)}_slim.mp4`,
  );
});

it.each([
  ["IMG_4021.MOV", "id/source.mov"],
  ["clip.final", "id/source.mp4"],
  ["a.mov/../../b", "id/source.mp4"],
])(
  "keeps only a known extension of %j in the source's path",
  (name, expected) => {
    expect(getSourcePath("id", name)).toBe(expected);
  },
);
