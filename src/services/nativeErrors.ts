import { CodedError, type ErrorCode } from "../types/errors";

/** The `code` that an Expo module attaches to a rejection. */
export function getNativeErrorCode(error: unknown): string | null {
  return error instanceof Error && "code" in error ? String(error.code) : null;
}

export function wrapNativeError(code: ErrorCode, error: unknown): CodedError {
  return new CodedError(code, String(error), { cause: error });
}
