import type { EncodingPlan, FrameSize, VideoMetadata } from "../types/media";

// The library has no options for these: every iOS output uses them.
const LIBRARY_FPS = 30;
const LIBRARY_AUDIO = {
  bitrateKbps: 128,
  sampleRateHz: 44100,
  channelCount: 2,
};
// It reports whole percents; on a longer video, the wait for one could pass for a stall.
const MAX_DURATION_SEC = 30 * 60;
// Where the audio outlasts the video, it appends frames.
const MAX_AUDIO_OVERHANG_SEC = 0.1;

/** Whether react-native-compressor's iOS exporter reproduces `plan` exactly. */
export function canUseCompressorLibrary(
  plan: EncodingPlan,
  source: VideoMetadata,
  activeJobCount: number,
): boolean {
  return (
    // The library's job registry is not thread-safe.
    activeJobCount === 0 &&
    source.durationSec <= MAX_DURATION_SEC &&
    source.durationSec - source.videoDurationSec <= MAX_AUDIO_OVERHANG_SEC &&
    plan.codec === "h264" &&
    !plan.twoPass &&
    plan.trim === null &&
    plan.rotation === 0 &&
    plan.colorMatrix === null &&
    // It neither tone-maps nor removes metadata.
    source.hdrTransfer === null &&
    (plan.keepLocation || !source.hasLocation) &&
    matchesFrameSize(plan, source) &&
    matchesFrameRate(plan, source) &&
    matchesAudio(plan)
  );
}

/** The library takes only the long edge, and derives the short edge from it. */
function matchesFrameSize(plan: FrameSize, source: FrameSize): boolean {
  const width = roundLibraryEdge(source.width);
  const height = roundLibraryEdge(source.height);
  const scale = Math.min(
    1,
    Math.max(plan.width, plan.height) / Math.max(width, height),
  );
  return (
    plan.width === roundLibraryEdge(width * scale) &&
    plan.height === roundLibraryEdge(height * scale)
  );
}

function roundLibraryEdge(length: number): number {
  const roundedLength = Math.round(length);
  return roundedLength - (roundedLength % 2);
}

function matchesFrameRate(plan: EncodingPlan, source: VideoMetadata): boolean {
  return (
    Math.round(plan.fps) === LIBRARY_FPS &&
    source.fps !== null &&
    Math.round(source.fps) >= LIBRARY_FPS
  );
}

function matchesAudio({ audio }: EncodingPlan): boolean {
  return (
    audio === null ||
    (audio.bitrateKbps === LIBRARY_AUDIO.bitrateKbps &&
      audio.channelCount === LIBRARY_AUDIO.channelCount &&
      (!audio.isSampleRateRequired ||
        audio.sampleRateHz === LIBRARY_AUDIO.sampleRateHz))
  );
}
