import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useToast } from "@/components/ui/ToastProvider";

import { ReceiveContent } from "../components/ReceiveContent";
import { findOmissions } from "../findOmissions";
import { useReceivePackage } from "../hooks/useReceivePackage";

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

  return (
    <Screen>
      <ScreenHeader title={t("receive.title")} />
      <ReceiveContent
        state={state}
        onOpenVideo={(videoId) => navigation.replace("Player", { videoId })}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
}
