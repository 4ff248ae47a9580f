import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useToast } from "@/components/ui/ToastProvider";
import { useFailureToast } from "@/components/ui/useFailureToast";
import type { VoiceOffReason } from "@/domain/listening";
import { useAppDispatch } from "@/store/hooks";
import { resolveVoiceOffReason } from "@/store/voice/resolveVoiceOffReason";

type VoiceTestBannerProps = { reason: VoiceOffReason; onRetry: () => void };

export function VoiceTestBanner({ reason, onRetry }: VoiceTestBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast("resolveVoiceOffReason", t("voice.action.failed"));

  function resolveReason(): void {
    if (reason === "languageMissing") showToast({ message: t("voice.action.downloading") });
    dispatch(resolveVoiceOffReason(reason))
      .then(() => {
        // The permission changes in the system settings, after this promise has resolved.
        if (reason !== "microphoneDenied") onRetry();
      })
      .catch(reportFailure);
  }

  // The Recorder's messages for the microphone describe a recording in progress.
  const message =
    reason === "microphoneDenied" || reason === "microphoneBusy"
      ? t(`settings.testFailures.${reason}`)
      : t(`voice.off.reasons.${reason}`);
  const action =
    reason === "unsupported"
      ? undefined
      : { label: t(`voice.off.actions.${reason}`), onPress: resolveReason };

  return <Banner tone="warning" message={message} action={action} />;
}
