import { createStore } from "zustand/vanilla";
import type { PickerErrorCode } from "../types/errors";

/** A toast's cause. The interface translates it. */
export type Notice =
  | { kind: "duplicatesSkipped"; count: number }
  /** `count` videos were left out by the free plan's limit. */
  | { kind: "batchLimitReached"; count: number }
  /** `count` videos of the list got their missing source back. */
  | { kind: "sourcesRestored"; count: number }
  /** Without Pro, a run took only the first videos of a longer list. */
  | { kind: "runLimited" }
  /** A retry probed `count` videos again without success. */
  | { kind: "stillUnreadable"; count: number }
  | { kind: "proRevoked" }
  | {
      kind: "importFailed";
      errorCode: Exclude<PickerErrorCode, "access_denied">;
    }
  | { kind: "shareFailed"; errorCode: "output_missing" | "share_failed" }
  | { kind: "storageWriteFailed" };

export interface NoticesState {
  /** The first one is on screen. */
  notices: readonly Notice[];
  showNotice(notice: Notice): void;
  dismissNotice(): void;
}

export function createNoticeStore() {
  return createStore<NoticesState>()((set, get) => ({
    notices: [],
    // A newer notice replaces one of its kind, so repeated taps build no backlog.
    showNotice: (notice) =>
      set({
        notices: [
          ...get().notices.filter(({ kind }) => kind !== notice.kind),
          notice,
        ],
      }),
    dismissNotice: () => set({ notices: get().notices.slice(1) }),
  }));
}
