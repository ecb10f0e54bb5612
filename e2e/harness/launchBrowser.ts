import { existsSync } from "node:fs";
import path from "node:path";
import { chromium, type Browser } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? "";
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set");
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Playwright's default arguments already disable background networking.
    args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
  });
}
