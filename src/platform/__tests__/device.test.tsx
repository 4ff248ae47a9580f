import "@test/mocks/device/registerMocks";

import { AppState } from "react-native";

import type { Device } from "@/services/device";
import {
  display,
  Orientation,
  OrientationLock,
  rotateDisplay,
} from "@test/mocks/device/expoScreenOrientation";
import { system } from "@test/mocks/device/system";

import { createDevice } from "../device";

jest.useFakeTimers();

let device: Device;

beforeEach(() => {
  device = createDevice();
});

it("takes the version from the app configuration", () => {
  expect(device.appVersion).toBe("2.3.4");
});

it("holds the splash screen until hideSplashScreen", () => {
  expect(system.isSplashScreenHeld).toBe(true);

  device.hideSplashScreen();

  expect(system.isSplashScreenHeld).toBe(false);
});

it.each([
  ["selection", "selection"],
  ["light", "impact light"],
  ["medium", "impact medium"],
  ["success", "notification success"],
  ["error", "notification error"],
] as const)("plays the haptic effect %s as %s", (effect, expectedFeedback) => {
  device.playHaptic(effect);

  expect(system.hapticEffects).toEqual([expectedFeedback]);
});

it("keeps the screen on until the last of two callers releases it", () => {
  const releaseFirst = device.keepScreenAwake();
  const releaseSecond = device.keepScreenAwake();

  releaseFirst();
  expect(system.keepAwakeTags.size).toBe(1);

  releaseSecond();
  expect(system.keepAwakeTags.size).toBe(0);
});

describe("setOrientationMode", () => {
  it.each([
    ["portrait", "LANDSCAPE_LEFT", "PORTRAIT_UP"],
    ["locked", "PORTRAIT_UP", "PORTRAIT_UP"],
    ["locked", "LANDSCAPE_LEFT", "LANDSCAPE_LEFT"],
    ["locked", "LANDSCAPE_RIGHT", "LANDSCAPE_RIGHT"],
  ] as const)("%s in orientation %s locks %s", async (mode, orientation, expectedLock) => {
    rotateDisplay(Orientation[orientation]);

    device.setOrientationMode(mode);
    await jest.runAllTimersAsync();

    expect(display.lock).toBe(OrientationLock[expectedLock]);
  });

  it("ends in the mode that was set last", async () => {
    device.setOrientationMode("locked");
    device.setOrientationMode("free");
    await jest.runAllTimersAsync();

    expect(display.lock).toBe(OrientationLock.DEFAULT);
  });
});

it("reports the three lifecycle states and no others", () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  device.subscribeToLifecycle(listener);

  for (const state of ["inactive", "unknown", "background", "active"] as const) {
    addEventListener.mock.lastCall?.[1](state);
  }

  expect(listener.mock.calls).toEqual([["inactive"], ["background"], ["active"]]);
});
