import { act } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { advanceTime } from "@test/harness/renderApp";

// Long enough for `scheduleOnRN` callbacks and for animated styles to update.
const SETTLE_TIME_MS = 20;

type GestureEvent = Record<string, number>;

/** Activates a gesture with the first event, updates it with the rest, and returns its end. */
export async function startGesture(
  testId: string,
  events: GestureEvent[],
): Promise<() => Promise<void>> {
  const gesture = createGestureController(testId);
  await act(() => {
    gesture.begin(events[0]);
    gesture.activate(events[0]);
    for (const event of events.slice(1)) gesture.update(event);
  });
  await advanceTime(SETTLE_TIME_MS);

  return async () => {
    await act(() => gesture.end(events.at(-1)));
    await advanceTime(SETTLE_TIME_MS);
  };
}

export async function performGesture(testId: string, events: GestureEvent[] = []): Promise<void> {
  const endGesture = await startGesture(testId, events);
  await endGesture();
}
