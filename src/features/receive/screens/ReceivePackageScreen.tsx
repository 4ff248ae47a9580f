import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useToast } from "@/components/ui/ToastProvider";
import type { Omissions } from "@/store/receive/receivedMarkers";
import type { ReceiveResult } from "@/store/receive/receivePackage";

import { FailureNotice } from "../components/FailureNotice";
import { OmissionsNotice } from "../components/OmissionsNotice";
import { ReceiveProgress } from "../components/ReceiveProgress";
import { ShortenPrompt } from "../components/ShortenPrompt";
import { useReceivePackage } from "../hooks/useReceivePackage";

/** Returns null if the whole package was imported. */
function findOmissions(result: ReceiveResult): Omissions | null {
  if (result.outcome !== "imported") return null;
  return Object.values(result.omissions).some((count) => count > 0) ? result.omissions : null;
}

export function ReceivePackageScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"ReceivePackage">): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const state = useReceivePackage(route.params);

  useEffect(() => {
    if (state.status !== "done" || findOmissions(state.result)) return;
    const { outcome, videoId } = state.result;
    navigation.replace("Player", { videoId });
    showToast({ message: t(`receive.outcomes.${outcome}`), tone: "success" });
  }, [navigation, showToast, state, t]);

  function closeScreen(): void {
    navigation.goBack();
  }

  function renderState(): ReactElement | null {
    switch (state.status) {
      case "opening":
        return <ReceiveProgress summary={null} progress={0} onCancel={closeScreen} />;
      case "confirming":
        return (
          <ShortenPrompt summary={state.summary} onConfirm={state.confirm} onCancel={closeScreen} />
        );
      case "importing":
        return (
          <ReceiveProgress
            summary={state.summary}
            progress={state.progress}
            onCancel={closeScreen}
          />
        );
      case "failed":
        return (
          <FailureNotice failure={state.failure} onRetry={state.retry} onClose={closeScreen} />
        );
      case "done": {
        const { videoId } = state.result;
        const omissions = findOmissions(state.result);
        return (
          omissions && (
            <OmissionsNotice
              omissions={omissions}
              onOpen={() => navigation.replace("Player", { videoId })}
            />
          )
        );
      }
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t("receive.title")} />
      {renderState()}
    </Screen>
  );
}
