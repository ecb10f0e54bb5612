import type { VideoState } from "../../types/video";

export const states = {
  loading: "Loading",
  ready: "Ready",
  queued: "Queued",
  compressing: "Compressing",
  done: "Done",
  failed: "Failed",
  cancelled: "Cancelled",
} satisfies Record<VideoState, string>;
