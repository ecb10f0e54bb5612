import { getErrorCode } from "../../types/errors";
import type { WorkflowContext } from "../workflowContext";

/** For a failure that no row can show. */
export function showImportFailure(
  { stores }: WorkflowContext,
  error: unknown,
): void {
  const errorCode = getErrorCode(
    error,
    ["not_enough_storage", "download_failed"],
    "picker_failed",
  );
  stores.notices.getState().showNotice({ kind: "importFailed", errorCode });
}
