import { screen } from "@testing-library/react-native";

import { startRecording } from "@test/drivers/recorder";
import { getTickTimesMs } from "@test/drivers/timeline";
import { createFakeServices } from "@test/fakes/fakeServices";
import { advanceTime, pressButton } from "@test/harness/renderApp";

describe("acceptance check 2: tap marker", () => {
  it("shows one tick at 10 s in Player and has the video in the gallery", async () => {
    const { gallery } = await startRecording();

    await advanceTime(10_000);
    await pressButton("Add marker");
    await advanceTime(10_000);
    await pressButton("Stop recording");

    expect(await getTickTimesMs()).toEqual([10_000]);
    expect(gallery.listAssetIds()).toHaveLength(1);
  });
});

describe("acceptance check 3: voice marker", () => {
  it("marks a phrase that ends at 15 s at its start, and shows the time", async () => {
    const { getSavedMarkers, speak } = await startRecording({ settings: { sensitivity: 5 } });

    await advanceTime(14_200);
    await speak("clip note");

    expect(await screen.findByText("Marker 1 at 00:14")).toBeOnTheScreen();
    await pressButton("Stop recording");
    expect(await getSavedMarkers()).toMatchObject([{ timeMs: 14_200, source: "voice" }]);
  });
});

describe("acceptance check 4: spoken note", () => {
  async function recordSpokenNote() {
    const app = await startRecording();
    await advanceTime(2000);
    await app.speak("drop a pin");
    await app.speak("knees soft on landing");
    await advanceTime(2000);
    await pressButton("Stop recording");
    return app;
  }

  it("stores the words after the phrase as a transcribed note", async () => {
    const { getSavedMarkers } = await recordSpokenNote();

    expect(await getSavedMarkers()).toMatchObject([
      { note: "knees soft on landing", noteSource: "transcribed" },
    ]);
  });

  it("shows the note in Player after a restart", async () => {
    const { relaunchApp } = await recordSpokenNote();

    await relaunchApp();
    await pressButton(/^\w+day class, \d\d:\d\d/);
    await pressButton("Next marker");

    expect(await screen.findByText("knees soft on landing")).toBeOnTheScreen();
  });
});

describe("acceptance check 7: merge rule", () => {
  it("keeps one marker for two taps within 0.5 s", async () => {
    const { getSavedMarkers } = await startRecording();

    await advanceTime(2000);
    await pressButton("Add marker");
    await advanceTime(400);
    await pressButton("Add marker");
    await pressButton("Stop recording");

    expect(await getSavedMarkers()).toMatchObject([{ timeMs: 2000 }]);
  });
});

describe("acceptance check 12: permission", () => {
  it('shows "Voice marking off" without the microphone, and still marks by tap', async () => {
    const services = await createFakeServices();
    services.permissions.statuses.microphone = "denied";
    const { getSavedMarkers } = await startRecording({ services });

    await advanceTime(2000);
    await pressButton("Add marker");

    expect(screen.getByText("Voice marking off")).toBeOnTheScreen();
    await pressButton("Stop recording");
    expect(await getSavedMarkers()).toMatchObject([{ timeMs: 2000, source: "tap" }]);
  });
});
