import { fireEvent, screen } from "@testing-library/react-native";

import { spyOnHardwareBack } from "@test/drivers/hardwareBack";
import { openPlayer, PLAYER_VIDEO_ID } from "@test/drivers/player";
import { getTickTimesMs, scrubTimeline } from "@test/drivers/timeline";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";
import { getVideoPlayer } from "@test/mocks/expoVideo";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { getButton, getNotesPanel, queryButton } from "./playerDriver";

describe("Add marker", () => {
  it("saves a marker at the position, even if the editor is cancelled", async () => {
    const { database } = await openPlayer({ video: { markers: [] } });
    await scrubTimeline(45_000);

    await pressButton("Add marker");
    await pressSheetButton("Cancel");

    expect(await database.markers.listByVideo(PLAYER_VIDEO_ID)).toMatchObject([
      { timeMs: 45_000, source: "playback" },
    ]);
  });

  it("pauses for as long as the editor is open", async () => {
    await openPlayer();
    await pressButton("Play");

    await pressButton("Add marker");
    expect(getVideoPlayer().playing).toBe(false);

    await pressSheetButton("Save");
    expect(getVideoPlayer().playing).toBe(true);
  });

  it("leaves a paused video paused after the editor", async () => {
    await openPlayer();

    await pressButton("Add marker");
    await pressSheetButton("Save");

    expect(getVideoPlayer().playing).toBe(false);
  });

  it("opens an existing marker within 1 s, with a toast", async () => {
    await openPlayer();
    await scrubTimeline(19_000);

    await pressButton("Add marker");

    expect(screen.getByDisplayValue("00:20.0")).toBeOnTheScreen();
    expect(screen.getByText("Marker 2 is already here")).toBeOnTheScreen();
  });

  it("treats a double press as one", async () => {
    const { database } = await openPlayer();
    const button = getButton("Add marker");

    await fireEvent.press(button);
    await fireEvent.press(button);
    await advanceTime(0);

    expect(await database.markers.listByVideo(PLAYER_VIDEO_ID)).toHaveLength(4);
    expect(screen.queryByText(/already here/, { includeHiddenElements: true })).toBeNull();
  });

  it("reports a failed save", async () => {
    silenceWarnings();
    const { services } = await openPlayer();
    jest.spyOn(services.device, "createId").mockImplementation(() => {
      throw new Error("createId failed");
    });

    await pressButton("Add marker");

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});

describe("a time edit", () => {
  it.each([
    { name: "the active marker", markerNumber: 1, expectedMs: 25_000 },
    { name: "another marker", markerNumber: 2, expectedMs: 10_000 },
  ])("of $name leaves the playhead at $expectedMs ms", async ({ markerNumber, expectedMs }) => {
    await openPlayer();
    await pressButton("Next marker");
    await pressButton("3 markers");

    await pressButton(`Edit marker ${markerNumber}`);
    await fireEvent.changeText(screen.getByLabelText("Time"), "0:25");
    await pressSheetButton("Save");

    expect(getVideoPlayer().positionMs).toBe(expectedMs);
  });
});

describe("the marker list", () => {
  it("plays a row from its lead-in and highlights it", async () => {
    await openPlayer({ settings: { leadInEnabled: true } });
    await pressButton("3 markers");

    await pressButton("Marker 2, 00:20.0, knees soft");

    expect(getVideoPlayer()).toMatchObject({ positionMs: 17_000, playing: true });
    expect(getButton(/^Marker 2,/)).toBeSelected();
  });

  it("shows an edit made from a row", async () => {
    await openPlayer();
    await pressButton("3 markers");

    await pressButton("Edit marker 2");
    await fireEvent.changeText(screen.getByDisplayValue("knees soft"), "heels down");
    await pressSheetButton("Save");

    expect(getButton("Marker 2, 00:20.0, heels down")).toBeOnTheScreen();
  });

  it("deletes a marker and renumbers the rest", async () => {
    await openPlayer();
    await pressButton("3 markers");

    await pressButton("Delete marker 2");

    expect(getButton("Marker 2, 00:30.0, spot the corner")).toBeOnTheScreen();
  });

  it("restores a deleted marker on Undo", async () => {
    const { database, videos } = await openPlayer();
    await pressButton("3 markers");
    await pressButton("Delete marker 2");

    await pressButton("Undo");

    expect(await database.markers.listByVideo(PLAYER_VIDEO_ID)).toEqual(videos[0]?.markers);
  });

  it("closes on Android's back button, before the Player does", async () => {
    const pressHardwareBack = spyOnHardwareBack();
    await openPlayer();
    await pressButton("3 markers");

    await pressHardwareBack();
    await advanceTime(400);

    expect(screen.queryByTestId("marker-list")).toBeNull();
    expect(getButton("3 markers")).toBeOnTheScreen();
  });

  it("offers Add marker when it is empty", async () => {
    await openPlayer({ video: { markers: [] } });
    await pressButton("No markers");

    await pressSheetButton("Add marker");

    expect(screen.getByRole("heading", { name: "Marker 1" })).toBeOnTheScreen();
  });

  it("has no filter chips without students", async () => {
    await openPlayer();

    await pressButton("3 markers");

    expect(queryButton(/^All/)).toBeNull();
  });
});

describe("a student filter", () => {
  async function openFilteredPlayer() {
    const markers = [
      { timeMs: 10_000, studentIds: ["Jonah"] },
      { timeMs: 20_000, studentIds: ["Maya"], note: "knees soft" },
      { timeMs: 30_000, studentIds: ["Jonah", "Maya"] },
    ];
    await openPlayer({ students: ["Jonah", "Maya"], video: { markers } });
    await pressButton("3 markers");
    await pressButton("Maya 2");
    await pressSheetButton("Close");
  }

  it("limits the ticks", async () => {
    await openFilteredPlayer();

    expect(await getTickTimesMs()).toEqual([20_000, 30_000]);
  });

  it("limits Next, and keeps each marker's number", async () => {
    await openFilteredPlayer();

    await pressButton("Next marker");

    expect(getNotesPanel().getByText("2 of 3")).toBeOnTheScreen();
  });

  it("is shown over the video, where a press clears it", async () => {
    await openFilteredPlayer();

    await pressButton("Maya only. Show everyone");

    expect(await getTickTimesMs()).toEqual([10_000, 20_000, 30_000]);
  });

  it("is cleared rather than hide a new marker", async () => {
    await openFilteredPlayer();

    await pressButton("Add marker");
    await pressSheetButton("Save");

    expect(await getTickTimesMs()).toEqual([0, 10_000, 20_000, 30_000]);
  });

  it("is passed to the share sheet", async () => {
    await openFilteredPlayer();

    await pressButton("Share");

    expect(screen.getByRole("button", { name: /^Maya/, selected: true })).toBeOnTheScreen();
  });

  it("is on, at its marker, for a note opened from a student's list", async () => {
    await openFilteredPlayer();
    await pressButton("Back");

    await pressButton(/^Maya/);
    await pressButton(/knees soft/);

    expect(await screen.findByText("Maya only")).toBeOnTheScreen();
    expect(getVideoPlayer().positionMs).toBe(20_000);
  });
});
