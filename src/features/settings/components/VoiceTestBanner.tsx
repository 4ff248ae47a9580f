import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import type { VoiceOffReason } from "@/domain/listening";
import { logError } from "@/lib/logError";
import { useAppDispatch } from "@/store/hooks";
import { resolveVoiceOffReason } from "@/store/voice/resolveVoiceOffReason";

type VoiceTestBannerProps = { reason: VoiceOffReason; onRetry: () => void };

export function VoiceTestBanner({ reason, onRetry }: VoiceTestBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function resolveReason(): void {
    dispatch(resolveVoiceOffReason(reason))
      .then(() => {
        // The permission changes in the system settings, after this promise has resolved.
        if (reason !== "microphoneDenied") onRetry();
      })
      .catch((error: unknown) => logError("resolveVoiceOffReason", error));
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
