import { inject, onTestFinished } from "vitest";

import { createControls } from "./createControls";
import { launchBrowser } from "./launchBrowser";
import { openPreview, type PreviewOptions } from "./openPreview";

/** Opens the preview in a browser that closes when the current test ends. */
export async function launchPreview(options: Omit<PreviewOptions, "url">) {
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const { page, consoleProblems } = await openPreview(browser, {
    ...options,
    url: inject("previewUrl"),
  });
  // Only the test's timeout applies, so that a slow machine fails no single step.
  page.setDefaultTimeout(0);
  return { ...createControls(page, options.language ?? "en"), consoleProblems };
}
