import { createStore } from "zustand/vanilla";
import { applyVideoEvent, type VideoEvent } from "../domain/videoTransitions";
import type { VideoItem } from "../types/video";

/** `previous` is null for an added video, and `next` for a removed one. */
interface VideoChange {
  id: string;
  previous: VideoItem | null;
  next: VideoItem | null;
}

export interface VideosState {
  videoIds: readonly string[];
  /** What the latest update changed, so subscribers need not compare the whole list. */
  changes: readonly VideoChange[];
  getVideo(id: string): VideoItem | undefined;
  getVideos(): VideoItem[];
  findByFingerprint(fingerprint: string): VideoItem | undefined;
  addVideos(videos: readonly VideoItem[]): void;
  /** Returns the changed video, or null for an unknown id or an event that does not apply. */
  applyEvent(id: string, event: VideoEvent): VideoItem | null;
  removeVideos(ids: readonly string[]): void;
}

export function createVideoStore() {
  // The maps are mutated in place, since copying them would make a run
  // quadratic in the list's length. The videos in them are immutable.
  const videosById = new Map<string, VideoItem>();
  const idsByFingerprint = new Map<string, string>();

  return createStore<VideosState>()((set, get) => ({
    videoIds: [],
    changes: [],
    getVideo: (id) => videosById.get(id),
    getVideos: () => [...videosById.values()],

    findByFingerprint(fingerprint) {
      const id = idsByFingerprint.get(fingerprint);
      return id === undefined ? undefined : videosById.get(id);
    },

    addVideos(videos) {
      for (const video of videos) {
        videosById.set(video.id, video);
        idsByFingerprint.set(video.fingerprint, video.id);
      }
      set({
        videoIds: get().videoIds.concat(videos.map(({ id }) => id)),
        changes: videos.map((next) => ({ id: next.id, previous: null, next })),
      });
    },

    applyEvent(id, event) {
      const previous = videosById.get(id);
      const next = previous && applyVideoEvent(previous, event);
      if (!previous || !next || next === previous) {
        return null;
      }
      videosById.set(id, next);
      set({ changes: [{ id, previous, next }] });
      return next;
    },

    removeVideos(ids) {
      const videos = ids.flatMap((id) => videosById.get(id) ?? []);
      for (const video of videos) {
        videosById.delete(video.id);
        idsByFingerprint.delete(video.fingerprint);
      }
      set({
        videoIds: [...videosById.keys()],
        changes: videos.map((previous) => ({
          id: previous.id,
          previous,
          next: null,
        })),
      });
    },
  }));
}
