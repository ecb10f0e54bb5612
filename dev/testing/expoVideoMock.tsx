import type {
  VideoPlayerEvents,
  VideoPlayerStatus,
  VideoSource,
  VideoViewProps,
} from "expo-video";
import { EventEmitter } from "node:events";
import { useEffect, useImperativeHandle, useMemo, type Ref } from "react";
import { View } from "react-native";

/** The players of mounted components, in order of creation. */
const mountedPlayers = new Set<MockVideoPlayer>();

function getSourceUri(source: VideoSource): string | null {
  if (typeof source === "string") {
    return source;
  }
  return typeof source === "object" ? (source?.uri ?? null) : null;
}

/**
 * Keeps a player's state and emits its events. Nothing happens by itself: a
 * source stays "loading" and time stands still until a test calls a
 * `simulate` method, inside `act`.
 */
class MockVideoPlayer {
  uri: string | null = null;
  status: VideoPlayerStatus = "idle";
  playing = false;
  muted = false;
  loop = false;
  currentTime = 0;
  duration = 0;
  timeUpdateEventInterval = 0;
  audioMixingMode = "doNotMix";
  isFullscreen = false;
  private readonly emitter = new EventEmitter();

  constructor(source: VideoSource) {
    this.loadSource(source);
  }

  addListener<Name extends keyof VideoPlayerEvents>(
    name: Name,
    listener: VideoPlayerEvents[Name],
  ) {
    // Removing a subscription makes no native call, so it also works after a release.
    const emitter = this.emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async replaceAsync(source: VideoSource) {
    this.loadSource(source);
  }

  /** Called by the view. */
  setFullscreen(isFullscreen: boolean) {
    this.isFullscreen = isFullscreen;
  }

  simulateLoad(durationSec: number) {
    this.duration = durationSec;
    this.emitter.emit("sourceLoad", {
      videoSource: this.uri,
      duration: durationSec,
    });
    this.setStatus("readyToPlay");
  }

  simulateError() {
    this.setPlaying(false);
    this.setStatus("error", { message: `Failed to load ${this.uri}` });
  }

  /** Like the real player, it emits no event while `timeUpdateEventInterval` is 0. */
  simulateTimeUpdate(currentTime: number) {
    this.currentTime = currentTime;
    if (this.timeUpdateEventInterval > 0) {
      this.emitter.emit("timeUpdate", { currentTime });
    }
  }

  simulatePlayToEnd() {
    this.currentTime = this.duration;
    this.setPlaying(false);
    this.emitter.emit("playToEnd");
  }

  private loadSource(source: VideoSource) {
    this.uri = getSourceUri(source);
    this.currentTime = 0;
    this.setStatus(this.uri === null ? "idle" : "loading");
  }

  private setStatus(status: VideoPlayerStatus, error?: { message: string }) {
    const oldStatus = this.status;
    this.status = status;
    this.emitter.emit("statusChange", { status, oldStatus, error });
  }

  private setPlaying(isPlaying: boolean) {
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emitter.emit("playingChange", { isPlaying });
    }
  }
}

export function getVideoPlayers(): MockVideoPlayer[] {
  return [...mountedPlayers];
}

/** Like a native shared object, it throws on any use after `release`. */
function createReleasablePlayer(uri: string | null) {
  let isReleased = false;
  function assertNotReleased(property: string | symbol) {
    if (isReleased) {
      throw new Error(`${String(property)} was used on a released player`);
    }
  }
  const target = new MockVideoPlayer(uri);
  const player = new Proxy(target, {
    get(_target, property) {
      assertNotReleased(property);
      return Reflect.get(target, property);
    },
    set(_target, property, value) {
      assertNotReleased(property);
      return Reflect.set(target, property, value);
    },
  });
  return { player, release: () => (isReleased = true) };
}

function useVideoPlayer(
  source: VideoSource,
  setup?: (player: MockVideoPlayer) => void,
): MockVideoPlayer {
  const uri = getSourceUri(source);
  const { player, release } = useMemo(() => {
    const created = createReleasablePlayer(uri);
    setup?.(created.player);
    return created;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The real hook calls `setup` once per source.
  }, [uri]);

  useEffect(() => {
    mountedPlayers.add(player);
    return () => {
      mountedPlayers.delete(player);
      release();
    };
  }, [player, release]);

  return player;
}

interface MockVideoViewProps extends Omit<VideoViewProps, "player"> {
  player: MockVideoPlayer;
  ref?: Ref<{
    enterFullscreen(): Promise<void>;
    exitFullscreen(): Promise<void>;
  }>;
}

function VideoView({ ref, ...props }: MockVideoViewProps) {
  useImperativeHandle(ref, () => ({
    async enterFullscreen() {
      props.player.setFullscreen(true);
      props.onFullscreenEnter?.();
    },
    async exitFullscreen() {
      props.player.setFullscreen(false);
      props.onFullscreenExit?.();
    },
  }));

  return <View testID="video-view" {...props} />;
}

export const expoVideoMock = { useVideoPlayer, VideoView };
