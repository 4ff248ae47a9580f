import { MockVideoPlayer } from "@test/mocks/expoVideoPlayer";

import { ignoreCommandsAfterDisconnect } from "../playback/ignoreCommandsAfterDisconnect";
import { createPlaybackController } from "../playback/playbackController";

function createDisconnectedController() {
  const player = new MockVideoPlayer("file:///video.mp4", "android");
  const playback = ignoreCommandsAfterDisconnect(createPlaybackController(player, 60_000));
  const disconnect = playback.connect();
  disconnect();
  return { player, playback };
}

describe("ignoreCommandsAfterDisconnect", () => {
  it("ignores the end of a scrub that arrives after the player's release", () => {
    const { player, playback } = createDisconnectedController();
    player.release();

    expect(() => playback.finishScrubbing(5000)).not.toThrow();
  });

  it("accepts commands after a second connect", () => {
    const { player, playback } = createDisconnectedController();
    playback.connect();

    playback.seekTo(5000);

    expect(player.positionMs).toBe(5000);
  });
});
