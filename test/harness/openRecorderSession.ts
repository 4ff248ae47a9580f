import { createRecorderSession } from "@/store/recorder/recorderSession";
import { selectRecording } from "@/store/recorder/recorderSlice";

import { createTestStore } from "./createTestStore";
import type { LaunchOptions } from "./seed";

/** Opens a session as the Recorder screen does, with fake timers and a camera that is ready. */
export async function openRecorderSession(options: LaunchOptions = {}) {
  const testStore = await createTestStore(options);
  jest.useFakeTimers({ now: Date.now() });
  const session = testStore.store.dispatch(createRecorderSession());
  const closeSession = session.open();
  await jest.advanceTimersByTimeAsync(0);
  session.handleCameraReady();
  await jest.advanceTimersByTimeAsync(0);
  return { ...testStore, ...testStore.services, session, closeSession };
}

/** Opens a session and starts a recording. Its getters read the database, not the store. */
export async function startTestRecording(options: LaunchOptions = {}) {
  const recorder = await openRecorderSession(options);
  const { database, session, store } = recorder;
  session.startRecording("Tuesday class, 18:00");
  await jest.advanceTimersByTimeAsync(0);

  const recording = selectRecording(store.getState());
  if (recording.phase !== "recording") throw new Error(`the recording phase is ${recording.phase}`);
  const { videoId } = recording;

  async function getMarkers() {
    await jest.advanceTimersByTimeAsync(0);
    return database.markers.listByVideo(videoId);
  }

  return {
    ...recorder,
    videoId,
    getMarkers,
    getNotes: async () => (await getMarkers()).map(({ note }) => note),
    getVideo: async () => {
      await jest.advanceTimersByTimeAsync(0);
      return database.videos.findById(videoId);
    },
    pressStop: async () => {
      session.stopRecording(null);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
