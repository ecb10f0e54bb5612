import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["dev/media-tests/*.media.test.ts"],
    // Each test runs ffmpeg, which uses several cores itself.
    maxWorkers: 2,
    testTimeout: 180_000,
  },
});
