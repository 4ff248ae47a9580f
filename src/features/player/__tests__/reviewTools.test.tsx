import { fireEvent, screen } from "@testing-library/react-native";

import { performGesture } from "@test/drivers/gestures";
import { openPlayer, openVideoFromLibrary } from "@test/drivers/player";
import { layOutTimeline, scrubTimeline } from "@test/drivers/timeline";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";
import { getVideoPlayer } from "@test/mocks/expoVideo";

import { getButton, layOutElement, queryButton } from "./playerDriver";

describe("Speed", () => {
  async function selectSpeed(name: string) {
    await pressButton("Speed");
    await fireEvent.press(screen.getByRole("radio", { name }));
  }

  it("plays 1 s of video in 4 s at 0.25×", async () => {
    await openPlayer();
    await selectSpeed("0.25×");

    await pressButton("Play");
    await advanceTime(4000);

    expect(getVideoPlayer().positionMs).toBe(1000);
  });

  it("keeps a paused video paused", async () => {
    await openPlayer();

    await selectSpeed("2×");

    expect(getVideoPlayer().playing).toBe(false);
  });
});

describe("frame step", () => {
  it("moves by one frame at the file's frame rate", async () => {
    await openPlayer({ video: { frameRate: 25 } });
    await pressButton("Next marker");

    await pressButton("Next frame");
    await pressButton("Next frame");
    await pressButton("Previous frame");

    expect(getVideoPlayer().seekTargetsMs).toEqual([10_000, 10_041, 10_081, 10_041]);
  });

  it("repeats for as long as the button is held", async () => {
    await openPlayer({ video: { frameRate: 25 } });

    await fireEvent(getButton("Next frame"), "longPress");
    await advanceTime(400);
    await fireEvent(getButton("Next frame"), "pressOut");
    await advanceTime(400);

    expect(getVideoPlayer().seekTargetsMs).toEqual([41, 81, 121, 161]);
  });

  it("is hidden during playback", async () => {
    await openPlayer();

    await pressButton("Play");

    expect(queryButton("Next frame")).toBeNull();
  });
});

describe("Loop", () => {
  async function loopFirstMarker() {
    await openPlayer();
    await pressButton("Next marker");
    await pressButton("Loop");
  }

  it("repeats from the lead-in to 4 s after the marker", async () => {
    await loopFirstMarker();

    await pressButton("Play");
    await advanceTime(4000 + 7000 + 1000);

    expect(getVideoPlayer()).toMatchObject({
      seekTargetsMs: [10_000, 7000, 7000],
      positionMs: 8000,
    });
  });

  it("moves with Next", async () => {
    await loopFirstMarker();

    await pressButton("Next marker");
    await pressButton("Play");
    await advanceTime(5000);

    expect(getVideoPlayer().positionMs).toBe(18_000);
  });

  it("shows its range on the timeline", async () => {
    await loopFirstMarker();

    const msPerPoint = await layOutTimeline();

    expect(screen.getByTestId("timeline-loop")).toHaveStyle({
      left: 7000 / msPerPoint,
      width: 7000 / msPerPoint,
    });
  });

  it("ends when the user seeks out of it", async () => {
    await loopFirstMarker();

    await scrubTimeline(45_000);

    expect(getButton("Loop")).not.toBeSelected();
  });

  it("ends when its marker is deleted", async () => {
    await loopFirstMarker();

    await pressButton("3 markers");
    await pressButton("Delete marker 1");
    await pressSheetButton("Close");

    expect(getButton("Loop")).not.toBeSelected();
  });

  it("is disabled without markers", async () => {
    await openPlayer({ video: { markers: [] } });

    expect(getButton("Loop")).toBeDisabled();
  });
});

describe("Mirror", () => {
  it("flips the frame, also after a relaunch", async () => {
    const { relaunchApp } = await openPlayer();
    await pressButton("Mirror");

    await relaunchApp();
    await openVideoFromLibrary();

    expect(screen.getByTestId("video-surface")).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });
});

describe("zoom", () => {
  async function openZoomedPlayer(scale: number) {
    await openPlayer();
    await layOutElement("video-stage", { width: 320, height: 180 });
    const touches = { focalX: 160, focalY: 90, numberOfPointers: 2 };
    await performGesture("stage-pinch", [
      { ...touches, scale: 1 },
      { ...touches, scale },
    ]);
  }

  function expectZoom(scale: number, translateX: number) {
    expect(screen.getByTestId("video-frame")).toHaveAnimatedStyle({
      transform: [{ translateX }, { translateY: 0 }, { scale }],
    });
  }

  it("stops a pinch at 4×", async () => {
    await openZoomedPlayer(9);

    expectZoom(4, 0);
  });

  it("pans the zoomed frame", async () => {
    await openZoomedPlayer(2);

    await performGesture("stage-pan", [
      { translationX: 0, translationY: 0 },
      { translationX: 50, translationY: 0 },
    ]);

    expectZoom(2, 50);
  });

  it("resets on a double tap", async () => {
    await openZoomedPlayer(2);

    await performGesture("stage-double-tap");
    await advanceTime(300);

    expectZoom(1, 0);
  });
});
