import { screen, within } from "@testing-library/react-native";

import type { Drawing } from "@/domain/drawing";
import { openPlayer, PLAYER_VIDEO_ID } from "@test/drivers/player";
import { scrubTimeline } from "@test/drivers/timeline";
import { advanceTime, pressButton } from "@test/harness/renderApp";

describe("drawings", () => {
  const drawing: Drawing = [
    {
      tool: "angle",
      color: "yellow",
      points: [
        { x: 0.2, y: 0.2 },
        { x: 0.2, y: 0.6 },
        { x: 0.5, y: 0.6 },
      ],
    },
  ];
  const markers = [{ timeMs: 2000, drawing }];

  it("shows a drawing while paused at its marker", async () => {
    await openPlayer({ video: { markers } });

    await pressButton("Next marker");
    await advanceTime(3000);

    expect(screen.getByTestId("drawing-layer")).toBeOnTheScreen();
  });

  it("shows a drawing for 1 s when playback passes its marker", async () => {
    await openPlayer({ video: { markers } });
    const layerCounts = [];

    await pressButton("Play");
    for (const stepMs of [1900, 100, 900, 100]) {
      await advanceTime(stepMs);
      layerCounts.push(screen.queryAllByTestId("drawing-layer").length);
    }

    expect(layerCounts).toEqual([0, 1, 1, 0]);
  });

  it("renders a drawing inside the zoomed view", async () => {
    await openPlayer({ video: { markers, isMirrored: true } });

    await pressButton("Next marker");

    expect(
      within(screen.getByTestId("video-frame")).getByTestId("drawing-layer"),
    ).toBeOnTheScreen();
  });

  it("renders a drawing outside the mirrored view", async () => {
    await openPlayer({ video: { markers, isMirrored: true } });

    await pressButton("Next marker");

    expect(screen.getByTestId("drawing-layer")).toBeOnTheScreen();
    expect(within(screen.getByTestId("video-surface")).queryByTestId("drawing-layer")).toBeNull();
  });

  it.each([
    { positionMs: 20_800, markerNumber: 2, markerCount: 3 },
    { positionMs: 45_000, markerNumber: 4, markerCount: 4 },
  ])(
    "opens marker $markerNumber of $markerCount for Draw at $positionMs ms",
    async ({ positionMs, markerNumber, markerCount }) => {
      const { database } = await openPlayer();
      await scrubTimeline(positionMs);

      await pressButton("Draw");

      expect(
        screen.getByRole("heading", { name: `Draw on marker ${markerNumber}` }),
      ).toBeOnTheScreen();
      expect(await database.markers.listByVideo(PLAYER_VIDEO_ID)).toHaveLength(markerCount);
    },
  );
});
