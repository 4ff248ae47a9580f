import { selectMarkers } from "@/store/markers/markersSlice";
import { selectRecording } from "@/store/recorder/recorderSlice";
import { recoverRecordings } from "@/store/recorder/recoverRecordings";
import { resumeGallerySaves } from "@/store/videos/galleryThunks";
import { getReadableUri } from "@/store/videos/videoUris";
import { createFakeServices, type FakeServices } from "@test/fakes/fakeServices";
import { createVideoFile } from "@test/fixtures/videoFile";
import { createTestStore } from "@test/harness/createTestStore";
import { openRecorderSession } from "@test/harness/openRecorderSession";
import { silenceWarnings } from "@test/support/silenceWarnings";
import { listStoredVideos } from "@test/support/storedData";

import { createFaultInjector, type Fault } from "./faultInjector";

const RECORDING_DURATION_MS = 10_000;

/** Records a class with two markers under `fault`, and returns the data that must persist. */
async function recordWithFault(services: FakeServices, fault: Fault | null) {
  const injector = createFaultInjector(services);
  const { session, store } = await openRecorderSession({ services: injector.services });
  injector.startCounting(fault);

  session.startRecording("Class");
  await jest.advanceTimersByTimeAsync(2000);
  const recording = selectRecording(store.getState());
  session.addTapMarker();
  await jest.advanceTimersByTimeAsync(2000);
  await services.speechEngine.speak("clip note left arm");
  await jest.advanceTimersByTimeAsync(RECORDING_DURATION_MS - performance.now());
  session.stopRecording(null);
  await jest.advanceTimersByTimeAsync(0);

  const hasRecorded = recording.phase === "recording";
  // The store holds a marker or a note only after the database has committed it.
  const markers = hasRecorded ? selectMarkers(store.getState(), recording.videoId) : [];
  return {
    steps: injector.steps,
    files: hasRecorded ? [createVideoFile({ durationMs: RECORDING_DURATION_MS })] : [],
    markers: markers.map(({ id, timeMs, note }) => ({ id, timeMs, note })),
  };
}

/** Runs the start-up tasks, and returns the files and markers that the Library then offers. */
async function relaunchApp(services: FakeServices) {
  const { database, store } = await createTestStore({ services });
  await store.dispatch(recoverRecordings());
  await store.dispatch(resumeGallerySaves());

  const files = [];
  const markers = [];
  for (const video of await listStoredVideos(database)) {
    if (video.status !== "ready") continue;
    files.push(services.fileStorage.getBytes(await getReadableUri(video, services)));
    markers.push(...(await database.markers.listByVideo(video.id)));
  }
  return { files, markers: markers.map(({ id, timeMs, note }) => ({ id, timeMs, note })) };
}

describe("the steps from Record to the deletion of the app's copy", () => {
  it("include the database, the move, the gallery copy and the deletion", async () => {
    const { steps } = await recordWithFault(await createFakeServices(), null);

    expect(steps).toEqual(
      expect.arrayContaining(["execute", "moveFile", "saveThumbnail", "saveVideo", "deleteEntry"]),
    );
  });

  it.each(["error", "crash"] as const)(
    "lose neither the video nor a committed marker to any %s",
    async (kind) => {
      silenceWarnings();
      const { steps } = await recordWithFault(await createFakeServices(), null);

      for (const [stepIndex, step] of steps.entries()) {
        const services = await createFakeServices();
        const expected = await recordWithFault(services, { kind, stepIndex });

        const actual = await relaunchApp(services);

        expect({ step, stepIndex, ...actual }).toEqual({
          step,
          stepIndex,
          files: expected.files,
          markers: expect.arrayContaining(expected.markers),
        });
      }
    },
  );
});
