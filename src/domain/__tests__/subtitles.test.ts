import fc from "fast-check";
import SrtParser from "srt-parser-2";
import { WebVTTParser } from "webvtt-parser";
import htmlEntities from "webvtt-parser/html-entities.json";

import {
  createMarkersArbitrary,
  createNumberedMarkers,
  formatMarkerName,
} from "@test/fixtures/exportMarkers";

import { buildCaptions } from "../captions";
import type { Marker } from "../marker";
import { formatSrt, formatWebVtt } from "../subtitles";

const DURATION_MS = 5_400_000;

const UNCHANGED_NOTES = [
  "knee < hip",
  'say "up", then go',
  "lovely 💃🏽",
  "=SUM(A1)",
  "R&B &amp; jazz",
  "2",
];

function createCaptions(markerFields: Partial<Marker>[]) {
  return buildCaptions(createNumberedMarkers(markerFields), {
    durationMs: DURATION_MS,
    formatMarkerName,
  });
}

function parseSrt(content: string) {
  return new SrtParser().fromSrt(content).map(({ startSeconds, endSeconds, text }) => ({
    startMs: Math.round(startSeconds * 1000),
    endMs: Math.round(endSeconds * 1000),
    text,
  }));
}

function parseWebVtt(content: string) {
  const { cues, errors } = new WebVTTParser(htmlEntities).parse(content);
  expect(errors).toEqual([]);
  return cues.map(({ startTime, endTime, tree }) => ({
    startMs: Math.round(startTime * 1000),
    endMs: Math.round(endTime * 1000),
    text: tree.children.map(({ value }) => value).join(""),
  }));
}

const captionsArbitrary = createMarkersArbitrary(DURATION_MS).map(createCaptions);

describe.each([
  ["formatSrt", formatSrt, parseSrt],
  ["formatWebVtt", formatWebVtt, parseWebVtt],
])("%s, read by an independent parser", (_name, formatCaptions, parseCues) => {
  it.each(UNCHANGED_NOTES)("preserves the note %j", (note) => {
    expect(parseCues(formatCaptions(createCaptions([{ timeMs: 4_502_030, note }])))).toEqual([
      { startMs: 4_502_030, endMs: 4_506_030, text: note },
    ]);
  });

  it("keeps a note with blank lines in one cue", () => {
    expect(
      parseCues(formatCaptions(createCaptions([{ note: "arms\n\n \r\nfeet" }]))),
    ).toMatchObject([{ text: "arms\nfeet" }]);
  });

  it("preserves the interval of every caption", () => {
    fc.assert(
      fc.property(captionsArbitrary, (captions) => {
        expect(parseCues(formatCaptions(captions))).toMatchObject(
          captions.map(({ startMs, endMs }) => ({ startMs, endMs })),
        );
      }),
    );
  });
});

describe("formatSrt", () => {
  it("numbers the cues from 1 and uses a decimal comma", () => {
    expect(formatSrt(createCaptions([{ timeMs: 1500, note: "arms" }, { timeMs: 9000 }]))).toBe(
      "1\n00:00:01,500 --> 00:00:05,500\narms\n\n2\n00:00:09,000 --> 00:00:13,000\nMarker 2\n",
    );
  });

  it("does not let a note that looks like a timing line start a cue", () => {
    const captions = createCaptions([{ note: "see\n2\n00:00:01,000 --> 00:00:02,000" }]);

    expect(parseSrt(formatSrt(captions))).toMatchObject([
      { text: "see\n2\n00:00:01,000 → 00:00:02,000" },
    ]);
  });
});

describe("formatWebVtt", () => {
  it.each(["plié --> jump", "<b>not bold</b>"])("keeps %j as text", (note) => {
    expect(parseWebVtt(formatWebVtt(createCaptions([{ note }])))).toMatchObject([{ text: note }]);
  });

  it("preserves the text of every caption", () => {
    fc.assert(
      fc.property(captionsArbitrary, (captions) => {
        expect(parseWebVtt(formatWebVtt(captions)).map(({ text }) => text)).toEqual(
          captions.map(({ lines }) => lines.join("\n")),
        );
      }),
    );
  });
});
