import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useHardwareBack } from "@/components/ui/useHardwareBack";

import { ExportContent } from "../components/ExportContent";
import { useExport } from "../hooks/useExport";

export function ExportScreen({
  navigation,
  route,
}: ReactNavigation.ScreenProps<"Export">): ReactElement {
  const { request } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { state, startExport } = useExport(request);
  const [isStopRequested, setIsStopRequested] = useState(false);

  function closeScreen(): void {
    navigation.goBack();
  }

  function cancelExport(): void {
    closeScreen();
    showToast({ message: t("sharing.running.cancelled") });
  }

  useHardwareBack(() => {
    if (state.status === "running") setIsStopRequested(true);
    else if (state.status !== "saving") closeScreen();
  });

  return (
    <>
      <Screen background="stage">
        <ScreenHeader title={t(`sharing.kinds.${request.kind}.title`)} />
        <ExportContent
          request={request}
          state={state}
          onStart={() => {
            setIsStopRequested(false);
            startExport();
          }}
          onCancel={cancelExport}
          onClose={closeScreen}
        />
      </Screen>
      {isStopRequested && state.status === "running" && (
        <ConfirmSheet
          title={t("sharing.confirmStop.title")}
          message={t("sharing.confirmStop.message")}
          confirmLabel={t("sharing.confirmStop.confirm")}
          cancelLabel={t("common.keepGoing")}
          isDestructive
          onConfirm={cancelExport}
          onClosed={() => setIsStopRequested(false)}
        />
      )}
    </>
  );
}
