import { editMarker } from "@/store/markers/markerThunks";
import { RESULT_PATTERNS } from "@test/fakes/scriptedSpeechEngine";
import { createNumberedWords } from "@test/fixtures/text";
import { startTestRecording } from "@test/harness/openRecorderSession";
import type { LaunchOptions } from "@test/harness/seed";

describe.each(RESULT_PATTERNS)("a note with %s results", (resultPattern) => {
  async function startRecording(options?: LaunchOptions) {
    const recording = await startTestRecording(options);
    recording.speechEngine.options.resultPattern = resultPattern;
    await recording.speechEngine.speak("from the top");
    await jest.advanceTimersByTimeAsync(8800);
    return recording;
  }

  it("is written while it is being dictated", async () => {
    const { speechEngine, getMarkers } = await startRecording();

    await speechEngine.speak("clip note left arm");

    expect(await getMarkers()).toMatchObject([
      { note: "left arm", transcriptionState: "capturing" },
    ]);
  });

  it("continues after a pause of less than 1.5 s", async () => {
    const { speechEngine, getNotes } = await startRecording();

    await speechEngine.speak("clip note left arm");
    await jest.advanceTimersByTimeAsync(1000);
    await speechEngine.speak("late on turn");

    expect(await getNotes()).toEqual(["left arm late on turn"]);
  });

  it("ends after 1.5 s without a new word", async () => {
    const { speechEngine, getMarkers } = await startRecording();

    await speechEngine.speak("clip note left arm");
    await jest.advanceTimersByTimeAsync(1500);
    await speechEngine.speak("and again everyone");

    expect(await getMarkers()).toMatchObject([{ note: "left arm", transcriptionState: "done" }]);
  });

  it("waits longer than 1.5 s for its first word", async () => {
    const { speechEngine, getNotes } = await startRecording();

    await speechEngine.speak("drop a pin");
    await jest.advanceTimersByTimeAsync(4000);
    await speechEngine.speak("knees soft");

    expect(await getNotes()).toEqual(["knees soft"]);
  });

  it("ends with the note window although speech continues", async () => {
    const { speechEngine, getNotes } = await startRecording({ settings: { noteWindowSec: 3 } });

    await speechEngine.speak("clip note one two three four five six seven eight nine");

    expect(await getNotes()).toEqual(["one two three four five six seven"]);
  });

  it("ends at the next phrase and keeps none of its words", async () => {
    const { speechEngine, getNotes } = await startRecording();

    await speechEngine.speak("clip note left arm, drop a pin knees soft");

    expect(await getNotes()).toEqual(["left arm", "knees soft"]);
  });

  it("loses its last word if that begins a phrase after the window has ended", async () => {
    const { speechEngine, getNotes } = await startRecording({ settings: { noteWindowSec: 3 } });

    await speechEngine.speak("clip note one two three four five six clip note arms");

    expect(await getNotes()).toEqual(["one two three four five six", "arms"]);
  });

  it("keeps a last word that only could have begun a phrase", async () => {
    const { speechEngine, getNotes } = await startRecording();

    await speechEngine.speak("clip note don’t let the elbow drop");
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await getNotes()).toEqual(["don’t let the elbow drop"]);
  });

  it("of a tap holds only the words after the tap", async () => {
    const { session, speechEngine, getNotes } = await startRecording();

    session.addTapMarker();
    await speechEngine.speak("heels down");

    expect(await getNotes()).toEqual(["heels down"]);
  });

  it("continues across an engine restart", async () => {
    const { speechEngine, getNotes } = await startRecording();

    await speechEngine.speak("clip note left arm");
    speechEngine.endSession();
    await speechEngine.speak("late");

    expect(await getNotes()).toEqual(["left arm late"]);
  });

  it("keeps the words recognized before Stop", async () => {
    const { speechEngine, getMarkers, pressStop } = await startRecording();

    await speechEngine.speak("clip note left arm");
    await pressStop();

    expect(await getMarkers()).toMatchObject([{ note: "left arm", transcriptionState: "done" }]);
  });

  it("records the part of the soundtrack that holds it", async () => {
    const { speechEngine, getMarkers } = await startRecording();

    await speechEngine.speak("clip note left arm");

    expect(await getMarkers()).toMatchObject([{ dictation: { startMs: 10_000, endMs: 11_600 } }]);
  });

  it("counts speech that continues past the window as dictation, up to a silence", async () => {
    const { speechEngine, getMarkers } = await startRecording();

    await speechEngine.speak(`clip note ${createNumberedWords(30)}`);
    await jest.advanceTimersByTimeAsync(1500);
    await speechEngine.speak("and again everyone");

    expect(await getMarkers()).toMatchObject([{ dictation: { startMs: 10_000, endMs: 22_800 } }]);
  });

  it("counts at most 15 s of speech after the window as dictation", async () => {
    const { speechEngine, getMarkers } = await startRecording();

    await speechEngine.speak(`clip note ${createNumberedWords(80)}`);

    expect(await getMarkers()).toMatchObject([{ dictation: { startMs: 10_000, endMs: 31_600 } }]);
  });
});

