import type { Marker } from "@/domain/marker";
import { createMarker } from "@test/fixtures/models";
import { createTestStore } from "@test/harness/createTestStore";

import { selectVideo } from "../../videos/videosSlice";
import { loadVideo } from "../../videos/videoThunks";
import { selectMarkers } from "../markersSlice";
import {
  addMarker,
  deleteMarker,
  editMarker,
  loadMarkers,
  restoreMarker,
  saveTranscript,
} from "../markerThunks";

const videoId = "video";
const key = { videoId, markerId: "marker" };
const transcript = { ...key, transcriptionState: "done", dictation: null } as const;

async function createStoreWithMarkers(...markers: Partial<Marker>[]) {
  const { store, database } = await createTestStore({
    students: ["Maya"],
    videos: [{ id: videoId, markers }],
  });
  await store.dispatch(loadVideo(videoId));
  await store.dispatch(loadMarkers(videoId));
  return {
    store,
    addMarkerAt: (timeMs: number) => store.dispatch(addMarker({ videoId, timeMs, source: "tap" })),
    listStoredMarkers: () => database.markers.listByVideo(videoId),
  };
}

describe("addMarker", () => {
  it("merges into a marker within 1 s, which keeps its id and time", async () => {
    const { addMarkerAt } = await createStoreWithMarkers({ id: "marker", timeMs: 10_000 });

    expect(await addMarkerAt(11_000)).toMatchObject({
      isMerged: true,
      marker: { id: "marker", timeMs: 10_000 },
    });
  });

  it("does not chain merges of concurrent calls", async () => {
    const { addMarkerAt, listStoredMarkers } = await createStoreWithMarkers();

    await Promise.all([10_000, 10_900, 11_800].map(addMarkerAt));

    expect(await listStoredMarkers()).toMatchObject([{ timeMs: 10_000 }, { timeMs: 11_800 }]);
  });

  it("updates the video's marker count", async () => {
    const { store, addMarkerAt } = await createStoreWithMarkers();

    await addMarkerAt(0);

    expect(selectVideo(store.getState(), videoId)?.markerCount).toBe(1);
  });
});

describe("saveTranscript", () => {
  it("tags the student whose name begins the note", async () => {
    const { store, listStoredMarkers } = await createStoreWithMarkers({ id: "marker" });

    await store.dispatch(saveTranscript({ ...transcript, note: "maya arms up" }));

    expect(await listStoredMarkers()).toMatchObject([{ studentIds: ["Maya"] }]);
  });

  it.each(["typed note", ""])("keeps the typed note %j", async (note) => {
    const { store, listStoredMarkers } = await createStoreWithMarkers({ id: "marker" });

    await Promise.all([
      store.dispatch(editMarker({ ...key, note })),
      store.dispatch(saveTranscript({ ...transcript, note: "late transcript" })),
    ]);

    expect(await listStoredMarkers()).toMatchObject([{ note, noteSource: "typed" }]);
  });
});

describe("editMarker", () => {
  it("keeps noteSource when only the time changes", async () => {
    const { store, listStoredMarkers } = await createStoreWithMarkers({
      id: "marker",
      noteSource: "transcribed",
    });

    await store.dispatch(editMarker({ ...key, timeMs: 500 }));

    expect(await listStoredMarkers()).toMatchObject([{ timeMs: 500, noteSource: "transcribed" }]);
  });

  it("renumbers without merging when a marker moves just past another", async () => {
    const { store } = await createStoreWithMarkers({ id: "marker" }, { id: "other", timeMs: 5000 });

    await store.dispatch(editMarker({ ...key, timeMs: 5100 }));

    expect(selectMarkers(store.getState(), videoId)).toMatchObject([
      { id: "other", number: 1 },
      { id: "marker", number: 2 },
    ]);
  });
});

describe("restoreMarker", () => {
  it("removes the marker's dictation from deletedDictations", async () => {
    const marker = createMarker({ dictation: { startMs: 0, endMs: 2000 } });
    const { store } = await createStoreWithMarkers(marker);
    await store.dispatch(deleteMarker(marker));

    await store.dispatch(restoreMarker(marker));

    expect(selectVideo(store.getState(), videoId)?.deletedDictations).toEqual([]);
  });

  it("restores a deleted marker once, with all its fields", async () => {
    const marker = createMarker({ note: "arms", studentIds: ["Maya"] });
    const { store, listStoredMarkers } = await createStoreWithMarkers(marker);
    await store.dispatch(deleteMarker(marker));

    await Promise.all([
      store.dispatch(restoreMarker(marker)),
      store.dispatch(restoreMarker(marker)),
    ]);

    expect(await listStoredMarkers()).toEqual([marker]);
  });
});
