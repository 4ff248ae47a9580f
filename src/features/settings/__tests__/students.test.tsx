import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressSheetButton } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { renderSettings } from "./settingsDriver";

async function typeName(name: string) {
  await fireEvent.changeText(screen.getByLabelText("Name"), name);
}

function getStudentRows() {
  return screen.queryAllByRole("button", { name: /^Edit / });
}

describe("the Students section", () => {
  it("lists six students until it is expanded", async () => {
    await renderSettings({ students: Array.from("ABCDEFGH") });
    expect(getStudentRows()).toHaveLength(6);

    await pressButton("Show all 8");

    expect(getStudentRows()).toHaveLength(8);
  });
});

describe("StudentEditorScreen", () => {
  it("adds a student", async () => {
    await renderSettings();
    await pressButton("Add student");

    await typeName(" Zoë ");
    await pressSheetButton("Save");

    expect(screen.getByRole("button", { name: "Edit Zoë" })).toBeOnTheScreen();
  });

  it.each(["Maya K", "MAYA"])("renames Maya to %s", async (name) => {
    const { database } = await renderSettings({ students: ["Maya"] });
    await pressButton("Edit Maya");

    await typeName(name);
    await pressSheetButton("Save");

    expect(await database.students.listAll()).toEqual([{ id: "Maya", name }]);
  });

  it.each([
    ["  ", "Enter a name."],
    ["maya", "You already have a student with this name."],
  ])("rejects the new name %j", async (name, expectedError) => {
    await renderSettings({ students: ["Maya"] });
    await pressButton("Add student");

    await typeName(name);
    await pressSheetButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  });

  it("keeps the typed name when the write fails", async () => {
    const { services } = await renderSettings();
    silenceWarnings();
    await services.sqlConnection.execute("PRAGMA query_only = ON", []);
    await pressButton("Add student");

    await typeName("Leo");
    await pressSheetButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Couldn’t save that change. Try again.");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Leo");
  });

  it("requires confirmation before discarding a typed name", async () => {
    await renderSettings();
    await pressButton("Add student");
    await typeName("Leo");

    await pressButton("Cancel");
    await pressSheetButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Leo");
  });

  it("removes a student's tags and keeps the markers after confirmation", async () => {
    const { database } = await renderSettings({
      students: ["Maya"],
      videos: [{ id: "video-1", markers: [{ note: "Left arm", studentIds: ["Maya"] }] }],
    });
    await pressButton("Edit Maya");
    await pressButton("Remove");

    await pressSheetButton("Remove");

    expect(await database.students.listAll()).toEqual([]);
    expect(await database.markers.listByVideo("video-1")).toMatchObject([
      { note: "Left arm", studentIds: [] },
    ]);
  });

  it("keeps the student when the removal is cancelled", async () => {
    const { database } = await renderSettings({ students: ["Maya"] });
    await pressButton("Edit Maya");
    await pressButton("Remove");

    await pressSheetButton("Cancel");

    expect(await database.students.listAll()).toHaveLength(1);
  });
});
