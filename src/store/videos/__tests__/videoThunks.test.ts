import { createTestStore } from "@test/harness/createTestStore";

import { selectLibraryVideos } from "../videosSlice";
import { deleteVideo, loadNextVideoPage, loadVideo, VIDEO_PAGE_SIZE } from "../videoThunks";

const videosNewestFirst = Array.from({ length: VIDEO_PAGE_SIZE + 5 }, (_, index) => ({
  id: `video-${index}`,
  createdAt: new Date(Date.UTC(2027, 0, 1 - index)).toISOString(),
}));

describe("loadNextVideoPage", () => {
  it("appends pages newest first", async () => {
    const { store } = await createTestStore({ videos: videosNewestFirst });

    await store.dispatch(loadNextVideoPage());
    await store.dispatch(loadNextVideoPage());

    expect(selectLibraryVideos(store.getState())).toMatchObject(videosNewestFirst);
  });

  it("omits a recording in progress", async () => {
    const { store } = await createTestStore({ videos: [{ status: "recording" }] });

    await store.dispatch(loadNextVideoPage());

    expect(selectLibraryVideos(store.getState())).toEqual([]);
  });
});

describe("loadVideo", () => {
  it("does not add a video beyond the loaded pages to the library", async () => {
    const { store } = await createTestStore({ videos: videosNewestFirst });
    await store.dispatch(loadNextVideoPage());

    await store.dispatch(loadVideo(`video-${VIDEO_PAGE_SIZE + 2}`));

    expect(selectLibraryVideos(store.getState())).toHaveLength(VIDEO_PAGE_SIZE);
  });
});

describe("deleteVideo", () => {
  it("deletes only that video's files", async () => {
    const { store, services } = await createTestStore({ videos: [{ id: "a" }, { id: "ab" }] });

    await store.dispatch(deleteVideo("a"));

    expect(services.fileStorage.listAppFiles()).toEqual([expect.stringContaining("/ab/")]);
  });
});
