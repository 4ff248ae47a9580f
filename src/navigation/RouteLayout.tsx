import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToastHost } from "@/components/ui/ToastHost";
import { ThemeProvider, useTheme } from "@/theme";

import { hasStageRoute } from "./stageRoutes";

type RouteLayoutProps = { routeKey: string; children: ReactNode };

/** iOS presents a modal route above the root view, so each route hosts its own toasts. */
export function RouteLayout({ routeKey, children }: RouteLayoutProps): ReactElement {
  const appScheme = useTheme().scheme;
  const isFocused = useIsFocused();
  const isOnStage = useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex(({ key }) => key === routeKey);
    return hasStageRoute(routes.slice(0, routeIndex + 1));
  });
  const scheme = isOnStage ? "dark" : appScheme;

  return (
    <ThemeProvider scheme={scheme}>
      <View style={styles.route}>
        {children}
        {isFocused && <StatusBar style={scheme === "dark" ? "light" : "dark"} />}
        {isFocused && <ToastHost />}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
