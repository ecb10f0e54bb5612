export const stats = {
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
};
