import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

const originalMarker = { timeMs: 12_345, note: "arm late", noteSource: "transcribed" } as const;

async function openEditor(note: string = originalMarker.note) {
  const { database, services } = await renderApp({
    students: ["Maya"],
    videos: [{ id: "video", durationMs: 60_000, markers: [{ ...originalMarker, note }] }],
  });
  await pressButton(/^Tuesday jazz/);
  await pressButton("Next marker");
  await pressButton("Edit marker 1");
  return { database, services, listStoredMarkers: () => database.markers.listByVideo("video") };
}

async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

describe("the note", () => {
  it("is saved as typed, with the exact untouched time", async () => {
    const { listStoredMarkers } = await openEditor();

    await typeText("Note", "reach further");
    await pressSheetButton("Save");

    expect(await listStoredMarkers()).toMatchObject([
      { timeMs: 12_345, note: "reach further", noteSource: "typed" },
    ]);
  });

  it("is limited to 2,000 characters", async () => {
    await openEditor();

    await typeText("Note", "💃".repeat(2001));

    expect(screen.getByText("2,000 / 2,000")).toBeOnTheScreen();
  });

  it("stays in the editor when the write fails", async () => {
    const { services } = await openEditor();
    await typeText("Note", "reach further");
    jest.spyOn(services.sqlConnection, "execute").mockRejectedValue(new Error("disk is full"));
    silenceWarnings();

    await pressSheetButton("Save");

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("reach further");
  });
});

describe("the time", () => {
  it.each([
    ["Half a second earlier", 11_845],
    ["Half a second later", 12_845],
  ])("is moved by %j to %i ms", async (buttonName, timeMs) => {
    const { listStoredMarkers } = await openEditor();

    await pressButton(buttonName);
    await pressSheetButton("Save");

    expect(await listStoredMarkers()).toMatchObject([{ ...originalMarker, timeMs }]);
  });

  it.each([
    ["1:00.1", "Time is past the end of the video"],
    ["1:75", "Type the time as mm:ss.s, like 01:42.3"],
  ])("%j is rejected with %j", async (text, message) => {
    const { listStoredMarkers } = await openEditor();

    await typeText("Time", text);
    await pressSheetButton("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await listStoredMarkers()).toMatchObject([originalMarker]);
  });
});

describe("student tags", () => {
  it("follow a name typed at the start of the note", async () => {
    const { listStoredMarkers } = await openEditor();

    await typeText("Note", "Maya, arm late");
    await pressSheetButton("Save");

    expect(await listStoredMarkers()).toMatchObject([{ studentIds: ["Maya"] }]);
  });

  it("can be corrected with a chip", async () => {
    const { listStoredMarkers } = await openEditor();
    await typeText("Note", "Maya, arm late");

    await pressButton("Maya");
    await pressSheetButton("Save");

    expect(await listStoredMarkers()).toMatchObject([{ note: "Maya, arm late", studentIds: [] }]);
  });

  it("select a newly added student", async () => {
    await openEditor();

    await pressButton("Add student");
    await typeText("Student’s name", "Leo");
    await pressButton("Add");

    expect(screen.getByRole("button", { name: "Leo" })).toBeSelected();
  });

  it("can be cleared for a newly added student whose name begins the note", async () => {
    const { listStoredMarkers } = await openEditor("Leo, arm late");
    await pressButton("Add student");
    await typeText("Student’s name", "Leo");
    await pressButton("Add");

    await pressButton("Leo");
    await pressSheetButton("Save");

    expect(await listStoredMarkers()).toMatchObject([{ studentIds: [] }]);
  });

  it("include a name that is still in its field on Save", async () => {
    const { database, listStoredMarkers } = await openEditor();
    await pressButton("Add student");
    await typeText("Student’s name", "Leo");

    await pressSheetButton("Save");

    const leo = (await database.students.listAll()).find(({ name }) => name === "Leo");
    expect(await listStoredMarkers()).toMatchObject([{ studentIds: [leo?.id] }]);
  });
});

describe("Cancel", () => {
  it("closes an unchanged editor without a confirmation", async () => {
    await openEditor();

    await pressSheetButton("Cancel");

    expect(screen.getByRole("button", { name: "Add marker" })).toBeOnTheScreen();
  });

  it("keeps the draft on Keep editing", async () => {
    await openEditor();
    await typeText("Note", "reach further");

    await pressSheetButton("Cancel");
    await pressSheetButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("reach further");
  });

  it("keeps the stored marker on Discard", async () => {
    const { listStoredMarkers } = await openEditor();
    await typeText("Note", "reach further");

    await pressSheetButton("Cancel");
    await pressSheetButton("Discard");

    expect(await screen.findByRole("button", { name: "Add marker" })).toBeOnTheScreen();
    expect(await listStoredMarkers()).toMatchObject([originalMarker]);
  });
});

describe("Delete", () => {
  it("removes the marker", async () => {
    const { listStoredMarkers } = await openEditor();

    await pressSheetButton("Delete");

    expect(await listStoredMarkers()).toEqual([]);
  });

  it("is reverted by Undo", async () => {
    const { listStoredMarkers } = await openEditor();
    await pressSheetButton("Delete");

    await pressButton("Undo");

    expect(await listStoredMarkers()).toMatchObject([originalMarker]);
  });
});
