import { act, screen, within } from "@testing-library/react-native";

import { performAccessibilityAction } from "@test/drivers/accessibilityAction";
import { performGesture } from "@test/drivers/gestures";
import { openPlayer, openVideoFromLibrary } from "@test/drivers/player";
import { getTickTimesMs, scrubTimeline, startScrubbing, tapTimeline } from "@test/drivers/timeline";
import { advanceTime, pressButton } from "@test/harness/renderApp";
import { configureVideoMock, getOpenVideoPlayers, getVideoPlayer } from "@test/mocks/expoVideo";

import { getButton, getNotesPanel } from "./playerDriver";

describe("transport controls", () => {
  it("shows the position while the video plays", async () => {
    await openPlayer();

    await pressButton("Play");
    await advanceTime(2500);

    expect(screen.getByLabelText("00:02.5")).toBeOnTheScreen();
  });

  it("plays on a tap on the frame", async () => {
    await openPlayer();

    await performGesture("stage-tap");

    expect(getVideoPlayer().playing).toBe(true);
  });

  it("skips by the configured step", async () => {
    await openPlayer({ settings: { skipSec: 15 } });

    await pressButton("Forward 15 seconds");
    await pressButton("Forward 15 seconds");
    await pressButton("Rewind 15 seconds");

    expect(getVideoPlayer().seekTargetsMs).toEqual([15_000, 30_000, 15_000]);
  });

  it("keeps the volume over a relaunch", async () => {
    const { relaunchApp } = await openPlayer();
    await performAccessibilityAction("Volume", "decrement");

    await relaunchApp();
    await openVideoFromLibrary();

    expect(getVideoPlayer().volume).toBe(0.95);
  });

  it("pauses when another route covers the Player", async () => {
    await openPlayer();
    await pressButton("Play");

    await pressButton("Share");

    expect(getVideoPlayer().playing).toBe(false);
  });

  it("pauses in the background", async () => {
    const { services } = await openPlayer();
    await pressButton("Play");

    await act(() => services.device.emitLifecycleState("background"));

    expect(getButton("Play")).toBeOnTheScreen();
  });

  it("releases the player on Back", async () => {
    await openPlayer();

    await pressButton("Back");

    expect(getOpenVideoPlayers()).toEqual([]);
  });
});

describe("Prev and Next", () => {
  it("visit 7, 17 and 27 s with the lead-in on", async () => {
    await openPlayer({ settings: { leadInEnabled: true } });

    for (let count = 0; count < 3; count += 1) await pressButton("Next marker");

    expect(getVideoPlayer().seekTargetsMs).toEqual([7000, 17_000, 27_000]);
  });

  it("use the pending target for rapid presses", async () => {
    configureVideoMock({ seekDelayMs: 500 });
    await openPlayer();
    await pressButton("Play");

    await pressButton("Next marker");
    await advanceTime(100);
    await pressButton("Next marker");

    expect(getVideoPlayer().seekTargetsMs).toEqual([10_000, 20_000]);
  });

  it.each([true, false])("keep the play state when isPlaying is %s", async (isPlaying) => {
    await openPlayer();
    if (isPlaying) await pressButton("Play");

    await pressButton("Next marker");

    expect(getVideoPlayer().playing).toBe(isPlaying);
  });

  it.each([
    { positionMs: 10_000, disabledName: "Previous marker", enabledName: "Next marker" },
    { positionMs: 30_000, disabledName: "Next marker", enabledName: "Previous marker" },
  ])(
    "disable only $disabledName at $positionMs ms",
    async ({ positionMs, disabledName, enabledName }) => {
      await openPlayer();

      await scrubTimeline(positionMs);

      expect(getButton(disabledName)).toBeDisabled();
      expect(getButton(enabledName)).toBeEnabled();
    },
  );
});

describe("the lead-in toggle", () => {
  it("is off by default", async () => {
    await openPlayer();

    expect(getButton("Lead-in")).not.toBeSelected();
  });

  it("is stored as leadInEnabled", async () => {
    const { database } = await openPlayer();

    await pressButton("Lead-in");

    expect(await database.settings.load()).toMatchObject({ leadInEnabled: true });
  });
});

describe("the timeline", () => {
  it("draws a tick for each marker", async () => {
    await openPlayer();

    expect(await getTickTimesMs()).toEqual([10_000, 20_000, 30_000]);
  });

  it("plays the nearest marker exactly for a tap near its tick", async () => {
    await openPlayer();

    await tapTimeline(23_000);

    expect(getVideoPlayer()).toMatchObject({ positionMs: 20_000, playing: true });
  });

  it("only seeks for a tap far from every tick", async () => {
    await openPlayer();

    await tapTimeline(45_000);

    expect(getVideoPlayer()).toMatchObject({ positionMs: 45_000, playing: false });
  });

  it("shows a time tooltip during a drag", async () => {
    await openPlayer();

    const endGesture = await startScrubbing(41_500);
    expect(within(screen.getByTestId("time-tooltip")).getByLabelText("00:41.5")).toBeOnTheScreen();

    await endGesture();
    expect(screen.queryByTestId("time-tooltip")).toBeNull();
  });

  it("lets a screen reader adjust the position", async () => {
    await openPlayer();

    await performAccessibilityAction("Timeline", "increment");

    expect(screen.getByRole("adjustable", { name: "Timeline" })).toHaveAccessibilityValue({
      text: "00:05 of 01:00",
    });
  });

  it("lets a screen reader go to the next marker", async () => {
    await openPlayer();

    await performAccessibilityAction("Timeline", "nextMarker");

    expect(getNotesPanel().getByText("left arm late")).toBeOnTheScreen();
  });
});
