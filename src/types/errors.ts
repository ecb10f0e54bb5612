/** The causes that a failed video can show. */
export const VIDEO_ERROR_CODES = [
  "unreadable_file",
  "unsupported_format",
  "not_enough_storage",
  "outside_trim_range",
  "target_too_small",
  "target_size_exceeded",
  "interrupted",
  "source_missing",
  "encoder_stalled",
  "invalid_output",
  "encoder_failed",
] as const;

export type VideoErrorCode = (typeof VIDEO_ERROR_CODES)[number];

export type PickerErrorCode =
  "access_denied" | "not_enough_storage" | "download_failed" | "picker_failed";

export type SaveErrorCode =
  "access_denied" | "not_enough_storage" | "output_missing" | "save_failed";

export type ErrorCode =
  | VideoErrorCode
  | PickerErrorCode
  | SaveErrorCode
  | "cancelled"
  /** The device refused another codec session. */
  | "codec_unavailable";

/** An expected failure. The interface translates `code`; `message` is for developers. */
export class CodedError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "CodedError";
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof CodedError && error.code === code;
}

/** Returns the error's code if it is one of `expectedCodes`, and otherwise `defaultCode`. */
export function getErrorCode<Code extends ErrorCode>(
  error: unknown,
  expectedCodes: readonly Code[],
  defaultCode: Code,
): Code {
  return expectedCodes.find((code) => hasErrorCode(error, code)) ?? defaultCode;
}
