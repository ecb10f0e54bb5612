// Only filters that every ffmpeg build has: zscale needs zimg, which many omit.
import type {
  ColorMatrix,
  EncodingPlan,
  HdrTransfer,
} from "../../src/types/media";

/** ITU-R BT.2408: the HDR level that corresponds to SDR white. */
const REFERENCE_WHITE_NITS = 203;
/** Light up to this share of reference white is unchanged; the rest is compressed. */
const KNEE_LEVEL = 0.3;
const SDR_GAMMA = 2.4;
/** ITU-R BT.2087, on linear light. */
const BT2020_TO_BT709: ColorMatrix = [
  [1.6605, -0.5876, -0.0728, 0],
  [-0.1246, 1.1329, -0.0083, 0],
  [-0.0182, -0.1006, 1.1187, 0],
];

/** The lutrgb expression for a channel's value, from 0 to 1. */
const SIGNAL = "(val/maxval)";
const PQ_TERM = `pow(${SIGNAL},1/78.84375)`;
/** The EOTFs of ITU-R BT.2100, with HLG on a display of 1000 nits. */
const NITS_EXPRESSIONS: Record<HdrTransfer, string> = {
  hlg: `1000*pow(if(lte(${SIGNAL},0.5),pow(${SIGNAL},2)/3,(exp((${SIGNAL}-0.55991073)/0.17883277)+0.28466892)/12),1.2)`,
  pq: `10000*pow(max(${PQ_TERM}-0.8359375,0)/(18.8515625-18.6875*${PQ_TERM}),1/0.15930176)`,
};

function buildLookupFilter(expression: string): string {
  const channels = ["r", "g", "b"].map(
    (name) => `${name}='maxval*(${expression})'`,
  );
  return `lutrgb=${channels.join(":")}`;
}

/** Opaque alpha, the fourth input, turns the last column into an offset. */
function buildMixerFilter(matrix: ColorMatrix, scale = 1): string {
  const gains = matrix.flat().map((gain) => (gain * scale).toFixed(6));
  return `colorchannelmixer=${gains.join(":")}`;
}

function buildToneMapFilters(transfer: HdrTransfer): string[] {
  const level = `(${NITS_EXPRESSIONS[transfer]})/${REFERENCE_WHITE_NITS}`;
  const excess = `max(${level}-${KNEE_LEVEL},0)`;
  const headroom = 1 - KNEE_LEVEL;
  return [
    buildLookupFilter(
      `min(${level},${KNEE_LEVEL})+${headroom}*${excess}/(${excess}+${headroom})`,
    ),
    buildMixerFilter(BT2020_TO_BT709),
    buildLookupFilter(`pow(${SIGNAL},1/${SDR_GAMMA})`),
    "setparams=color_primaries=bt709:color_trc=bt709",
    // Mastering display and Dolby Vision data would describe the source.
    "sidedata=mode=delete",
  ];
}

/** colorchannelmixer accepts no gain above 2, so the matrix is halved and the result doubled. */
function buildAdjustmentFilters(matrix: ColorMatrix): string[] {
  return [buildMixerFilter(matrix, 0.5), "colorchannelmixer=rr=2:gg=2:bb=2"];
}

export function buildColorFilters(
  plan: EncodingPlan,
  sourceTransfer: HdrTransfer | null,
): string[] {
  const rgbFilters = [
    ...(sourceTransfer && plan.hdrTransfer === null
      ? buildToneMapFilters(sourceTransfer)
      : []),
    ...(plan.colorMatrix ? buildAdjustmentFilters(plan.colorMatrix) : []),
  ];
  if (rgbFilters.length === 0) return [];
  return [
    "scale",
    "format=gbrap16le",
    ...rgbFilters,
    "scale=out_color_matrix=bt709:out_range=tv",
    "format=yuv420p",
    "setparams=range=tv:colorspace=bt709",
  ];
}
