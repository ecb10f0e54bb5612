import { useState } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import type { SaveErrorCode } from "../../types/errors";

export function useSaveOutput(videoId: string) {
  const { outputs, services } = useRuntime();
  const [isSaving, setIsSaving] = useState(false);
  const [errorCode, setErrorCode] = useState<SaveErrorCode | null>(null);

  async function saveOutput() {
    setErrorCode(null);
    setIsSaving(true);
    const failureCode = await outputs.saveVideo(videoId);
    setIsSaving(false);
    setErrorCode(failureCode);
    services.device.playHaptic(failureCode === null ? "success" : "error");
  }

  return {
    isSaving,
    errorCode,
    saveOutput,
    dismissError: () => setErrorCode(null),
  };
}
