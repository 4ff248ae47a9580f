import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

async function chooseAction(name: "Rename" | "Delete") {
  await pressButton("Options for Tuesday jazz");
  await pressSheetButton(name);
}

async function typeTitle(text: string) {
  await chooseAction("Rename");
  await fireEvent.changeText(screen.getByLabelText("Title"), text);
}

describe("video menu", () => {
  it("offers Rename and Delete on a long press", async () => {
    await renderApp({ videos: [{}] });

    await fireEvent(screen.getByRole("button", { name: /^Tuesday jazz/ }), "longPress");
    await advanceTime(0);

    expect(screen.getByRole("button", { name: "Rename" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Delete" })).toBeOnTheScreen();
  });
});

describe("Rename", () => {
  it("stores the normalized title and shows it in the list", async () => {
    const { database } = await renderApp({ videos: [{ id: "jazz" }] });

    await typeTitle("  Spring   show ");
    await pressSheetButton("Save");

    expect(screen.getByRole("button", { name: /^Spring show/ })).toBeOnTheScreen();
    expect(await database.videos.findById("jazz")).toMatchObject({ title: "Spring show" });
  });

  it("rejects a blank title", async () => {
    await renderApp({ videos: [{}] });

    await typeTitle("  ");
    await pressSheetButton("Save");

    expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  });

  it("keeps the typed title when the save fails", async () => {
    const { services } = await renderApp({ videos: [{}] });
    await typeTitle("Spring show");
    silenceWarnings();
    jest.spyOn(services.sqlConnection, "execute").mockRejectedValue(new Error("disk I/O error"));

    await pressSheetButton("Save");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Spring show");
  });

  it.each(["Close", "Cancel"])(
    "requires confirmation before %s discards a typed title",
    async (buttonName) => {
      await renderApp({ videos: [{}] });

      await typeTitle("Spring show");
      await pressSheetButton(buttonName);

      expect(screen.getByText("Discard the new title?")).toBeOnTheScreen();
    },
  );
});

describe("Delete", () => {
  it.each([
    [{ origin: "recorded", location: "gallery" }, /The gallery copy is kept/],
    [{ origin: "imported", location: "app" }, /The original in your gallery is not touched/],
    [{ origin: "received", location: "app" }, /this is the only copy/],
  ] as const)("describes the outcome for %j", async (fields, expectedMessage) => {
    await renderApp({ videos: [fields] });

    await chooseAction("Delete");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("describes the video as missing after its gallery asset is deleted", async () => {
    const { services } = await renderApp({ videos: [{ origin: "recorded", location: "gallery" }] });
    services.gallery.listAssetIds().forEach(services.gallery.deleteAsset);

    await chooseAction("Delete");

    expect(screen.getByText(/The video itself is already missing/)).toBeOnTheScreen();
  });

  it("removes the video and its markers and keeps the gallery copy", async () => {
    const { services, database } = await renderApp({
      videos: [{ id: "jazz", origin: "recorded", location: "gallery", markers: [{}] }],
    });

    await chooseAction("Delete");
    await pressSheetButton("Delete");

    expect(screen.getByText("No videos yet")).toBeOnTheScreen();
    expect(await database.markers.listByVideo("jazz")).toEqual([]);
    expect(services.gallery.listAssetIds()).toHaveLength(1);
  });

  it("keeps the video on Cancel", async () => {
    await renderApp({ videos: [{}] });

    await chooseAction("Delete");
    await pressSheetButton("Cancel");

    expect(screen.getByRole("button", { name: /^Tuesday jazz/ })).toBeOnTheScreen();
  });

  it("reports a failed deletion", async () => {
    const { services } = await renderApp({ videos: [{}] });
    silenceWarnings();
    jest.spyOn(services.fileStorage, "deleteEntry").mockRejectedValue(new Error("I/O error"));

    await chooseAction("Delete");
    await pressSheetButton("Delete");

    expect(screen.getByText("Couldn’t delete the video. Try again.")).toBeOnTheScreen();
  });

  it("saves the only copy to the gallery on request", async () => {
    const { services } = await renderApp({ videos: [{ origin: "received" }] });

    await chooseAction("Delete");
    await pressSheetButton("Save to gallery");

    expect(screen.getByText("Saved to your gallery")).toBeOnTheScreen();
    expect(services.gallery.listAssetIds()).toHaveLength(1);
  });

  it("names a full disk as the cause of a failed gallery save", async () => {
    const { services } = await renderApp({ videos: [{ origin: "received" }] });
    services.fileStorage.setFreeBytes(0);

    await chooseAction("Delete");
    await pressSheetButton("Save to gallery");

    expect(screen.getByText(/^Not saved. Free up some space/)).toBeOnTheScreen();
  });
});