describe("a note", () => {
  it("stays blank when nothing is said", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    await speechEngine.speak("clip note");
    await jest.advanceTimersByTimeAsync(6000);

    expect(await getMarkers()).toMatchObject([
      { note: "", noteSource: "none", transcriptionState: "done" },
    ]);
  });

  it.each(["transient", "unsupported"] as const)(
    "fails when a %s error leaves it blank",
    async (code) => {
      const { speechEngine, getMarkers } = await startTestRecording();

      await speechEngine.speak("clip note");
      speechEngine.failSession(code);
      await jest.advanceTimersByTimeAsync(6000);

      expect(await getMarkers()).toMatchObject([{ note: "", transcriptionState: "failed" }]);
    },
  );

  it("that fails counts its whole window as dictation", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    await speechEngine.speak("clip note");
    speechEngine.failSession("unsupported");

    expect(await getMarkers()).toMatchObject([{ dictation: { startMs: 0, endMs: 6800 } }]);
  });

  it("ends at a phrase that is too quiet to add a marker", async () => {
    const { speechEngine, getNotes } = await startTestRecording();
    await speechEngine.speak("clip note Maya arms");

    speechEngine.emitLevel(-70);
    await speechEngine.speak("clip note Jonah feet");

    expect(await getNotes()).toEqual(["Maya arms"]);
  });

  it("keeps the words recognized before a call", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    await speechEngine.speak("clip note left");
    speechEngine.failSession("interrupted");

    expect(await getMarkers()).toMatchObject([{ note: "left", transcriptionState: "done" }]);
  });

  it("is not prolonged by results that repeat its words", async () => {
    const { speechEngine, getMarkers } = await startTestRecording();

    speechEngine.emitResult("clip note arms");
    await jest.advanceTimersByTimeAsync(1000);
    speechEngine.emitResult("clip note arms");
    await jest.advanceTimersByTimeAsync(500);

    expect(await getMarkers()).toMatchObject([{ transcriptionState: "done" }]);
  });

  it("takes the corrections of a final result that arrives after it ended", async () => {
    const { speechEngine, getNotes } = await startTestRecording();

    speechEngine.emitResult("clip note niece soft");
    await jest.advanceTimersByTimeAsync(2000);
    speechEngine.emitResult("Clip note, knees soft.", true);

    expect(await getNotes()).toEqual(["knees soft."]);
  });

  it("is appended to the note of the marker that it merges into", async () => {
    const { session, speechEngine, getNotes } = await startTestRecording();
    session.addTapMarker();
    await speechEngine.speak("arms");

    session.addTapMarker();
    await speechEngine.speak("and feet");

    expect(await getNotes()).toEqual(["arms and feet"]);
  });

  it("does not replace a typed note, even a blank one", async () => {
    const { speechEngine, store, getMarkers } = await startTestRecording();
    await speechEngine.speak("clip note left");
    for (const { id, videoId } of await getMarkers()) {
      await store.dispatch(editMarker({ videoId, markerId: id, note: "" }));
    }

    await speechEngine.speak("arm");

    expect(await getMarkers()).toMatchObject([{ note: "", noteSource: "typed" }]);
  });

  it("tags the student whose name begins it", async () => {
    const { speechEngine, getMarkers } = await startTestRecording({ students: ["Maya"] });

    await speechEngine.speak("clip note Maya, left arm");

    expect(await getMarkers()).toMatchObject([{ note: "Maya, left arm", studentIds: ["Maya"] }]);
  });
});
