import type { VideoPlayer } from "expo-video";

import {
  EARLY_TOLERANCE_MS,
  isPositionInRange,
  type ActiveMarkerRange,
} from "@/domain/markerNavigation";
import {
  INITIAL_PLAYBACK_STATE,
  type PlaybackEvent,
  type PlaybackSpeed,
  type PlaybackState,
  transitionPlayback,
} from "@/domain/playback";
import { clamp } from "@/lib/clamp";
import { logError } from "@/lib/logError";
import type { Unsubscribe } from "@/services/common";

import { createSeeker } from "./seeker";

// Half the resolution of the time text, so that it skips no tenth of a second.
const TIME_UPDATE_INTERVAL_SEC = 0.05;
// Both platforms briefly report that they are not playing during a seek.
const SYSTEM_PAUSE_DEBOUNCE_MS = 250;

type ControlledPlayer = Pick<
  VideoPlayer,
  | "addListener"
  | "currentTime"
  | "pause"
  | "play"
  | "playbackRate"
  | "preservesPitch"
  | "scrubbingModeOptions"
  | "status"
  | "timeUpdateEventInterval"
  | "volume"
>;

export type PlaybackController = {
  /** Configures the player and follows its events until the returned function is called. */
  connect: () => Unsubscribe;
  getState: () => PlaybackState;
  subscribe: (listener: () => void) => Unsubscribe;
  play: () => void;
  pause: () => void;
  /** At the end of the video, plays from the start. */
  togglePlaying: () => void;
  /** Releases the active marker, and ends a loop that does not contain `timeMs`. */
  seekTo: (timeMs: number) => void;
  jumpTo: (jump: ActiveMarkerRange) => void;
  /** Moves to the start of `loop` if the position is outside it. */
  setLoop: (loop: ActiveMarkerRange | null) => void;
  setSpeed: (speed: PlaybackSpeed) => void;
  setVolume: (volume: number) => void;
  scrubTo: (timeMs: number) => void;
  finishScrubbing: (timeMs: number) => void;
};

/**
 * Owns the `PlaybackState` of `player`. A command updates the state at once, so the next command
 * starts from a pending seek's target rather than from the position that the player still reports.
 */
