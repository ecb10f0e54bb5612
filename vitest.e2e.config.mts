import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["e2e/**/*.test.ts"],
    globalSetup: ["e2e/harness/globalSetup.ts"],
    // Each file runs a browser that encodes in software.
    fileParallelism: false,
    // It only ends a test that hangs.
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
