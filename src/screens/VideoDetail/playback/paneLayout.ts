import { SPACING } from "../../../theme/tokens";
import type { FrameSize } from "../../../types/media";

export const PANE_GAP = SPACING.sm;

const STACKED_ASPECT_RATIO = 16 / 9;
/** Leaves room for the header, the playback controls and the footer. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.54;

/** Side by side, unless one frame is landscape and would become too small. */
export function getPaneLayout(
  source: FrameSize,
  output: FrameSize,
  window: FrameSize,
) {
  const aspectRatios = [source, output].map(
    ({ width, height }) => width / height,
  );
  const isStacked = Math.max(...aspectRatios) > 1;
  const contentWidth = window.width - 2 * SPACING.lg;
  const maxHeight = window.height * MAX_WINDOW_HEIGHT_FRACTION;

  const paneHeight = isStacked
    ? Math.min(contentWidth / STACKED_ASPECT_RATIO, (maxHeight - PANE_GAP) / 2)
    : Math.min(
        (contentWidth - PANE_GAP) / 2 / Math.min(...aspectRatios),
        maxHeight,
      );
  return { isStacked, paneHeight };
}
