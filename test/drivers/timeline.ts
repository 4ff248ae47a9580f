import { fireEvent, screen } from "@testing-library/react-native";

import { TRACK_INSET } from "@/features/player/timelineMetrics";

import { performGesture, startGesture } from "./gestures";

const TRACK_WIDTH = 360;

/** Lays the track out, which Jest does not do, and returns the milliseconds in one point. */
export async function layOutTimeline(): Promise<number> {
  const layout = { x: 0, y: 0, width: TRACK_WIDTH, height: 46 };
  await fireEvent(await screen.findByTestId("timeline-track"), "layout", {
    nativeEvent: { layout },
  });
  const durationSec = Number(screen.getByLabelText("Timeline").props["aria-valuemax"]);
  return (durationSec * 1000) / TRACK_WIDTH;
}

async function getTouchX(timeMs: number): Promise<number> {
  return TRACK_INSET + timeMs / (await layOutTimeline());
}

/** Returns the time of each drawn tick, rounded to 10 ms. The duration must be whole seconds. */
export async function getTickTimesMs(): Promise<number[]> {
  const msPerPoint = await layOutTimeline();
  const path = String(screen.getByTestId("timeline-ticks").props.d ?? "");
  return [...path.matchAll(/M([\d.]+)/g)].map(
    ([, x]) => Math.round((Number(x) * msPerPoint) / 10) * 10,
  );
}

export async function tapTimeline(timeMs: number): Promise<void> {
  await performGesture("timeline-tap", [{ x: await getTouchX(timeMs) }]);
}

/** Drags to `timeMs` and returns the function that lifts the finger. */
export async function startScrubbing(timeMs: number): Promise<() => Promise<void>> {
  const x = await getTouchX(timeMs);
  return startGesture("timeline-pan", [{ x }, { x }]);
}

export async function scrubTimeline(timeMs: number): Promise<void> {
  const endGesture = await startScrubbing(timeMs);
  await endGesture();
}
