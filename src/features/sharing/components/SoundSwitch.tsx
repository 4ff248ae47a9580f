import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon";
import VolumeOffIcon from "@hugeicons/core-free-icons/VolumeOffIcon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

import type { SoundChoice } from "../hooks/useHighlights";

export function SoundSwitch({
  includeAudio,
  hasOtherDictation,
  onChange,
}: SoundChoice): ReactElement {
  const { t } = useTranslation();
  const position = includeAudio ? "on" : "off";
  const color = includeAudio && hasOtherDictation ? "warningText" : "textMuted";

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={includeAudio ? VolumeHighIcon : VolumeOffIcon} color={color} />
      </View>
      <View style={styles.labels}>
        <Text variant="label">{t("sharing.sound.label")}</Text>
        <Text variant="caption" color={color} aria-live="polite">
          {t(
            hasOtherDictation
              ? `sharing.sound.${position}WithOtherNotes`
              : `sharing.sound.${position}`,
          )}
        </Text>
      </View>
      <Switch label={t("sharing.sound.label")} value={includeAudio} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  // The icon and the labels align with those of the `ListRow` above.
  icon: { alignItems: "center", width: 44, marginRight: 14 },
  labels: { flex: 1, marginRight: spacing.sm },
});
