import { DateTime } from "luxon";

type RecentPeriod = "today" | "thisWeek" | "lastWeek";

/** `month` is one of the last twelve, so its name identifies it; `monthAndYear` is any other. */
type SectionPeriod = RecentPeriod | "month" | "monthAndYear";

export type DateSection<Item> = {
  period: SectionPeriod;
  /** The beginning of the period, in the local time zone. */
  start: DateTime;
  items: Item[];
};

export function isInLastTwelveMonths(date: DateTime, now: DateTime): boolean {
  return date.startOf("month") > now.minus({ years: 1 });
}

function createSection<Item>(date: DateTime, now: DateTime): DateSection<Item> {
  const recentStarts: [RecentPeriod, DateTime][] = [
    ["today", now.startOf("day")],
    ["thisWeek", now.startOf("week")],
    ["lastWeek", now.startOf("week").minus({ weeks: 1 })],
  ];
  for (const [period, start] of recentStarts) {
    if (date >= start) return { period, start, items: [] };
  }

  const period = isInLastTwelveMonths(date, now) ? "month" : "monthAndYear";
  return { period, start: date.startOf("month"), items: [] };
}

/** Groups `items`, which must be sorted newest first. Weeks begin on Monday. */
export function groupByDate<Item extends { createdAt: string }>(
  items: readonly Item[],
  nowMs: number,
): DateSection<Item>[] {
  const now = DateTime.fromMillis(nowMs);
  const sections: DateSection<Item>[] = [];
  for (const item of items) {
    const createdAtMs = Date.parse(item.createdAt);
    let section = sections.at(-1);
    if (!section || createdAtMs < section.start.toMillis()) {
      section = createSection(DateTime.fromMillis(createdAtMs), now);
      sections.push(section);
    }
    section.items.push(item);
  }
  return sections;
}
