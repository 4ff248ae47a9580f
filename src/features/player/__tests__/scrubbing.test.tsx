import { getVideoPlayer } from "@test/mocks/expoVideo";
import { openPlayer } from "@test/openPlayer";
import { pressButton } from "@test/renderApp";
import { startScrubbing } from "@test/timeline";
import { resizeWindow, WINDOW_SIZES } from "@test/window";

describe("a rotation during a timeline drag", () => {
  it("resumes playback", async () => {
    await openPlayer();
    await pressButton("Play");
    await startScrubbing(20_000);

    await resizeWindow(WINDOW_SIZES.landscape);

    expect(getVideoPlayer().playing).toBe(true);
  });
});
