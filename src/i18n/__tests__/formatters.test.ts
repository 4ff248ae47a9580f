import {
  formatByteSize,
  formatDate,
  formatDateTime,
  formatFullDateTime,
  formatHoursAndMinutes,
  formatTimeLeft,
} from "../formatters";

const MINUTE_MS = 60_000;

describe("formatDate", () => {
  it("returns the local weekday, day and month", () => {
    expect(formatDate(new Date(2027, 0, 5, 23, 59).toISOString())).toBe("Tue 5 Jan");
  });
});

describe("formatDateTime", () => {
  it.each([
    [new Date(2027, 0, 5, 18, 0), "Tue 5 Jan, 18:00"],
    [new Date(2026, 8, 19, 0, 5), "Sat 19 Sep, 00:05"],
  ])("formats %p with a 24-hour local time", (date, expected) => {
    expect(formatDateTime(date.toISOString())).toBe(expected);
  });
});

describe("formatFullDateTime", () => {
  it("includes the year", () => {
    expect(formatFullDateTime(new Date(2027, 0, 5, 18).toISOString())).toBe(
      "Tue 5 Jan 2027, 18:00",
    );
  });
});

describe("formatByteSize", () => {
  it.each([
    [0, "0 KB"],
    [1, "1 KB"],
    [999_000, "999 KB"],
    [999_001, "1 MB"],
    [500_000_000, "500 MB"],
    [999_600_000, "1 GB"],
    [3_440_000_000, "3.4 GB"],
  ])("formats %i bytes as %s", (sizeBytes, expected) => {
    expect(formatByteSize(sizeBytes)).toBe(expected);
  });
});

describe("formatHoursAndMinutes", () => {
  it.each([
    [MINUTE_MS - 1, "less than 1 min"],
    [MINUTE_MS, "1 min"],
    [60 * MINUTE_MS - 1, "59 min"],
    [120 * MINUTE_MS, "2 h"],
    [200 * MINUTE_MS, "3 h 20 min"],
  ])("formats %i ms as %s", (durationMs, expected) => {
    expect(formatHoursAndMinutes(durationMs)).toBe(expected);
  });
});

describe("formatTimeLeft", () => {
  it.each([
    [9_999, "A few seconds left"],
    [59_999, "Less than a minute left"],
    [2.6 * MINUTE_MS, "About 3 min left"],
    [65 * MINUTE_MS, "About 1 h 5 min left"],
  ])("formats %i ms as %s", (remainingMs, expected) => {
    expect(formatTimeLeft(remainingMs)).toBe(expected);
  });
});
