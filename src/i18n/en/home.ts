export const home = {
  openStats: "Stats",
  openSettings: "Settings",
  actions: {
    add: "Add",
    configure: "Configure",
    compress: "Compress",
    compressAgain: "Compress again",
    resume: "Resume",
    results: "Results",
    cancelAll: "Cancel all",
  },
  empty: {
    title: "Add videos to start",
    message:
      "Shrink several at once to free up space or fit a chat or email limit.",
    photos: "Choose from Photos",
    files: "Browse Files",
    privacy: "Your videos never leave this phone",
  },
  addMenu: {
    title: "Add videos",
    photos: { title: "Photos", description: "Your photo library" },
    files: { title: "Files", description: "This phone and cloud drives" },
  },
  importing: {
    title: "Adding videos…",
    message: "Large videos can take a moment.",
  },
  fullList: {
    title: "Your list is full",
    message:
      "The free plan holds %{limit} videos. Remove one, start a new batch, or go Pro for no limit.",
    messageWhileRunning:
      "The free plan holds %{limit} videos. Wait for this batch to finish, or go Pro for no limit.",
    newBatch: "New batch",
  },
  interrupted: {
    title: "Compression was interrupted",
    message: {
      one: "Slimreel was closed with %{count} video left. Resume to finish it.",
      other:
        "Slimreel was closed with %{count} videos left. Resume to finish them.",
    },
  },
  summary: {
    videoCount: { one: "%{count} video", other: "%{count} videos" },
    videoCountOfLimit: "%{videoCount} of %{limit} videos",
    approximateSize: "≈ %{size}",
    smaller: "%{percent} smaller",
    approximatelySmaller: "≈ %{percent} smaller",
    sizesLabel: "From %{before} to %{after}",
    approximateSizesLabel: "From %{before} to about %{after}",
    estimating: "Estimating sizes…",
    noEstimate: "No estimate",
    hevcUnavailable: "This phone can't make H.265, so it uses H.264.",
    seeResults: "See results",
  },
  run: {
    title: "Compressing · %{doneCount} of %{totalCount} done",
    preparing: "Getting ready…",
    progressLabel: "Batch progress",
    savedSoFar: "%{size} saved so far",
    hints: {
      continuousWithNotification:
        "You can switch apps. We'll tell you when it's done.",
      continuous: "You can switch apps. Compression keeps going.",
      bestEffort: "If you switch apps, it may pause until you're back.",
      foregroundOnly: "Keep Slimreel open until it's done.",
    },
  },
  list: { title: "Videos", clear: "Clear" },
  row: {
    openHint: "Opens this video's details",
    cancel: "Cancel %{name}",
    retry: "Retry %{name}",
    remove: "Remove",
    estimate: "≈ %{size} after",
    estimateWithNewSettings: "≈ %{size} with the new settings",
    alreadySmall: "Already small",
    planHints: {
      outside_trim_range:
        "This video ends before the trim starts. Choose an earlier start in Configure.",
      target_too_small:
        "This video needs at least %{size}. Raise the target size in Configure.",
    },
    progressLabel: "Progress",
    secondPass: "Second pass",
    finalPass: "Final pass",
    bytesSaved: "%{size} saved",
    noSaving: "No saving — keep original",
    savedToPhotos: "Saved to Photos",
    outputLost: {
      title: "Compressed copy is gone",
      hint: "The phone cleared it to make room. Retry to compress it again.",
    },
    reencodeFailed: "Couldn't compress again: %{cause}",
  },
  removeDialog: {
    title: "Remove this video?",
    message:
      "The compressed copy of “%{name}” isn't saved to Photos and will be deleted. Your original is untouched.",
    confirm: "Remove",
  },
  clearDialog: {
    clear: { title: "Clear the list?", confirm: "Clear list" },
    newBatch: { title: "Start a new batch?", confirm: "Clear and start" },
    message: "This empties the list. Your originals are untouched.",
    unsavedMessage: {
      one: "%{count} compressed video isn't saved to Photos and will be deleted. Your originals are untouched.",
      other:
        "%{count} compressed videos aren't saved to Photos and will be deleted. Your originals are untouched.",
    },
  },
};
