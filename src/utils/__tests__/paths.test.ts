import { expect, it } from "vitest";
import { assertRelativePath } from "../paths";

it.each([
  "",
  ".",
  "..",
  "/absolute",
  "a/../../b",
  "a\\..\\b",
  "content://media/1",
  "a/",
])("refuses the path %j", (path) => {
  expect(() => assertRelativePath(path)).toThrow("must stay inside");
});

it("accepts dots within a name", () => {
  expect(() => assertRelativePath("id/1/wait..._slim.mp4")).not.toThrow();
});
