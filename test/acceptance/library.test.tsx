import { screen } from "@testing-library/react-native";

import { scrubTimeline } from "@test/drivers/timeline";
import { createVideoFile } from "@test/fixtures/videoFile";
import { pressButton, renderApp } from "@test/harness/renderApp";
import { listStoredMarkers, listStoredVideos } from "@test/support/storedData";

describe("acceptance check 1: empty start", () => {
  it('shows "No videos yet" with Record and Import on a new installation', async () => {
    await renderApp();

    expect(screen.getByRole("heading", { name: "No videos yet" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Record" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import" })).toBeOnTheScreen();
  });
});

describe("acceptance check 8: import and annotate", () => {
  it("stores an imported video with one marker at 45 s", async () => {
    const { services, database } = await renderApp();
    services.gallery.setNextPickedVideo(createVideoFile({ durationMs: 60_000 }));

    await pressButton("Import");
    await screen.findByRole("button", { name: "Play" });
    await scrubTimeline(45_000);
    await pressButton("Add marker");

    expect(await listStoredVideos(database)).toMatchObject([
      { origin: "imported", durationMs: 60_000 },
    ]);
    expect(await listStoredMarkers(database)).toMatchObject([
      { timeMs: 45_000, source: "playback" },
    ]);
  });
});
