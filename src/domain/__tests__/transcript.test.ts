import fc from "fast-check";

import { createNumberedWords } from "@test/fixtures/text";

import { joinSpokenWords } from "../spokenWord";
import {
  applySpeechResult,
  EMPTY_TRANSCRIPT,
  getRecognizedWords,
  MAX_TRACKED_WORD_COUNT,
  type Transcript,
} from "../transcript";

const RESULT_INTERVAL_MS = 300;

function applyPartialResults(texts: string[], initial = EMPTY_TRANSCRIPT) {
  return texts.reduce(
    (transcript, text, index) =>
      applySpeechResult(
        transcript,
        { transcript: text, isFinal: false },
        index * RESULT_INTERVAL_MS,
      ),
    initial,
  );
}

function getText(transcript: Transcript) {
  return joinSpokenWords(getRecognizedWords(transcript));
}

function getPositions(transcript: Transcript) {
  return getRecognizedWords(transcript).map(({ position }) => position);
}

describe("applySpeechResult", () => {
  it("replaces a partial result with its revision", () => {
    expect(getText(applyPartialResults(["my", "Maya, knees soft."]))).toBe("Maya, knees soft.");
  });

  it("appends the utterance that follows a final result", () => {
    const completed = applySpeechResult(EMPTY_TRANSCRIPT, { transcript: "arms", isFinal: true }, 0);

    expect(getText(applyPartialResults(["arms up"], completed))).toBe("arms arms up");
  });

  it("keeps the partial words when the final result is empty", () => {
    const partial = applyPartialResults(["left arm"]);

    expect(getText(applySpeechResult(partial, { transcript: "", isFinal: true }, 500))).toBe(
      "left arm",
    );
  });

  it("keeps the position of a word when a revision joins the words before it", () => {
    const transcript = applyPartialResults(["five six seven eight and turn", "5678 and turn"]);

    expect(getPositions(transcript)).toEqual([0, 4, 5]);
  });

  it("keeps the time at which a revised word was first recognized", () => {
    const transcript = applyPartialResults(["on", "on land", "on landing"]);

    expect(getRecognizedWords(transcript).at(-1)).toMatchObject({
      key: "landing",
      recognizedAtMs: 300,
    });
  });

  it("rereads only the last words of a 90-minute transcript", () => {
    const text = createNumberedWords(13_500);

    const { skippedLength } = applyPartialResults([text]);

    expect(text.slice(skippedLength).split(" ")).toHaveLength(MAX_TRACKED_WORD_COUNT);
  });

  it.each(["OK", "All right then,"])("adds no word when its skipped text becomes %j", (prefix) => {
    const text = createNumberedWords(300);

    const transcript = applyPartialResults([`alright ${text}`, `${prefix} ${text}`]);

    expect(getPositions(transcript).at(-1)).toBe(300);
  });

  it("keeps positions in order and below nextPosition for any results", () => {
    const text = fc
      .array(fc.constantFrom("clip", "note", "and", "turn", "5"))
      .map((words) => words.join(" "));
    fc.assert(
      fc.property(fc.array(text), (texts) => {
        const transcript = applyPartialResults(texts);
        const positions = [...getPositions(transcript), transcript.nextPosition - 1];

        expect(positions).toEqual([...positions].sort((first, second) => first - second));
      }),
    );
  });
});
