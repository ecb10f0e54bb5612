export const results = {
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
  retryFailed: "Retry failed",
  backToList: "Back to list",
};
