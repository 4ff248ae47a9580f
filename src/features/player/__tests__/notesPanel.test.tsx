import { fireEvent, screen } from "@testing-library/react-native";

import { performGesture } from "@test/drivers/gestures";
import { openPlayer } from "@test/drivers/player";
import { scrubTimeline } from "@test/drivers/timeline";
import { advanceTime, pressButton } from "@test/harness/renderApp";

import { getNotesPanel, layOutElement } from "./playerDriver";

async function dragPanel(translationY: number, gestureTestId = "notes-panel-pan") {
  await layOutElement("video-stage", { width: 400, height: 600 });
  await layOutElement("notes-panel", { width: 368, height: 100 });
  await performGesture(gestureTestId, [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY },
  ]);
}

describe("the notes panel", () => {
  it("shows the last marker that playback has passed", async () => {
    await openPlayer();
    await scrubTimeline(19_000);

    await pressButton("Play");
    await advanceTime(2000);

    expect(getNotesPanel().getByText("knees soft")).toBeOnTheScreen();
  });

  it("shows the active marker during its lead-in", async () => {
    await openPlayer({ settings: { leadInEnabled: true } });

    await pressButton("Next marker");

    expect(getNotesPanel().getByText("left arm late")).toBeOnTheScreen();
  });

  it("shows the time of the first marker before it is reached", async () => {
    await openPlayer();

    expect(getNotesPanel().getByText("First marker at 00:10.0")).toBeOnTheScreen();
  });

  it("shows the empty state for a video without markers", async () => {
    await openPlayer({ video: { markers: [] } });

    expect(getNotesPanel().getByText("No markers yet")).toBeOnTheScreen();
  });

  it("removes a hint that covers the frame once playback starts", async () => {
    await openPlayer({ video: { width: 1080, height: 1920, markers: [] } });

    await pressButton("Play");

    expect(screen.queryByTestId("notes-panel")).toBeNull();
  });

  it.each([
    { transcriptionState: "idle", text: "Add a note" },
    { transcriptionState: "failed", text: "Didn't catch that" },
  ] as const)(
    "shows $text for a blank note in state $transcriptionState",
    async ({ transcriptionState, text }) => {
      await openPlayer({ video: { markers: [{ timeMs: 0, transcriptionState }] } });

      expect(getNotesPanel().getByText(text)).toBeOnTheScreen();
    },
  );

  it("hides the note while it is collapsed", async () => {
    await openPlayer();
    await pressButton("Next marker");

    await pressButton("Collapse note");
    expect(screen.queryByText("left arm late")).toBeNull();

    await pressButton("Expand note");
    expect(screen.getByText("left arm late")).toBeOnTheScreen();
  });

  it("scrolls a long note", async () => {
    await openPlayer();
    await pressButton("Next marker");

    await fireEvent(screen.getByTestId("note-scroll-view"), "contentSizeChange", 300, 480);

    expect(screen.getByTestId("note-scroll-view")).toHaveProp("scrollEnabled", true);
  });

  it("stops a drag at the edge of the stage", async () => {
    await openPlayer();

    await dragPanel(5000);

    expect(screen.getByTestId("notes-panel")).toHaveAnimatedStyle({
      transform: [{ translateX: 16 }, { translateY: 488 }],
    });
  });

  it("follows a drag on a note that does not scroll", async () => {
    await openPlayer();
    await pressButton("Next marker");

    await dragPanel(5000, "note-pan");

    expect(screen.getByTestId("notes-panel")).toHaveAnimatedStyle({
      transform: [{ translateX: 16 }, { translateY: 488 }],
    });
  });

  it("stays inside a stage that shrinks after a drag", async () => {
    await openPlayer();
    await dragPanel(5000);

    await layOutElement("video-stage", { width: 400, height: 300 });

    expect(screen.getByTestId("notes-panel")).toHaveAnimatedStyle({
      transform: [{ translateX: 16 }, { translateY: 188 }],
    });
  });
});
