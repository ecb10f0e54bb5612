import pLimit from "p-limit";
import { getVideoLimit } from "../../domain/tierLimits";
import { getSourcePath } from "../../domain/videoPaths";
import type { Notice } from "../../store/noticeStore";
import { hasErrorCode } from "../../types/errors";
import type { PickedVideo } from "../../types/files";
import type { SourceKind, VideoItem } from "../../types/video";
import { processInChunks } from "../../utils/chunks";
import type { WorkflowContext } from "../workflowContext";
import { createFingerprint } from "./fingerprint";
import { showImportFailure } from "./showImportFailure";
import type { VideoLoader } from "./videoLoader";

/** The picked videos that added no row. */
interface SkippedPicks {
  duplicateCount: number;
  overLimitCount: number;
  /** Duplicates whose missing source is being replaced. */
  reloadingVideos: VideoItem[];
}

export type VideoImporter = ReturnType<typeof createVideoImporter>;

export function createVideoImporter(
  context: WorkflowContext,
  loader: VideoLoader,
) {
  const { services, stores } = context;
  const { fileStore, logError } = services;
  const { getVideo, findByFingerprint, addVideos, applyEvent } =
    stores.videos.getState();
  const { showNotice } = stores.notices.getState();
  // Overlapping imports would both count the same free slots.
  const runExclusively = pLimit(1);

  function createVideoItem(
    { name, sourceKind, assetId }: PickedVideo,
    fingerprint: string,
    sortIndex: number,
  ): VideoItem {
    const id = services.createId();
    return {
      id,
      sortIndex,
      name,
      fingerprint,
      sourceKind,
      assetId,
      addedAt: new Date().toISOString(),
      sourcePath: getSourcePath(id, name),
      thumbnailPath: null,
      state: "loading",
      metadata: null,
      settings: null,
      attempts: 0,
      output: null,
      errorCode: null,
    };
  }

  async function discardPick(pick: PickedVideo) {
    await fileStore.discardTemporaryCopy(pick.uri).catch(logError);
  }

  /** The system can clear the cache; picking the video again replaces the app's copy. */
  async function handleDuplicate(
    pick: PickedVideo,
    video: VideoItem,
    skipped: SkippedPicks,
  ) {
    if (
      loader.isLoading(video.id) ||
      (await fileStore.hasFile(video.sourcePath))
    ) {
      skipped.duplicateCount += 1;
      await discardPick(pick);
    } else {
      skipped.reloadingVideos.push(video);
      applyEvent(video.id, { type: "reloadRequested" });
      loader.loadVideo(video, pick.uri);
    }
  }

  async function importChunk(picks: PickedVideo[], skipped: SkippedPicks) {
    const additions = new Map<string, { video: VideoItem; uri: string }>();
    const { videoIds } = stores.videos.getState();
    const { isPro } = stores.purchase.getState().entitlement;
    const freeSlotCount = getVideoLimit(isPro) - videoIds.length;
    const firstSortIndex =
      (getVideo(videoIds.at(-1) ?? "")?.sortIndex ?? -1) + 1;

    for (const pick of picks) {
      const fingerprint = await createFingerprint(services, pick);
      const existingVideo = findByFingerprint(fingerprint);
      if (existingVideo) {
        await handleDuplicate(pick, existingVideo, skipped);
      } else if (additions.has(fingerprint)) {
        skipped.duplicateCount += 1;
        await discardPick(pick);
      } else if (additions.size >= freeSlotCount) {
        skipped.overLimitCount += 1;
        await discardPick(pick);
      } else {
        const sortIndex = firstSortIndex + additions.size;
        const video = createVideoItem(pick, fingerprint, sortIndex);
        additions.set(fingerprint, { video, uri: pick.uri });
      }
    }

    addVideos([...additions.values()].map(({ video }) => video));
    for (const { video, uri } of additions.values()) {
      loader.loadVideo(video, uri);
    }
  }

  function showCountNotice(
    kind: Extract<Notice, { count: number }>["kind"],
    count: number,
  ) {
    if (count > 0) {
      showNotice({ kind, count });
    }
  }

  /** Counts only the copies that succeeded; the loader reports the others. */
  async function reportRestoredSources(videos: readonly VideoItem[]) {
    await loader.waitForVideos(videos.map(({ id }) => id));
    const hasSources = await Promise.all(
      videos.map(({ sourcePath }) => fileStore.hasFile(sourcePath)),
    );
    showCountNotice("sourcesRestored", hasSources.filter(Boolean).length);
  }

  /** Resolves when the rows are in the list; their metadata loads afterwards. */
  function importVideos(picks: readonly PickedVideo[]): Promise<void> {
    return runExclusively(async () => {
      const skipped: SkippedPicks = {
        duplicateCount: 0,
        overLimitCount: 0,
        reloadingVideos: [],
      };
      await processInChunks(picks, (chunk) => importChunk(chunk, skipped));
      showCountNotice("duplicatesSkipped", skipped.duplicateCount);
      showCountNotice("batchLimitReached", skipped.overLimitCount);
      reportRestoredSources(skipped.reloadingVideos).catch(logError);
    });
  }

  /** Opens a picker and imports the selection. Failures other than a denial become a notice. */
  async function pickAndImportVideos(
    sourceKind: SourceKind,
  ): Promise<{ isAccessDenied: boolean }> {
    if (stores.batch.getState().isImporting) {
      return { isAccessDenied: false };
    }
    stores.batch.setState({ isImporting: true });
    try {
      await importVideos(await services.picker.pickVideos(sourceKind));
    } catch (error) {
      if (hasErrorCode(error, "access_denied")) {
        return { isAccessDenied: true };
      }
      logError(error);
      showImportFailure(context, error);
    } finally {
      stores.batch.setState({ isImporting: false });
    }
    return { isAccessDenied: false };
  }

  return { importVideos, pickAndImportVideos };
}
