import { screen } from "@testing-library/react-native";

import { performGesture } from "@test/drivers/gestures";
import { openPlayer } from "@test/drivers/player";
import { scrubTimeline } from "@test/drivers/timeline";
import { resizeWindow, WINDOW_SIZES } from "@test/drivers/window";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";
import { getVideoPlayer } from "@test/mocks/expoVideo";

import { getButton, queryButton } from "./playerDriver";

describe("in the compact layout", () => {
  it("keeps the tools behind one button", async () => {
    await resizeWindow({ width: 360, height: 640 });
    await openPlayer();
    expect(queryButton("Loop")).toBeNull();

    await pressButton("Review tools");

    expect(getButton("Loop")).toBeOnTheScreen();
  });
});

describe("in landscape", () => {
  beforeEach(async () => {
    await resizeWindow(WINDOW_SIZES.landscape);
    await openPlayer();
  });

  it("hides the controls after 3 s of playback", async () => {
    await pressButton("Play");

    await advanceTime(2900);
    expect(getButton("Pause")).toBeOnTheScreen();

    await advanceTime(100);
    expect(queryButton("Pause")).toBeNull();
  });

  it.each([
    { trigger: "a tap", showControls: () => performGesture("stage-tap") },
    { trigger: "a screen reader", showControls: () => pressButton("Show controls") },
  ])("restores the controls for $trigger", async ({ showControls }) => {
    await pressButton("Play");
    await advanceTime(3000);

    await showControls();

    expect(getButton("Pause")).toBeOnTheScreen();
  });

  it("restores the controls when the video ends", async () => {
    await scrubTimeline(55_000);
    await pressButton("Play");
    await advanceTime(3000);

    await advanceTime(3000);

    expect(getButton("Play")).toBeOnTheScreen();
  });

  it("keeps the controls while the tools are open", async () => {
    await pressButton("Play");
    await pressButton("Review tools");

    await advanceTime(5000);

    expect(getButton("Loop")).toBeOnTheScreen();
  });

  it("closes the marker list, which covers the video, to play a row", async () => {
    await pressButton("3 markers");

    await pressSheetButton(/^Marker 2,/);

    expect(screen.queryByTestId("marker-list")).toBeNull();
    expect(getVideoPlayer()).toMatchObject({ seekTargetsMs: [20_000], playing: true });
  });

  it("keeps the video view mounted through a rotation", async () => {
    const videoView = screen.getByTestId("video-view");

    await resizeWindow(WINDOW_SIZES.portrait);

    expect(videoView).toBeOnTheScreen();
  });
});
