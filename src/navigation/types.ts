import type { NavigatorScreenParams } from "@react-navigation/native";

import type { DrawingRouteParams } from "./routes/drawingRoutes";
import type { LibraryRouteParams } from "./routes/libraryRoutes";
import type { MarkerEditorRouteParams } from "./routes/markerEditorRoutes";
import type { PlayerRouteParams } from "./routes/playerRoutes";
import type { ReceiveRouteParams } from "./routes/receiveRoutes";
import type { RecorderRouteParams } from "./routes/recorderRoutes";
import type { SettingsRouteParams } from "./routes/settingsRoutes";
import type { SharingRouteParams } from "./routes/sharingRoutes";

export type TabParamList = { Library: undefined; Settings: undefined };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & DrawingRouteParams &
  LibraryRouteParams &
  MarkerEditorRouteParams &
  PlayerRouteParams &
  ReceiveRouteParams &
  RecorderRouteParams &
  SettingsRouteParams &
  SharingRouteParams;

export type TabName = keyof TabParamList;
