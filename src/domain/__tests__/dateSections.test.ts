import { groupByDate } from "../dateSections";

const FRIDAY_NOON_MS = Date.parse("2027-01-08T12:00");

function createItem(localTime: string): { createdAt: string } {
  return { createdAt: new Date(localTime).toISOString() };
}

describe("groupByDate", () => {
  it.each([
    ["2027-01-09T09:00", "today"],
    ["2027-01-08T00:00", "today"],
    ["2027-01-07T23:59", "thisWeek"],
    ["2027-01-04T00:00", "thisWeek"],
    ["2027-01-03T23:59", "lastWeek"],
    ["2026-12-28T00:00", "lastWeek"],
    ["2026-12-27T23:59", "month"],
    ["2026-02-01T00:00", "month"],
    ["2026-01-31T23:59", "monthAndYear"],
  ])("assigns %s to the period %s", (localTime, period) => {
    expect(groupByDate([createItem(localTime)], FRIDAY_NOON_MS)).toMatchObject([{ period }]);
  });

  it("starts a section at each month boundary", () => {
    const items = ["2026-12-19T11:00", "2026-12-01T00:00", "2026-11-30T23:59"].map(createItem);

    const sections = groupByDate(items, FRIDAY_NOON_MS);

    expect(sections.map((section) => section.items)).toEqual([items.slice(0, 2), items.slice(2)]);
  });
});
