import type { AudioPlan, AudioTrackMetadata } from "../types/media";
import type { CompressionSettings } from "../types/settings";
import { clampNumber } from "../utils/numbers";
import { SAMPLE_RATE_OPTIONS } from "./settingsSchema";

const MAX_SAMPLE_RATE_HZ = 48_000;

/** The bitrates that Apple's AAC-LC encoder, the strictest one, accepts. */
function getBitrateRangeKbps(sampleRateHz: number, channelCount: number) {
  return sampleRateHz < 44_100
    ? { min: 16 * channelCount, max: 64 * channelCount }
    : { min: 32 * channelCount, max: channelCount === 1 ? 256 : 320 };
}

export function createAudioPlan(
  track: AudioTrackMetadata,
  settings: CompressionSettings,
): AudioPlan {
  const channelCount = track.channelCount === 1 ? 1 : 2;
  const sampleRateHz =
    settings.sampleRateHz ??
    SAMPLE_RATE_OPTIONS.find((option) => option >= track.sampleRateHz) ??
    MAX_SAMPLE_RATE_HZ;
  const { min, max } = getBitrateRangeKbps(sampleRateHz, channelCount);

  return {
    bitrateKbps: clampNumber(settings.audioKbps, min, max),
    sampleRateHz,
    isSampleRateRequired: settings.sampleRateHz !== null,
    channelCount,
  };
}
