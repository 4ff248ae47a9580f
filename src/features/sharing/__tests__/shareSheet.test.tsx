import { fireEvent, screen } from "@testing-library/react-native";

import { openPlayer } from "@test/drivers/player";
import { loadTestGraphics } from "@test/fakes/graphics";
import { pressButton, pressSheetButton } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { openShareSheet } from "./sharingDriver";

const ROW_TITLES = [
  "Copy as text",
  "Class report",
  "Highlights",
  "Burn-in export",
  "Send to app user",
];

/** Jonah's lead-in overlaps Maya's dictation; Maya's range ends before Jonah's dictation. */
const TAGGED_CLASS = {
  students: ["Maya", "Jonah", "Priya"],
  video: {
    markers: [
      {
        timeMs: 10_000,
        note: "left arm late",
        studentIds: ["Maya"],
        dictation: { startMs: 10_000, endMs: 16_000 },
      },
      {
        timeMs: 18_000,
        note: "knees soft",
        studentIds: ["Jonah"],
        dictation: { startMs: 18_000, endMs: 22_000 },
      },
    ],
  },
};

beforeAll(loadTestGraphics);

function listEnabledRows() {
  return ROW_TITLES.filter((name) => screen.queryByRole("button", { name, disabled: false }));
}

function getSoundSwitch() {
  return screen.getByRole("switch", { name: "Sound" });
}

describe("the Share sheet", () => {
  it("offers every export", async () => {
    await openShareSheet();

    expect(listEnabledRows()).toEqual(ROW_TITLES);
  });

  it("has no chips without students", async () => {
    await openShareSheet();

    expect(screen.queryByRole("button", { name: /^All/ })).toBeNull();
  });

  it("has no chip for a student without a marker in the video", async () => {
    await openShareSheet(TAGGED_CLASS);

    expect(screen.getByRole("button", { name: "All 2", selected: true })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Priya/ })).toBeNull();
  });

  it("offers only the package for a video without markers", async () => {
    await openShareSheet({ video: { markers: [] } });

    expect(listEnabledRows()).toEqual(["Send to app user"]);
  });

  it("offers only the notes for a missing video", async () => {
    await openShareSheet({ video: { location: "none" } });

    expect(listEnabledRows()).toEqual(["Copy as text"]);
    expect(screen.getByRole("button", { name: "Export subtitles or a spreadsheet" })).toBeEnabled();
  });

  it("reports a clipboard failure", async () => {
    silenceWarnings();
    const { services } = await openShareSheet();
    jest.spyOn(services.sharing, "copyText").mockRejectedValue(new Error("clipboard unavailable"));

    await pressSheetButton("Copy as text");

    expect(screen.getByText("Couldn’t copy the notes. Try again.")).toBeOnTheScreen();
  });
});

describe("a student filter", () => {
  it("disables the two whole-video exports and gives the reason", async () => {
    await openShareSheet(TAGGED_CLASS);

    await pressButton("Maya 1");

    expect(listEnabledRows()).toEqual(["Copy as text", "Class report", "Highlights"]);
    expect(screen.getAllByText("It would include everyone’s spoken notes")).toHaveLength(2);
  });

  it("shows the duration of that student's highlights", async () => {
    await openShareSheet(TAGGED_CLASS);

    await pressButton("Maya 1");

    expect(screen.getByText("Only the marked moments · 00:07")).toBeOnTheScreen();
  });

  it("shares the student's highlights in three taps", async () => {
    const { services } = await openPlayer(TAGGED_CLASS);

    await pressButton("Share");
    await pressButton("Maya 1");
    await pressSheetButton("Highlights");

    await screen.findByRole("button", { name: "Done" });
    expect(services.burner.calls).toMatchObject([
      { request: { ranges: [{ startMs: 7000, endMs: 14_000 }], includeAudio: true } },
    ]);
    expect(services.sharing.sharedFiles[0]?.uri).toMatch(
      /\/Tuesday jazz - Maya - Highlights\.mp4$/,
    );
  });

  it("applies to Copy as text", async () => {
    const { services } = await openShareSheet(TAGGED_CLASS);

    await pressButton("Jonah 1");
    await pressSheetButton("Copy as text");

    expect(services.sharing.clipboardText).toBe("00:18.0 — knees soft");
  });

  it("applies to the class report", async () => {
    const { services } = await openShareSheet(TAGGED_CLASS);

    await pressButton("Jonah 1");
    await pressSheetButton("Class report");

    await screen.findByRole("button", { name: "Done" });
    const html = new TextDecoder().decode(services.sharing.sharedFiles[0]?.bytes);
    expect(html).toMatch(/Tuesday jazz.*Student.*Jonah.*Date.*knees soft/s);
    expect(html).not.toMatch(/Maya|left arm late/);
  });

  it.each([
    ["SRT subtitles", "1\n00:00:18,000 --> 00:00:22,000\nknees soft\n"],
    ["WebVTT subtitles", "WEBVTT\n\n00:00:18.000 --> 00:00:22.000\nknees soft\n"],
    ["CSV spreadsheet", 'Start,End,Name\r\n18,,"knees soft"\r\n'],
  ])("applies to %s", async (rowTitle, expected) => {
    const { services } = await openShareSheet(TAGGED_CLASS);

    await pressButton("Jonah 1");
    await pressSheetButton("Export subtitles or a spreadsheet");
    await pressSheetButton(rowTitle);

    expect(new TextDecoder().decode(services.sharing.sharedFiles[0]?.bytes)).toBe(expected);
  });
});

describe("the Sound switch", () => {
  it("starts off when a range overlaps a dictation outside the selection", async () => {
    const { services } = await openShareSheet(TAGGED_CLASS);

    await pressButton("Jonah 1");
    expect(getSoundSwitch()).not.toBeChecked();
    await pressSheetButton("Highlights");

    await screen.findByRole("button", { name: "Done" });
    expect(services.burner.calls).toMatchObject([{ request: { includeAudio: false } }]);
  });

  it("warns about the other dictation when it is turned on", async () => {
    await openShareSheet(TAGGED_CLASS);
    await pressButton("Jonah 1");

    await fireEvent.press(getSoundSwitch());

    expect(screen.getByText("Other notes will be heard")).toBeOnTheScreen();
  });

  it("includes the audio when it is turned on", async () => {
    const { services } = await openShareSheet(TAGGED_CLASS);
    await pressButton("Jonah 1");

    await fireEvent.press(getSoundSwitch());
    await pressSheetButton("Highlights");

    await screen.findByRole("button", { name: "Done" });
    expect(services.burner.calls).toMatchObject([{ request: { includeAudio: true } }]);
  });

  it("does not keep a choice when the student changes", async () => {
    await openShareSheet(TAGGED_CLASS);
    await pressButton("Jonah 1");
    await fireEvent.press(getSoundSwitch());

    await pressButton("Maya 1");
    await pressButton("Jonah 1");

    expect(getSoundSwitch()).not.toBeChecked();
  });
});

describe("the marker editor's highlight", () => {
  it("shares one marker, without the audio of another's dictation", async () => {
    const { services } = await openPlayer(TAGGED_CLASS);
    await pressButton("2 markers");
    await pressButton("Edit marker 2");

    await pressSheetButton("Share this moment");
    await pressSheetButton("Share highlight");

    await screen.findByRole("button", { name: "Done" });
    expect(services.burner.calls).toMatchObject([
      { request: { ranges: [{ startMs: 15_000, endMs: 22_000 }], includeAudio: false } },
    ]);
    expect(services.sharing.sharedFiles[0]?.uri).toMatch(/\/Tuesday jazz - Marker 2\.mp4$/);
  });
});
