import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressButton, renderApp } from "@test/harness/renderApp";
import type { Seed } from "@test/harness/seed";
import { getVideoPlayer } from "@test/mocks/expoVideo";
import { silenceWarnings } from "@test/support/silenceWarnings";

const SEARCH_DELAY_MS = 200;

const LIBRARY: Seed = {
  students: ["Maya", "Leo"],
  videos: [
    {
      title: "Tuesday jazz",
      markers: [
        { id: "plie", timeMs: 15_000, note: "Deeper plié", studentIds: ["Maya"] },
        { timeMs: 30_000, note: "Plié before the jump" },
      ],
    },
    {
      title: "Grade 5 ballet",
      markers: [
        { timeMs: 5000, note: "Demi-plié" },
        { timeMs: 20_000, studentIds: ["Maya"] },
      ],
    },
  ],
};

async function enterSearchQuery(query: string) {
  await pressButton("Search videos and notes");
  await fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(SEARCH_DELAY_MS);
}

describe("search", () => {
  it("counts the matching notes and their videos", async () => {
    await renderApp(LIBRARY);

    await enterSearchQuery("plie");

    expect(screen.getByRole("heading", { name: "3 notes in 2 videos" })).toBeOnTheScreen();
  });

  it.each([
    ["a note", "demi-plie", "Demi-plié"],
    ["a title", "BALLET", "ballet"],
  ])("highlights the match in %s", async (_name, query, expectedText) => {
    await renderApp(LIBRARY);

    await enterSearchQuery(query);

    expect(screen.getByTestId("search-match")).toHaveTextContent(expectedText);
  });

  it("includes the year in the date of an old video", async () => {
    await renderApp({ videos: [{ createdAt: new Date("2020-03-17T18:00").toISOString() }] });

    await enterSearchQuery("jazz");

    expect(screen.getByText("Tue 17 Mar 2020")).toBeOnTheScreen();
  });

  it("opens Player at the marker of a result", async () => {
    await renderApp(LIBRARY);
    await enterSearchQuery("plie");

    await pressButton("00:30.0, Plié before the jump");

    expect(getVideoPlayer().positionMs).toBe(30_000);
  });

  it("reloads the results on return from Player", async () => {
    const { database } = await renderApp(LIBRARY);
    await enterSearchQuery("plie");
    await pressButton("00:15.0, Deeper plié");

    await database.markers.delete("plie");
    await pressButton("Back");

    expect(await screen.findByText("2 notes in 2 videos")).toBeOnTheScreen();
  });

  it("labels the results as partial until the last page has loaded", async () => {
    const markers = Array.from({ length: 120 }, () => ({ note: "Turn" }));
    await renderApp({ videos: [{ markers }] });
    await enterSearchQuery("turn");
    expect(screen.getByText(/^Newest 100 notes in 1 video/)).toBeOnTheScreen();

    for (const y of [10_000, 0]) {
      await fireEvent.scroll(screen.getByTestId("library-list"), {
        nativeEvent: { contentOffset: { x: 0, y } },
      });
      await advanceTime(SEARCH_DELAY_MS);
    }

    expect(screen.getByText("120 notes in 1 video")).toBeOnTheScreen();
  });

  it("shows the empty state when nothing matches", async () => {
    await renderApp(LIBRARY);

    await enterSearchQuery("tango");

    expect(screen.getByText("No results")).toBeOnTheScreen();
  });

  it("retries a failed query", async () => {
    const { services } = await renderApp(LIBRARY);
    silenceWarnings();
    jest.spyOn(services.sqlConnection, "execute").mockRejectedValueOnce(new Error("I/O error"));
    await enterSearchQuery("plie");

    await pressButton("Retry");

    expect(await screen.findByText("3 notes in 2 videos")).toBeOnTheScreen();
  });

  it("returns to the video list on Cancel", async () => {
    await renderApp(LIBRARY);
    await enterSearchQuery("tango");

    await pressButton("Cancel");

    expect(screen.getByRole("button", { name: /^Tuesday jazz/ })).toBeOnTheScreen();
  });
});

describe("student chips", () => {
  it("are absent without students", async () => {
    await renderApp({ videos: [{}] });

    expect(screen.queryByRole("button", { name: "All" })).toBeNull();
  });

  it("list a student's notes across videos", async () => {
    await renderApp(LIBRARY);

    await pressButton("Maya");

    expect(screen.getByText("2 notes in 2 videos")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "00:15.0, Deeper plié" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "00:20.0, Marker 2" })).toBeOnTheScreen();
  });

  it("offer a return to all videos for a student without notes", async () => {
    await renderApp(LIBRARY);
    await pressButton("Leo");
    expect(screen.getByText("No notes for Leo yet")).toBeOnTheScreen();

    await pressButton("Show all videos");

    expect(screen.getByRole("button", { name: "All", selected: true })).toBeOnTheScreen();
  });
});
