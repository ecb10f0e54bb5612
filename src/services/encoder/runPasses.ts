import { getNextPassKbps } from "../../domain/bitrateCorrection";
import { isWithinLimit } from "../../domain/outputValidation";
import type { EncodedOutput } from "../../types/encoding";
import { CodedError } from "../../types/errors";
import { runPass, type EncodingJob } from "./runPass";

/** Encodes until the size is right, and leaves only the chosen pass's file. */
export async function runPasses(job: EncodingJob): Promise<EncodedOutput> {
  const { plan, fileStore } = job;
  let accepted: Omit<EncodedOutput, "passCount"> | null = null;
  let requestedKbps: number | null = plan.videoBitrateKbps;
  let passNumber = 0;

  while (requestedKbps !== null) {
    passNumber += 1;
    const output = await runPass(job, passNumber, requestedKbps);
    if (isWithinLimit(plan, output.metadata)) {
      if (accepted) {
        await fileStore.deletePath(accepted.path);
      }
      accepted = output;
    } else {
      await fileStore.deletePath(output.path);
      if (accepted) {
        // An upward correction broke the limit; the earlier output stays.
        break;
      }
    }
    requestedKbps = getNextPassKbps(plan, {
      passNumber,
      requestedKbps,
      metadata: output.metadata,
    });
  }

  if (accepted === null) {
    throw new CodedError(
      "target_size_exceeded",
      `Output exceeds limitBytes ${plan.limitBytes} after ${passNumber} passes`,
    );
  }
  return { ...accepted, passCount: passNumber };
}
