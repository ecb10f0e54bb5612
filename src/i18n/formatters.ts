import type { FrameSize } from "../types/media";
import type { Translate } from "./catalog";
import type { FormatNumber } from "./numberFormat";

export interface Formatters {
  /** Decimal units and three significant digits: "1.12 GB", "512 MB". */
  formatBytes(byteCount: number): string;
  /** 0.38 is "38%". */
  formatPercent(fraction: number): string;
  /** 5 is "5.0:1". */
  formatRatio(ratio: number): string;
  /** "1:24", or "1:02:03" from one hour. */
  formatDuration(durationSec: number): string;
  /** "14 s left", "about 3 min left". */
  formatRemainingTime(remainingSec: number): string;
  /** "1920×1080". */
  formatFrameSize(size: FrameSize): string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function createFormatters(
  translate: Translate,
  formatNumber: FormatNumber,
): Formatters {
  return {
    formatBytes(byteCount) {
      // Rounding precedes the choice of unit, so 999.9 MB is "1 GB".
      const bytes = Number(byteCount.toPrecision(3));
      if (bytes >= 1e12) {
        return translate("units.terabytes", { value: bytes / 1e12 });
      }
      if (bytes >= 1e9) {
        return translate("units.gigabytes", { value: bytes / 1e9 });
      }
      if (bytes >= 1e6 || bytes === 0) {
        return translate("units.megabytes", { value: bytes / 1e6 });
      }
      return translate("units.kilobytes", { value: bytes / 1e3 });
    },

    formatPercent: (fraction) =>
      translate("units.percent", { value: Math.round(fraction * 100) }),

    formatRatio: (ratio) =>
      translate("units.ratio", {
        value: formatNumber(ratio, {
          minimumFractionDigits: 1,
          maximumFractionDigits: 1,
        }),
      }),

    formatDuration,

    formatRemainingTime(remainingSec) {
      const seconds = Math.max(1, Math.ceil(remainingSec));
      if (seconds < 60) {
        return translate("units.secondsLeft", { seconds });
      }
      const totalMinutes = Math.round(seconds / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return translate("units.minutesLeft", { minutes });
      }
      return minutes === 0
        ? translate("units.hoursLeft", { hours })
        : translate("units.hoursAndMinutesLeft", { hours, minutes });
    },

    // Strings, because pixel dimensions take no grouping separator.
    formatFrameSize: ({ width, height }) =>
      translate("units.frameSize", {
        width: String(width),
        height: String(height),
      }),
  };
}
