export const notices = {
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
  runLimited: "The free plan compresses %{limit} videos at a time.",
  shareFailed: {
    output_missing:
      "The compressed copy is no longer on this phone. Compress it again to share it.",
    share_failed: "This video couldn't be shared. Try again.",
  },
  storageWriteFailed:
    "Your latest changes couldn't be stored. Free up some space on this phone.",
};
