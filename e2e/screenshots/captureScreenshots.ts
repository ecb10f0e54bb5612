import path from "node:path";
import pLimit from "p-limit";
import type { Browser, Page } from "playwright-core";

import { launchBrowser } from "../harness/launchBrowser";
import { openPreview } from "../harness/openPreview";
import { servePreview } from "../harness/servePreview";
import { createScenarioContext } from "./createScenarioContext";
import { parseOptions } from "./parseOptions";
import { SCENARIOS } from "./scenarios";

/** Longer than the app's longest entrance animation. */
const ANIMATION_DELAY_MS = 1000;
/** A page spends much of its time waiting for animations. */
const PAGE_CONCURRENCY = 3;

const options = parseOptions();

async function waitForMedia(page: Page) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.waitForFunction(
    () =>
      [...document.images].every((image) => image.complete) &&
      [...document.querySelectorAll("video")].every(
        (video) =>
          video.networkState !== video.NETWORK_LOADING ||
          video.readyState >= video.HAVE_CURRENT_DATA,
      ),
  );
}

/** Returns the problems. A failed scenario is captured too, since the picture shows why. */
async function captureScenario(
  browser: Browser,
  url: string,
  scenario: (typeof SCENARIOS)[number],
  colorScheme: "dark" | "light",
  outputPath: string,
): Promise<string[]> {
  const { viewport, language } = options;
  const { page, consoleProblems } = await openPreview(browser, {
    url,
    mode: "scripted",
    colorScheme,
    viewport,
    language,
  });
  const failures: string[] = [];
  try {
    await scenario.run(createScenarioContext(page, language));
    await waitForMedia(page);
  } catch (error) {
    failures.push(`scenario failed: ${error}`);
  }
  await page.screenshot({ path: outputPath, timeout: 0 });
  await page.close();
  return [...failures, ...new Set(consoleProblems)];
}

function reportCapture(outputPath: string, problems: string[]) {
  console.log(`${problems.length > 0 ? "FAIL" : "ok  "} ${outputPath}`);
  for (const problem of problems) {
    console.error(`     ${problem}`);
    process.exitCode = 1;
  }
}

async function captureScenarios(url: string, scenarios: typeof SCENARIOS) {
  const browser = await launchBrowser();
  const captures = scenarios.flatMap((scenario) =>
    options.themes.map((theme) => ({ scenario, theme })),
  );
  try {
    await pLimit(PAGE_CONCURRENCY).map(
      captures,
      async ({ scenario, theme }) => {
        const fileName = `${scenario.name}-${theme}.png`;
        const outputPath = path.join(options.outputDirectory, fileName);
        reportCapture(
          outputPath,
          await captureScenario(browser, url, scenario, theme, outputPath),
        );
      },
    );
  } finally {
    await browser.close();
  }
}

async function captureScreenshots() {
  const { nameFilters, url } = options;
  const scenarios = SCENARIOS.filter(
    ({ name }) =>
      nameFilters.length === 0 ||
      nameFilters.some((filter) => name.includes(filter)),
  );
  if (scenarios.length === 0) {
    throw new Error(`No scenario name contains ${nameFilters.join(" or ")}`);
  }
  if (url) {
    return captureScenarios(url, scenarios);
  }
  console.log("Building the preview");
  const server = await servePreview();
  await captureScenarios(server.url, scenarios).finally(server.close);
}

void captureScreenshots();
