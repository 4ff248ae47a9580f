import { createTestStore } from "@test/createTestStore";

import { startPhraseTrial } from "../phraseTrial";

async function startTrial() {
  const { store, services } = await createTestStore();
  jest.useFakeTimers();
  const handlers = {
    onStatusChange: jest.fn(),
    onLevel: jest.fn(),
    onHeard: jest.fn(),
    onPhrase: jest.fn(),
  };
  return { ...services, ...handlers, stopTrial: store.dispatch(startPhraseTrial(handlers)) };
}

describe("startPhraseTrial", () => {
  it("reports the words that it heard", async () => {
    const { speechEngine, onHeard } = await startTrial();

    await speechEngine.speak("drop and spin");

    expect(onHeard).toHaveBeenLastCalledWith("drop and spin");
  });

  it.each([
    [-40, true],
    [-60, false],
  ])("reports a phrase at %d dBFS once, with isAboveThreshold %s", async (levelDbfs, expected) => {
    const { speechEngine, onPhrase } = await startTrial();
    await jest.advanceTimersByTimeAsync(0);

    speechEngine.emitLevel(levelDbfs);
    await speechEngine.speak("clip note arms");

    expect(onPhrase.mock.calls).toEqual([[expected]]);
  });

  it("releases the microphone when it is stopped", async () => {
    const { audio, speechEngine, stopTrial } = await startTrial();
    await jest.advanceTimersByTimeAsync(0);

    stopTrial();

    expect(speechEngine.isListening()).toBe(false);
    expect(audio.sessionMode).toBe("playback");
  });

  it("does not take the microphone when it is stopped before it has started", async () => {
    const { audio, speechEngine, stopTrial } = await startTrial();

    stopTrial();
    await jest.advanceTimersByTimeAsync(0);

    expect(speechEngine.hintsByStart).toHaveLength(0);
    expect(audio.sessionMode).toBe("playback");
  });
});
