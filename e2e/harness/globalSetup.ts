import type { TestProject } from "vitest/node";

import { servePreview } from "./servePreview";

declare module "vitest" {
  interface ProvidedContext {
    previewUrl: string;
  }
}

/** Builds the preview once for all test files, unless PREVIEW_URL names a running one. */
export async function setup(project: TestProject) {
  const url = process.env.PREVIEW_URL;
  const server = url ? { url, close() {} } : await servePreview();
  project.provide("previewUrl", server.url);
  return server.close;
}
