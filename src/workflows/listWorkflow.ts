import { processInChunks } from "../utils/chunks";
import type { CompressionQueue } from "./queue/compressionQueue";
import { deleteFiles, type WorkflowContext } from "./workflowContext";

/** Removes rows with the app's own files for them. The screens confirm unsaved outputs first. */
export function createListWorkflow(
  context: WorkflowContext,
  queue: CompressionQueue,
) {
  const { stores } = context;
  const { getVideo, removeVideos } = stores.videos.getState();

  async function removeWithFiles(videoIds: readonly string[]) {
    removeVideos(videoIds);
    stores.save.setState({ saveAllReport: null });
    const { batch, updateBatch } = stores.batch.getState();
    if (
      stores.videos.getState().videoIds.length === 0 &&
      batch.state !== "running"
    ) {
      updateBatch({ state: "idle", startedAt: null, finishedAt: null });
    }
    await processInChunks(videoIds, (chunk) =>
      Promise.all(chunk.map((id) => deleteFiles(context, id))),
    );
  }

  return {
    /** Ignored while the video is compressing. */
    async removeVideo(videoId: string) {
      const video = getVideo(videoId);
      if (video && video.state !== "compressing") {
        queue.cancelVideo(videoId);
        await removeWithFiles([videoId]);
      }
    },

    /** Ignored while a run is active. */
    async clearBatch() {
      if (stores.batch.getState().batch.state !== "running") {
        await removeWithFiles(stores.videos.getState().videoIds);
      }
    },
  };
}
