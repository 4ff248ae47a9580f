import { openPlayer } from "@test/drivers/player";
import { startScrubbing } from "@test/drivers/timeline";
import { resizeWindow, WINDOW_SIZES } from "@test/drivers/window";
import { pressButton } from "@test/harness/renderApp";
import { getVideoPlayer } from "@test/mocks/expoVideo";

describe("a rotation during a timeline drag", () => {
  it("resumes playback", async () => {
    await openPlayer();
    await pressButton("Play");
    await startScrubbing(20_000);

    await resizeWindow(WINDOW_SIZES.landscape);

    expect(getVideoPlayer().playing).toBe(true);
  });
});
