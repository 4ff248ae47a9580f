import { type MockVideoOptions, MockVideoPlayer } from "@test/mocks/expoVideoPlayer";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { createPlaybackController } from "../playback/playbackController";

const DURATION_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each(["ios", "android"])("PlaybackController on %s", (platform) => {
  async function connectPlayer(options: Partial<MockVideoOptions> = {}) {
    const player = new MockVideoPlayer("file:///video.mp4", platform, {
      durationMs: DURATION_MS,
      ...options,
    });
    const playback = createPlaybackController(player, DURATION_MS);
    const disconnect = playback.connect();
    await jest.advanceTimersByTimeAsync(0);
    return { player, playback, disconnect };
  }

  it("follows the position during playback", async () => {
    const { playback } = await connectPlayer();

    playback.play();
    jest.advanceTimersByTime(2000);

    expect(playback.getState()).toMatchObject({ status: "playing", positionMs: 2000 });
  });

  it("reads the exact position on pause", async () => {
    const { player, playback } = await connectPlayer();
    playback.play();
    player.positionMs = 37;

    playback.pause();

    expect(playback.getState().positionMs).toBe(37);
  });

  it("follows a pause by the system", async () => {
    const { player, playback } = await connectPlayer();
    playback.play();

    player.pause();
    jest.advanceTimersByTime(250);

    expect(playback.getState().status).toBe("paused");
  });

  it("ignores a brief report that the player is not playing", async () => {
    const { player, playback } = await connectPlayer();
    playback.play();

    player.pause();
    jest.advanceTimersByTime(100);

    expect(playback.getState().status).toBe("playing");
  });

  it("fails if the source cannot be loaded", async () => {
    silenceWarnings();

    const { playback } = await connectPlayer({ loadError: "unsupported codec" });

    expect(playback.getState().status).toBe("failed");
  });

  describe("with a slow seek", () => {
    it("ignores the old position that the player still reports", async () => {
      const { playback } = await connectPlayer({ seekDelayMs: 300 });
      playback.play();

      playback.seekTo(30_000);
      jest.advanceTimersByTime(290);

      expect(playback.getState()).toMatchObject({ status: "playing", positionMs: 30_000 });
    });

    it("pauses at the pending target", async () => {
      const { playback } = await connectPlayer({ seekDelayMs: 300 });
      playback.play();
      playback.seekTo(30_000);

      playback.pause();

      expect(playback.getState().positionMs).toBe(30_000);
    });

    it("follows the player again if it never reports the target", async () => {
      const { player, playback } = await connectPlayer({ seekOffsetMs: 5000 });
      playback.play();

      playback.seekTo(30_000);
      jest.advanceTimersByTime(2500);

      expect(playback.getState().positionMs).toBe(player.positionMs);
    });
  });

  describe("speed", () => {
    it("keeps a paused video paused", async () => {
      const { player, playback } = await connectPlayer();

      playback.setSpeed(0.5);

      expect(player.playing).toBe(false);
    });

    it("applies at once during playback, with the pitch kept", async () => {
      const { player, playback } = await connectPlayer();
      playback.play();

      playback.setSpeed(2);

      expect([player.playbackRate, player.preservesPitch]).toEqual([2, true]);
    });
  });

  describe("scrubbing", () => {
    it("seeks at most once in 80 ms, to the latest position", async () => {
      const { player, playback } = await connectPlayer();

      for (let step = 1; step <= 10; step += 1) {
        playback.scrubTo(step * 1000);
        jest.advanceTimersByTime(16);
      }

      expect(player.seekTargetsMs).toEqual([1000, 5000, 10_000]);
    });

    it("replaces a throttled seek with one seek on release", async () => {
      const { player, playback } = await connectPlayer();
      playback.scrubTo(1000);
      playback.scrubTo(2000);

      playback.finishScrubbing(3000);
      jest.advanceTimersByTime(500);

      expect(player.seekTargetsMs).toEqual([1000, 3000]);
    });

    it("resumes playback on release", async () => {
      const { playback } = await connectPlayer();
      playback.play();
      playback.scrubTo(20_000);
      jest.advanceTimersByTime(1000);

      playback.finishScrubbing(20_000);
      jest.advanceTimersByTime(1000);

      expect(playback.getState()).toMatchObject({ status: "playing", positionMs: 21_000 });
    });

    it("cancels a throttled seek on disconnect", async () => {
      const { player, playback, disconnect } = await connectPlayer();
      playback.scrubTo(1000);
      playback.scrubTo(2000);

      disconnect();
      jest.advanceTimersByTime(500);

      expect(player.seekTargetsMs).toEqual([1000]);
    });
  });

  describe("at the end of the video", () => {
    async function playToEnd() {
      const { player, playback } = await connectPlayer();
      playback.seekTo(59_000);
      playback.play();
      jest.advanceTimersByTime(1500);
      return { player, playback };
    }

    it("has ended", async () => {
      const { playback } = await playToEnd();

      expect(playback.getState()).toMatchObject({ status: "ended", positionMs: DURATION_MS });
    });

    it("stays paused after a seek", async () => {
      const { player, playback } = await playToEnd();

      playback.seekTo(10_000);

      expect(player.playing).toBe(false);
    });

    it("plays again from the start", async () => {
      const { player, playback } = await playToEnd();

      playback.togglePlaying();

      expect(player).toMatchObject({ playing: true, positionMs: 0 });
    });

    it("ends after a skip past the end", async () => {
      const { playback } = await connectPlayer();
      playback.play();

      playback.seekTo(DURATION_MS + 5000);

      expect(playback.getState()).toMatchObject({ status: "ended", positionMs: DURATION_MS });
    });

    it("repeats a loop that reaches the end", async () => {
      const { playback } = await connectPlayer();
      playback.setLoop({ markerId: "marker", startMs: 56_000, endMs: DURATION_MS });

      playback.play();
      jest.advanceTimersByTime(5000);

      expect(playback.getState()).toMatchObject({ status: "playing", positionMs: 57_000 });
    });
  });
});
