import fc from "fast-check";

import { detectPhrases, type PhraseDetection } from "../phraseDetection";
import { joinSpokenWords } from "../spokenWord";
import { applySpeechResult, EMPTY_TRANSCRIPT, getRecognizedWords } from "../transcript";

/** A text that ends with a period is a final result. */
function detectInResults(texts: string[], { sensitivity = 5, intervalMs = 300 } = {}) {
  let transcript = EMPTY_TRANSCRIPT;
  let detection: PhraseDetection = { newPhrases: [], latestPhrase: null, noteWords: [] };
  let phraseCount = 0;
  for (const [index, text] of texts.entries()) {
    const result = { transcript: text.replace(/\.$/, ""), isFinal: text.endsWith(".") };
    transcript = applySpeechResult(transcript, result, index * intervalMs);
    detection = detectPhrases(getRecognizedWords(transcript), detection.latestPhrase, sensitivity);
    phraseCount += detection.newPhrases.length;
  }
  return { phraseCount, noteText: joinSpokenWords(detection.noteWords) };
}

describe("detectPhrases", () => {
  it.each([
    ["repeated", ["clip note", "clip note", "clip note arms", "Clip note, arms."]],
    ["joined", ["clip note", "clipnote arms"]],
    ["separated", ["clipnote", "clip note arms"]],
    ["respelled", ["drop a pen", "drop a pin arms"]],
    ["misrecognized", ["clip note", "flip coat arms"]],
    ["withdrawn and restored", ["drop a pin", "dropping", "drop a pin arms"]],
    ["split over two results", ["drop a.", "pin arms"]],
  ])("reports a phrase that is %s once, and not as note words", (_, texts) => {
    expect(detectInResults(texts)).toEqual({ phraseCount: 1, noteText: "arms" });
  });

  it("reports a phrase once when a revision inserts words before it", () => {
    expect(detectInResults(["alright clip note", "all right now then clip note"]).phraseCount).toBe(
      1,
    );
  });

  it("reports the next phrase after a misrecognized one", () => {
    expect(detectInResults(["clip note", "clip not", "clip not clip note"]).phraseCount).toBe(2);
  });

  it("reports each of two identical utterances", () => {
    expect(detectInResults(["clip note arms.", "clip note arms."]).phraseCount).toBe(2);
  });

  it("does not join words that are more than 3 s apart", () => {
    const texts = ["watch the clip.", "note her arms."];

    expect(detectInResults(texts, { intervalMs: 3001 }).phraseCount).toBe(0);
  });

  it.each([
    [3, 0],
    [4, 1],
  ])("at sensitivity %d reports a variant %d times", (sensitivity, expected) => {
    expect(detectInResults(["drop a pen"], { sensitivity }).phraseCount).toBe(expected);
  });

  it("reports a variant at low sensitivity once it is revised to the exact phrase", () => {
    expect(detectInResults(["drop a pen", "drop a pin"], { sensitivity: 1 }).phraseCount).toBe(1);
  });

  it("reports each phrase once, however the words are divided into results", () => {
    const parts = fc.array(
      fc.constantFrom("clip note", "drop a pin", "drop", "clip", "arms", "and"),
      { size: "medium" },
    );
    const deliveries = fc.infiniteStream(fc.constantFrom("later", "partial", "repeated", "final"));
    fc.assert(
      fc.property(parts, deliveries, (spokenParts, deliveryStream) => {
        const texts: string[] = [];
        let utterance = "";
        for (const word of spokenParts.join(" ").split(" ")) {
          utterance += ` ${word}`;
          const delivery: unknown = deliveryStream.next().value;
          if (delivery === "partial") texts.push(utterance);
          if (delivery === "repeated") texts.push(utterance, utterance);
          if (delivery === "final") {
            texts.push(`${utterance}.`);
            utterance = "";
          }
        }
        const expectedCount = spokenParts.filter((part) => part.includes(" ")).length;

        expect(detectInResults([...texts, utterance]).phraseCount).toBe(expectedCount);
      }),
    );
  });
});
