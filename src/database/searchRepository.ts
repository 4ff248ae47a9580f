import { sql } from "drizzle-orm";

import { foldText } from "@/lib/text";

import type { Orm } from "./orm";
import { markers } from "./schema";

export type SearchRepository = { countNotes: (query: string) => Promise<number> };

export function createSearchRepository(orm: Orm): SearchRepository {
  return {
    async countNotes(query) {
      return orm.$count(markers, sql`instr(${markers.foldedNote}, ${foldText(query)}) > 0`);
    },
  };
}
