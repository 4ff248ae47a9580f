import "@/i18n";

import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { HapticsProvider } from "@/components/ui/HapticsProvider";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/store/hooks";
import { ThemeProvider } from "@/theme";

import { StartupGate } from "./StartupGate";

export function App({ services }: { services: Services }): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <HapticsProvider playHaptic={services.device.playHaptic}>
              <ThemeProvider scheme={systemScheme}>
                <StartupGate />
              </ThemeProvider>
            </HapticsProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
