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
  hint: "Tap a preset to use it.",
  inUse: "In use",
  empty: {
    title: "No presets yet",
    message:
      "Set things up in Configure, then choose “Save as preset” to use them again with one tap.",
    freeMessage:
      "With Pro, you can save your own settings and use them again with one tap.",
    action: "Open Configure",
  },
  locked: {
    title: "Your presets need Pro",
    message: "They stay here until you have Pro again.",
  },
  nameDialog: {
    saveTitle: "Save as preset",
    renameTitle: "Rename preset",
    field: "Preset name",
    length: "%{length}/%{max}",
    save: "Save",
    issues: {
      empty: "Enter a name.",
      tooLong: "Use %{max} characters or fewer.",
      duplicate: "You already have a preset with this name.",
    },
  },
  renameLabel: "Rename %{name}",
  deleteLabel: "Delete %{name}",
  deleteDialog: {
    title: "Delete “%{name}”?",
    message:
      "This can't be undone. Your videos and current settings stay as they are.",
    confirm: "Delete",
  },
};
