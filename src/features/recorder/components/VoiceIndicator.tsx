import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import MicOff01Icon from "@hugeicons/core-free-icons/MicOff01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/Pill";
import { isVoiceOff } from "@/domain/listening";
import { useAppSelector } from "@/store/hooks";
import { selectVoiceStatus } from "@/store/recorder/recorderSlice";

export function VoiceIndicator(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectVoiceStatus);
  return (
    <Pill
      label={t(`recorder.voiceIndicator.${isVoiceOff(status) ? "off" : status}`)}
      icon={isVoiceOff(status) ? MicOff01Icon : Mic01Icon}
      iconColor={status === "listening" ? "listening" : "onStageMuted"}
      tone="overVideo"
      size="medium"
    />
  );
}
