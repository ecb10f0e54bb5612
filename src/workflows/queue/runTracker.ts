import { planTimeline } from "../../domain/encodingPlan";
import {
  startTimeEstimate,
  updateTimeEstimate,
  type TimeEstimate,
} from "../../domain/remainingTime";
import { getSavedBytes } from "../../domain/savings";
import { INITIAL_PROGRESS_STATE } from "../../store/progressStore";
import type { EncodingProgress } from "../../types/encoding";
import type { VideoItem, VideoProgress } from "../../types/video";
import { clampNumber } from "../../utils/numbers";
import type { WorkflowContext } from "../workflowContext";

interface VideoWork {
  /** The relative cost of one pass. */
  passCost: number;
  expectedPassCount: number;
  /** Fractional during a pass. */
  completedPassCount: number;
  isDone: boolean;
  savedBytes: number;
}

function getPassCost({ metadata, settings }: VideoItem): number {
  return metadata && settings
    ? planTimeline(metadata, settings).videoDurationSec *
        metadata.width *
        metadata.height
    : 0;
}

/** Publishes the progress and remaining time of one run and of its active videos. */
export function createRunTracker({ stores }: WorkflowContext) {
  const workByVideoId = new Map<string, VideoWork>();
  const activePasses = new Map<string, VideoProgress & TimeEstimate>();
  const totals = {
    expectedCost: 0,
    completedCost: 0,
    doneCount: 0,
    savedBytes: 0,
  };
  let runEstimate = startTimeEstimate(Date.now());
  stores.progress.setState(INITIAL_PROGRESS_STATE);

  function addToTotals(work: VideoWork, sign: 1 | -1) {
    totals.expectedCost += sign * work.passCost * work.expectedPassCount;
    totals.completedCost += sign * work.passCost * work.completedPassCount;
    totals.doneCount += sign * Number(work.isDone);
    totals.savedBytes += sign * work.savedBytes;
  }

  function setWork(videoId: string, work: VideoWork) {
    const previousWork = workByVideoId.get(videoId);
    if (previousWork) {
      addToTotals(previousWork, -1);
    }
    addToTotals(work, 1);
    workByVideoId.set(videoId, work);
  }

  /** A run cannot end before its slowest active video. */
  function getRunEtaSec(): number | null {
    const videoEtas = [...activePasses.values()].map(
      ({ etaSec }) => etaSec ?? 0,
    );
    return runEstimate.etaSec === null
      ? null
      : Math.max(runEstimate.etaSec, ...videoEtas);
  }

  function publishProgress() {
    const fraction = clampNumber(
      totals.completedCost / Math.max(1, totals.expectedCost),
      0,
      1,
    );
    runEstimate = updateTimeEstimate(runEstimate, fraction, Date.now());
    stores.progress.setState({
      progressByVideoId: Object.fromEntries(activePasses),
      runProgress: {
        totalCount: workByVideoId.size,
        doneCount: totals.doneCount,
        savedBytes: totals.savedBytes,
        fraction,
        etaSec: getRunEtaSec(),
      },
    });
  }

  return {
    hasVideo: (videoId: string) => workByVideoId.has(videoId),
    getVideoCount: () => workByVideoId.size,

    /** Also restarts a video that is queued again. */
    addVideos(videos: readonly VideoItem[]) {
      for (const video of videos) {
        const { id, settings } = video;
        activePasses.delete(id);
        setWork(id, {
          passCost: getPassCost(video),
          expectedPassCount: settings?.twoPass ? 2 : 1,
          completedPassCount: 0,
          isDone: false,
          savedBytes: 0,
        });
      }
      publishProgress();
    },

    reportProgress(videoId: string, progress: EncodingProgress) {
      const work = workByVideoId.get(videoId);
      if (!work) {
        return;
      }
      const { fraction, passNumber } = progress;
      const previousPass = activePasses.get(videoId);
      const estimate =
        previousPass?.passNumber === passNumber
          ? updateTimeEstimate(previousPass, fraction, Date.now())
          : startTimeEstimate(Date.now());
      activePasses.set(videoId, { ...estimate, fraction, passNumber });
      setWork(videoId, {
        ...work,
        expectedPassCount: Math.max(work.expectedPassCount, passNumber),
        completedPassCount: passNumber - 1 + fraction,
      });
      publishProgress();
    },

    /** Work that never ran leaves the total, so a failure does not look like speed. */
    finishVideo(videoId: string, isDone: boolean) {
      const work = workByVideoId.get(videoId);
      if (!work) {
        return;
      }
      const video = stores.videos.getState().getVideo(videoId);
      const passCount = isDone
        ? Math.max(1, Math.ceil(work.completedPassCount))
        : work.completedPassCount;
      activePasses.delete(videoId);
      setWork(videoId, {
        ...work,
        expectedPassCount: passCount,
        completedPassCount: passCount,
        isDone,
        savedBytes: isDone && video ? getSavedBytes(video) : 0,
      });
      publishProgress();
    },
  };
}
