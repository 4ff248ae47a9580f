import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices, type FakeServices } from "@test/fakes/fakeServices";
import { advanceTime, pressButton, renderApp } from "@test/harness/renderApp";
import { getVideoPlayer } from "@test/mocks/expoVideo";
import { silenceWarnings } from "@test/support/silenceWarnings";

const DAY_MS = 86_400_000;

function createDailyVideos(videoCount: number) {
  return Array.from({ length: videoCount }, (_, index) => ({
    title: `Class ${index + 1}`,
    createdAt: new Date(Date.now() - index * DAY_MS).toISOString(),
  }));
}

/** Replaces the result of the Library's page query until the returned spy is restored. */
function interceptPageQuery({ sqlConnection }: FakeServices, getResult: () => Promise<never>) {
  const { execute } = sqlConnection;
  return jest
    .spyOn(sqlConnection, "execute")
    .mockImplementation((sql, parameters) =>
      sql.includes('"status" <>') ? getResult() : execute(sql, parameters),
    );
}

function failPageQuery(services: FakeServices) {
  silenceWarnings();
  return interceptPageQuery(services, () => Promise.reject(new Error("disk I/O error")));
}

async function scrollList(offsetY: number) {
  await fireEvent.scroll(screen.getByTestId("library-list"), {
    nativeEvent: { contentOffset: { x: 0, y: offsetY } },
  });
  await advanceTime(100);
}

describe("video list", () => {
  it("shows the title, date, duration and marker count of a video", async () => {
    const createdAt = new Date("2027-01-05T18:00").toISOString();

    await renderApp({ videos: [{ createdAt, durationMs: 3_492_000, markers: [{}, {}] }] });

    const row = screen.getByRole("button", {
      name: "Tuesday jazz, Tue 5 Jan, 18:00, 58:12, 2 markers",
    });
    expect(row).toHaveTextContent(/58:12.*Tuesday jazz.*Tue 5 Jan, 18:00.*2 markers/);
  });

  it("lists videos newest first under date headings", async () => {
    await renderApp({
      videos: [{ title: "Class 1", createdAt: "2020-03-15T12:00:00.000Z" }, { title: "Class 2" }],
    });

    expect(screen.getByTestId("library-list")).toHaveTextContent(
      /Today.*Class 2.*March 2020.*Class 1/,
    );
  });

  it.each([
    ["Received", { origin: "received" }],
    ["Recovered", { origin: "recorded", location: "gallery", stopReason: "crash" }],
    ["Imported", { origin: "imported" }],
    ["Not in gallery", { origin: "recorded", gallerySaveFailure: "galleryDenied" }],
  ] as const)("shows the caption %j for %j", async (caption, fields) => {
    await renderApp({ videos: [fields] });

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it("opens Player from a row", async () => {
    await renderApp({ videos: [{ id: "jazz" }] });

    await pressButton(/^Tuesday jazz/);

    expect(getVideoPlayer().uri).toContain("videos/jazz/");
  });

  it("opens the Recorder from Record", async () => {
    await renderApp({ videos: [{}] });

    await pressButton("Record");

    expect(await screen.findByRole("button", { name: "Start recording" })).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    await renderApp({ videos: createDailyVideos(21) });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();

    await scrollList(2000);

    expect(screen.getByText("Class 21")).toBeOnTheScreen();
    expect(screen.queryByRole("progressbar", { name: "Loading" })).toBeNull();
  });

  it("shows a skeleton, not the empty state, while the first page loads", async () => {
    const services = await createFakeServices();
    interceptPageQuery(services, () => new Promise(() => undefined));

    await renderApp({ services });

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.queryByText("No videos yet")).toBeNull();
  });

  it("retries a first page that failed to load", async () => {
    const services = await createFakeServices();
    const pageQuery = failPageQuery(services);
    await renderApp({ services, videos: [{}] });
    expect(screen.getByText("Couldn’t load your library")).toBeOnTheScreen();

    pageQuery.mockRestore();
    await pressButton("Retry");

    expect(screen.getByText("Tuesday jazz")).toBeOnTheScreen();
  });

  it("keeps the loaded rows when a later page fails", async () => {
    const { services } = await renderApp({ videos: createDailyVideos(21) });
    failPageQuery(services);

    await scrollList(2000);

    expect(screen.getByText("Couldn’t load older videos.")).toBeOnTheScreen();
    expect(screen.getByText("Class 20")).toBeOnTheScreen();
  });
});
