import { screen } from "@testing-library/react-native";

import { ServiceError } from "@/services/ServiceError";
import type { FakeServices } from "@test/fakes/fakeServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { advanceTime, pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";

const VIDEO_FILE = createVideoFile({ durationMs: 60_000 });
const COPY_DURATION_MS = 3000;

function setSlowPickedVideo({ gallery }: FakeServices) {
  const { pickVideo } = gallery;
  gallery.setNextPickedVideo(VIDEO_FILE);
  jest.spyOn(gallery, "pickVideo").mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, COPY_DURATION_MS));
    return pickVideo();
  });
}

describe("Import", () => {
  it("shows a busy state while the picker copies the video", async () => {
    const { services } = await renderApp();
    setSlowPickedVideo(services);

    await pressButton("Import");
    await advanceTime(COPY_DURATION_MS / 2);

    expect(screen.getByText("Copying from your gallery…")).toBeOnTheScreen();
  });

  it("keeps the screen awake only during the copy", async () => {
    const { services } = await renderApp();
    setSlowPickedVideo(services);

    await pressSheetButton("Import");
    expect(services.device.keepAwakeCount).toBe(1);
    await advanceTime(COPY_DURATION_MS);

    expect(services.device.keepAwakeCount).toBe(0);
  });

  it("imports nothing after Cancel during the copy", async () => {
    const { services } = await renderApp();
    setSlowPickedVideo(services);
    await pressSheetButton("Import");

    await pressSheetButton("Cancel");
    await advanceTime(COPY_DURATION_MS);

    expect(screen.getByText("No videos yet")).toBeOnTheScreen();
    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });

  it("closes when the picker is cancelled", async () => {
    await renderApp();

    await pressSheetButton("Import");
    await advanceTime(1000);

    expect(screen.queryByText("Import video")).toBeNull();
  });

  it.each([
    ["This file has no video", createVideoFile({ durationMs: 1000, hasVideoTrack: false })],
    ["This video is damaged", VIDEO_FILE.subarray(0, -100)],
    ["This kind of file isn’t supported", Buffer.from("<html>Not found</html>")],
  ])("reports %j", async (expectedMessage, bytes) => {
    const { services } = await renderApp();
    services.gallery.setNextPickedVideo(bytes);

    await pressButton("Import");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("reports a full disk", async () => {
    const { services } = await renderApp();
    const error = new ServiceError("storageFull", "no space left on device");
    jest.spyOn(services.gallery, "pickVideo").mockRejectedValue(error);

    await pressButton("Import");

    expect(await screen.findByText("Not enough space")).toBeOnTheScreen();
  });

  it("accepts another video after a failure", async () => {
    const { services } = await renderApp();
    services.gallery.setNextPickedVideo(new Uint8Array());
    await pressSheetButton("Import");

    services.gallery.setNextPickedVideo(VIDEO_FILE);
    await pressButton("Choose a video");

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("replaces the Recorder with Player", async () => {
    const { services } = await renderApp();
    services.gallery.setNextPickedVideo(VIDEO_FILE);
    services.permissions.statuses.camera = "denied";
    await pressButton("Record");
    await pressButton("Import a video instead");
    await screen.findByRole("button", { name: "Play" });

    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^Imported video/ })).toBeOnTheScreen();
  });
});

describe("Open shared file", () => {
  it("passes the picked file to the package reader", async () => {
    const { services } = await renderApp();
    services.incomingFiles.setNextPickedFile(Buffer.from("plain text"));

    await pressButton("More options");
    await pressSheetButton("Open shared file");

    expect(await screen.findByText("Not a valid shared recording")).toBeOnTheScreen();
  });

  it("stays available after the file picker is cancelled", async () => {
    await renderApp();

    await pressButton("More options");
    await pressSheetButton("Open shared file");

    expect(screen.getByRole("button", { name: "Open shared file" })).toBeEnabled();
  });
});
