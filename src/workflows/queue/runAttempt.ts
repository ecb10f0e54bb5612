import { applyTierLimits, omitTierFrameLimit } from "../../domain/tierLimits";
import type { EncodingProgress } from "../../types/encoding";
import type { VideoItem } from "../../types/video";
import { getParentPath } from "../../utils/paths";
import { deleteFiles, type WorkflowContext } from "../workflowContext";

/** Encodes a video that has just started, and records its output. Rejects with the encoder's error. */
export async function runAttempt(
  context: WorkflowContext,
  video: VideoItem,
  onProgress: (progress: EncodingProgress) => void,
  onCompleted: () => void,
): Promise<void> {
  const { services, stores, recordWriter } = context;
  const { getVideo, applyEvent } = stores.videos.getState();
  const { id, metadata, attempts: attempt } = video;
  if (metadata === null || video.settings === null) {
    throw new Error(`Video ${id} started without metadata or settings`);
  }
  const { isPro } = stores.purchase.getState().entitlement;
  const settings = applyTierLimits(video.settings, isPro);

  const output = await services.encoder.start(
    { ...video, metadata },
    settings,
    onProgress,
  );

  const { stats, countCompletion } = stores.stats.getState();
  const previousOutputPath = getVideo(id)?.output?.path;
  const completedVideo = applyEvent(id, {
    type: "completed",
    attempt,
    output: {
      ...output,
      settings: omitTierFrameLimit(settings),
      isSaved: false,
      statsPeriod: stats.period,
    },
  });
  if (completedVideo === null) {
    // A cancel arrived after the encoder had finished.
    await deleteFiles(context, getParentPath(output.path));
    return;
  }
  countCompletion(video, completedVideo);
  onCompleted();

  // Until the new record is stored, a relaunch would still need the old file.
  if (previousOutputPath && (await recordWriter.flushRecords())) {
    await deleteFiles(context, getParentPath(previousOutputPath));
  }
}
