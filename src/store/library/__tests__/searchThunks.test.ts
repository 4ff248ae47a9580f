import { parseSearchTerms, type SearchResults } from "@/domain/search";
import { createTestStore } from "@test/harness/createTestStore";
import type { Seed } from "@test/harness/seed";

import { searchLibrary } from "../searchThunks";

async function searchText(videos: Seed["videos"], query: string, pageCount = 1) {
  const { store } = await createTestStore({ videos });
  return store.dispatch(searchLibrary({ type: "text", terms: parseSearchTerms(query) }, pageCount));
}

async function searchStudent(videos: Seed["videos"], studentId: string) {
  const { store } = await createTestStore({ videos, students: ["Maya", "Leo"] });
  return store.dispatch(searchLibrary({ type: "student", studentId }, 1));
}

function listNotes({ matches }: SearchResults) {
  return matches.map(({ marker }) => marker?.note);
}

describe("searchLibrary with a text filter", () => {
  const notes = [
    "Deeper plié",
    "ÉCHAPPÉ to second",
    "Knees soft on landing",
    "Give it 100%",
    "See take_2",
    "Maya’s arms",
    'Say "and" on the offbeat',
    "Left\\right",
  ];

  it.each([
    ["plie", "Deeper plié"],
    ["PLIÉ", "Deeper plié"],
    ["echappe", "ÉCHAPPÉ to second"],
    ["land knees", "Knees soft on landing"],
    ["%", "Give it 100%"],
    ["_", "See take_2"],
    ["'", "Maya’s arms"],
    ['"', 'Say "and" on the offbeat'],
    ["\\", "Left\\right"],
  ])("matches the query %j only to %j", async (query, expectedNote) => {
    const results = await searchText([{ markers: notes.map((note) => ({ note })) }], query);

    expect(listNotes(results)).toEqual([expectedNote]);
  });

  it("requires every term in one note", async () => {
    const results = await searchText([{ markers: notes.map((note) => ({ note })) }], "plie knees");

    expect(results.matches).toEqual([]);
  });

  it("returns a video without its notes if only the title matches", async () => {
    const results = await searchText(
      [{ title: "Études", markers: [{ note: "Arms" }, {}] }],
      "etude",
    );

    expect(results.matches).toMatchObject([{ video: { title: "Études" }, marker: null }]);
  });

  it("orders by video, newest first, then by time", async () => {
    const results = await searchText(
      [
        { createdAt: "2027-01-04T10:00:00.000Z", markers: [{ timeMs: 0, note: "turn 3" }] },
        {
          createdAt: "2027-01-05T10:00:00.000Z",
          markers: [
            { timeMs: 9000, note: "turn 2" },
            { timeMs: 5000, note: "turn 1" },
          ],
        },
      ],
      "turn",
    );

    expect(listNotes(results)).toEqual(["turn 1", "turn 2", "turn 3"]);
  });

  it("omits a recording in progress", async () => {
    const results = await searchText(
      [{ status: "recording", markers: [{ note: "turn" }] }],
      "turn",
    );

    expect(results.matches).toEqual([]);
  });

  it.each([
    { noteCount: 100, pageCount: 1, matchCount: 100, hasMore: false },
    { noteCount: 101, pageCount: 1, matchCount: 100, hasMore: true },
    { noteCount: 101, pageCount: 2, matchCount: 101, hasMore: false },
  ])(
    "returns $matchCount of $noteCount matches for pageCount $pageCount",
    async ({ noteCount, pageCount, matchCount, hasMore }) => {
      const markers = Array.from({ length: noteCount }, () => ({ note: "turn" }));

      const results = await searchText([{ markers }], "turn", pageCount);

      expect(results.matches).toHaveLength(matchCount);
      expect(results.hasMore).toBe(hasMore);
    },
  );
});

describe("searchLibrary with a student filter", () => {
  it("returns the tagged notes of every video and no others", async () => {
    const results = await searchStudent(
      [
        {
          createdAt: "2027-01-05T10:00:00.000Z",
          markers: [{ note: "Spot", studentIds: ["Maya", "Leo"] }],
        },
        {
          createdAt: "2027-01-04T10:00:00.000Z",
          markers: [{ note: "Arms", studentIds: ["Maya"] }],
        },
        { title: "Maya", markers: [{ note: "Follow Maya", studentIds: ["Leo"] }] },
      ],
      "Maya",
    );

    expect(listNotes(results)).toEqual(["Spot", "Arms"]);
  });

  it("numbers a marker among all markers of its video", async () => {
    const markers = [{ timeMs: 9000 }, { timeMs: 5000, studentIds: ["Maya"] }, { timeMs: 1000 }];

    const results = await searchStudent([{ markers }, { markers: [{ timeMs: 0 }] }], "Maya");

    expect(results.matches).toMatchObject([{ marker: { number: 2 } }]);
  });
});
