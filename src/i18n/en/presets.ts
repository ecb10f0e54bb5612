export const presets = {
  title: "My presets",
  names: {
    socialChat: "Social chat",
    messaging: "Messaging app",
    email: "Email",
    photoSharing: "Photo sharing",
    spaceSaving: "Space saving",
    hdArchive: "HD archive",
  },
  /** `size` is the preset's target size, and `codec` is "H.264" or "H.265". */
  descriptions: {
    socialChat: "Small, quick to send",
    messaging: "Under %{size}",
    email: "Under %{size}",
    photoSharing: "Sharp 1080p",
    spaceSaving: "Smallest · %{codec}",
    hdArchive: "Best quality · %{codec}",
  },
  codecs: { h264: "H.264", hevc: "H.265" },
  /** The parts of a line such as "Social chat · H.264 · up to 720p". */
  summary: {
    custom: "Custom",
    originalResolution: "original resolution",
    autoResolution: "auto reduce",
    maxShortEdge: "up to %{shortEdge}p",
    maxFrameSize: "up to %{frameSize}",
    targetSize: "under %{size}",
    bitrate: "%{bitrate} kbps",
    trimmed: "trimmed",
    rotated: "rotated %{degrees}°",
    colorAdjusted: "color adjusted",
    audioRemoved: "no audio",
  },
};
