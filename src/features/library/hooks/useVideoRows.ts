import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { checkLoadedVideos, checkVideos } from "@/store/library/accessThunks";
import { useLifecycleListener } from "@/store/useLifecycleListener";
import { selectLibraryVideos, selectPaging } from "@/store/videos/videosSlice";
import { loadNextVideoPage } from "@/store/videos/videoThunks";

import { buildVideoRows, type PagedRows } from "../libraryRows";

/** Loads the library by page. Checks each video's file when it loads and on every foreground. */
export function useVideoRows(): PagedRows {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const videos = useAppSelector(selectLibraryVideos);
  const { status, hasNextPage } = useAppSelector(selectPaging);
  const [foregroundTimeMs, setForegroundTimeMs] = useState(Date.now);
  const checkedIdsRef = useRef(new Set<string>());

  const needsPage = videos.length === 0 && hasNextPage && status !== "failed";
  useEffect(() => {
    if (needsPage) void dispatch(loadNextVideoPage());
  }, [dispatch, needsPage]);

  useEffect(() => {
    const newIds = videos.map(({ id }) => id).filter((id) => !checkedIdsRef.current.has(id));
    for (const id of newIds) checkedIdsRef.current.add(id);
    void dispatch(checkVideos(newIds));
  }, [dispatch, videos]);

  useLifecycleListener("active", () => {
    setForegroundTimeMs(Date.now());
    void dispatch(checkLoadedVideos());
  });

  const loadPage = (): void => void dispatch(loadNextVideoPage());
  const completeness = hasNextPage ? "incomplete" : "complete";
  return {
    rows: useMemo(() => buildVideoRows(videos, foregroundTimeMs, t), [foregroundTimeMs, t, videos]),
    status: status === "failed" ? "failed" : completeness,
    loadMore: loadPage,
    retry: loadPage,
  };
}
