import { createTestStore } from "@test/harness/createTestStore";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { startMicTest } from "../micTest";

async function setUpMicTest() {
  const { store, services } = await createTestStore();
  jest.useFakeTimers();
  const handlers = { onLevel: jest.fn(), onFailure: jest.fn() };
  return {
    ...handlers,
    audio: services.audio,
    startTest: () => store.dispatch(startMicTest(handlers)),
  };
}

afterEach(() => {
  jest.useRealTimers();
});

describe("startMicTest", () => {
  it("reports each level", async () => {
    const { audio, onLevel, startTest } = await setUpMicTest();
    startTest();
    await jest.runAllTimersAsync();

    audio.emitLevel(-31);

    expect(onLevel).toHaveBeenCalledWith(-31);
  });

  it("stops metering that was still starting when the test stopped", async () => {
    const { audio, startTest } = await setUpMicTest();
    const stopTest = startTest();

    stopTest();
    await jest.runAllTimersAsync();

    expect(audio.isMetering).toBe(false);
  });

  it("restores the playback audio session after it stops", async () => {
    const { audio, startTest } = await setUpMicTest();
    const stopTest = startTest();
    audio.sessionMode = "recording";

    stopTest();
    await jest.runAllTimersAsync();

    expect(audio.sessionMode).toBe("playback");
  });

  it("calls onFailure when metering cannot start", async () => {
    const { audio, onFailure, startTest } = await setUpMicTest();
    silenceWarnings();
    jest.spyOn(audio, "startMetering").mockRejectedValue(new Error("input is in use"));

    startTest();
    await jest.runAllTimersAsync();

    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});
