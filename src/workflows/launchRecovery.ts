import { getVideoIdFromPath } from "../domain/videoPaths";
import type { VideoItem } from "../types/video";
import { getParentPath } from "../utils/paths";
import { showImportFailure } from "./import/showImportFailure";
import type { VideoImporter } from "./import/videoImporter";
import type { VideoLoader } from "./import/videoLoader";
import { deleteFiles, type WorkflowContext } from "./workflowContext";

/** Ends the run that a kill left active. */
export function recoverInterruptedRun({ stores }: WorkflowContext): void {
  const { videoIds, applyEvent } = stores.videos.getState();
  for (const id of videoIds) {
    applyEvent(id, { type: "relaunched" });
  }
  const { batch, updateBatch } = stores.batch.getState();
  if (batch.state === "running") {
    const { resumableCount } = stores.summary.getState().summary;
    updateBatch({ state: resumableCount > 0 ? "interrupted" : "finished" });
  }
}

/**
 * An output is matched by its directory, since iOS lists a name such as "é" in
 * decomposed Unicode form, which differs from the stored one.
 */
function isReferencedPath(video: VideoItem, path: string): boolean {
  const outputPath = video.output?.path;
  return (
    path === video.sourcePath ||
    path === video.thumbnailPath ||
    (outputPath ? getParentPath(outputPath) === getParentPath(path) : false)
  );
}

/** Deletes files that no video refers to, and records the files that the system cleared. */
export async function reconcileFiles(
  context: WorkflowContext,
  loader: VideoLoader,
): Promise<void> {
  const { getVideo, getVideos, applyEvent } = context.stores.videos.getState();
  const existingPaths = new Set(await context.services.fileStore.listFiles());
  const existingDirectories = new Set([...existingPaths].map(getParentPath));

  for (const path of existingPaths) {
    const videoId = getVideoIdFromPath(path);
    const video = getVideo(videoId);
    if (!video) {
      await deleteFiles(context, videoId);
    } else if (!isReferencedPath(video, path)) {
      await deleteFiles(context, path);
    }
  }

  for (const { id, output, sourcePath, thumbnailPath } of getVideos()) {
    if (output?.path && !existingDirectories.has(getParentPath(output.path))) {
      applyEvent(id, { type: "outputRemoved", path: output.path });
    }
    if (
      existingPaths.has(sourcePath) &&
      !existingPaths.has(thumbnailPath ?? "")
    ) {
      loader.requestThumbnail(id);
    }
  }
}

export function reloadLoadingVideos(
  { stores }: WorkflowContext,
  loader: VideoLoader,
): void {
  for (const video of stores.videos.getState().getVideos()) {
    if (video.state === "loading") {
      loader.loadVideo(video, null);
    }
  }
}

/** Imports a selection that outlived its activity, then deletes the pickers' orphaned copies. */
export async function recoverPickerFiles(
  context: WorkflowContext,
  importer: VideoImporter,
  loader: VideoLoader,
): Promise<void> {
  const { services, stores } = context;
  // The flag keeps a picker closed until its directory has been cleared.
  stores.batch.setState({ isImporting: true });
  try {
    const picks = await services.picker.getPendingVideos().catch((error) => {
      services.logError(error);
      showImportFailure(context, error);
      return [];
    });
    if (picks.length > 0) {
      await importer.importVideos(picks);
      await loader.waitForVideos(stores.videos.getState().videoIds);
    }
    await services.fileStore.clearTemporaryCopies();
  } finally {
    stores.batch.setState({ isImporting: false });
  }
}
