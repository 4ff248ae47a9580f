import { act } from "@testing-library/react-native";

import { pressButton, renderApp } from "./renderApp";

type AppOptions = Parameters<typeof renderApp>[0];

/** Renders the app and goes from the Library to the Recorder. */
export async function openRecorder(options: AppOptions = {}) {
  const app = await renderApp(options);
  await pressButton("Record");

  return {
    ...app,
    ...app.services,
    speak: (utterance: string) => act(() => app.services.speechEngine.speak(utterance)),
    /** Returns the markers of all saved videos. */
    getSavedMarkers: async () => {
      const videos = await app.database.videos.listPage(null, 10);
      const lists = await Promise.all(videos.map(({ id }) => app.database.markers.listByVideo(id)));
      return lists.flat();
    },
  };
}

export async function startRecording(options: AppOptions = {}) {
  const app = await openRecorder(options);
  await pressButton("Start recording");
  return app;
}
