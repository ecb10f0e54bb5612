import pLimit from "p-limit";
import { isSavable } from "../domain/videoSelection";
import type { SaveAllReport } from "../store/saveStore";
import { getErrorCode, type SaveErrorCode } from "../types/errors";
import { getParentPath } from "../utils/paths";
import { deleteFiles, type WorkflowContext } from "./workflowContext";

/** Saving outputs to Photos, and sharing them. */
export function createOutputWorkflow(context: WorkflowContext) {
  const { services, stores, recordWriter } = context;
  const { fileStore, logError } = services;
  const { getVideo, getVideos, applyEvent } = stores.videos.getState();
  // A second save of a video must see the first one's result, or it adds a duplicate.
  const runExclusively = pLimit(1);

  /** Returns null, and records the loss, when the system has cleared the file. */
  async function findOutputPath(videoId: string): Promise<string | null> {
    const path = getVideo(videoId)?.output?.path ?? null;
    if (path !== null && !(await fileStore.hasFile(path))) {
      applyEvent(videoId, { type: "outputRemoved", path });
      return null;
    }
    return path;
  }

  async function saveOutput(videoId: string): Promise<SaveErrorCode | null> {
    if (getVideo(videoId)?.output?.isSaved) {
      return null;
    }
    const path = await findOutputPath(videoId);
    if (path === null) {
      return "output_missing";
    }
    await services.photoLibrary.saveVideo(fileStore.getUri(path));
    applyEvent(videoId, { type: "outputSaved", path });

    if (stores.preferences.getState().preferences.deleteOutputAfterSave) {
      applyEvent(videoId, { type: "outputRemoved", path });
      await recordWriter.flushRecords();
      await deleteFiles(context, getParentPath(path));
    }
    return null;
  }

  /** Resolves with the cause of a failure, or null once the output is in Photos. */
  function saveVideo(videoId: string): Promise<SaveErrorCode | null> {
    return runExclusively(saveOutput, videoId).catch((error) => {
      logError(error);
      return getErrorCode(
        error,
        ["access_denied", "not_enough_storage", "output_missing"],
        "save_failed",
      );
    });
  }

  let isSavingAll = false;

  /** Reports its progress and failures in the save store. It stops at a denial. */
  async function saveAllVideos(): Promise<{ isAccessDenied: boolean }> {
    const videos = getVideos().filter(isSavable);
    if (isSavingAll || videos.length === 0) {
      return { isAccessDenied: false };
    }
    let report: SaveAllReport = {
      totalCount: videos.length,
      savedCount: 0,
      failures: [],
      isFinished: false,
    };
    isSavingAll = true;
    try {
      for (const { id, name } of videos) {
        if (!getVideo(id)) {
          report = { ...report, totalCount: report.totalCount - 1 };
          continue;
        }
        stores.save.setState({ saveAllReport: report });
        const errorCode = await saveVideo(id);
        if (errorCode === "access_denied") {
          stores.save.setState({ saveAllReport: null });
          return { isAccessDenied: true };
        }
        report = errorCode
          ? {
              ...report,
              failures: [...report.failures, { videoId: id, name, errorCode }],
            }
          : { ...report, savedCount: report.savedCount + 1 };
      }
    } finally {
      isSavingAll = false;
    }
    // The report of a batch that was cleared meanwhile must not show in the next.
    if (videos.some(({ id }) => getVideo(id))) {
      stores.save.setState({ saveAllReport: { ...report, isFinished: true } });
      services.device.playHaptic(
        report.failures.length > 0 ? "error" : "success",
      );
    }
    return { isAccessDenied: false };
  }

  async function shareVideo(videoId: string): Promise<void> {
    const { showNotice } = stores.notices.getState();
    try {
      const path = await findOutputPath(videoId);
      if (path === null) {
        showNotice({ kind: "shareFailed", errorCode: "output_missing" });
      } else {
        await services.shareVideo(fileStore.getUri(path));
      }
    } catch (error) {
      logError(error);
      showNotice({ kind: "shareFailed", errorCode: "share_failed" });
    }
  }

  return { findOutputPath, saveVideo, saveAllVideos, shareVideo };
}
