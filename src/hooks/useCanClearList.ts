import { useBatch, useSave } from "./useStores";

/** False during a run, and while "Save all" is reading the outputs. */
export function useCanClearList(): boolean {
  const isRunning = useBatch((state) => state.batch.state === "running");
  const isSaving = useSave(
    (state) => state.saveAllReport?.isFinished === false,
  );
  return !isRunning && !isSaving;
}
