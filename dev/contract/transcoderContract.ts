// What every Transcoder must do. It runs under Node and on a phone, so it
// imports neither Node nor a test runner.
import {
  createContractContext,
  type ContractCase,
  type ContractEnvironment,
} from "./contractContext";
import { JOB_CASES } from "./jobCases";
import { OUTPUT_CASES } from "./outputCases";
import { PROBE_CASES } from "./probeCases";

export const CONTRACT_CASES = [...PROBE_CASES, ...OUTPUT_CASES, ...JOB_CASES];

export interface ContractResult {
  status: "passed" | "failed" | "skipped";
  /** Why the case failed or was skipped. */
  message: string | null;
  elapsedMs: number;
  /** Seconds of video encoded per second; null for a case that completes no job. */
  speedRatio: number | null;
}

let runCount = 0;

/** A failure is a result, not a rejection. The case leaves no file. */
export async function runContractCase(
  { requiredCapability, run }: ContractCase,
  environment: ContractEnvironment,
): Promise<ContractResult> {
  const { transcoder, fileStore } = environment;
  // Job ids derive from the directory and must not repeat.
  const directory = `contract-${Date.now()}-${++runCount}`;
  const context = createContractContext(environment, directory);
  const startMs = Date.now();

  function createResult(
    status: ContractResult["status"],
    message: string | null,
  ) {
    const elapsedMs = Date.now() - startMs;
    return { status, message, elapsedMs, speedRatio: context.getSpeedRatio() };
  }

  try {
    const capabilities = await transcoder.getCapabilities();
    if (requiredCapability && !capabilities[requiredCapability]) {
      return createResult("skipped", `${requiredCapability} is false`);
    }
    await run(context);
    return createResult("passed", null);
  } catch (error) {
    return createResult(
      "failed",
      error instanceof Error ? error.message : String(error),
    );
  } finally {
    await fileStore.deletePath(directory);
  }
}
