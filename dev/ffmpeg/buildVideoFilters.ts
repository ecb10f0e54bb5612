import type { EncodingPlan } from "../../src/types/media";
import type { Rotation } from "../../src/types/settings";
import { buildColorFilters } from "./buildColorFilters";
import { TIMESTAMP_TOLERANCE_SEC, type ProbedMedia } from "./probeMedia";

/** Divisible by every frame rate that a plan can cap to. */
export const TICKS_PER_SEC = 90_000;
/** Keeps a frame whose timestamp is slightly early in its own slot. */
const FRAME_SLOT_TOLERANCE = 0.1;
/** The YUV matrices that a player is sure to know. */
const COMMON_MATRICES = ["bt709", "smpte170m", "bt470bg", "bt2020nc"];

const ROTATION_FILTERS: Record<Rotation, string[]> = {
  0: [],
  90: ["transpose=clock"],
  180: ["hflip", "vflip"],
  270: ["transpose=cclock"],
};

/** Input timestamps are relative to the trim's start. */
function buildTimingFilters(plan: EncodingPlan, firstFrameSec: number) {
  const filters = [`settb=1/${TICKS_PER_SEC}`];
  if (plan.trim) {
    const startSec = firstFrameSec - plan.trim.startSec;
    const [start, end] = [startSec, plan.videoDurationSec].map((timeSec) =>
      (timeSec - TIMESTAMP_TOLERANCE_SEC).toFixed(6),
    );
    filters.push(`trim=start=${start}:end=${end}`);
  }
  // Without an audio track to start at 0, a late first frame would shorten the file.
  filters.push(plan.audio ? "setpts='max(PTS,0)'" : "setpts='if(N,PTS,0)'");
  if (plan.maxFps !== null) {
    // The fps filter would also repeat frames. This keeps the first frame of each slot.
    const slotTicks = TICKS_PER_SEC / plan.maxFps;
    filters.push(
      `setpts='floor(PTS/${slotTicks}+${FRAME_SLOT_TOLERANCE})*${slotTicks}'`,
    );
  }
  return [...filters, "select='not(lte(pts,prev_selected_pts))'"];
}

/** Players guess an untagged matrix from the frame size, which scaling changes. */
function getSourceMatrix({ videoStream, metadata }: ProbedMedia): string {
  const taggedMatrix = COMMON_MATRICES.find(
    (matrix) => matrix === videoStream.color_space,
  );
  if (taggedMatrix) return taggedMatrix;
  if (metadata.hdrTransfer) return "bt2020nc";
  return Math.max(videoStream.width, videoStream.height) >= 1280
    ? "bt709"
    : "smpte170m";
}

function buildScaleFilters(plan: EncodingPlan, source: ProbedMedia) {
  const isSideways = plan.rotation % 180 !== 0;
  const [width, height] = isSideways
    ? [plan.height, plan.width]
    : [plan.width, plan.height];
  const matrix = getSourceMatrix(source);
  // The scale filter has one name for both BT.2020 matrices.
  const matrixName = matrix.replace("2020nc", "2020").replace("470bg", "470");
  return [
    `scale=${width}:${height}:in_color_matrix=${matrixName}:out_color_matrix=${matrixName}:out_range=tv`,
    source.metadata.hdrTransfer ? "format=yuv420p10le" : "format=yuv420p",
    "setsar=1",
    `setparams=range=tv:colorspace=${matrix}`,
  ];
}

/** Scaling comes first, so that the other filters handle fewer pixels; the result is the same. */
export function buildVideoFilters(
  plan: EncodingPlan,
  source: ProbedMedia,
  firstFrameSec: number,
): string[] {
  return [
    ...buildTimingFilters(plan, firstFrameSec),
    ...buildScaleFilters(plan, source),
    ...ROTATION_FILTERS[plan.rotation],
    ...buildColorFilters(plan, source.metadata.hdrTransfer),
  ];
}
