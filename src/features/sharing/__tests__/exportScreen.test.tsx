import { act, screen } from "@testing-library/react-native";

import { ServiceError } from "@/services/ServiceError";
import { spyOnHardwareBack } from "@test/drivers/hardwareBack";
import { openPlayer } from "@test/drivers/player";
import { loadTestGraphics } from "@test/fakes/graphics";
import { LONG_NOTE } from "@test/fixtures/exportMarkers";
import { advanceTime, pressButton, pressSheetButton } from "@test/harness/renderApp";
import { silenceWarnings } from "@test/support/silenceWarnings";

beforeAll(loadTestGraphics);

/** A small frame keeps the overlay rendering fast. */
function openSmallVideo(notes = ["left arm late"]) {
  const markers = notes.map((note, index) => ({ timeMs: index * 10_000, note }));
  return openPlayer({ video: { width: 320, height: 180, markers } });
}

async function startBurnIn() {
  await pressButton("Share");
  await pressSheetButton("Burn-in export");
  await advanceTime(0);
}

function findFinishedHeading() {
  return screen.findByRole("heading", { name: "Your video is ready" });
}

describe("a running export", () => {
  async function startPausedBurnIn() {
    const pressHardwareBack = spyOnHardwareBack();
    const app = await openSmallVideo();
    const initialFiles = app.services.fileStorage.listAppFiles();
    const { resume } = app.services.burner.pauseNextExport();
    await startBurnIn();
    return { ...app, initialFiles, resume, pressHardwareBack };
  }

  it("shows the progress and the time left", async () => {
    await startPausedBurnIn();

    expect(screen.getByRole("progressbar", { name: "Adding your notes" })).toHaveAccessibilityValue(
      { now: 51 },
    );
    expect(screen.getByText("Working out the time left…")).toBeOnTheScreen();
  });

  it("returns to Player on Cancel", async () => {
    await startPausedBurnIn();

    await pressButton("Cancel");

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("leaves no file after Cancel", async () => {
    const { services, initialFiles } = await startPausedBurnIn();

    await pressButton("Cancel");

    expect(services.fileStorage.listAppFiles()).toEqual(initialFiles);
  });

  it("continues if the user declines to stop it after Android's back button", async () => {
    const { pressHardwareBack, resume } = await startPausedBurnIn();

    await pressHardwareBack();
    await pressSheetButton("Keep going");
    await act(resume);

    expect(await findFinishedHeading()).toBeOnTheScreen();
  });

  it("is cancelled if the user confirms after Android's back button", async () => {
    const { pressHardwareBack, database } = await startPausedBurnIn();

    await pressHardwareBack();
    await pressSheetButton("Stop");
    await advanceTime(0);

    expect(await database.exportJobs.listAll()).toMatchObject([{ state: "cancelled" }]);
  });

  it("cannot be cancelled during the copy to the gallery", async () => {
    const { services } = await openSmallVideo();
    jest.spyOn(services.gallery, "saveVideo").mockReturnValue(new Promise(() => undefined));

    await startBurnIn();

    expect(screen.getByRole("heading", { name: "Saving to gallery" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
  });
});

describe("truncated captions", () => {
  it("are counted before the export starts", async () => {
    const { services } = await openSmallVideo([LONG_NOTE, "arms", LONG_NOTE]);

    await startBurnIn();

    expect(screen.getByRole("heading", { name: "2 captions will be shortened" })).toBeOnTheScreen();
    expect(services.burner.calls).toEqual([]);
  });

  it("are exported after confirmation", async () => {
    await openSmallVideo([LONG_NOTE]);
    await startBurnIn();

    await pressButton("Export");

    expect(await findFinishedHeading()).toBeOnTheScreen();
  });
});

describe("a finished export", () => {
  it("can be shared again without another export", async () => {
    const { services } = await openSmallVideo();
    await startBurnIn();

    await pressButton("Share again");

    expect(services.sharing.sharedFiles).toHaveLength(2);
    expect(services.burner.calls).toHaveLength(1);
  });

  it("is shared with the gallery denied, with a banner that it was not saved", async () => {
    const { services } = await openSmallVideo();
    services.permissions.statuses.gallery = "denied";

    await startBurnIn();

    expect(await screen.findByText(/^Not saved to your gallery/)).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  it("can be saved to the gallery after access is granted", async () => {
    const { services } = await openSmallVideo();
    services.permissions.statuses.gallery = "denied";
    await startBurnIn();
    services.permissions.statuses.gallery = "granted";

    await pressButton("Save to gallery");

    expect(screen.getByText("Saved to your gallery.")).toBeOnTheScreen();
  });

  it("reports a failure of the system share", async () => {
    silenceWarnings();
    const { services } = await openSmallVideo();
    jest.spyOn(services.sharing, "shareFile").mockRejectedValue(new Error("no activity"));

    await startBurnIn();

    expect(await screen.findByText("Couldn’t open sharing. Try again.")).toBeOnTheScreen();
  });
});

describe("a failed export", () => {
  it.each([
    ["storageFull", /ran out of space/],
    ["sourceUnavailable", /couldn’t open the video/],
    ["unsupportedFormat", /can’t convert this kind of video/],
    ["interrupted", /It was interrupted/],
  ] as const)("explains the code %s", async (code, message) => {
    const { services } = await openSmallVideo();
    services.burner.failNextExport(new ServiceError(code, "injected failure"));

    await startBurnIn();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("succeeds on Retry", async () => {
    const { services } = await openSmallVideo();
    services.burner.failNextExport(new ServiceError("interrupted", "injected failure"));
    await startBurnIn();

    await pressButton("Retry");

    expect(await findFinishedHeading()).toBeOnTheScreen();
  });

  it("reports the required, free and missing space", async () => {
    const { services } = await openPlayer({ video: { sizeBytes: 3.4e9 } });
    services.fileStorage.setFreeBytes(1e9);

    await pressButton("Share");
    await pressSheetButton("Send to app user");

    expect(
      await screen.findByText(/needs about 3\.5 GB .* has 1 GB free\. Free up 2\.5 GB/),
    ).toBeOnTheScreen();
  });
});
