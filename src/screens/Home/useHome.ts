import { useCallback, useState } from "react";

import { getVideoLimit } from "../../domain/tierLimits";
import { hasUnsavedOutput } from "../../domain/videoSelection";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";
import type { SourceKind, VideoItem } from "../../types/video";

type HomeDialog =
  "addMenu" | "fullList" | "accessDenied" | "clear" | "newBatch" | "remove";

/** The actions that add and remove videos, and the dialog that each one opens. */
export function useHome() {
  const navigation = useAppNavigation();
  const { importer, list, services, stores } = useRuntime();
  const { logError } = services;
  const [openDialog, setOpenDialog] = useState<HomeDialog | null>(null);
  // Kept after the dialog closes, since its name shows during the fade-out.
  const [videoToRemove, setVideoToRemove] = useState<VideoItem | null>(null);

  const closeDialog = () => setOpenDialog(null);

  function requestAdd() {
    const { videoCount } = stores.summary.getState().summary;
    const { isPro } = stores.purchase.getState().entitlement;
    setOpenDialog(videoCount < getVideoLimit(isPro) ? "addMenu" : "fullList");
  }

  function importFromSource(sourceKind: SourceKind) {
    closeDialog();
    importer.pickAndImportVideos(sourceKind).then(({ isAccessDenied }) => {
      if (isAccessDenied) {
        setOpenDialog("accessDenied");
      }
    }, logError);
  }

  function openUpgrade() {
    closeDialog();
    navigation.navigate("Upgrade");
  }

  function clearList() {
    closeDialog();
    list.clearBatch().catch(logError);
  }

  function startNewBatch() {
    clearList();
    setOpenDialog("addMenu");
  }

  function requestNewBatch() {
    if (stores.summary.getState().summary.unsavedCount > 0) {
      setOpenDialog("newBatch");
    } else {
      startNewBatch();
    }
  }

  const requestRemoval = useCallback(
    (video: VideoItem) => {
      if (hasUnsavedOutput(video)) {
        setVideoToRemove(video);
        setOpenDialog("remove");
      } else {
        list.removeVideo(video.id).catch(logError);
      }
    },
    [list, logError],
  );

  function confirmRemoval() {
    closeDialog();
    if (videoToRemove) {
      list.removeVideo(videoToRemove.id).catch(logError);
    }
  }

  return {
    openDialog,
    videoToRemove,
    closeDialog,
    requestAdd,
    importFromSource,
    openUpgrade,
    requestClear: () => setOpenDialog("clear"),
    clearList,
    requestNewBatch,
    startNewBatch,
    requestRemoval,
    confirmRemoval,
  };
}
