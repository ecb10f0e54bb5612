import type { Browser, Page, ViewportSize } from "playwright-core";

import {
  getPreviewPath,
  type PreviewMode,
} from "../../dev/preview/previewMode";
import type { Language } from "../../src/types/preferences";

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };

const MIN_NOTCHED_PHONE_HEIGHT = 780;
/** A development server compiles the bundle during the first request. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 15_000;

/** react-native-web's notices about props and modules that libraries use on phones. */
const WEB_ONLY_WARNING_PATTERN =
  /^(props\.pointerEvents is deprecated|"(shadow|textShadow)\*" style props are deprecated|Animated: `useNativeDriver` is not supported)/;

export interface PreviewOptions {
  url: string;
  /** Omit it for the phone frame and the dev panel. */
  mode?: PreviewMode;
  colorScheme?: "dark" | "light";
  viewport?: ViewportSize;
  language?: Language;
}

function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(`uncaught: ${error.stack}`));
  page.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !WEB_ONLY_WARNING_PATTERN.test(message.text())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  return problems;
}

async function emulateSafeArea(page: Page, { height }: ViewportSize) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets:
      height >= MIN_NOTCHED_PHONE_HEIGHT
        ? { top: 47, bottom: 34 }
        : { top: 20, bottom: 0 },
  });
}

/** Rejects with Metro's message when the bundle does not compile. */
async function loadPage(page: Page, url: string) {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(
      (response) => response.request().resourceType() === "script",
      { timeout: LOAD_TIMEOUT_MS },
    ),
    page.goto(url, { timeout: LOAD_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    const response = await page.request.get(bundleResponse.url());
    throw new Error(`The bundle failed: ${(await response.json()).message}`);
  }
}

/** Opens the preview as a phone, with empty storage. Closing the page discards that storage. */
export async function openPreview(
  browser: Browser,
  {
    url,
    mode,
    colorScheme = "dark",
    viewport = PHONE_VIEWPORT,
    language = "en",
  }: PreviewOptions,
) {
  const page = await browser.newPage({
    colorScheme,
    viewport,
    locale: language,
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleProblems = collectConsoleProblems(page);
  await emulateSafeArea(page, viewport);
  // Without its sockets, a development server cannot reload the page when a file changes.
  await page.routeWebSocket(/./, () => {});
  // tsx wraps nested functions in __name(), also those that `evaluate` sends to the page.
  await page.addInitScript("globalThis.__name = (value) => value");
  await loadPage(page, new URL(mode ? getPreviewPath(mode) : "/", url).href);
  return { page, consoleProblems };
}
