import fc from "fast-check";

import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createSqlConnection } from "@test/fakes/sqlConnection";
import { createMarker, createVideo } from "@test/fixtures/models";

import { type Database, openDatabase } from "../database";

const video = createVideo({ id: "video" });
const maya = { id: "maya", name: "Maya" };

let database: Database;

beforeEach(async () => {
  database = await openDatabase(await createSqlConnection());
});

describe("VideoRepository", () => {
  it("returns a stored video with its own marker count", async () => {
    await database.videos.insert(video, [createMarker(), createMarker()]);
    await database.videos.insert(createVideo({ id: "other" }), [
      createMarker({ videoId: "other" }),
    ]);

    expect(await database.videos.findById(video.id)).toEqual({ ...video, markerCount: 2 });
  });

  it("inserts 10,000 markers", async () => {
    const markers = Array.from({ length: 10_000 }, (_, timeMs) => createMarker({ timeMs }));

    await database.videos.insert(video, markers);

    expect(await database.videos.findById(video.id)).toMatchObject({ markerCount: 10_000 });
  });

  it("stores nothing when one marker fails", async () => {
    const invalidMarker = createMarker({ studentIds: ["unknown"] });

    await expect(database.videos.insert(video, [invalidMarker], [maya])).rejects.toThrow();

    expect(await database.videos.findById(video.id)).toBeUndefined();
    expect(await database.students.listAll()).toEqual([]);
  });

  it("keeps a concurrent write out of a transaction that rolls back", async () => {
    await Promise.allSettled([
      database.videos.insert(video, [createMarker({ studentIds: ["unknown"] })]),
      database.students.upsert(maya),
    ]);

    expect(await database.students.listAll()).toEqual([maya]);
  });

  it("continues a page between videos with equal creation times", async () => {
    for (const id of ["a", "b", "c"]) await database.videos.insert({ ...video, id });

    expect(await database.videos.listPage({ ...video, id: "b" }, 10)).toMatchObject([{ id: "a" }]);
  });

  it("deletes a video's markers with it", async () => {
    await database.videos.insert(video, [createMarker()]);

    await database.videos.delete(video.id);

    expect(await database.markers.listByVideo(video.id)).toEqual([]);
  });
});

describe("MarkerRepository", () => {
  beforeEach(() => database.videos.insert(video, [], [maya]));

  it("returns every field as it was stored, for any note", async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "grapheme" }), async (note) => {
        const marker = createMarker({
          note,
          studentIds: [maya.id],
          dictation: { startMs: 1, endMs: 2 },
          drawing: [{ tool: "pen", color: "red", points: [{ x: 0.25, y: 1 / 3 }] }],
        });
        await database.markers.insert(marker);

        expect(await database.markers.listByVideo(video.id)).toEqual([marker]);
        await database.markers.delete(marker.id);
      }),
    );
  });

  it("gives each marker only its own tags", async () => {
    await database.markers.insert(createMarker({ timeMs: 1, studentIds: [maya.id] }));
    await database.markers.insert(createMarker({ timeMs: 2 }));

    expect(await database.markers.listByVideo(video.id)).toMatchObject([
      { studentIds: [maya.id] },
      { studentIds: [] },
    ]);
  });

  it("keeps a marker when its student is deleted", async () => {
    await database.markers.insert(createMarker({ studentIds: [maya.id] }));

    await database.students.delete(maya.id);

    expect(await database.markers.listByVideo(video.id)).toMatchObject([{ studentIds: [] }]);
  });
});

describe("SettingsRepository", () => {
  it("returns the defaults before the first update", async () => {
    expect(await database.settings.load()).toEqual(DEFAULT_SETTINGS);
  });

  it("keeps the fields that an update omits", async () => {
    await database.settings.update({ micGain: 2.5 });
    await database.settings.update({ gridOn: true });

    expect(await database.settings.load()).toEqual({
      ...DEFAULT_SETTINGS,
      micGain: 2.5,
      gridOn: true,
    });
  });
});
