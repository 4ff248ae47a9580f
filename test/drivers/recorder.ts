import { act } from "@testing-library/react-native";

import { pressButton, renderApp } from "@test/harness/renderApp";
import type { LaunchOptions } from "@test/harness/seed";
import { listStoredMarkers } from "@test/support/storedData";

/** Renders the app and goes from the Library to the Recorder. */
export async function openRecorder(options: LaunchOptions = {}) {
  const app = await renderApp(options);
  await pressButton("Record");

  return {
    ...app,
    ...app.services,
    speak: (utterance: string) => act(() => app.services.speechEngine.speak(utterance)),
    getSavedMarkers: () => listStoredMarkers(app.database),
  };
}

export async function startRecording(options: LaunchOptions = {}) {
  const app = await openRecorder(options);
  await pressButton("Start recording");
  return app;
}
