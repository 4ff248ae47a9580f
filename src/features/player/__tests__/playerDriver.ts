import { fireEvent, screen, within } from "@testing-library/react-native";

import type { Size } from "@/domain/videoViewport";
import { advanceTime } from "@test/harness/renderApp";

const ANIMATION_FRAME_MS = 20;

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

export function getNotesPanel() {
  return within(screen.getByTestId("notes-panel"));
}

export async function layOutElement(testId: string, size: Size) {
  await fireEvent(screen.getByTestId(testId), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
  await advanceTime(ANIMATION_FRAME_MS);
}
