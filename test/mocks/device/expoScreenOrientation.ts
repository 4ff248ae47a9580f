import { createEmitter } from "@/lib/emitter";

import { createMockState, IS_IOS } from "./mockSupport";

export const Orientation = {
  UNKNOWN: 0,
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
};
export const OrientationLock = {
  DEFAULT: 0,
  PORTRAIT_UP: 3,
  PORTRAIT_DOWN: 4,
  LANDSCAPE_LEFT: 6,
  LANDSCAPE_RIGHT: 7,
};

export const display = createMockState(() => ({
  orientation: Orientation.PORTRAIT_UP,
  /** How the phone is held. It differs from `orientation` under the system's rotation lock. */
  physicalOrientation: Orientation.PORTRAIT_UP,
  lock: OrientationLock.DEFAULT,
  changes: createEmitter<number>(),
}));

function isLandscape(orientation: number): boolean {
  return orientation >= Orientation.LANDSCAPE_LEFT;
}

/** On Android the event comes from `Dimensions`, so a half turn sends none. */
export function rotateDisplay(orientation: number): void {
  const hasSizeChanged = isLandscape(orientation) !== isLandscape(display.orientation);
  display.orientation = orientation;
  display.physicalOrientation = orientation;
  if (IS_IOS || hasSizeChanged) display.changes.emit(orientation);
}

export async function getOrientationAsync(): Promise<number> {
  return display.orientation;
}

export async function lockAsync(lock: number): Promise<void> {
  display.lock = lock;
}

export function unlockAsync(): Promise<void> {
  return lockAsync(OrientationLock.DEFAULT);
}

export function addOrientationChangeListener(listener: () => void): { remove: () => void } {
  return { remove: display.changes.subscribe(listener) };
}
