import { execFile } from "node:child_process";
import { promisify } from "node:util";

const execFileAsync = promisify(execFile);

export const COMMON_FFMPEG_ARGUMENTS = ["-nostdin", "-loglevel", "error"];

/** The `file:` protocol keeps a leading "-" or a ":" in `path` from being interpreted. */
export function toFileArgument(path: string): string {
  return `file:${path}`;
}

/** Resolves with the bytes on stdout. A rejection's message includes stderr. */
export async function runFfmpeg(ffmpegArguments: string[]): Promise<Buffer> {
  const { stdout } = await execFileAsync(
    "ffmpeg",
    [...COMMON_FFMPEG_ARGUMENTS, ...ffmpegArguments],
    { encoding: "buffer", maxBuffer: Infinity },
  );
  return stdout;
}

/** Resolves with the parsed JSON report for the file at `path`. */
export async function runFfprobe(
  path: string,
  ffprobeArguments: string[],
): Promise<unknown> {
  const { stdout } = await execFileAsync(
    "ffprobe",
    [
      ...["-loglevel", "error", "-print_format", "json=compact=1"],
      ...ffprobeArguments,
      toFileArgument(path),
    ],
    { maxBuffer: Infinity },
  );
  return JSON.parse(stdout);
}
