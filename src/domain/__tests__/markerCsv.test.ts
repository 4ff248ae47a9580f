import { parse } from "csv-parse/sync";
import fc from "fast-check";

import {
  createMarkersArbitrary,
  createNumberedMarkers,
  formatMarkerName,
} from "@test/fixtures/exportMarkers";

import type { Marker } from "../marker";
import { formatMarkerCsv } from "../markerCsv";

function formatAndParse(markerFields: Partial<Marker>[]) {
  return parse(formatMarkerCsv(createNumberedMarkers(markerFields), formatMarkerName));
}

describe("formatMarkerCsv, read by an independent parser", () => {
  it("writes LosslessCut's header, Start in seconds and an empty End", () => {
    expect(formatAndParse([{ timeMs: 102_300, note: "arms" }, { timeMs: 4_502_001 }])).toEqual([
      ["Start", "End", "Name"],
      ["102.3", "", "arms"],
      ["4502.001", "", "Marker 2"],
    ]);
  });

  it.each(["arms\n\nfeet", "plié --> jump", "knee < hip", 'say "up", then go', "lovely 💃🏽", "a=b"])(
    "preserves the note %j",
    (note) => {
      expect(formatAndParse([{ note }])[1]).toEqual(["0", "", note]);
    },
  );

  it.each([
    ["=SUM(A1)", "'=SUM(A1)"],
    ["+1 count", "'+1 count"],
    ["-2 counts", "'-2 counts"],
    ["@barre", "'@barre"],
    ["\t=1+1", "'=1+1"],
  ])("keeps a spreadsheet from evaluating %j", (note, expected) => {
    expect(formatAndParse([{ note }])[1]).toEqual(["0", "", expected]);
  });

  it("writes one row with the exact time for each marker", () => {
    fc.assert(
      fc.property(createMarkersArbitrary(5_400_000), (markers) => {
        const timesMs = formatAndParse(markers)
          .slice(1)
          .map(([start]) => Math.round(Number(start) * 1000));

        expect(timesMs).toEqual(markers.map(({ timeMs }) => timeMs));
      }),
    );
  });
});