export function createPlaybackController(
  player: ControlledPlayer,
  durationMs: number,
): PlaybackController {
  const seeker = createSeeker(player);
  const listeners = new Set<() => void>();
  let state = INITIAL_PLAYBACK_STATE;
  let systemPauseTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function dispatch(event: PlaybackEvent): void {
    state = transitionPlayback(state, event);
    for (const listener of listeners) listener();
  }

  function clampTime(timeMs: number): number {
    return clamp(Math.round(timeMs), 0, durationMs);
  }

  function isAdvancing(): boolean {
    return state.status === "playing" && !state.isScrubbing;
  }

  function isAtEnd(): boolean {
    return state.positionMs >= durationMs - EARLY_TOLERANCE_MS;
  }

  function startPlayer(): void {
    clearTimeout(systemPauseTimeoutId);
    // Setting `playbackRate` starts a paused iOS player, so it is set only here.
    player.playbackRate = state.speed;
    player.play();
  }

  function endPlayback(): void {
    dispatch({ type: "end", positionMs: durationMs });
    // An ended Android player would otherwise resume at the next seek.
    player.pause();
  }

  function seekToStatePosition(): void {
    seeker.seek(state.positionMs);
    if (isAdvancing() && isAtEnd()) endPlayback();
  }

  function seekTo(timeMs: number): void {
    dispatch({ type: "seek", positionMs: clampTime(timeMs) });
    seekToStatePosition();
  }

  function jumpTo(jump: ActiveMarkerRange): void {
    dispatch({ type: "jump", jump });
    seekToStatePosition();
  }

  function play(): void {
    dispatch({ type: "play" });
    if (isAtEnd()) endPlayback();
    else if (isAdvancing()) startPlayer();
  }

  function pause(): void {
    if (state.status !== "playing") return;
    // Reading `currentTime` blocks on Android, but the last `timeUpdate` can be a few frames old.
    const reportedMs = clampTime(player.currentTime * 1000);
    const positionMs = seeker.confirmPosition(reportedMs) ? reportedMs : state.positionMs;
    dispatch({ type: "pause", positionMs });
    player.pause();
  }

  function togglePlaying(): void {
    if (state.status === "playing") {
      pause();
      return;
    }
    if (isAtEnd()) seekTo(state.loop?.startMs ?? 0);
    play();
  }

  function setLoop(loop: ActiveMarkerRange | null): void {
    dispatch({ type: "loopChange", loop });
    if (loop && !isPositionInRange(state.positionMs, loop)) seekTo(loop.startMs);
  }

  function setSpeed(speed: PlaybackSpeed): void {
    dispatch({ type: "speedChange", speed });
    if (isAdvancing()) startPlayer();
  }

  function setVolume(volume: number): void {
    player.volume = volume;
  }

  function scrubTo(timeMs: number): void {
    if (!state.isScrubbing) {
      dispatch({ type: "scrubStart" });
      player.pause();
      player.scrubbingModeOptions = { scrubbingModeEnabled: true };
    }
    dispatch({ type: "seek", positionMs: clampTime(timeMs) });
    seeker.seekThrottled(state.positionMs);
  }

  function finishScrubbing(timeMs: number): void {
    player.scrubbingModeOptions = { scrubbingModeEnabled: false };
    dispatch({ type: "scrubEnd" });
    seekTo(timeMs);
    if (isAdvancing()) startPlayer();
  }

  function handleStatus(status: VideoPlayer["status"]): void {
    if (status === "readyToPlay") dispatch({ type: "load" });
    if (status === "error") dispatch({ type: "fail" });
  }

  /** Follows a change by the system, such as a call or a headphone button; not one by buffering. */
  function handlePlayingChange({ isPlaying }: { isPlaying: boolean }): void {
    clearTimeout(systemPauseTimeoutId);
    if (isPlaying && state.status === "paused") dispatch({ type: "play" });
    if (isPlaying || !isAdvancing()) return;
    systemPauseTimeoutId = setTimeout(() => {
      if (isAdvancing() && player.status === "readyToPlay") pause();
    }, SYSTEM_PAUSE_DEBOUNCE_MS);
  }

  function handleTimeUpdate({ currentTime }: { currentTime: number }): void {
    const positionMs = clampTime(currentTime * 1000);
    if (!isAdvancing() || !seeker.confirmPosition(positionMs)) return;

    if (state.loop && positionMs >= state.loop.endMs) seekTo(state.loop.startMs);
    else dispatch({ type: "progress", positionMs });
  }

  function handlePlayToEnd(): void {
    // Android also sends the event after a seek to the end, by which time another can be pending.
    if (state.isScrubbing || !seeker.confirmPosition(durationMs)) return;

    if (state.loop && state.loop.startMs < durationMs - EARLY_TOLERANCE_MS) {
      seekTo(state.loop.startMs);
      play();
    } else {
      endPlayback();
    }
  }

  function connect(): Unsubscribe {
    // The default is false on Android.
    player.preservesPitch = true;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    const subscriptions = [
      player.addListener("statusChange", ({ status, error }) => {
        if (error) logError("VideoPlayer", error);
        handleStatus(status);
      }),
      player.addListener("playingChange", handlePlayingChange),
      player.addListener("timeUpdate", handleTimeUpdate),
      player.addListener("playToEnd", handlePlayToEnd),
    ];
    handleStatus(player.status);

    return () => {
      clearTimeout(systemPauseTimeoutId);
      seeker.cancelThrottledSeek();
      for (const subscription of subscriptions) subscription.remove();
    };
  }

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    connect,
    getState: () => state,
    subscribe,
    play,
    pause,
    togglePlaying,
    seekTo,
    jumpTo,
    setLoop,
    setSpeed,
    setVolume,
    scrubTo,
    finishScrubbing,
  };
}
