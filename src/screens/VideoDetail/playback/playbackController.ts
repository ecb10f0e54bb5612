import type { VideoPlayer } from "expo-video";
import { createStore } from "zustand/vanilla";

import { clampNumber } from "../../../utils/numbers";

const TIME_UPDATE_INTERVAL_SEC = 0.1;
const MAX_DRIFT_SEC = 0.15;
/** An exact seek in 4K footage is slow, and would otherwise cause the next correction. */
const DRIFT_CHECK_INTERVAL_SEC = 1;
const END_TOLERANCE_SEC = 0.05;

export type PlayerRole = "original" | "output";

export type PlaybackController = ReturnType<typeof createPlaybackController>;

interface PlaybackRange {
  /** The time in the original at which the output begins. */
  startSec: number;
  durationSec: number;
}

/**
 * Keeps the loaded players on one position, counted from the range's start.
 * The leader is audible and supplies the clock: it is the player in full
 * screen, or else the output, or else the original.
 */
export function createPlaybackController({
  startSec,
  durationSec,
}: PlaybackRange) {
  const store = createStore(() => ({
    canPlay: false,
    isPlaying: false,
    positionSec: 0,
  }));
  const players = new Map<PlayerRole, VideoPlayer>();
  let fullscreenRole: PlayerRole | null = null;
  let driftCheckPositionSec = 0;

  const getOffsetSec = (role: PlayerRole) =>
    role === "original" ? startSec : 0;

  const getLeaderRole = (): PlayerRole =>
    fullscreenRole ?? (players.has("output") ? "output" : "original");

  /** None in full screen, where the other player is hidden and paused. */
  const getFollowers = () =>
    [...players].filter(
      ([role]) => fullscreenRole === null && role !== getLeaderRole(),
    );

  function readLeaderPosition(): number {
    const role = getLeaderRole();
    const leader = players.get(role);
    return leader
      ? leader.currentTime - getOffsetSec(role)
      : store.getState().positionSec;
  }

  function updateMuting() {
    for (const [role, player] of players) {
      player.muted = role !== getLeaderRole();
    }
  }

  function seekPlayers(requestedSec: number) {
    const positionSec = clampNumber(requestedSec, 0, durationSec);
    driftCheckPositionSec = positionSec;
    store.setState({ positionSec });
    for (const [role, player] of players) {
      player.currentTime = positionSec + getOffsetSec(role);
    }
  }

  function startPlayback() {
    if (store.getState().positionSec >= durationSec - END_TOLERANCE_SEC) {
      seekPlayers(0);
    }
    store.setState({ isPlaying: players.size > 0 });
    players.forEach((player) => player.play());
  }

  /** Also aligns the players, so that the two still frames can be compared. */
  function pausePlayback(positionSec = readLeaderPosition()) {
    store.setState({ isPlaying: false });
    players.forEach((player) => player.pause());
    seekPlayers(positionSec);
  }

  function correctDrift() {
    // The event's time is already outdated, so both clocks are read now.
    const positionSec = readLeaderPosition();
    for (const [role, player] of getFollowers()) {
      const expectedSec = positionSec + getOffsetSec(role);
      if (Math.abs(player.currentTime - expectedSec) > MAX_DRIFT_SEC) {
        player.currentTime = expectedSec;
      }
    }
  }

  function handleTimeUpdate(role: PlayerRole, currentTime: number) {
    const isClock = role === getLeaderRole() && fullscreenRole === null;
    if (!isClock || !store.getState().isPlaying) {
      return;
    }
    const positionSec = currentTime - getOffsetSec(role);
    if (positionSec >= durationSec) {
      pausePlayback(durationSec);
      return;
    }
    store.setState({ positionSec: Math.max(0, positionSec) });
    if (positionSec - driftCheckPositionSec >= DRIFT_CHECK_INTERVAL_SEC) {
      driftCheckPositionSec = positionSec;
      correctDrift();
    }
  }

  /** The system also starts and stops players: for buffering, a call, or the background. */
  function handlePlayingChange(role: PlayerRole, isPlaying: boolean) {
    if (role === getLeaderRole()) {
      store.setState({ isPlaying });
      for (const [, follower] of getFollowers()) {
        follower[isPlaying ? "play" : "pause"]();
      }
    } else if (isPlaying && !store.getState().isPlaying) {
      players.get(role)?.pause();
    }
  }

  function handlePlayToEnd(role: PlayerRole) {
    // Android reports the end again after a seek to it.
    const isAtEnd = store.getState().positionSec === durationSec;
    if (role === getLeaderRole() && fullscreenRole === null && !isAtEnd) {
      pausePlayback(durationSec);
    }
  }

  /** Takes a loaded player. Call the returned function before the player is released. */
  function attachPlayer(role: PlayerRole, player: VideoPlayer): () => void {
    const { isPlaying, positionSec } = store.getState();
    players.set(role, player);
    store.setState({ canPlay: true });
    updateMuting();
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    player.currentTime = positionSec + getOffsetSec(role);
    const subscriptions = [
      player.addListener("timeUpdate", (event) =>
        handleTimeUpdate(role, event.currentTime),
      ),
      player.addListener("playingChange", (event) =>
        handlePlayingChange(role, event.isPlaying),
      ),
      player.addListener("playToEnd", () => handlePlayToEnd(role)),
    ];
    if (isPlaying && fullscreenRole === null) {
      player.play();
    }

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      players.delete(role);
      fullscreenRole = fullscreenRole === role ? null : fullscreenRole;
      updateMuting();
      if (players.size === 0) {
        store.setState({ canPlay: false, isPlaying: false });
      }
    };
  }

  return {
    store,
    durationSec,
    attachPlayer,
    seekPlayers,
    startPlayback,
    pausePlayback: () => pausePlayback(),

    handleFullscreenEnter(role: PlayerRole) {
      fullscreenRole = role;
      updateMuting();
      players.get(role === "output" ? "original" : "output")?.pause();
    },

    /** Both players continue from where the full-screen player was left. */
    handleFullscreenExit() {
      const positionSec = readLeaderPosition();
      fullscreenRole = null;
      updateMuting();
      pausePlayback(positionSec);
    },
  };
}
