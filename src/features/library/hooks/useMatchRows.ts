import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { SearchFilter } from "@/domain/search";
import { logError } from "@/lib/logError";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { searchLibrary } from "@/store/library/searchThunks";
import { selectLibraryVideos } from "@/store/videos/videosSlice";

import { buildMatchRows, type PagedRows } from "../libraryRows";

const TYPING_DEBOUNCE_MS = 150;

const LOADING_STATE: Pick<PagedRows, "rows" | "status"> = { rows: [], status: "incomplete" };

/**
 * Loads the matches of `filter`, which must be memoized; null matches nothing. Reloads them when
 * the screen regains focus or a video changes. The previous rows remain while the user types.
 */
export function useMatchRows(filter: SearchFilter | null): PagedRows {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const videos = useAppSelector(selectLibraryVideos);
  const [request, setRequest] = useState({ filter, pageCount: 1 });
  const [state, setState] = useState(LOADING_STATE);

  if (request.filter !== filter) {
    setRequest({ filter, pageCount: 1 });
    if (filter?.type !== "text") setState(LOADING_STATE);
  }

  useEffect(() => {
    const { filter: requestedFilter, pageCount } = request;
    if (!requestedFilter || !isFocused) return;

    let isStale = false;
    const loadMatches = async (): Promise<void> => {
      try {
        const results = await dispatch(searchLibrary(requestedFilter, pageCount));
        const rows = buildMatchRows(results, requestedFilter, t);
        if (!isStale) setState({ rows, status: results.hasMore ? "incomplete" : "complete" });
      } catch (error) {
        logError("searchLibrary", error);
        if (!isStale) setState({ rows: [], status: "failed" });
      }
    };
    const delayMs = requestedFilter.type === "text" ? TYPING_DEBOUNCE_MS : 0;
    const timeoutId = setTimeout(() => void loadMatches(), delayMs);
    return () => {
      isStale = true;
      clearTimeout(timeoutId);
    };
  }, [dispatch, isFocused, request, t, videos]);

  return {
    rows: state.rows,
    status: filter ? state.status : "complete",
    loadMore: () => setRequest({ ...request, pageCount: request.pageCount + 1 }),
    retry: () => {
      setState(LOADING_STATE);
      // A new object runs the effect again.
      setRequest({ ...request });
    },
  };
}
