import { act, screen } from "@testing-library/react-native";

import { openPlayer, openVideoFromLibrary, PLAYER_VIDEO_ID } from "@test/drivers/player";
import { scrubTimeline } from "@test/drivers/timeline";
import { createFakeServices } from "@test/fakes/fakeServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";
import { configureVideoMock, getVideoPlayer } from "@test/mocks/expoVideo";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { getButton } from "./playerDriver";

const ASSET_ID = "ph://asset";
const GALLERY_VIDEO = { location: "none", galleryAssetId: ASSET_ID } as const;

async function createServicesWithAsset() {
  const services = await createFakeServices();
  services.gallery.addAsset(createVideoFile({ durationMs: 60_000 }), ASSET_ID);
  return services;
}

async function failPlayback() {
  silenceWarnings();
  await act(() => getVideoPlayer().simulateFailure("decoder failed"));
  await advanceTime(0);
}

describe("playback states", () => {
  it("shows a loading indicator until the source is ready", async () => {
    configureVideoMock({ loadDelayMs: 2000 });
    await openPlayer();
    expect(screen.getByLabelText("Loading video")).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.queryByLabelText("Loading video")).toBeNull();
  });

  it("offers to watch an ended video again", async () => {
    await openPlayer();
    await scrubTimeline(59_000);
    await pressButton("Play");
    await advanceTime(1500);

    await pressButton("Watch again");

    expect(getVideoPlayer()).toMatchObject({ positionMs: 0, playing: true });
  });

  it("returns to the position of a failure on Retry", async () => {
    await openPlayer();
    await scrubTimeline(42_000);
    await failPlayback();
    expect(screen.getByText("This video won’t play")).toBeOnTheScreen();

    await pressButton("Retry");

    expect(getVideoPlayer()).toMatchObject({ status: "readyToPlay", positionMs: 42_000 });
  });

  it("reports a file that was deleted during playback as missing", async () => {
    const { services } = await openPlayer({
      services: await createServicesWithAsset(),
      video: GALLERY_VIDEO,
    });
    services.gallery.deleteAsset(ASSET_ID);

    await failPlayback();

    expect(screen.getByText("This video is missing")).toBeOnTheScreen();
  });

  it("offers Retry if the video cannot be loaded", async () => {
    silenceWarnings();
    const { services } = await openPlayer();
    await pressButton("Back");
    jest.spyOn(services.fileStorage, "getFileSize").mockRejectedValueOnce(new Error("I/O error"));
    await pressButton(/^Tuesday jazz/);

    await pressButton("Retry");

    expect(getButton("Play")).toBeOnTheScreen();
  });
});

describe("an unavailable video", () => {
  it("keeps its notes readable", async () => {
    await openPlayer({ video: { location: "none" } });

    expect(screen.getByText("spot the corner")).toBeOnTheScreen();
  });

  it("keeps its notes copyable", async () => {
    const { services } = await openPlayer({ video: { location: "none" } });

    await pressButton("Share");
    await pressSheetButton("Copy as text");

    expect(services.sharing.clipboardText).toBe(
      "00:10.0 — left arm late\n00:20.0 — knees soft\n00:30.0 — spot the corner",
    );
  });

  it("reports that a recording without a file could not be recovered", async () => {
    const { database, relaunchApp } = await openPlayer({ video: { location: "none" } });
    await database.videos.update(PLAYER_VIDEO_ID, { sizeBytes: 0 });

    await relaunchApp();
    await openVideoFromLibrary();

    expect(screen.getByText("The video couldn’t be recovered")).toBeOnTheScreen();
  });

  it("plays after Relink", async () => {
    const { services } = await openPlayer({ video: { location: "none" } });
    services.gallery.setNextPickedVideo(createVideoFile({ durationMs: 60_000 }));

    await pressButton("Relink");

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("plays a restored file after a return to the foreground", async () => {
    const { services } = await openPlayer({ video: GALLERY_VIDEO });
    services.gallery.addAsset(createVideoFile({ durationMs: 60_000 }), ASSET_ID);

    await act(() => services.device.emitLifecycleState("active"));
    await advanceTime(0);

    expect(getVideoPlayer().uri).toBe(ASSET_ID);
  });

  it("plays after gallery access is allowed", async () => {
    const services = await createServicesWithAsset();
    services.permissions.statuses.gallery = "undetermined";
    await openPlayer({ services, video: GALLERY_VIDEO });

    await pressButton("Allow access");

    expect(getVideoPlayer().uri).toBe(ASSET_ID);
  });

  it("plays after a download from iCloud", async () => {
    const services = await createServicesWithAsset();
    services.gallery.offloadAsset(ASSET_ID);
    await openPlayer({ services, video: GALLERY_VIDEO });

    await pressButton("Download");

    expect(getVideoPlayer().uri).toBe(ASSET_ID);
  });
});

describe("a recording that stopped automatically", () => {
  it.each([
    { stopReason: "call", text: /A call stopped/ },
    { stopReason: "background", text: /Leaving the app/ },
    { stopReason: "storage", text: /Low space/ },
    { stopReason: "camera", text: /The camera stopped/ },
    { stopReason: "crash", text: /was recovered/ },
  ] as const)("explains the reason $stopReason", async ({ stopReason, text }) => {
    await openPlayer({ video: { stopReason } });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("stores the dismissal of the explanation", async () => {
    const { database } = await openPlayer({ video: { stopReason: "call" } });

    await pressButton("Dismiss");

    expect(await database.videos.findById(PLAYER_VIDEO_ID)).toMatchObject({ stopReason: null });
  });
});

describe("a recording that is not in the gallery", () => {
  const video = { origin: "recorded", gallerySaveFailure: "storageFull" } as const;

  it("gives the reason", async () => {
    await openPlayer({ video });

    expect(screen.getByText(/There isn’t enough space/)).toBeOnTheScreen();
  });

  it("is copied there by Save to gallery", async () => {
    const { services } = await openPlayer({ video });

    await pressButton("Save to gallery");

    expect(services.gallery.listAssetIds()).toHaveLength(1);
    expect(screen.queryByText("Not saved to your gallery")).toBeNull();
  });

  it("reports a save that fails again", async () => {
    const { services } = await openPlayer({ video });
    jest.spyOn(services.fileStorage, "getFreeBytes").mockReturnValue(0);

    await pressButton("Save to gallery");

    expect(screen.getByText("Still couldn’t save to your gallery.")).toBeOnTheScreen();
  });

  it("plays the app's copy, and keeps it, until the Player closes", async () => {
    const { services } = await openPlayer({ video });
    await pressButton("Save to gallery");
    const sourceUri = String(getVideoPlayer().uri);
    expect(await services.fileStorage.getFileSize(sourceUri)).toBeGreaterThan(0);

    await pressButton("Back");

    expect(await services.fileStorage.getFileSize(sourceUri)).toBeNull();
  });
});
