import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Runs an installed package's command offline, and returns its standard output. */
export function runTool(args: string[], workingDirectory: string): string {
  return execFileSync("npx", ["--no", "--", ...args], {
    cwd: workingDirectory,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "slimreel-check-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  return directory;
}
