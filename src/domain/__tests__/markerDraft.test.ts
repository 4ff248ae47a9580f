import fc from "fast-check";

import { createMarker } from "@test/fixtures/models";

import {
  createMarkerDraft,
  findTimeError,
  getDraftEdit,
  getDraftStudentIds,
  nudgeDraftTime,
  parseDraftTime,
} from "../markerDraft";

const students = ["Leo", "Maya"].map((name) => ({ id: name, name }));
const marker = createMarker({ timeMs: 12_345, note: "Maya, arms", studentIds: ["Maya"] });
const draft = createMarkerDraft(marker);

describe("getDraftEdit", () => {
  it("is empty for an untouched draft of any marker", () => {
    fc.assert(
      fc.property(
        fc.nat(),
        fc.string(),
        fc.subarray(["Leo", "Maya"]),
        (timeMs, note, studentIds) => {
          const anyMarker = createMarker({ timeMs, note, studentIds });

          expect(getDraftEdit(createMarkerDraft(anyMarker), anyMarker, students)).toEqual({});
        },
      ),
    );
  });

  it("omits the note when only the time changed", () => {
    expect(getDraftEdit({ ...draft, timeMs: 1000 }, marker, students)).toEqual({ timeMs: 1000 });
  });
});

describe("parseDraftTime", () => {
  it("keeps the exact time when the original text is typed again", () => {
    expect(parseDraftTime("00:12.3", marker).timeMs).toBe(12_345);
  });
});

describe("nudgeDraftTime", () => {
  it.each([
    [12_345, 500, 12_845],
    [200, -500, 0],
    [59_800, 500, 60_000],
  ])("moves %i ms by %i ms to %i ms in a 60 s video", (fromMs, offsetMs, expected) => {
    expect(nudgeDraftTime(fromMs, offsetMs, 60_000).timeMs).toBe(expected);
  });
});

describe("findTimeError", () => {
  it.each([
    [60_000, null],
    [60_001, "pastEnd"],
    [null, "invalidFormat"],
  ])("maps timeMs %s to %s in a 60 s video", (timeMs, expected) => {
    expect(findTimeError({ ...draft, timeMs }, marker, 60_000)).toBe(expected);
  });

  it("accepts an unchanged time past the end", () => {
    expect(findTimeError(draft, marker, 10_000)).toBeNull();
  });
});

describe("getDraftStudentIds", () => {
  it("moves the tag when the leading name changes", () => {
    expect(getDraftStudentIds({ ...draft, note: "Leo, arms" }, marker, students)).toEqual(["Leo"]);
  });

  it("prefers the user's choice to the leading name", () => {
    const correctedDraft = { ...draft, note: "Leo, arms", tagOverrides: { Leo: false } };

    expect(getDraftStudentIds(correctedDraft, marker, students)).toEqual([]);
  });

  it("does not restore a tag that an earlier edit removed", () => {
    const untaggedMarker = { ...marker, studentIds: [] };

    expect(getDraftStudentIds({ ...draft, note: "Maya, feet" }, untaggedMarker, students)).toEqual(
      [],
    );
  });
});
