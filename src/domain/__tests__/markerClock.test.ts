import { getVideoTimeMs, synchronizeMarkerClock, UNSTARTED_MARKER_CLOCK } from "../markerClock";

describe("the marker clock", () => {
  it("reads 0 before the camera reports a duration", () => {
    expect(getVideoTimeMs(UNSTARTED_MARKER_CLOCK, 900)).toBe(0);
  });

  it("does not start at a reported duration of 0", () => {
    const clock = synchronizeMarkerClock(UNSTARTED_MARKER_CLOCK, 0, 500);

    expect(getVideoTimeMs(clock, 900)).toBe(0);
  });

  it("advances between progress events", () => {
    const clock = synchronizeMarkerClock(UNSTARTED_MARKER_CLOCK, 500, 2000);

    expect(getVideoTimeMs(clock, 2250)).toBe(750);
  });

  it("is not set back by a delayed progress event", () => {
    const clock = synchronizeMarkerClock(UNSTARTED_MARKER_CLOCK, 500, 2000);

    expect(getVideoTimeMs(synchronizeMarkerClock(clock, 1000, 3200), 3200)).toBe(1700);
  });
});
