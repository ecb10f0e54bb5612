import { useState } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";

type ResultsDialog = "accessDenied" | "newBatch";

export function useResults() {
  const navigation = useAppNavigation();
  const { list, outputs, queue, services, stores } = useRuntime();
  const { logError } = services;
  const [openDialog, setOpenDialog] = useState<ResultsDialog | null>(null);

  const closeDialog = () => setOpenDialog(null);
  const returnToHome = () => navigation.popTo("Home");

  function saveAll() {
    outputs.saveAllVideos().then(({ isAccessDenied }) => {
      if (isAccessDenied) {
        setOpenDialog("accessDenied");
      }
    }, logError);
  }

  function retryFailed() {
    returnToHome();
    queue.retryFailed().catch(logError);
  }

  function retryVideo(videoId: string) {
    returnToHome();
    queue.retryVideo(videoId).catch(logError);
  }

  function startNewBatch() {
    closeDialog();
    returnToHome();
    list.clearBatch().catch(logError);
  }

  function requestNewBatch() {
    // Results does not show the videos that were added during the run.
    const { unsavedCount, pendingCount } = stores.summary.getState().summary;
    if (unsavedCount + pendingCount > 0) {
      setOpenDialog("newBatch");
    } else {
      startNewBatch();
    }
  }

  return {
    openDialog,
    closeDialog,
    returnToHome,
    saveAll,
    retryFailed,
    retryVideo,
    requestNewBatch,
    startNewBatch,
  };
}
