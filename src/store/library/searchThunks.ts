import type { SearchFilter, SearchResults } from "@/domain/search";

import type { AppThunk } from "../types";

const SEARCH_PAGE_SIZE = 100;

/** Returns the first `pageCount` pages of matches. */
export function searchLibrary(
  filter: SearchFilter,
  pageCount: number,
): AppThunk<Promise<SearchResults>> {
  return async (_dispatch, _getState, { database }) => {
    const limit = pageCount * SEARCH_PAGE_SIZE;
    const matches = await database.search.listMatches(filter, limit + 1);
    return { matches: matches.slice(0, limit), hasMore: matches.length > limit };
  };
}
