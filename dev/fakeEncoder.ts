import { createEncodingPlan } from "../src/domain/encodingPlan";
import { getOutputPath } from "../src/domain/videoPaths";
import type {
  Encoder,
  EncodingProgress,
  MediaProbe,
} from "../src/types/encoding";
import { CodedError, type ErrorCode } from "../src/types/errors";
import type { VideoMetadata } from "../src/types/media";
import type { EffectiveSettings } from "../src/types/settings";
import { createOutputMetadata } from "./fixtures";

const TICK_COUNT = 20;

/** An encode that has started, and that a test or a timer drives. */
export interface FakeJob {
  name: string;
  reportProgress(fraction: number, passNumber?: number): void;
  /** `overrides` change the planned output, such as its `sizeBytes`. */
  complete(overrides?: Partial<VideoMetadata>): void;
  fail(code: ErrorCode): void;
}

interface FakeEncoderOptions {
  getCapabilities: MediaProbe["getCapabilities"];
  writeOutput(path: string, sourcePath: string, metadata: VideoMetadata): void;
}

type JobOutcome =
  | { code: ErrorCode }
  | { overrides: Partial<VideoMetadata>; passCount: number };

function createJob(
  name: string,
  onProgress: (progress: EncodingProgress) => void,
) {
  let passCount = 1;
  let settle: (outcome: JobOutcome) => void;
  const outcome = new Promise<JobOutcome>((resolve) => (settle = resolve));
  const job: FakeJob = {
    name,
    reportProgress(fraction, passNumber = 1) {
      passCount = passNumber;
      onProgress({ fraction, passNumber });
    },
    complete: (overrides = {}) => settle({ overrides, passCount }),
    fail: (code) => settle({ code }),
  };
  return { job, outcome };
}

/** Plans like the real encoder but encodes nothing. It does not check storage or sources. */
export function createFakeEncoder({
  getCapabilities,
  writeOutput,
}: FakeEncoderOptions) {
  const activeJobs = new Map<string, FakeJob>();
  const controls = {
    /** The time between progress ticks. With null, jobs wait to be driven. */
    tickIntervalMs: null as number | null,
    /** Ticking jobs fail halfway with this code. */
    failureCode: null as ErrorCode | null,
    startedJobs: [] as { name: string; settings: EffectiveSettings }[],
    getActiveJobs: () => [...activeJobs.values()],
    getJob(name: string): FakeJob {
      const job = controls.getActiveJobs().find((job) => job.name === name);
      if (!job) {
        throw new Error(`No active job has the name "${name}"`);
      }
      return job;
    },
  };

  function startTicking(job: FakeJob, intervalMs: number) {
    let tickCount = 0;
    return setInterval(() => {
      tickCount += 1;
      job.reportProgress(tickCount / TICK_COUNT);
      if (controls.failureCode && tickCount >= TICK_COUNT / 2) {
        job.fail(controls.failureCode);
      } else if (tickCount === TICK_COUNT) {
        job.complete();
      }
    }, intervalMs);
  }

  const encoder: Encoder = {
    async start(item, settings, onProgress) {
      const { job, outcome } = createJob(item.name, onProgress);
      const interval =
        controls.tickIntervalMs === null
          ? undefined
          : startTicking(job, controls.tickIntervalMs);
      activeJobs.set(item.id, job);
      controls.startedJobs.push({ name: item.name, settings });

      try {
        const capabilities = await getCapabilities();
        const { plan, errorCode } = createEncodingPlan(
          item.metadata,
          settings,
          capabilities,
        );
        if (plan === null) {
          throw new CodedError(errorCode, `No plan fits "${item.name}"`);
        }
        const result = await outcome;
        if ("code" in result) {
          throw new CodedError(
            result.code,
            `Scripted failure of "${item.name}"`,
          );
        }
        const path = getOutputPath(item);
        const metadata = createOutputMetadata(plan, {
          hasLocation: plan.keepLocation && item.metadata.hasLocation,
          ...result.overrides,
        });
        writeOutput(path, item.sourcePath, metadata);
        return { path, metadata, passCount: result.passCount };
      } finally {
        clearInterval(interval);
        activeJobs.delete(item.id);
      }
    },
    cancel: (id) => activeJobs.get(id)?.fail("cancelled"),
  };

  return Object.assign(controls, encoder);
}
