import type { ReactElement } from "react";

import { ToastProvider } from "@/components/ui/ToastProvider";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { TabName } from "@/navigation/types";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings/settingsSlice";
import { ThemeProvider, useTheme } from "@/theme";

import { ErrorBoundary } from "./ErrorBoundary";

export function AppContent({ initialTab }: { initialTab: TabName }): ReactElement {
  const systemScheme = useTheme().scheme;
  const preference = useAppSelector((state) => selectSettings(state).theme);

  return (
    <ThemeProvider scheme={preference === "system" ? systemScheme : preference}>
      <ErrorBoundary>
        <ToastProvider>
          <RootNavigator initialTab={initialTab} />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
