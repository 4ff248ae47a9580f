import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call it before rendering. Returns a function that presses Android's back button. */
export function spyOnHardwareBack() {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  // Android calls the newest listener first and stops at one that returns true.
  return () =>
    act(() =>
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: "hardwareBackPress", timeStamp: 0 })),
    );
}
