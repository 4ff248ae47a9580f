import { createTestStore } from "@test/harness/createTestStore";

import { startPhraseTest } from "../phraseTest";

async function setUpPhraseTest() {
  const { store, services } = await createTestStore();
  jest.useFakeTimers();
  const handlers = {
    onStatusChange: jest.fn(),
    onLevel: jest.fn(),
    onTranscript: jest.fn(),
    onPhrase: jest.fn(),
  };
  return { ...services, ...handlers, stopPhraseTest: store.dispatch(startPhraseTest(handlers)) };
}

describe("startPhraseTest", () => {
  it("reports the words that it recognized", async () => {
    const { speechEngine, onTranscript } = await setUpPhraseTest();

    await speechEngine.speak("drop and spin");

    expect(onTranscript).toHaveBeenLastCalledWith("drop and spin");
  });

  it.each([
    [-40, true],
    [-60, false],
  ])("reports a phrase at %d dBFS once, with isAboveThreshold %s", async (levelDbfs, expected) => {
    const { speechEngine, onPhrase } = await setUpPhraseTest();
    await jest.advanceTimersByTimeAsync(0);

    speechEngine.emitLevel(levelDbfs);
    await speechEngine.speak("clip note arms");

    expect(onPhrase.mock.calls).toEqual([[expected]]);
  });

  it("releases the microphone when it is stopped", async () => {
    const { audio, speechEngine, stopPhraseTest } = await setUpPhraseTest();
    await jest.advanceTimersByTimeAsync(0);

    stopPhraseTest();

    expect(speechEngine.isListening()).toBe(false);
    expect(audio.sessionMode).toBe("playback");
  });

  it("does not take the microphone when it is stopped before it has started", async () => {
    const { audio, speechEngine, stopPhraseTest } = await setUpPhraseTest();

    stopPhraseTest();
    await jest.advanceTimersByTimeAsync(0);

    expect(speechEngine.hintsByStart).toHaveLength(0);
    expect(audio.sessionMode).toBe("playback");
  });
});
