import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import Tap01Icon from "@hugeicons/core-free-icons/Tap01Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { isVoiceOff } from "@/domain/listening";
import { estimateRecordableMs } from "@/domain/recordingStorage";
import type { Resolution } from "@/domain/settings";
import { formatHoursAndMinutes } from "@/i18n/formatters";
import { useAppSelector } from "@/store/hooks";
import {
  selectFreeBytes,
  selectStorageLevel,
  selectVoiceStatus,
} from "@/store/recorder/recorderSlice";
import { iconSizes, spacing } from "@/theme";

import { StagePanel } from "./StagePanel";

/** Shows how to mark, the voice status and, unless `StorageBanner` does, the recordable time. */
export function ReadyPanel({ resolution }: { resolution: Resolution }): ReactElement | null {
  const { t } = useTranslation();
  const voiceStatus = useAppSelector(selectVoiceStatus);
  const storageLevel = useAppSelector(selectStorageLevel);
  const recordableMs = useAppSelector((state) =>
    estimateRecordableMs(selectFreeBytes(state), resolution),
  );

  const hasVoice = !isVoiceOff(voiceStatus);
  const details = [
    hasVoice && t(`recorder.ready.${voiceStatus}`),
    storageLevel === "sufficient" &&
      t("recorder.ready.capacity", { duration: formatHoursAndMinutes(recordableMs) }),
  ].filter((detail) => detail !== false);
  if (details.length === 0) return null;

  return (
    <StagePanel accessible style={styles.panel}>
      <Icon
        icon={hasVoice ? Mic01Icon : Tap01Icon}
        size={iconSizes.xl}
        color={voiceStatus === "listening" ? "listening" : "onStageMuted"}
      />
      <View style={styles.text}>
        <Text variant="subtitle" color="onStage">
          {t(hasVoice ? "recorder.ready.voiceHint" : "recorder.ready.tapHint")}
        </Text>
        <Text variant="caption" color="onStageMuted">
          {details.join(" · ")}
        </Text>
      </View>
    </StagePanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
