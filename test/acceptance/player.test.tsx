import { openPlayer } from "@test/drivers/player";
import { scrubTimeline, tapTimeline } from "@test/drivers/timeline";
import { pressButton } from "@test/harness/renderApp";
import { getVideoPlayer } from "@test/mocks/expoVideo";

describe("acceptance check 5: lead-in jump", () => {
  it("starts playback at 27 s when the tick at 30 s is tapped with a 3 s lead-in", async () => {
    await openPlayer({ video: { markers: [{ timeMs: 30_000 }] }, settings: { leadInSec: 3 } });
    await pressButton("Lead-in");

    await tapTimeline(30_000);

    expect(getVideoPlayer()).toMatchObject({ positionMs: 27_000, playing: true });
  });
});

describe("acceptance check 6: Prev/Next", () => {
  it("goes from 22 s to 30, 20 and 10 s for Next, Prev and Prev", async () => {
    await openPlayer();
    await scrubTimeline(22_000);
    const positionsMs = [getVideoPlayer().positionMs];

    for (const name of ["Next marker", "Previous marker", "Previous marker"]) {
      await pressButton(name);
      positionsMs.push(getVideoPlayer().positionMs);
    }

    expect(positionsMs).toEqual([22_000, 30_000, 20_000, 10_000]);
  });
});
