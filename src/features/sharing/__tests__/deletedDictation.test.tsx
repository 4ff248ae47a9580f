import { screen } from "@testing-library/react-native";

import { openPlayer, openVideoFromLibrary } from "@test/drivers/player";
import { pressButton } from "@test/harness/renderApp";

/** Deletes a marker whose dictation overlaps Jonah's lead-in, relaunches and opens Share. */
async function openShareSheetAfterDeletion() {
  const markers = [
    { timeMs: 10_000, dictation: { startMs: 10_000, endMs: 16_000 } },
    { timeMs: 18_000, studentIds: ["Jonah"] },
  ];
  const { relaunchApp } = await openPlayer({ students: ["Jonah"], video: { markers } });
  await pressButton("2 markers");
  await pressButton("Delete marker 1");
  await relaunchApp();
  await openVideoFromLibrary();
  await pressButton("Share");
}

describe("the dictation of a deleted marker", () => {
  it("turns Sound off for one student", async () => {
    await openShareSheetAfterDeletion();

    await pressButton("Jonah 1");

    expect(screen.getByRole("switch", { name: "Sound" })).not.toBeChecked();
  });

  it("leaves Sound on without a filter", async () => {
    await openShareSheetAfterDeletion();

    expect(screen.getByRole("switch", { name: "Sound" })).toBeChecked();
  });
});
