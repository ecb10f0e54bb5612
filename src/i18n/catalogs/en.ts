import type {
  PickerErrorCode,
  SaveErrorCode,
  VideoErrorCode,
} from "../../types/errors";
import type { NotificationPermission } from "../../types/services";
import type { VideoState } from "../../types/video";

/** The source catalog: its keys define the `Catalog` type of every translation. */
export const en = {
  common: {
    appName: "Slimreel",
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    dismiss: "Dismiss",
    goPro: "Go Pro",
    notNow: "Not now",
    openSettings: "Open Settings",
    pro: "Pro",
    requiresPro: "Requires Pro",
    retry: "Retry",
    /** Joins the facts of one line, as in "1920×1080 · 322 MB". No line starts with its dot. */
    separator: "\u00a0· ",
  },

  configure: {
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
      keepLocationHint:
        "Anyone who gets the video can see where it was filmed.",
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
  },

  detail: {
    title: "Video",
    original: "Original",
    output: "Compressed",
    /** The result that the current settings should give. */
    planned: "Planned",
    play: "Play",
    pause: "Pause",
    position: "Playback position",
    time: "%{position} / %{duration}",
    timeSpoken: "%{position} of %{duration}",
    fullscreen: {
      original: "Show the original in full screen",
      output: "Show the compressed video in full screen",
    },
    loadFailed: "Can't load this video",
    reloadHint: {
      original: "Loads the original again",
      output: "Loads the compressed video again",
    },
    loading: {
      title: "Reading this video…",
      message: "Its details will appear in a moment.",
    },
    placeholder: {
      notCompressed: {
        title: "Not compressed yet",
        message: "The result will play here.",
      },
      inQueue: { title: "On its way", message: "The result will play here." },
      saved: {
        title: "Saved to Photos",
        message: "The app's copy was removed to free up space.",
      },
      lost: {
        title: "No longer on this phone",
        message: "Compress it again to get it back.",
      },
    },
    ratio: "Ratio",
    approximate: "≈ %{value}",
    result: {
      saving: "Space saved",
      noSaving: "No saving — keep original",
      noSavingMessage: "The compressed copy isn't smaller than the original.",
    },
    estimate: {
      saving: "Expected saving",
      noSaving: "No saving expected",
      noSavingMessage: "Try a smaller preset in Configure.",
    },
    metadata: {
      dateKept: "Date kept",
      dateLost: "Date not kept",
      locationKept: "Location kept",
      locationRemoved: "Location removed",
      hdrKept: "HDR kept",
      hdrConverted: "HDR converted to standard color",
    },
    previousOutputKept: "Below is the result from before this attempt.",
    waiting: "Waiting for its turn",
    secondPass: "Second pass",
    compress: "Compress",
    compressAgain: "Compress again",
    share: "Share",
    save: "Save to Photos",
    saving: "Saving…",
    saved: "Saved to Photos",
    saveFailed: "Not saved",
    removedTitle: "This video is no longer in the list",
    removedMessage: "Your original is untouched.",
  },

  errors: {
    video: {
      unreadable_file: {
        title: "Unreadable file",
        hint: "This file is damaged or isn't a video. Remove it, or add another copy.",
      },
      unsupported_format: {
        title: "Unsupported format",
        hint: "This phone can't convert this video. Try H.264 or a lower resolution.",
      },
      not_enough_storage: {
        title: "Not enough storage",
        hint: "Free up some space on this phone, then retry.",
      },
      outside_trim_range: {
        title: "Outside trim range",
        hint: "This video ends before the trim starts. Choose an earlier start in Configure, then retry.",
      },
      target_too_small: {
        title: "Target too small",
        hint: "This video is too long for that size. Raise the target size in Configure, then retry.",
      },
      target_size_exceeded: {
        title: "Couldn't reach the target size",
        hint: "Raise the target size or lower the resolution in Configure, then retry.",
      },
      interrupted: {
        title: "Interrupted",
        hint: "Slimreel was closed before this video finished. Retry to compress it.",
      },
      source_missing: {
        title: "Video no longer available",
        hint: "The phone cleared Slimreel's copy of this video. Add the video again.",
      },
      encoder_stalled: {
        title: "Compression stalled",
        hint: "Close other apps that use video or the camera, then retry.",
      },
      invalid_output: {
        title: "Damaged result",
        hint: "The compressed copy didn't pass its check. Retry, or try other settings.",
      },
      encoder_failed: {
        title: "Compression failed",
        hint: "Retry. If it fails again, try H.264 or a lower resolution.",
      },
    } satisfies Record<VideoErrorCode, { title: string; hint: string }>,
    picker: {
      access_denied:
        "Slimreel needs access to your photos to add the videos you choose. You can allow it in Settings.",
      not_enough_storage:
        "Not enough storage to add these videos. Free up some space and try again.",
      download_failed:
        "A video couldn't be downloaded. Check your connection and try again.",
      picker_failed: "The videos couldn't be added. Try again.",
    } satisfies Record<PickerErrorCode, string>,
    save: {
      access_denied:
        "Slimreel needs your permission to add videos to Photos. You can allow it in Settings.",
      not_enough_storage:
        "Not enough storage to save this video. Free up some space and try again.",
      output_missing:
        "The compressed copy is no longer on this phone. Compress it again to save it.",
      save_failed: "Photos couldn't save this video. Try again.",
    } satisfies Record<SaveErrorCode, string>,
    accessDeniedTitle: "Allow access to Photos",
    unexpected: {
      title: "Something went wrong",
      message: "Your list and your original videos are safe.",
      action: "Try again",
    },
  },

  home: {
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
        "The free plan holds %{limit} videos. Remove videos, start a new batch, or go Pro for no limit.",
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
  },

  notices: {
    duplicatesSkipped: {
      one: "%{count} already in list",
      other: "%{count} already in list",
    },
    batchLimitReached: {
      one: "The free plan holds %{limit} videos, so %{count} wasn't added.",
      other: "The free plan holds %{limit} videos, so %{count} weren't added.",
    },
    sourcesRestored: {
      one: "%{count} video is available again",
      other: "%{count} videos are available again",
    },
    stillUnreadable: {
      one: "%{count} video still can't be read",
      other: "%{count} videos still can't be read",
    },
    proRevoked:
      "Pro is no longer active. Videos are now compressed without trim or other Pro settings.",
    runLimited: "The free plan compresses %{limit} videos per batch.",
    shareFailed: {
      output_missing:
        "The compressed copy is no longer on this phone. Compress it again to share it.",
      share_failed: "This video couldn't be shared. Try again.",
    },
    storageWriteFailed:
      "Your latest changes couldn't be stored. Free up some space on this phone.",
  },

  notifications: {
    channelProgress: "Compression progress",
    channelResults: "Finished batches",
    progressTitle: "Compressing videos",
    progressMessage: "%{finishedCount} of %{totalCount} done",
    finishedTitle: "Compression finished",
    doneCount: { one: "%{count} done", other: "%{count} done" },
    failedCount: { one: "%{count} failed", other: "%{count} failed" },
    cancelledCount: { one: "%{count} cancelled", other: "%{count} cancelled" },
    separator: ", ",
  },

  presets: {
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
  },

  results: {
    title: "Results",
    newBatch: "New batch",
    ring: {
      label: "You saved",
      smaller: "%{percent} smaller",
      noSaving: "Nothing got smaller",
      nothingCompressed: "No videos compressed",
    },
    counts: {
      done: "Done",
      failed: "Failed",
      cancelled: "Cancelled",
      label: "%{state}: %{total}",
    },
    saveAll: "Save all to Photos",
    saving: "Saving %{position} of %{totalCount}",
    savingProgressLabel: "Saving progress",
    saved: {
      one: "%{count} video saved to Photos",
      other: "%{count} videos saved to Photos",
    },
    partlySaved: "Saved %{savedCount} of %{totalCount}",
    showMoreFailures: "Show more",
    skipped: {
      title: {
        one: "%{count} video didn't get smaller",
        other: "%{count} videos didn't get smaller",
      },
      message: {
        one: "Keep its original. Save all leaves it out.",
        other: "Keep their originals. Save all leaves them out.",
      },
    },
    originalsUntouched: "Your originals are untouched.",
    deleteOriginals: {
      one: "To free the space, delete the original of the %{count} video saved to Photos.",
      other:
        "To free the space, delete the originals of the %{count} videos saved to Photos.",
    },
    keepTrimmedOriginals:
      "A trimmed copy has only part of the video. Keep its original if you want the rest.",
    retryFailed: "Retry failed",
    backToList: "Back to list",
  },

  settings: {
    title: "Settings",
    getPro: "Get Slimreel Pro",
    getProDescription: "No limits, 4K, trim and color",
    proDescription: "Unlocked for life. Thank you!",
    general: "General",
    language: "Language",
    systemLanguage: "System default",
    notifications: "Notifications",
    notificationStatus: {
      granted: "Allowed",
      denied: "Off",
      undetermined: "Not asked yet",
    } satisfies Record<NotificationPermission, string>,
    notificationDescription: {
      granted: "Sent when a batch finishes",
      denied: "Turn on in your phone's settings",
      undetermined: "Tap to be told when a batch finishes",
    } satisfies Record<NotificationPermission, string>,
    storage: "Storage",
    deleteOutputs: "Delete outputs after saving",
    deleteOutputsDescription: "Removes the app's copy once it is in Photos",
    about: "About",
    version: "Version",
    privacy: "Privacy",
    privacyDescription: "No account, no ads, no data collected",
    privacyFacts: {
      onDevice: {
        title: "Videos stay on your phone",
        description: "Slimreel compresses them here and uploads nothing.",
      },
      noTracking: {
        title: "No data is collected",
        description:
          "There is no account, no tracking and no advertising. Your app store handles the Pro purchase.",
      },
      originals: {
        title: "Originals are never changed",
        description: "Slimreel works on its own copy of the videos you choose.",
      },
      location: {
        title: "You decide about location",
        description:
          "A compressed video keeps its location only when “Keep location” is on in Configure.",
      },
    },
  },

  states: {
    loading: "Loading",
    ready: "Ready",
    queued: "Queued",
    compressing: "Compressing",
    done: "Done",
    failed: "Failed",
    cancelled: "Cancelled",
  } satisfies Record<VideoState, string>,

  stats: {
    title: "Stats",
    savedLabel: "Storage saved, all time",
    savedCaption: "Compared with the original files",
    emptyCaption: "Compress a video and your savings show up here",
    /** Below the number, which it does not repeat. */
    videoCountLabel: { one: "Video compressed", other: "Videos compressed" },
    averageLabel: "Saved per video",
    storageLabel: "This phone",
    storageFree: "%{free} free of %{total}",
    reset: "Reset",
    resetTitle: "Reset your stats?",
    resetMessage: "The totals go back to zero. Your videos stay as they are.",
  },

  units: {
    kilobytes: "%{value} KB",
    megabytes: "%{value} MB",
    gigabytes: "%{value} GB",
    terabytes: "%{value} TB",
    percent: "%{value}%",
    ratio: "%{value}:1",
    frameSize: "%{width}×%{height}",
    secondsLeft: "%{seconds} s left",
    minutesLeft: "about %{minutes} min left",
    hoursLeft: "about %{hours} h left",
    hoursAndMinutesLeft: "about %{hours} h %{minutes} min left",
  },

  upgrade: {
    title: "Slimreel Pro",
    subtitle: "Pay once. Yours for life.",
    benefits: {
      batch: {
        title: "No batch limit",
        description: "Add as many videos as you like",
      },
      concurrency: {
        title: "Up to 4 at once",
        description: "Get through big batches sooner",
      },
      resolution: { title: "4K output", description: "Keep every pixel" },
      editing: {
        title: "Trim, rotate and color",
        description: "All in the same pass",
      },
      presets: {
        title: "Your own presets",
        description: "Including the audio sample rate",
      },
      future: {
        title: "Future Pro features",
        description: "Included at no extra cost",
      },
    },
    loadingPrice: "Getting the price…",
    buy: "Buy · %{price}",
    restore: "Restore",
    restoreHint: "Unlocks Pro if you bought it before",
    processing: "Waiting for the store…",
    tryAgain: "Try again",
    continue: "Continue",
    pending: {
      title: "Purchase pending",
      message: "Pro unlocks by itself once the payment is approved.",
    },
    error: {
      title: "Store unreachable, try later",
      message: "Check your connection and try again.",
    },
    nothingToRestore: {
      title: "Nothing to restore",
      message: "Sign in to the store with the account that bought Pro.",
    },
    success: {
      title: "Pro is unlocked",
      message: "Thank you! Everything below is yours for life.",
    },
    alreadyPro: {
      title: "You have Slimreel Pro",
      message: "Everything below is yours for life.",
    },
  },
};
