import { EventEmitter } from "node:events";

import type {
  ScrubbingModeOptions,
  VideoPlayerEvents,
  VideoPlayerStatus,
  VideoSource,
  VideoThumbnailOptions,
} from "expo-video";

import { clamp } from "@/lib/clamp";

export type MockVideoOptions = {
  durationMs: number;
  /** With 0, the source loads in a microtask. */
  loadDelayMs: number;
  /** The message with which loading fails; null if it succeeds. */
  loadError: string | null;
  /** Time for which the player still reports the old position after a seek. */
  seekDelayMs: number;
  /** Added to each seek target; negative for a player that undershoots it. */
  seekOffsetMs: number;
};

type MockVideoThumbnail = {
  requestedTime: number;
  actualTime: number;
  width: number;
  height: number;
  release: () => void;
};

const DEFAULT_OPTIONS: MockVideoOptions = {
  durationMs: 3 * 3_600_000,
  loadDelayMs: 0,
  loadError: null,
  seekDelayMs: 0,
  seekOffsetMs: 0,
};
const FRAME_SIZE = { width: 1920, height: 1080 };

function getSourceUri(source: VideoSource): string | null {
  if (typeof source === "object") return source?.uri ?? null;
  return String(source);
}

/** expo-video's `VideoPlayer` with the behavior of one platform. Timers advance its position. */
export class MockVideoPlayer {
  uri: string | null = null;
  status: VideoPlayerStatus = "idle";
  playing = false;
  muted = false;
  volume = 1;
  preservesPitch: boolean;
  timeUpdateEventInterval = 0;
  positionMs = 0;
  isReleased = false;
  readonly seekTargetsMs: number[] = [];

  private readonly platform: string;
  private readonly options: MockVideoOptions;
  private readonly emitter = new EventEmitter();
  private rate = 1;
  private scrubbingOptions: ScrubbingModeOptions = {};
  private playWhenReady = false;
  private clockTimer: ReturnType<typeof setInterval> | undefined;
  private seekTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(source: VideoSource, platform: string, options: Partial<MockVideoOptions> = {}) {
    this.platform = platform;
    this.options = { ...DEFAULT_OPTIONS, ...options };
    this.preservesPitch = platform === "ios";
    void this.replaceAsync(source);
  }

  get duration(): number {
    return this.status === "readyToPlay" ? this.options.durationMs / 1000 : 0;
  }

  get currentTime(): number {
    return this.positionMs / 1000;
  }

  set currentTime(timeSec: number) {
    this.assertNotReleased();
    const { durationMs, seekDelayMs, seekOffsetMs } = this.options;
    const targetMs = Math.round(timeSec * 1000);
    const actualMs = clamp(targetMs + seekOffsetMs, 0, durationMs);
    this.seekTargetsMs.push(targetMs);
    if (seekDelayMs === 0) {
      this.positionMs = actualMs;
      if (this.status === "idle" && this.uri !== null) this.setStatus("readyToPlay");
      return;
    }
    // ExoPlayer buffers during a seek, and reports that it is not playing.
    if (this.platform === "android") this.setStatus("loading");
    clearTimeout(this.seekTimer);
    this.seekTimer = setTimeout(() => {
      this.positionMs = actualMs;
      this.setStatus("readyToPlay");
    }, seekDelayMs);
  }

  get playbackRate(): number {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    // A non-zero `AVPlayer.rate` starts playback.
    if (this.platform === "ios") this.play();
  }

  get scrubbingModeOptions(): ScrubbingModeOptions {
    return this.scrubbingOptions;
  }

  set scrubbingModeOptions(options: ScrubbingModeOptions) {
    this.scrubbingOptions = options;
    this.updatePlaying();
  }

  addListener<Name extends keyof VideoPlayerEvents>(
    name: Name,
    listener: VideoPlayerEvents[Name],
  ): { remove: () => void } {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  play(): void {
    this.assertNotReleased();
    this.playWhenReady = true;
    this.updatePlaying();
  }

  pause(): void {
    this.assertNotReleased();
    this.playWhenReady = false;
    this.updatePlaying();
  }

  /** Resolves even if the source cannot be loaded: only `statusChange` reports that. */
  async replaceAsync(source: VideoSource): Promise<void> {
    this.uri = getSourceUri(source);
    if (this.uri === null) return;

    const { loadDelayMs, loadError } = this.options;
    this.setStatus("loading");
    await new Promise<void>((resolve) => {
      if (loadDelayMs === 0) resolve();
      else setTimeout(resolve, loadDelayMs);
    });
    if (loadError === null) this.setStatus("readyToPlay");
    else this.simulateFailure(loadError);
  }

  generateThumbnailsAsync(
    timesSec: number | number[],
    { maxWidth = Infinity, maxHeight = Infinity }: VideoThumbnailOptions = {},
  ): Promise<MockVideoThumbnail[]> {
    this.assertNotReleased();
    // On iOS the player has no item until its source has loaded.
    if (this.platform === "ios" && this.status === "loading") return Promise.resolve([]);
    if (this.options.loadError !== null) return Promise.reject(new Error(this.options.loadError));

    const scale = Math.min(1, maxWidth / FRAME_SIZE.width, maxHeight / FRAME_SIZE.height);
    return Promise.resolve(
      [timesSec].flat().map((timeSec) => ({
        requestedTime: timeSec,
        actualTime: timeSec,
        width: Math.round(FRAME_SIZE.width * scale),
        height: Math.round(FRAME_SIZE.height * scale),
        release: () => undefined,
      })),
    );
  }

  release(): void {
    this.emitter.removeAllListeners();
    this.pause();
    clearTimeout(this.seekTimer);
    this.isReleased = true;
  }

  simulateFailure(message: string): void {
    this.setStatus("error", { message });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error(`VideoPlayer of ${String(this.uri)} used after release()`);
  }

  private setStatus(status: VideoPlayerStatus, error?: { message: string }): void {
    const oldStatus = this.status;
    if (status === oldStatus) return;
    this.status = status;
    this.emitter.emit("statusChange", { status, oldStatus, error });
    this.updatePlaying();
  }

  private updatePlaying(): void {
    const isSuppressed =
      this.platform === "android" && this.scrubbingOptions.scrubbingModeEnabled === true;
    const isPlaying = this.playWhenReady && this.status === "readyToPlay" && !isSuppressed;
    if (isPlaying === this.playing) return;

    this.playing = isPlaying;
    clearInterval(this.clockTimer);
    if (isPlaying) {
      const intervalMs = this.timeUpdateEventInterval * 1000 || 100;
      this.clockTimer = setInterval(() => {
        this.advancePosition(intervalMs);
      }, intervalMs);
    }
    this.emitter.emit("playingChange", { isPlaying, oldIsPlaying: !isPlaying });
  }

  private advancePosition(elapsedMs: number): void {
    this.positionMs = Math.min(this.positionMs + elapsedMs * this.rate, this.options.durationMs);
    if (this.positionMs === this.options.durationMs) {
      this.finishPlayback();
    } else if (this.timeUpdateEventInterval > 0) {
      this.emitter.emit("timeUpdate", { currentTime: this.currentTime });
    }
  }

  private finishPlayback(): void {
    // ExoPlayer keeps `playWhenReady` at the end, so a later seek resumes playback.
    if (this.platform === "android") this.setStatus("idle");
    else this.pause();
    this.emitter.emit("playToEnd");
  }
}
