import { act, screen } from "@testing-library/react-native";

import { createFakeServices, type FakeServices } from "@test/fakes/fakeServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { advanceTime, pressButton, pressSheetButton, renderApp } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

const ASSET_ID = "ph://jazz";
const VIDEO_FILE = createVideoFile({ durationMs: 60_000 });
const MISSING_MESSAGE = /^Video missing/;

/** Renders a recording that exists only in the gallery, after `changeGallery` has run. */
async function renderRecording(changeGallery?: (services: FakeServices) => void) {
  const services = await createFakeServices();
  services.gallery.addAsset(VIDEO_FILE, ASSET_ID);
  changeGallery?.(services);
  return renderApp({
    services,
    videos: [
      {
        origin: "recorded",
        location: "none",
        galleryAssetId: ASSET_ID,
        markers: [{ timeMs: 10_000 }, { timeMs: 50_000 }],
      },
    ],
  });
}

function renderMissingRecording() {
  return renderRecording(({ gallery }) => gallery.deleteAsset(ASSET_ID));
}

async function enterForeground({ device }: FakeServices) {
  await act(() => device.emitLifecycleState("active"));
  await advanceTime(0);
}

async function relinkVideo({ gallery }: FakeServices, durationMs: number) {
  gallery.setNextPickedVideo(createVideoFile({ durationMs }));
  await pressSheetButton("Relink");
}

describe("missing video", () => {
  it("is detected on foreground", async () => {
    const { services } = await renderRecording();
    expect(screen.queryByText(MISSING_MESSAGE)).toBeNull();

    services.gallery.deleteAsset(ASSET_ID);
    await enterForeground(services);

    expect(screen.getByText(MISSING_MESSAGE)).toBeOnTheScreen();
  });

  it("is not reported while the app has a copy", async () => {
    await renderApp({
      videos: [{ origin: "recorded", location: "app", galleryAssetId: ASSET_ID }],
    });

    expect(screen.getByText("Not in gallery")).toBeOnTheScreen();
    expect(screen.queryByText(MISSING_MESSAGE)).toBeNull();
  });

  it("is ready again after its file is restored", async () => {
    const { services } = await renderMissingRecording();
    expect(screen.getByText(MISSING_MESSAGE)).toBeOnTheScreen();

    services.gallery.addAsset(VIDEO_FILE, ASSET_ID);
    await enterForeground(services);

    expect(screen.queryByText(MISSING_MESSAGE)).toBeNull();
  });

  it("is removed after a confirmation", async () => {
    await renderMissingRecording();

    await pressButton("Remove");
    expect(screen.getByText("Remove this video?")).toBeOnTheScreen();
    await pressSheetButton("Remove video");

    expect(screen.getByText("No videos yet")).toBeOnTheScreen();
  });
});

describe("Relink", () => {
  it("accepts a replacement within 1 second of the original without a warning", async () => {
    const { services } = await renderMissingRecording();

    await relinkVideo(services, 61_000);

    expect(await screen.findByText("Video relinked")).toBeOnTheScreen();
    expect(screen.queryByText(MISSING_MESSAGE)).toBeNull();
  });

  it("warns about a different duration and the markers that it affects", async () => {
    const { services } = await renderMissingRecording();

    await relinkVideo(services, 30_000);

    expect(screen.getByText(/ran for 01:00 and this one runs for 00:30/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 marker is past its end/)).toBeOnTheScreen();
  });

  it("relinks with every marker after the warning is confirmed", async () => {
    const { services } = await renderMissingRecording();
    await relinkVideo(services, 30_000);

    await pressSheetButton("Relink anyway");

    expect(screen.getByRole("button", { name: /00:30, 2 markers$/ })).toBeOnTheScreen();
  });

  it.each(["Close", "Choose another video"])("deletes the replacement on %s", async (name) => {
    const { services } = await renderMissingRecording();
    await relinkVideo(services, 30_000);
    expect(services.fileStorage.listAppFiles()).toHaveLength(1);

    await pressSheetButton(name);

    expect(services.fileStorage.listAppFiles()).toEqual([]);
  });
});

describe("lost gallery access", () => {
  it("offers the system settings instead of Relink", async () => {
    const { services } = await renderRecording(({ permissions }) => {
      permissions.statuses.gallery = "denied";
    });

    await pressButton("Allow access");

    expect(services.permissions.settingsOpenCount).toBe(1);
    expect(screen.queryByRole("button", { name: "Relink" })).toBeNull();
  });
});

describe("video in iCloud", () => {
  it("is available after Download", async () => {
    await renderRecording(({ gallery }) => gallery.offloadAsset(ASSET_ID));
    expect(screen.getByText(/is in iCloud/)).toBeOnTheScreen();

    await pressButton("Download");

    expect(screen.queryByText(/is in iCloud/)).toBeNull();
  });

  it("reports a failed download", async () => {
    const { services } = await renderRecording(({ gallery }) => gallery.offloadAsset(ASSET_ID));
    silenceWarnings();
    jest.spyOn(services.gallery, "getReadableUri").mockRejectedValue(new Error("no connection"));

    await pressButton("Download");

    expect(screen.getByText(/^Couldn’t download the video/)).toBeOnTheScreen();
  });
});
