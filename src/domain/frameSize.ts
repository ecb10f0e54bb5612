import type { FrameSize } from "../types/media";
import type { EffectiveSettings, FrameLimit } from "../types/settings";
import { roundDownToEven } from "../utils/numbers";

const AUTO_REDUCE_LIMIT: FrameLimit = { longEdge: 1280, shortEdge: 720 };

function getScaleToFit({ width, height }: FrameSize, limit: FrameLimit) {
  return Math.min(
    1,
    limit.longEdge / Math.max(width, height),
    limit.shortEdge / Math.min(width, height),
  );
}

export function isAboveFrameLimit(size: FrameSize, limit: FrameLimit): boolean {
  return getScaleToFit(size, limit) < 1;
}

/** The bounding box of the "custom" mode. A single value limits the long edge. */
export function getCustomFrameLimit({
  width,
  height,
}: Pick<EffectiveSettings, "width" | "height">): FrameLimit {
  if (width === null || height === null) {
    return { longEdge: width ?? height ?? Infinity, shortEdge: Infinity };
  }
  return {
    longEdge: Math.max(width, height),
    shortEdge: Math.min(width, height),
  };
}

function getModeScale(source: FrameSize, settings: EffectiveSettings): number {
  switch (settings.resolutionMode) {
    case "original":
      return 1;
    case "custom":
      return getScaleToFit(source, getCustomFrameLimit(settings));
    case "auto": {
      const largestScale = getScaleToFit(source, AUTO_REDUCE_LIMIT);
      let scale = 1;
      while (scale > largestScale) {
        scale /= 2;
      }
      return scale;
    }
  }
}

/** The output's display size: even, never upscaled, with the source's aspect ratio. */
export function getOutputFrameSize(
  source: FrameSize,
  settings: EffectiveSettings,
  maxShortEdge: number,
): FrameSize {
  const scale = Math.min(
    getModeScale(source, settings),
    getScaleToFit(source, settings.tierFrameLimit),
    getScaleToFit(source, { longEdge: Infinity, shortEdge: maxShortEdge }),
  );
  const width = Math.max(2, roundDownToEven(source.width * scale));
  const height = Math.max(2, roundDownToEven(source.height * scale));

  return settings.rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}
