import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { CodedError } from "../../src/types/errors";
import { COMMON_FFMPEG_ARGUMENTS } from "./runFfmpeg";

const PROGRESS_ARGUMENTS = ["-progress", "pipe:1", "-stats_period", "0.25"];
const FRAME_COUNT_PATTERN = /^frame=(\d+)$/;
const OUTPUT_TIME_PATTERN = /^out_time_us=(\d+)$/;
const DISK_FULL_PATTERN = /No space left on device|quota exceeded/i;
const MISSING_DECODER_PATTERN = /Decoder .* not found|no decoder found/i;
/** A damaged stream logs a line per frame. */
const MAX_LOG_LENGTH = 4000;

interface FfmpegProgress {
  frameCount: number;
  timeSec: number;
}

/** Settles after the process has exited. */
export async function runTranscode(
  ffmpegArguments: string[],
  signal: AbortSignal,
  onProgress: (progress: FfmpegProgress) => void,
): Promise<void> {
  signal.throwIfAborted();
  const child = spawn(
    "ffmpeg",
    [...COMMON_FFMPEG_ARGUMENTS, ...PROGRESS_ARGUMENTS, ...ffmpegArguments],
    { stdio: ["ignore", "pipe", "pipe"] },
  );
  signal.addEventListener("abort", () => child.kill("SIGKILL"));

  let log = "";
  child.stderr.setEncoding("utf8").on("data", (text: string) => {
    log = (log + text).slice(-MAX_LOG_LENGTH);
  });
  let frameCount = 0;
  createInterface(child.stdout).on("line", (line) => {
    frameCount = Number(FRAME_COUNT_PATTERN.exec(line)?.[1] ?? frameCount);
    const microseconds = OUTPUT_TIME_PATTERN.exec(line)?.[1];
    if (microseconds) {
      onProgress({ frameCount, timeSec: Number(microseconds) / 1e6 });
    }
  });

  const [exitCode] = await once(child, "close");
  signal.throwIfAborted();
  const message = `ffmpeg exited with ${exitCode}: ${log.trim()}`;
  // ffmpeg 5 exits with 0 when only the write of the index fails.
  if (DISK_FULL_PATTERN.test(log)) {
    throw new CodedError("not_enough_storage", message);
  }
  if (exitCode !== 0) {
    const isUnsupported = MISSING_DECODER_PATTERN.test(log);
    throw new CodedError(
      isUnsupported ? "unsupported_format" : "encoder_failed",
      message,
    );
  }
}
