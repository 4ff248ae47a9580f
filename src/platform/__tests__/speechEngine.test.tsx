import "@test/mocks/device/registerMocks";

import type { SpeechEngine, SpeechEvent } from "@/services/speechEngine";
import {
  emitRecognitionError,
  emitRecognitionResult,
  recognizer,
} from "@test/mocks/device/expoSpeechRecognition";
import { describeOn, IS_IOS } from "@test/mocks/device/mockSupport";
import { system } from "@test/mocks/device/system";
import { grantAllPermissions } from "@test/mocks/device/systemPermissions";

import { createAudio } from "../audio";
import { createSpeechEngine } from "../speechEngine";

jest.useFakeTimers();

let engine: SpeechEngine;
let events: SpeechEvent[];

beforeEach(() => {
  grantAllPermissions();
  engine = createSpeechEngine();
  events = [];
  engine.subscribe((event) => events.push(event));
});

async function startEngine(hints: string[] = []): Promise<void> {
  await engine.getAvailability();
  engine.start(hints);
  await jest.runAllTimersAsync();
}

describe("on-device guard", () => {
  it("does not start before availability has been checked", async () => {
    engine.start([]);
    await jest.runAllTimersAsync();

    expect(recognizer.sessions).toEqual([]);
    expect(events).toEqual([{ type: "error", code: "unsupported" }, { type: "end" }]);
  });

  it("does not start without an on-device recognizer", async () => {
    recognizer.supportsOnDeviceRecognition = false;

    await startEngine();

    expect(recognizer.sessions).toEqual([]);
  });

  it("is unsupported without any English locale", async () => {
    recognizer.locales = ["de-DE"];
    recognizer.installedLocales = ["de-DE"];

    expect(await engine.getAvailability()).toBe("unsupported");
  });

  describeOn("ios", () => {
    it("reports the patched library's refusal of a locale without a model", async () => {
      recognizer.installedLocales = ["de-DE"];

      await startEngine();

      expect(events).toEqual([{ type: "error", code: "unsupported" }, { type: "end" }]);
    });
  });

  describeOn("android", () => {
    it.each([
      [32, "unsupported"],
      [33, "available"],
    ])("at API level %i is %s", async (apiLevel, expectedAvailability) => {
      system.androidApiLevel = apiLevel;

      expect(await engine.getAvailability()).toBe(expectedAvailability);
    });

    it("does not start until English is installed", async () => {
      recognizer.installedLocales = ["de-DE"];

      await startEngine();

      expect(recognizer.sessions).toEqual([]);
      expect(events).toEqual([{ type: "error", code: "languageMissing" }, { type: "end" }]);
    });

    it("downloads the user's variety of English on request", async () => {
      recognizer.installedLocales = [];
      await engine.getAvailability();

      await engine.downloadLanguage();

      expect(recognizer.installedLocales).toEqual(["en-GB"]);
    });

    it("prefers an installed variety of English to a download", async () => {
      recognizer.installedLocales = ["en-AU"];

      await startEngine();

      expect(recognizer.sessions).toMatchObject([{ lang: "en-AU" }]);
    });
  });
});

describe("start", () => {
  it("requests continuous on-device recognition that stores no audio", async () => {
    await startEngine(["clip note", "Maya"]);

    expect(recognizer.sessions).toEqual([
      {
        lang: "en-GB",
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        maxAlternatives: 1,
        contextualStrings: ["clip note", "Maya"],
        iosCategory: expect.anything(),
        volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
      },
    ]);
  });

  it.each([
    { languageTags: ["de-DE", "en-GB"], expectedLocale: "en-GB" },
    { languageTags: ["de-DE"], expectedLocale: "en-US" },
    { languageTags: ["en-NL"], expectedLocale: "en-US" },
  ])(
    "uses $expectedLocale for the languages $languageTags",
    async ({ languageTags, expectedLocale }) => {
      system.languageTags = languageTags;

      await startEngine();

      expect(recognizer.sessions).toMatchObject([{ lang: expectedLocale }]);
    },
  );

  describeOn("ios", () => {
    it("keeps the audio category that the camera started with", async () => {
      await createAudio().prepareForRecording();
      const cameraCategory = system.iosAudioCategory;

      await startEngine();

      expect(system.iosAudioCategory).toEqual(cameraCategory);
    });
  });
});

describe("events", () => {
  beforeEach(() => startEngine());

  it("reports the start of a session", () => {
    expect(events).toEqual([{ type: "start" }]);
  });

  it("removes the space that iOS 18 puts before later utterances", () => {
    emitRecognitionResult(" knees soft");

    expect(events.at(-1)).toEqual({ type: "result", transcript: "knees soft", isFinal: false });
  });

  it.each([
    ["result", { isFinal: true, results: [] }],
    ["nomatch", null],
  ])("reports a %s event without text as an empty final result", (name, payload) => {
    recognizer.events.emit(name, payload);

    expect(events.at(-1)).toEqual({ type: "result", transcript: "", isFinal: true });
  });

  it.each([
    [-2, -60],
    [0, -50],
    [10, 0],
  ])("converts volume %d to %d dBFS", (value, levelDbfs) => {
    recognizer.events.emit("volumechange", { value });

    expect(events.at(-1)).toEqual({ type: "level", levelDbfs });
  });

  it.each([
    ["no-speech", "noSpeech"],
    ["speech-timeout", "noSpeech"],
    ["client", "transient"],
    ["busy", "transient"],
    ["too-many-requests", "transient"],
    ["audio-capture", "transient"],
    ["network", "transient"],
    ["unknown", "transient"],
    ["interrupted", "interrupted"],
    ["not-allowed", "notAllowed"],
    ["service-not-allowed", IS_IOS ? "unsupported" : "notAllowed"],
    ["language-not-supported", IS_IOS ? "unsupported" : "languageMissing"],
  ] as const)("reports the error %s as %s", (libraryCode, code) => {
    emitRecognitionError(libraryCode);

    expect(events.slice(1)).toEqual([{ type: "error", code }, { type: "end" }]);
  });

  it("reports an abort as an end without an error", async () => {
    engine.abort();
    await jest.runAllTimersAsync();

    expect(events.slice(1)).toEqual([{ type: "end" }]);
  });

  it("sends nothing to a listener that has unsubscribed", () => {
    const listener = jest.fn();
    const unsubscribe = engine.subscribe(listener);

    unsubscribe();
    emitRecognitionError("busy");

    expect(listener).not.toHaveBeenCalled();
  });
});
