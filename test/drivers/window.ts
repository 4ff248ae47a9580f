import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

export const WINDOW_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};

export async function resizeWindow(size: { width: number; height: number }) {
  await act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}
