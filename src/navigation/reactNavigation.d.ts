import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RootStackParamList } from "./types";

// Features must not import from navigation/, so the route types reach them as globals.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}

    type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
      RootStackParamList,
      Name
    >;
  }
}
