import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@test/harness/renderApp";

async function openEditorWithTag(studentId: string) {
  await renderApp({
    students: ["Amara", "Maya"],
    videos: [{ markers: [{ timeMs: 10_000, studentIds: [studentId] }] }],
  });
  await pressButton(/^Tuesday jazz/);
  await pressButton("Next marker");
  await pressButton("Edit marker 1");
}

function getFirstChip() {
  return screen.getAllByRole("button", { name: /^(Amara|Maya)$/ })[0];
}

describe("StudentTags", () => {
  it("lists the marker's students first", async () => {
    await openEditorWithTag("Maya");

    expect(getFirstChip()).toHaveAccessibleName("Maya");
  });

  it("keeps the order when a tag is removed", async () => {
    await openEditorWithTag("Maya");

    await pressButton("Maya");

    expect(getFirstChip()).toHaveAccessibleName("Maya");
  });
});
