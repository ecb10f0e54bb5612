export const common = {
  appName: "Slimreel",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  goPro: "Go Pro",
  notNow: "Not now",
  openSettings: "Open Settings",
  pro: "Pro",
  requiresPro: "Requires Pro",
  retry: "Retry",
  /** Joins the facts of one line, as in "1920×1080 · 322 MB". */
  separator: " · ",
};
