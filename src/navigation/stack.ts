import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";

import type { RootStackParamList } from "./types";

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** `Sheet` runs its own animation, so its route has none. */
export const sheetOptions: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
};
