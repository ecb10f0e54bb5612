const CODEC_NAMES: Record<string, string> = { h264: "H.264", hevc: "H.265" };

/** The name that users know, which is the same in every language. */
export function getCodecName(codec: string): string {
  return CODEC_NAMES[codec] ?? codec.toUpperCase();
}
