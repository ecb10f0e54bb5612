export const configure = {
  title: "Configure",
  apply: "Apply",
  saveAsPreset: "Save as preset",
  presets: "Presets",
  /** The button above the numeric keypad. */
  done: "Done",
  /** The option that keeps the source's value. */
  original: "Original",
  /** Read by screen readers. */
  lockedControl: "%{name}, requires Pro",
  kbps: "%{value} kbps",
  codec: {
    label: "Codec",
    hint: "H.264 plays everywhere. H.265 makes smaller files.",
    unavailable: "This phone can't make H.265 videos, so H.264 is used.",
  },
  resolution: {
    label: "Resolution",
    modes: { original: "Original", auto: "Auto Reduce", custom: "Custom" },
    hints: {
      original: "Videos keep their width and height.",
      auto: "Halves the size until it fits within 1280×720.",
      custom: "Videos fit inside this size, uncropped.",
    },
    /** The sign between the width and height fields. */
    times: "×",
    needsPro: "Above %{frameSize} needs Pro",
    largest: "The largest size is %{frameSize}.",
    result: "Result: %{frameSizes}",
  },
  advanced: {
    label: "Advanced",
    summary: "Bitrate, frame rate, audio",
  },
  size: {
    label: "File size",
    modes: {
      automatic: "Automatic",
      bitrate: "Bitrate",
      targetSize: "Target size",
    },
    quality: "Quality",
    qualityLevels: { low: "Low", standard: "Standard", high: "High" },
    videoBitrate: "Video bitrate ≈ %{bitrate} kbps",
    videoBitrateRange: "Video bitrate ≈ %{min}–%{max} kbps",
    allowDownscale: "Lower resolution if needed",
    allowDownscaleHint: "Looks cleaner at a tight target.",
    twoPass: "Two-pass encoding",
    twoPassHint:
      "Checks the result, and compresses again if its size is off. Can take twice as long.",
  },
  frameRate: {
    label: "Frame rate",
    hint: "Videos with a lower rate keep theirs.",
  },
  audio: {
    label: "Audio",
    remove: "Remove audio",
    bitrate: "Audio bitrate",
    sampleRate: "Sample rate",
    kilohertz: "%{value} kHz",
  },
  privacy: {
    label: "Privacy",
    keepLocation: "Keep location",
    keepLocationHint: "Anyone who gets the video can see where it was filmed.",
  },
  trim: {
    label: "Trim",
    hint: "Leave both empty to keep the whole video.",
  },
  rotation: { label: "Rotation", degrees: "%{value}°" },
  color: {
    label: "Color",
    reset: "Reset",
    resetLabel: "Reset color",
    brightness: "Brightness",
    contrast: "Contrast",
    saturation: "Saturation",
  },
  preview: {
    label: "Preview",
    description: "Preview of the rotation and color",
  },
  /** What screen readers and the footer call each number field. */
  fieldNames: {
    width: "Width",
    height: "Height",
    bitrateKbps: "Bitrate in kbps",
    targetSizeMB: "Target size in MB",
    trimStart: "Trim start in seconds",
    trimEnd: "Trim end in seconds",
  },
  /** Shown inside each field, after the number. Keep them short. */
  fieldUnits: {
    width: "width",
    height: "height",
    bitrateKbps: "kbps",
    targetSizeMB: "MB per video",
    trimStart: "start, s",
    trimEnd: "end, s",
  },
  fieldIssues: {
    empty: "Enter a number.",
    notNumber: "Use digits only, without letters or signs.",
    notInteger: "Enter a whole number.",
    belowMinimum: "Enter %{min} or more.",
    aboveMaximum: "Enter %{max} or less.",
    notAfterStart: "The end must come after the start.",
  },
  /** Below a number such as "2,500", which has two meanings. */
  readAs: "Read as %{value}",
  /** `count` is the number of videos that `names` lists or counts. */
  problems: {
    targetTooSmall: "Target too small",
    targetTooSmallMessage: {
      one: "%{names} needs at least %{minimum} MB.",
      other: "It takes %{minimum} MB to fit all of these videos: %{names}",
    },
    useMinimum: "Use %{minimum} MB",
    outsideTrim: "Outside trim range",
    outsideTrimMessage: {
      one: "%{names} ends before the trim starts, so it can't be compressed.",
      other:
        "These videos end before the trim starts, so they can't be compressed: %{names}",
    },
    alreadySmall: {
      one: "%{count} video may not get much smaller with these settings.",
      other: "%{count} videos may not get much smaller with these settings.",
    },
  },
  list: {
    separator: ", ",
    /** `count` is the number of items left out. */
    withMore: {
      one: "%{items} and %{count} more",
      other: "%{items} and %{count} more",
    },
  },
  footer: {
    empty: "Add videos to see their new size.",
    source: {
      one: "%{count} video · %{size}",
      other: "%{count} videos · %{size}",
    },
    estimate: "≈ %{size} after",
    limit: "%{size} at most",
    invalidField: "Check this field: %{name}",
    targetTooSmall: {
      one: "Target too small for %{count} video",
      other: "Target too small for %{count} videos",
    },
    outsideTrim: {
      one: "%{count} video ends before the trim starts",
      other: "%{count} videos end before the trim starts",
    },
  },
  discard: {
    title: "Discard changes?",
    message: "Your changes haven't been applied yet.",
    confirm: "Discard",
    dismiss: "Keep editing",
  },
  running: {
    title: "Compressing now",
    message: "You can change the settings when this batch ends.",
  },
};
