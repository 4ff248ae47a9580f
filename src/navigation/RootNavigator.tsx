import { NavigationContainer } from "@react-navigation/native";
import { type ReactElement, useEffect, useMemo, useState } from "react";

import { useServices } from "@/store/hooks";
import { createNavigationTheme, useTheme } from "@/theme";

import { RouteLayout } from "./RouteLayout";
import { drawingRoutes } from "./routes/drawingRoutes";
import { libraryRoutes } from "./routes/libraryRoutes";
import { markerEditorRoutes } from "./routes/markerEditorRoutes";
import { playerRoutes } from "./routes/playerRoutes";
import { receiveRoutes } from "./routes/receiveRoutes";
import { recorderRoutes } from "./routes/recorderRoutes";
import { settingsRoutes } from "./routes/settingsRoutes";
import { sharingRoutes } from "./routes/sharingRoutes";
import { Stack } from "./stack";
import { hasStageRoute } from "./stageRoutes";
import { TabNavigator } from "./TabNavigator";
import type { TabName } from "./types";

export function RootNavigator({ initialTab }: { initialTab: TabName }): ReactElement {
  const { device } = useServices();
  const { scheme } = useTheme();
  const [isStageOpen, setIsStageOpen] = useState(false);
  // The navigator's background is visible around a screen until its layout follows a rotation.
  const navigationTheme = useMemo(
    () => createNavigationTheme(isStageOpen ? "dark" : scheme),
    [isStageOpen, scheme],
  );

  useEffect(() => {
    device.setOrientationMode(isStageOpen ? "free" : "portrait");
  }, [device, isStageOpen]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={(state) => setIsStageOpen(hasStageRoute(state?.routes ?? []))}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteLayout routeKey={route.key}>{children}</RouteLayout>
        )}
      >
        <Stack.Screen name="Tabs">{() => <TabNavigator initialTab={initialTab} />}</Stack.Screen>
        {libraryRoutes}
        {settingsRoutes}
        {recorderRoutes}
        {playerRoutes}
        {markerEditorRoutes}
        {drawingRoutes}
        {sharingRoutes}
        {receiveRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
