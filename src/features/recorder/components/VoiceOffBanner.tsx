import MicOff01Icon from "@hugeicons/core-free-icons/MicOff01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import type { LabeledAction } from "@/components/ui/labeledAction";
import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { VoiceOffReason } from "@/domain/listening";
import { useAppDispatch } from "@/store/hooks";
import { resolveVoiceOffReason } from "@/store/voice/resolveVoiceOffReason";

/** Their actions open a system screen, which would end a recording. */
const REASONS_WITH_EXTERNAL_ACTION: VoiceOffReason[] = ["microphoneDenied", "languageMissing"];

type VoiceOffBannerProps = {
  reason: VoiceOffReason;
  isRecording: boolean;
  onResolved: () => void;
};

export function VoiceOffBanner({
  reason,
  isRecording,
  onResolved,
}: VoiceOffBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast("resolveVoiceOffReason", t("voice.action.failed"));
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  function resolveReason(): void {
    if (reason === "languageMissing") showToast({ message: t("voice.action.downloading") });
    dispatch(resolveVoiceOffReason(reason)).then(onResolved, reportFailure);
  }

  function getAction(): LabeledAction | undefined {
    if (reason === "unsupported") return undefined;
    if (isRecording && REASONS_WITH_EXTERNAL_ACTION.includes(reason)) return undefined;
    return { label: t(`voice.off.actions.${reason}`), onPress: resolveReason };
  }

  return (
    <Banner
      tone="warning"
      icon={MicOff01Icon}
      title={t("voice.off.title")}
      message={t(`voice.off.reasons.${reason}`)}
      action={getAction()}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
