export const notifications = {
  channelProgress: "Compression progress",
  channelResults: "Finished batches",
  progressTitle: "Compressing videos",
  progressMessage: "%{finishedCount} of %{totalCount} done",
  finishedTitle: "Compression finished",
  doneCount: { one: "%{count} done", other: "%{count} done" },
  failedCount: { one: "%{count} failed", other: "%{count} failed" },
  cancelledCount: { one: "%{count} cancelled", other: "%{count} cancelled" },
  separator: ", ",
};
