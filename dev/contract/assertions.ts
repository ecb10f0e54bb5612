import { hasErrorCode, type ErrorCode } from "../../src/types/errors";
import type { AudioTrackMetadata, VideoMetadata } from "../../src/types/media";

const DURATION_TOLERANCE_SEC = 0.15;
const FPS_TOLERANCE = 1;

export type ExpectedMetadata = Partial<Omit<VideoMetadata, "audio">> & {
  audio?: Partial<AudioTrackMetadata> | null;
};

export function assertCondition(condition: boolean, message: string): void {
  if (!condition) throw new Error(message);
}

function isObject(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}

function getTolerance(fieldName: string): number {
  if (fieldName === "fps") return FPS_TOLERANCE;
  return fieldName.endsWith("Sec") ? DURATION_TOLERANCE_SEC : 0;
}

function listDifferences(
  name: string,
  actual: unknown,
  expected: unknown,
): string[] {
  if (isObject(actual) && isObject(expected)) {
    return Object.entries(expected).flatMap(([key, value]) =>
      listDifferences(`${name}.${key}`, Reflect.get(actual, key), value),
    );
  }
  const isMatch =
    typeof actual === "number" && typeof expected === "number"
      ? Math.abs(actual - expected) <= getTolerance(name.replace(/.*\./, ""))
      : actual === expected;
  return isMatch
    ? []
    : [
        `${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
      ];
}

/** Compares only the fields of `expected`. Durations and the frame rate have a tolerance. */
export function assertMetadata(
  actual: VideoMetadata,
  expected: ExpectedMetadata,
): void {
  const differences = listDifferences("metadata", actual, expected);
  assertCondition(differences.length === 0, differences.join("; "));
}

export async function assertRejection(
  promise: Promise<unknown>,
  code: ErrorCode,
): Promise<void> {
  try {
    await promise;
  } catch (error) {
    assertCondition(
      hasErrorCode(error, code),
      `Rejected with ${error}, expected the code ${code}`,
    );
    return;
  }
  throw new Error(`Resolved, expected a rejection with the code ${code}`);
}
