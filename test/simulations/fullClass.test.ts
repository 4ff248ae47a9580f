import { RESULT_PATTERNS, WORD_INTERVAL_MS } from "@test/fakes/scriptedSpeechEngine";
import { startTestRecording } from "@test/harness/openRecorderSession";

const CLASS_DURATION_MS = 90 * 60_000;
const MARKER_COUNT = 100;
const MARKERS_PER_FAILURE = 5;
const LEVEL_INTERVAL_MS = 500;

const CLASS_UTTERANCES = [
  "five six seven eight",
  "and drop and spin and reach",
  "drop your chin and soften the knees",
  "five six seven eight",
  "drop in behind Maya on the left",
  "we will watch the clip later",
  "take note of the arms in this part",
  "pin your shoulders down and drop a little lower",
];
const PHRASES = ["clip note", "drop a pin", "Clip note,", "drop a pen", "clipnote"];
const NOTES = [
  "knees soft on landing",
  "Maya, left arm late on turn",
  "don’t let the elbow drop",
  "deeper plié on 4",
  "drop your weight sooner",
  "lovely",
  "spot the corner and hold the balance for two more counts",
];
const FAILURES = ["end", "transient", "noSpeech", "stall"] as const;

type Recording = Awaited<ReturnType<typeof startTestRecording>>;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError("items is empty");
  return item;
}

/** Speaks for `CLASS_DURATION_MS`, and returns the expected time and note of each marker. */
async function simulateClass({ speechEngine }: Recording) {
  const expectedMarkers: { timeMs: number; note: string }[] = [];
  let utteranceCount = 0;
  let stalledStartCount = 0;

  // A stalled engine sends no event of any kind until it is started again.
  const isStalled = () => speechEngine.hintsByStart.length === stalledStartCount;
  setInterval(() => {
    if (speechEngine.isListening() && !isStalled()) speechEngine.emitLevel(-30);
  }, LEVEL_INTERVAL_MS);

  async function speakUntil(endMs: number) {
    while (performance.now() < endMs) {
      if (!isStalled()) await speechEngine.speak(getCyclicItem(CLASS_UTTERANCES, utteranceCount));
      await jest.advanceTimersByTimeAsync(600);
      utteranceCount += 1;
    }
  }

  function injectFailure(failure: (typeof FAILURES)[number]) {
    if (failure === "end") speechEngine.endSession();
    else if (failure === "stall") stalledStartCount = speechEngine.hintsByStart.length;
    else speechEngine.failSession(failure);
  }

  for (let index = 0; index < MARKER_COUNT; index += 1) {
    const sectionStartMs = (index * CLASS_DURATION_MS) / MARKER_COUNT;
    await speakUntil(sectionStartMs + 10_000);
    if (index % MARKERS_PER_FAILURE === 0) injectFailure(getCyclicItem(FAILURES, index));
    await speakUntil(sectionStartMs + 30_000);

    const phrase = getCyclicItem(PHRASES, index);
    const note = getCyclicItem(NOTES, index);
    const phraseEndMs = performance.now() + phrase.split(" ").length * WORD_INTERVAL_MS;
    expectedMarkers.push({ timeMs: phraseEndMs - 800, note });
    await speechEngine.speak(`${phrase} ${note}`);
    await jest.advanceTimersByTimeAsync(1500);
  }
  await speakUntil(CLASS_DURATION_MS);
  return expectedMarkers;
}

describe("a 90-minute class with continuous speech and 20 engine failures", () => {
  it.each(RESULT_PATTERNS)(
    "has its 100 spoken markers and no others with %s results",
    async (resultPattern) => {
      const recording = await startTestRecording();
      recording.speechEngine.options.resultPattern = resultPattern;

      const expectedMarkers = await simulateClass(recording);
      await recording.pressStop();

      expect(recording.speechEngine.hintsByStart).toHaveLength(21);
      expect(await recording.getMarkers()).toMatchObject(expectedMarkers);
    },
  );
});
