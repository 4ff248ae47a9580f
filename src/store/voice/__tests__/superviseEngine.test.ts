import type { VoiceStatus } from "@/domain/listening";
import { createFakePermissions } from "@test/fakes/fakePermissions";
import { createScriptedSpeechEngine } from "@test/fakes/scriptedSpeechEngine";
import { silenceWarnings } from "@test/support/silenceWarnings";

import { superviseEngine } from "../superviseEngine";

function createServices() {
  return { permissions: createFakePermissions(), speechEngine: createScriptedSpeechEngine() };
}

async function startSupervisor(services = createServices()) {
  const statuses: VoiceStatus[] = [];
  const stopSupervisor = superviseEngine(services, {
    hints: [],
    onStatusChange: (status) => statuses.push(status),
    onEvent: () => undefined,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { speechEngine: services.speechEngine, statuses, stopSupervisor };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("the first start", () => {
  it.each(["unsupported", "languageMissing"] as const)(
    "is skipped if recognition is %s",
    async (availability) => {
      const services = createServices();
      services.speechEngine.options.availability = availability;

      const { speechEngine, statuses } = await startSupervisor(services);

      expect(speechEngine.hintsByStart).toHaveLength(0);
      expect(statuses.at(-1)).toBe(availability);
    },
  );

  it("is skipped if the availability check fails", async () => {
    silenceWarnings();
    const services = createServices();
    jest.spyOn(services.speechEngine, "getAvailability").mockRejectedValue(new Error("no service"));

    const { speechEngine, statuses } = await startSupervisor(services);

    expect(speechEngine.hintsByStart).toHaveLength(0);
    expect(statuses.at(-1)).toBe("engineFailed");
  });

  it("is skipped without the microphone permission", async () => {
    const services = createServices();
    services.permissions.statuses.microphone = "denied";

    const { speechEngine, statuses } = await startSupervisor(services);

    expect(speechEngine.hintsByStart).toHaveLength(0);
    expect(statuses.at(-1)).toBe("microphoneDenied");
  });
});

describe("a restart", () => {
  it("follows 300 ms after the engine ends by itself, and is reported", async () => {
    const { speechEngine, statuses } = await startSupervisor();

    speechEngine.endSession();
    await jest.advanceTimersByTimeAsync(300);

    expect(statuses).toEqual(["starting", "listening", "starting", "listening"]);
  });

  it("follows any number of no-speech timeouts", async () => {
    const { speechEngine } = await startSupervisor();

    for (let count = 0; count < 10; count += 1) {
      speechEngine.failSession("noSpeech");
      await jest.advanceTimersByTimeAsync(300);
    }

    expect(speechEngine.hintsByStart).toHaveLength(11);
  });

  it("follows 3 s without a level once levels have arrived", async () => {
    const { speechEngine } = await startSupervisor();

    speechEngine.emitLevel(-40);
    await jest.advanceTimersByTimeAsync(3300);

    expect(speechEngine.hintsByStart).toHaveLength(2);
  });

  it("does not happen while levels keep arriving", async () => {
    const { speechEngine } = await startSupervisor();

    setInterval(() => speechEngine.emitLevel(-40), 2900);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(speechEngine.hintsByStart).toHaveLength(1);
  });

  it("does not happen for an engine that never sends levels", async () => {
    const { speechEngine } = await startSupervisor();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(speechEngine.hintsByStart).toHaveLength(1);
  });

  it("waits 1 s for an end event that is lost", async () => {
    const { speechEngine } = await startSupervisor();
    const callTimesMs: number[] = [];
    const recordCallTime = () => void callTimesMs.push(performance.now());
    jest.spyOn(speechEngine, "abort").mockImplementation(recordCallTime);
    jest.spyOn(speechEngine, "start").mockImplementation(recordCallTime);

    speechEngine.emitLevel(-40);
    await jest.advanceTimersByTimeAsync(5000);

    expect(callTimesMs).toEqual([3000, 4300]);
  });

  it("follows a start that emits no event", async () => {
    const services = createServices();
    services.speechEngine.options.startResponse = "nothing";
    const { speechEngine, statuses } = await startSupervisor(services);

    speechEngine.options.startResponse = "start";
    await jest.advanceTimersByTimeAsync(6000);

    expect(statuses.at(-1)).toBe("listening");
  });

  it("is cancelled when the supervisor stops", async () => {
    const { speechEngine, stopSupervisor } = await startSupervisor();

    speechEngine.endSession();
    stopSupervisor();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(speechEngine.isListening()).toBe(false);
  });
});

describe("failures", () => {
  it("double the delay before each restart", async () => {
    const { speechEngine } = await startSupervisor();
    const startTimesMs: number[] = [];
    jest.spyOn(speechEngine, "start").mockImplementation(() => {
      startTimesMs.push(performance.now());
      speechEngine.failSession("transient");
    });

    speechEngine.failSession("transient");
    await jest.advanceTimersByTimeAsync(60_000);

    expect(startTimesMs).toEqual([600, 1800, 4200, 9000]);
  });

  it("turn voice off when five are consecutive", async () => {
    const services = createServices();
    services.speechEngine.options.startResponse = "transient";
    const { speechEngine, statuses } = await startSupervisor(services);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(speechEngine.hintsByStart).toHaveLength(5);
    expect(statuses.at(-1)).toBe("engineFailed");
  });

  it("are not consecutive with a result between them", async () => {
    const { speechEngine, statuses } = await startSupervisor();

    for (let count = 0; count < 10; count += 1) {
      speechEngine.failSession("transient");
      await jest.advanceTimersByTimeAsync(600);
      speechEngine.emitResult("again");
    }

    expect(statuses.at(-1)).toBe("listening");
  });

  it("are not consecutive with a long silent session between them", async () => {
    const { speechEngine, statuses } = await startSupervisor();

    for (let count = 0; count < 10; count += 1) {
      speechEngine.failSession("transient");
      await jest.advanceTimersByTimeAsync(60_000);
    }

    expect(statuses.at(-1)).toBe("listening");
  });

  it.each([
    ["notAllowed", "engineFailed"],
    ["unsupported", "unsupported"],
    ["languageMissing", "languageMissing"],
  ] as const)("with the code %s turn voice off at once as %s", async (code, expected) => {
    const { speechEngine, statuses } = await startSupervisor();

    speechEngine.failSession(code);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(statuses).toEqual(["starting", "listening", expected]);
  });
});
