import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Provider } from "react-redux";

import { getErrorCode } from "@/lib/CodedError";
import { logError } from "@/lib/logError";
import { useServices } from "@/store/hooks";

import { AppContent } from "./AppContent";
import { FailureScreen } from "./FailureScreen";
import { startApp, type StartedApp } from "./startApp";

type StartupState =
  | { status: "starting" }
  | { status: "failed"; code: "newerDatabase" | "unknown" }
  | ({ status: "started" } & StartedApp);

/** Keeps the splash screen until start-up ends, then renders the app or the failure. */
export function StartupGate(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const [startup, setStartup] = useState<StartupState>({ status: "starting" });

  useEffect(() => {
    if (startup.status !== "starting") {
      services.device.hideSplashScreen();
      return;
    }
    startApp(services).then(
      (app) => setStartup({ status: "started", ...app }),
      (error: unknown) => {
        logError("startApp", error);
        setStartup({ status: "failed", code: getErrorCode(error, ["newerDatabase"]) });
      },
    );
  }, [services, startup.status]);

  switch (startup.status) {
    case "starting":
      return null;
    case "failed":
      return (
        <FailureScreen
          title={t("app.startupFailure.title")}
          message={t(`app.startupFailure.${startup.code}`)}
          onRetry={() => setStartup({ status: "starting" })}
        />
      );
    case "started":
      return (
        <Provider store={startup.store}>
          <AppContent initialTab={startup.initialTab} />
        </Provider>
      );
  }
}
